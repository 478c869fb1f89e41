/**
 * Removes `value` from a selection that holds it, and adds it otherwise. With `maxCount` 1 the value replaces the
 * selection; any other full selection is returned unchanged.
 *
 * @template T
 * @param {T[]} selection
 * @param {T} value
 * @param {number} [maxCount]
 * @returns {T[]}
 */
export function toggleSelection(selection, value, maxCount = Infinity) {
    if (selection.includes(value)) {
        return selection.filter((item) => item !== value);
    }
    if (maxCount === 1) {
        return [value];
    }
    return isSelectionFull(selection, maxCount) ? selection : [...selection, value];
}

/** Tells whether `toggleSelection` would refuse to add a value. */
export function isSelectionFull(selection, maxCount) {
    return maxCount > 1 && selection.length >= maxCount;
}
