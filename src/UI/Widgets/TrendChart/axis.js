export const SECTION_COUNT = 2;

/** Returns the narrowest axis that holds `values` and whose `SECTION_COUNT + 1` ticks are multiples of `unit`. */
export function computeAxis(values, unit) {
    const min = Math.floor(Math.min(...values) / unit) * unit;
    const step = Math.max(Math.ceil((Math.max(...values) - min) / SECTION_COUNT / unit), 1) * unit;
    return { min, step, ticks: Array.from({ length: SECTION_COUNT + 1 }, (_, index) => min + index * step) };
}
