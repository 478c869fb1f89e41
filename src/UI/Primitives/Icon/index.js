import { View } from 'react-native';

import { resolveColor, sizes } from 'Assets/theme';

/**
 * A decorative glyph, hidden from screen readers. Import icons one at a time, outline when idle and bold when selected:
 *
 * @example
 * import { BellIcon } from '@solar-icons/react-native/outline/bell';
 * import { HeartIcon as HeartBoldIcon } from '@solar-icons/react-native/bold/heart';
 * import { MicrophoneOffIcon, SkullIcon } from 'Assets/icons';
 *
 * <Icon icon={BellIcon} size={20} color='cyan' />
 *
 * Plain glyphs are `outline/close`, `add`, `check`, `hashtag`, `wi-fi-off` (`WiFiOffIcon`) and `alt-arrow-right`.
 *
 * @param {object} props
 * @param {import('react').ComponentType<{ size: number, color: string }>} props.icon
 * @param {number} [props.size] Points. Defaults to 24.
 * @param {import('Assets/theme/colors').ThemeColor} [props.color] Defaults to `textPrimary`.
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 */
export function Icon({ icon: Glyph, size = sizes.icon, color = 'textPrimary', style }) {
    return (
        <View aria-hidden style={[{ width: size, height: size }, style]}>
            <Glyph size={size} color={resolveColor(color)} />
        </View>
    );
}
