import { AltArrowDownIcon } from '@solar-icons/react-native/outline/alt-arrow-down';
import { View } from 'react-native';

import { MAX_FONT_SCALE } from 'Assets/theme';
import { Icon, Text, Touchable } from 'UI/Primitives';
import { styles } from './styles';

/**
 * A small button or choice. Other props (`aria-label`, `testID`) go to `Touchable`.
 *
 * @param {object} props
 * @param {string} [props.label] Without one, pass `aria-label`.
 * @param {() => void} props.onPress
 * @param {boolean} [props.isSelected] Reported as `aria-checked` when the role is `radio` or `checkbox`.
 * @param {boolean} [props.isDropdown] Adds a chevron, for a chip that opens a sheet.
 * @param {'button' | 'radio' | 'checkbox'} [props.role] Defaults to `button`.
 * @param {import('react').ComponentType} [props.icon]
 * @param {import('react').ReactNode} [props.leading] A node before the label.
 * @param {import('react').ReactNode} [props.trailing] A node after the label, such as a `CountBadge`.
 * @param {boolean} [props.disabled]
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 */
export function Chip({
    label,
    isSelected = false,
    isDropdown = false,
    role = 'button',
    icon,
    leading,
    trailing,
    disabled = false,
    style,
    ...touchableProps
}) {
    const color = isSelected ? 'textPrimary' : 'textSecondary';

    return (
        <Touchable
            role={role}
            aria-label={label}
            aria-checked={role === 'button' ? undefined : isSelected}
            disabled={disabled}
            style={[styles.target, style]}
            {...touchableProps}
        >
            <View style={[styles.chip, isSelected && styles.selected, disabled && styles.disabled]}>
                {icon ? <Icon icon={icon} size={18} color={color} /> : leading}
                {label ? (
                    <Text
                        variant='label'
                        weight={isSelected ? 'semiBold' : 'medium'}
                        color={color}
                        numberOfLines={1}
                        maxFontSizeMultiplier={MAX_FONT_SCALE.heading}
                        style={styles.label}
                    >
                        {label}
                    </Text>
                ) : null}
                {trailing}
                {isDropdown ? <Icon icon={AltArrowDownIcon} size={16} color={color} /> : null}
            </View>
        </Touchable>
    );
}
