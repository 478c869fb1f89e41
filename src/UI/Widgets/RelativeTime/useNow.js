import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';

/**
 * Returns the current time in epoch milliseconds, and re-renders on an interval and when the app returns to the
 * foreground.
 *
 * @param {number | null} intervalMs Null stops the updates.
 */
export function useNow(intervalMs) {
    const [, forceRender] = useReducer((renderCount) => renderCount + 1, 0);

    useEffect(() => {
        if (intervalMs === null) {
            return undefined;
        }
        const timer = setInterval(forceRender, intervalMs);
        const subscription = AppState.addEventListener('change', forceRender);
        return () => {
            clearInterval(timer);
            subscription.remove();
        };
    }, [intervalMs]);

    return Date.now();
}
