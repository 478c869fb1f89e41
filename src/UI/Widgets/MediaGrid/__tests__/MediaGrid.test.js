import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { buildMedia } from 'Test/fakeUploads';
import { renderScreen, setOnline } from 'Test/renderScreen';

import { MediaGrid } from '..';

const renderGrid = (media) => renderScreen(() => <MediaGrid media={media} />);
const listImageUris = () => screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source.uri);

it('opens the viewer at the pressed photo', async () => {
    const media = ['a', 'b', 'c'].map((key) => buildMedia({ key }));
    const { onNavigate } = await renderGrid(media);

    fireEvent.press(screen.getByRole('button', { name: 'Photo 3 of 3' }));

    expect(onNavigate).toHaveBeenCalledWith('MediaViewer', { media, initialIndex: 2 });
});

it('shows a video as its poster and duration, without a player', async () => {
    await renderGrid([buildMedia({ kind: 'video' })]);

    expect(screen.getByRole('button', { name: 'Play video, 0:45' })).toBeOnTheScreen();
    expect(listImageUris()).toEqual(['http://api.test/media/key-1/thumbnail.webp']);
});

it('plays a single GIF in place', async () => {
    await renderGrid([buildMedia({ is_animated: true })]);

    expect(listImageUris()).toEqual(['http://api.test/media/key-1/image.webp']);
});

it('loads a photo that failed offline once back online', async () => {
    await renderGrid([buildMedia()]);
    await setOnline(false);
    fireEvent(screen.UNSAFE_getByType(Image), 'error');
    expect(listImageUris()).toEqual([]);

    await setOnline(true);

    expect(listImageUris()).toHaveLength(1);
});
