import { useEffect, useEffectEvent } from 'react';

import { getSecondsUntil } from 'Utils/time';
import { useNow } from '../RelativeTime/useNow';

const TICK_INTERVAL_MS = 1000;

/**
 * Returns the seconds until `endsAt`, and re-renders every second until they reach 0.
 *
 * @param {import('Utils/time').DateValue | null} endsAt Null gives 0.
 * @param {() => void} [onExpire] Called once per `endsAt`, also for one that has already passed.
 */
export function useSecondsUntil(endsAt, onExpire) {
    const endTime = endsAt ? new Date(endsAt).getTime() : null;
    const seconds = endTime === null ? 0 : getSecondsUntil(endTime);
    const hasExpired = endTime !== null && seconds === 0;
    const handleExpire = useEffectEvent(() => onExpire?.());

    useNow(seconds > 0 ? TICK_INTERVAL_MS : null);
    useEffect(() => {
        if (hasExpired) {
            handleExpire();
        }
    }, [hasExpired, endTime]);

    return seconds;
}
