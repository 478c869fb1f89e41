import { millisecondsInSecond, secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';
import { t } from 'i18next';

/** @typedef {Date | string | number} DateValue A Date, an ISO 8601 string or epoch milliseconds. */

const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;
const DAYS_PER_WEEK = 7;

/** "20:06", in the phone's time zone. */
export function formatClockTime(date) {
    return format(date, 'HH:mm');
}

/** "4 Jan", with the year when it is not the current one. */
export function formatDate(date, now = Date.now()) {
    return format(date, isSameYear(date, now) ? 'd MMM' : 'd MMM yyyy');
}

/** "Today", "Yesterday", "Fri" within a week, then the date. */
export function formatDay(date, now = Date.now()) {
    const dayCount = differenceInCalendarDays(now, date);
    if (dayCount === 0) {
        return t('time.today');
    }
    if (dayCount === 1) {
        return t('time.yesterday');
    }
    return dayCount > 0 && dayCount < DAYS_PER_WEEK ? format(date, 'EEE') : formatDate(date, now);
}

/** "Today, 17:24", "4 Jan, 09:05". */
export function formatDayAndTime(date, now = Date.now()) {
    return t('time.dayAndTime', { day: formatDay(date, now), time: formatClockTime(date) });
}

/** For a list of conversations: the clock time today, otherwise the day. */
export function formatTimeOrDay(date, now = Date.now()) {
    return differenceInCalendarDays(now, date) === 0 ? formatClockTime(date) : formatDay(date, now);
}

/** "now", "4m", "2h", "3d" within a week, then the date. A future date, from clock skew, reads as "now". */
export function formatShortAge(date, now = Date.now()) {
    const minuteCount = differenceInMinutes(now, date);
    const hourCount = differenceInHours(now, date);
    if (minuteCount < 1) {
        return t('time.now');
    }
    if (minuteCount < MINUTES_PER_HOUR) {
        return t('time.minutes', { count: minuteCount });
    }
    if (hourCount < HOURS_PER_DAY) {
        return t('time.hours', { count: hourCount });
    }
    const dayCount = Math.floor(hourCount / HOURS_PER_DAY);
    return dayCount < DAYS_PER_WEEK ? t('time.days', { count: dayCount }) : formatDate(date, now);
}

/** "Just now", "6m ago", "2h ago", then the day: "Yesterday", "Fri", "4 Jan". */
export function formatAge(date, now = Date.now()) {
    if (differenceInMinutes(now, date) < 1) {
        return t('time.justNow');
    }
    if (differenceInHours(now, date) < HOURS_PER_DAY) {
        return t('time.ago', { age: formatShortAge(date, now) });
    }
    return formatDay(date, now);
}

/** For use inside a sentence: "less than a minute ago", "24 minutes ago", "2 hours ago". */
export function formatLongAge(date, now = Date.now()) {
    const isRecent = differenceInMinutes(now, date) < 1;
    const age = isRecent ? t('time.underOneMinute') : formatDistanceStrict(date, now, { roundingMethod: 'floor' });
    return t('time.ago', { age });
}

/** Returns the whole seconds until `date`, rounded up, and 0 once it has passed. */
export function getSecondsUntil(date, now = Date.now()) {
    return Math.max(0, Math.ceil((new Date(date) - now) / millisecondsInSecond));
}

function splitSeconds(totalSeconds) {
    return {
        days: Math.floor(totalSeconds / secondsInDay),
        hours: Math.floor((totalSeconds % secondsInDay) / secondsInHour),
        minutes: Math.floor((totalSeconds % secondsInHour) / secondsInMinute),
        seconds: Math.floor(totalSeconds % secondsInMinute)
    };
}

function padTwoDigits(value) {
    return String(value).padStart(2, '0');
}

/** The two largest units, down to minutes: "9d 4h", "5h 12m", "12m". Less than a minute reads as "1m". */
export function formatDuration(totalSeconds) {
    const { days, hours, minutes } = splitSeconds(totalSeconds);
    if (days > 0) {
        return `${t('time.days', { count: days })} ${t('time.hours', { count: hours })}`;
    }
    if (hours > 0) {
        return `${t('time.hours', { count: hours })} ${t('time.minutes', { count: minutes })}`;
    }
    return t('time.minutes', { count: totalSeconds > 0 ? Math.max(minutes, 1) : 0 });
}

/** "07:42:18" under a day, otherwise "9d 4h". */
export function formatCountdown(totalSeconds) {
    const { days, hours, minutes, seconds } = splitSeconds(totalSeconds);
    return days > 0 ? formatDuration(totalSeconds) : [hours, minutes, seconds].map(padTwoDigits).join(':');
}

/** For clips and short cooldowns: "0:45", "12:05". */
export function formatMinutesAndSeconds(totalSeconds) {
    return `${Math.floor(totalSeconds / secondsInMinute)}:${padTwoDigits(splitSeconds(totalSeconds).seconds)}`;
}
