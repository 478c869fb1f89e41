import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { radii, resolveColor, sizes } from 'Assets/theme';
import { Gradient, Icon, Touchable } from 'UI/Primitives';
import { CountBadge } from '../Badge';
import { styles } from './styles';

/**
 * A square button with one glyph. Other props (`aria-*`, `testID`) go to `Touchable`.
 *
 * @param {object} props
 * @param {import('react').ComponentType} props.icon
 * @param {string} props.label The accessible name. With a count it becomes "Chats, 3 unread".
 * @param {() => void} props.onPress
 * @param {'plain' | 'tonal' | 'overArt' | 'primary'} [props.variant] `primary` is a gradient circle.
 * @param {number} [props.count] Shown as a badge when above zero.
 * @param {import('Assets/theme/colors').ThemeColor} [props.color] The glyph's color.
 * @param {number} [props.size] The button's side. Defaults to 44.
 * @param {number} [props.iconSize] Defaults to 24.
 * @param {boolean} [props.isLoading] Shows a spinner and ignores presses.
 * @param {boolean} [props.disabled]
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 */
export function IconButton({
    icon,
    label,
    variant = 'plain',
    count = 0,
    color = variant === 'primary' ? 'background' : 'textPrimary',
    size = sizes.touchTarget,
    iconSize,
    isLoading = false,
    disabled = false,
    style,
    ...touchableProps
}) {
    const { t } = useTranslation();
    const glyphColor = resolveColor(disabled ? 'textMuted' : color);

    return (
        <Touchable
            aria-label={count > 0 ? t('controls.labelWithCount', { label, count }) : label}
            aria-busy={isLoading}
            disabled={disabled || isLoading}
            style={[styles.button, styles[variant], { width: size, height: size }, style]}
            {...touchableProps}
        >
            {variant === 'primary' && !disabled ? <Gradient gradient='primary' radius={radii.round} /> : null}
            {isLoading ? (
                <ActivityIndicator aria-hidden color={glyphColor} />
            ) : (
                <Icon icon={icon} size={iconSize} color={glyphColor} style={disabled && styles.disabledGlyph} />
            )}
            <CountBadge count={count} style={styles.badge} />
        </Touchable>
    );
}
