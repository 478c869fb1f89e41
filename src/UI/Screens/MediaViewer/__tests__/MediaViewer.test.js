import { fireEvent, screen } from '@testing-library/react-native';

import { buildMedia } from 'Test/fakeUploads';
import { renderScreen } from 'Test/renderScreen';

import { MediaViewerScreen } from '..';
import { getPanLimits, getSwipeDirection, getZoomedOffset } from '../geometry';

it('starts at the pressed photo and moves to a chosen one', async () => {
    const media = ['a', 'b', 'c'].map((key) => buildMedia({ key }));
    await renderScreen(MediaViewerScreen, { params: { media, initialIndex: 1 } });
    expect(screen.getByText('2 of 3')).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('tab', { name: 'Photo 3 of 3' }));

    expect(screen.getByText('3 of 3')).toBeOnTheScreen();
});

it('offers to play a failed video again', async () => {
    await renderScreen(MediaViewerScreen, { params: { media: [buildMedia({ kind: 'video' })] } });
    fireEvent(screen.getByTestId('video-player'), 'error');

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(screen.getByTestId('video-player')).toHaveProp('uri', 'http://api.test/media/key-1/video.mp4');
});

it('lets a zoomed photo move only along an axis that overflows', () => {
    expect(getPanLimits({ width: 1600, height: 800 }, { width: 400, height: 700 }, 2)).toEqual({ x: 200, y: 0 });
});

it('keeps the point under the fingers still while zooming', () => {
    expect(getZoomedOffset(0, 100, 2)).toBe(-100);
});

it.each([
    [-120, 0, -1],
    [30, 800, 1],
    [40, 0, 0]
])('reads a drag of %d points at %d points a second as direction %d', (translation, velocity, expected) => {
    expect(getSwipeDirection(translation, velocity)).toBe(expected);
});
