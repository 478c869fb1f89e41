import { act, render, screen } from '@testing-library/react-native';

import { Countdown } from '../index';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-20T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

it('counts down every second', () => {
    render(<Countdown endsAt='2027-01-20T12:01:00Z' />);

    act(() => jest.advanceTimersByTime(2000));

    expect(screen.getByText('00:00:58')).toBeOnTheScreen();
});

it('calls onExpire once at zero', () => {
    const onExpire = jest.fn();
    render(<Countdown endsAt='2027-01-20T12:00:02Z' onExpire={onExpire} />);

    act(() => jest.advanceTimersByTime(2000));
    act(() => jest.advanceTimersByTime(5000));

    expect(onExpire).toHaveBeenCalledTimes(1);
});

it('restarts for a later end time', () => {
    render(<Countdown endsAt='2027-01-20T11:00:00Z' />);

    screen.rerender(<Countdown endsAt='2027-01-20T13:00:00Z' />);
    act(() => jest.advanceTimersByTime(1000));

    expect(screen.getByText('00:59:59')).toBeOnTheScreen();
});
