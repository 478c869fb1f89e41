import { View } from 'react-native';

import { Chip } from '../Chip';
import { ScrollRow } from '../ScrollRow';
import { getOptionState } from './selection';
import { styles } from './styles';

/**
 * Wrapping chips with the role `radio`, or `checkbox` when `isMultiple`.
 *
 * @template Value
 * @param {object} props
 * @param {{ value: Value, label: string, icon?: import('react').ComponentType, leading?: import('react').ReactNode }[]} props.options
 * @param {Value | Value[] | null} props.value An array when `isMultiple`.
 * @param {(value: Value | Value[] | null) => void} props.onChange
 * @param {string} [props.label] The group's accessible name. Show it with a `FieldLabel`.
 * @param {boolean} [props.isMultiple]
 * @param {number} [props.maxCount] With `isMultiple`, disables the other chips at this count.
 * @param {boolean} [props.isClearable] Without `isMultiple`, pressing the selected chip gives null.
 * @param {boolean} [props.isScrollable] One line that scrolls to the screen's edges, as `ScrollRow` does.
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 * @param {import('react').ReactNode} [props.children] Chips after the options, such as More.
 */
export function ChipGroup({
    options,
    value,
    onChange,
    label,
    isMultiple = false,
    maxCount,
    isClearable = false,
    isScrollable = false,
    style,
    children
}) {
    const Container = isScrollable ? ScrollRow : View;

    return (
        <Container
            role={isMultiple ? 'group' : 'radiogroup'}
            aria-label={label}
            style={[!isScrollable && styles.group, style]}
        >
            {options.map((option) => {
                const state = getOptionState({ value, isMultiple, isClearable, maxCount }, option.value);
                return (
                    <Chip
                        key={String(option.value)}
                        role={state.role}
                        label={option.label}
                        icon={option.icon}
                        leading={option.leading}
                        isSelected={state.isSelected}
                        disabled={state.isDisabled}
                        onPress={() => onChange(state.nextValue)}
                    />
                );
            })}
            {children}
        </Container>
    );
}
