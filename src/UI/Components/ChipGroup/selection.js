/**
 * The selection rules that `ChipGroup` and `OptionSheet` share.
 *
 * @template Value
 * @param {object} selection
 * @param {Value | Value[] | null} selection.value An array when `isMultiple`.
 * @param {boolean} [selection.isMultiple]
 * @param {boolean} [selection.isClearable]
 * @param {number} [selection.maxCount]
 * @param {Value} optionValue
 * @returns {{ role: 'checkbox' | 'radio', isSelected: boolean, isDisabled: boolean, nextValue: Value | Value[] | null }}
 *     `nextValue` is the selection after the option is pressed.
 */
export function getOptionState({ value, isMultiple, isClearable, maxCount = Infinity }, optionValue) {
    if (isMultiple) {
        const isSelected = value.includes(optionValue);
        return {
            role: 'checkbox',
            isSelected,
            isDisabled: !isSelected && value.length >= maxCount,
            nextValue: isSelected ? value.filter((item) => item !== optionValue) : [...value, optionValue]
        };
    }
    const isSelected = value === optionValue;
    return { role: 'radio', isSelected, isDisabled: false, nextValue: isSelected && isClearable ? null : optionValue };
}
