import { ActivityIndicator, View } from 'react-native';

import { colors, MAX_FONT_SCALE, radii } from 'Assets/theme';
import { Gradient, Icon, Text, Touchable } from 'UI/Primitives';
import { styles } from './styles';

const APPEARANCES = {
    primary: { color: 'background', fill: 'primary' },
    outline: { color: 'textPrimary', border: 'accentBorder' },
    tonal: { color: 'textPrimary', style: styles.tonal },
    destructive: { color: 'error', style: styles.destructive },
    text: { color: 'link' }
};
const DISABLED_APPEARANCE = { color: 'textMuted', style: styles.disabled };
const DISABLED_TEXT_APPEARANCE = { color: 'textMuted' };

function getAppearance(variant, isDisabled) {
    if (!isDisabled) {
        return APPEARANCES[variant];
    }
    return variant === 'text' ? DISABLED_TEXT_APPEARANCE : DISABLED_APPEARANCE;
}

/**
 * Stretches in a column and hugs its label in a row. Other props (`aria-label`, `testID`) go to `Touchable`.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {() => void} props.onPress
 * @param {keyof typeof APPEARANCES} [props.variant] Defaults to `primary`.
 * @param {boolean} [props.isCompact] 44 points high instead of 52.
 * @param {import('react').ComponentType} [props.icon] Drawn before the label.
 * @param {boolean} [props.isLoading] Shows a spinner at the same width and ignores presses.
 * @param {boolean} [props.disabled]
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 */
export function Button({
    label,
    variant = 'primary',
    isCompact = false,
    icon,
    isLoading = false,
    disabled = false,
    style,
    ...touchableProps
}) {
    const { color, fill, border, style: variantStyle } = getAppearance(variant, disabled && !isLoading);

    return (
        <Touchable
            aria-label={label}
            aria-busy={isLoading}
            disabled={disabled || isLoading}
            style={[styles.button, isCompact && styles.compact, variant === 'text' && styles.text, variantStyle, style]}
            {...touchableProps}
        >
            {fill || border ? <Gradient gradient={fill} border={border} radius={radii.button} /> : null}
            <View style={[styles.content, isCompact && styles.compactContent, isLoading && styles.hidden]}>
                {icon ? <Icon icon={icon} size={isCompact ? 18 : 22} color={color} /> : null}
                <Text
                    variant={isCompact ? 'label' : 'button'}
                    color={color}
                    align='center'
                    maxFontSizeMultiplier={MAX_FONT_SCALE.heading}
                    style={styles.label}
                >
                    {label}
                </Text>
            </View>
            {isLoading ? <ActivityIndicator aria-hidden color={colors[color]} style={styles.spinner} /> : null}
        </Touchable>
    );
}
