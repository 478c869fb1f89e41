const MIN_SECTION_COUNT = 2;
const MAX_SECTION_COUNT = 3;

function buildAxis(values, step) {
    const min = Math.floor(Math.min(...values) / step) * step;
    const sectionCount = Math.max(Math.ceil((Math.max(...values) - min) / step), MIN_SECTION_COUNT);
    const ticks = Array.from({ length: sectionCount + 1 }, (_, index) => min + index * step);
    return { min, step, sectionCount, ticks };
}

/** Returns the narrowest axis that holds `values`. Its step is a multiple of `unit`, and its ticks of the step. */
export function computeAxis(values, unit) {
    let axis = buildAxis(values, unit);
    while (axis.sectionCount > MAX_SECTION_COUNT) {
        axis = buildAxis(values, axis.step + unit);
    }
    return axis;
}
