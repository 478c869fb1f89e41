import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { RankRangeSlider } from '../index';

function renderSlider(minTier, maxTier) {
    const onChange = jest.fn();
    render(<RankRangeSlider minTier={minTier} maxTier={maxTier} onChange={onChange} />, {
        wrapper: GestureHandlerRootView
    });
    return onChange;
}

function adjustThumb(name, actionName) {
    fireEvent(screen.getByRole('slider', { name }), 'accessibilityAction', { nativeEvent: { actionName } });
}

it('moves the nearer end to a pressed rank', async () => {
    const onChange = renderSlider(15, 23);

    await userEvent.press(screen.getByRole('button', { name: 'Silver' }));

    expect(onChange).toHaveBeenCalledWith({ minTier: 9, maxTier: 23 });
});

it('narrows the range to one rank when an end is pressed', async () => {
    const onChange = renderSlider(15, 23);

    await userEvent.press(screen.getByRole('button', { name: 'Platinum' }));

    expect(onChange).toHaveBeenCalledWith({ minTier: 15, maxTier: 17 });
});

it('steps from Iron down to Unranked with a screen reader', () => {
    const onChange = renderSlider(3, 27);

    adjustThumb('Lowest rank', 'decrement');

    expect(onChange).toHaveBeenCalledWith({ minTier: 0, maxTier: 27 });
});

it('does not step the highest rank below the lowest', () => {
    const onChange = renderSlider(12, 14);

    adjustThumb('Highest rank', 'decrement');

    expect(onChange).not.toHaveBeenCalled();
});
