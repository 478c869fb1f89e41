import { act, renderHook, screen } from '@testing-library/react-native';

import { ToastProvider, useToast } from 'UI/Components';

function renderToasts() {
    const { result } = renderHook(useToast, { wrapper: ToastProvider });
    return (message) => act(() => result.current.showToast({ message }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('hides a toast after its timeout', () => {
    const showToast = renderToasts();
    showToast('Saved');
    expect(screen.getByRole('alert')).toHaveTextContent('Saved');

    act(() => jest.advanceTimersByTime(3200));

    expect(screen.queryByRole('alert')).toBeNull();
});

it('gives a replacement toast its full timeout', () => {
    const showToast = renderToasts();
    showToast('Saved');
    act(() => jest.advanceTimersByTime(3000));

    showToast('Copied');
    act(() => jest.advanceTimersByTime(3000));

    expect(screen.getByRole('alert')).toHaveTextContent('Copied');
});
