import { formatCount, formatKda, formatNumber, formatPercent, formatSignedNumber } from '../numbers';

it.each([
    [2175, '2,175'],
    [237.6, '238'],
    [0, '0'],
    [null, '–']
])('formats the number %p as %p', (value, expected) => {
    expect(formatNumber(value)).toBe(expected);
});

it.each([
    [25, '25.0'],
    [1.6249, '1.62'],
    [1.5, '1.5'],
    [null, '–']
])('formats the KDA %p as %p', (kda, expected) => {
    expect(formatKda(kda)).toBe(expected);
});

it.each([
    [27.44, '27.4%'],
    [0, '0.0%'],
    [null, '–']
])('formats the percentage %p as %p', (percent, expected) => {
    expect(formatPercent(percent)).toBe(expected);
});

it.each([
    [999, '999'],
    [1290, '1.2K'],
    [999999, '999.9K'],
    [3000000, '3M']
])('formats the count %p as %p', (count, expected) => {
    expect(formatCount(count)).toBe(expected);
});

it.each([
    [10, '+10'],
    [-3, '−3'],
    [0, '0']
])('formats the difference %p as %p', (value, expected) => {
    expect(formatSignedNumber(value)).toBe(expected);
});
