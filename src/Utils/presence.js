import { differenceInMinutes } from 'date-fns/differenceInMinutes';

const ONLINE_WINDOW_MINUTES = 3;

/** Tells whether a user with this `last_active_at` is shown as online. */
export function isRecentlyActive(lastActiveAt, now = Date.now()) {
    return Boolean(lastActiveAt) && differenceInMinutes(now, lastActiveAt) < ONLINE_WINDOW_MINUTES;
}
