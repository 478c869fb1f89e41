/** Shown in place of a null or undefined figure. */
export const MISSING_VALUE = '–';

const MINUS_SIGN = '−';
const COUNT_UNITS = [
    { size: 1000000, suffix: 'M' },
    { size: 1000, suffix: 'K' }
];

// Creating an Intl.NumberFormat is slow on Hermes, so each one is reused.
const numberFormats = new Map();

function formatDecimal(value, minimumFractionDigits, maximumFractionDigits) {
    const key = `${minimumFractionDigits}:${maximumFractionDigits}`;
    if (!numberFormats.has(key)) {
        numberFormats.set(key, new Intl.NumberFormat('en', { minimumFractionDigits, maximumFractionDigits }));
    }
    return numberFormats.get(key).format(value);
}

/** Groups thousands and rounds to `fractionDigits` decimals: "2,175". */
export function formatNumber(value, fractionDigits = 0) {
    return Number.isFinite(value) ? formatDecimal(value, fractionDigits, fractionDigits) : MISSING_VALUE;
}

/** Shortens a like or member count, rounding down: "342", "1.2K", "3M". Hermes on iOS has no compact notation. */
export function formatCount(count) {
    const unit = COUNT_UNITS.find(({ size }) => count >= size);
    return unit ? formatDecimal(Math.floor((count * 10) / unit.size) / 10, 0, 1) + unit.suffix : formatNumber(count);
}

/** Shows one or two decimals: "25.0", "1.62". */
export function formatKda(kda) {
    return Number.isFinite(kda) ? formatDecimal(kda, 1, 2) : MISSING_VALUE;
}

/** Formats a value from 0 to 100: "27.4%", or "27%" with `fractionDigits` 0. */
export function formatPercent(percent, fractionDigits = 1) {
    return Number.isFinite(percent) ? `${formatNumber(percent, fractionDigits)}%` : MISSING_VALUE;
}

/** Always shows the sign of a value other than zero: "+10", "−3", "0". */
export function formatSignedNumber(value) {
    if (!value) {
        return formatNumber(value);
    }
    return (value > 0 ? '+' : MINUS_SIGN) + formatNumber(Math.abs(value));
}
