import { View } from 'react-native';

import { resolveColor, sizes, withOpacity } from 'Assets/theme';
import { Icon } from 'UI/Primitives';
import { styles } from './styles';

/**
 * A decorative glyph on a rounded square. Use a bold icon.
 *
 * @param {object} props
 * @param {import('react').ComponentType} props.icon
 * @param {import('Assets/theme/colors').ThemeColor} [props.color] The glyph's color. Defaults to `link`.
 * @param {boolean} [props.isTinted] Fills the tile with the glyph's color instead of lavender.
 * @param {number} [props.size] Defaults to 40.
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 */
export function IconTile({ icon, color = 'link', isTinted = false, size = sizes.iconTile, style }) {
    const backgroundColor = withOpacity(resolveColor(isTinted ? color : 'lavender'), 0.16);

    return (
        <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3, backgroundColor }, style]}>
            <Icon icon={icon} color={color} size={Math.round(size * 0.55)} />
        </View>
    );
}
