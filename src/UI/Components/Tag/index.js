import { View } from 'react-native';

import { MAX_FONT_SCALE } from 'Assets/theme';
import { Icon, Text } from 'UI/Primitives';
import { styles } from './styles';

/**
 * A small read-only label. Put tags in a wrapping row: without wrapping they truncate, and in a column they stretch.
 *
 * @param {object} props
 * @param {string} [props.label]
 * @param {import('react').ComponentType} [props.icon]
 * @param {import('react').ReactNode} [props.leading] A node before the label, such as a role glyph.
 * @param {import('Assets/theme/colors').ThemeColor} [props.color] Defaults to `textSecondary`.
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 * @param {import('react').ReactNode} [props.children] Custom content after the label.
 */
export function Tag({ label, icon, leading, color = 'textSecondary', style, children }) {
    return (
        <View style={[styles.tag, style]}>
            {icon ? <Icon icon={icon} size={14} color={color} /> : leading}
            {label ? (
                <Text
                    variant='caption'
                    color={color}
                    numberOfLines={1}
                    maxFontSizeMultiplier={MAX_FONT_SCALE.heading}
                    style={styles.label}
                >
                    {label}
                </Text>
            ) : null}
            {children}
        </View>
    );
}
