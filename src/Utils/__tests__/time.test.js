import {
    formatAge,
    formatCountdown,
    formatDayAndTime,
    formatDuration,
    formatLongAge,
    formatMinutesAndSeconds,
    formatShortAge,
    formatTimeOrDay,
    getSecondsUntil
} from '../time';

// Dates without an offset are local, so the expectations hold in every time zone.
const NOW = new Date('2027-01-20T12:00:00');

it.each([
    ['2027-01-20T12:00:30', 'now'],
    ['2027-01-20T11:56:00', '4m'],
    ['2027-01-20T09:30:00', '2h'],
    ['2027-01-17T11:00:00', '3d'],
    ['2027-01-04T11:00:00', '4 Jan'],
    ['2026-12-04T11:00:00', '4 Dec 2026']
])('formats the short age of %s as %p', (date, expected) => {
    expect(formatShortAge(date, NOW)).toBe(expected);
});

it.each([
    ['2027-01-20T11:59:30', 'Just now'],
    ['2027-01-20T10:00:00', '2h ago'],
    ['2027-01-19T09:00:00', 'Yesterday'],
    ['2027-01-15T09:00:00', 'Fri']
])('formats the age of %s as %p', (date, expected) => {
    expect(formatAge(date, NOW)).toBe(expected);
});

it.each([
    ['2027-01-20T11:59:30', 'less than a minute ago'],
    ['2027-01-20T09:10:00', '2 hours ago']
])('formats the long age of %s as %p', (date, expected) => {
    expect(formatLongAge(date, NOW)).toBe(expected);
});

it.each([
    ['2027-01-20T08:05:00', '08:05'],
    ['2027-01-19T23:59:00', 'Yesterday']
])('formats the conversation time %s as %p', (date, expected) => {
    expect(formatTimeOrDay(date, NOW)).toBe(expected);
});

it('joins the day and the clock time', () => {
    expect(formatDayAndTime('2027-01-20T08:24:00', NOW)).toBe('Today, 08:24');
});

it.each([
    [27738, '07:42:18'],
    [792000, '9d 4h'],
    [0, '00:00:00']
])('formats a countdown of %p seconds as %p', (seconds, expected) => {
    expect(formatCountdown(seconds)).toBe(expected);
});

it.each([
    [18720, '5h 12m'],
    [20, '1m']
])('formats a duration of %p seconds as %p', (seconds, expected) => {
    expect(formatDuration(seconds)).toBe(expected);
});

it('pads the seconds of a short duration', () => {
    expect(formatMinutesAndSeconds(65)).toBe('1:05');
});

it('returns zero seconds until a past date', () => {
    expect(getSecondsUntil('2027-01-20T11:00:00', NOW)).toBe(0);
});
