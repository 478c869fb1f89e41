import { View } from 'react-native';

import { MAX_FONT_SCALE } from 'Assets/theme';
import { Text } from 'UI/Primitives';
import { styles } from './styles';

/**
 * A value over its label, for a row of figures inside a card.
 *
 * @param {object} props
 * @param {string} props.value
 * @param {string} props.label
 * @param {'strong' | 'heading' | 'title'} [props.variant] The value's text style. Defaults to `strong`.
 * @param {import('Assets/theme/colors').ThemeColor} [props.color] The value's color.
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 */
export function FigureColumn({ value, label, variant = 'strong', color, style }) {
    return (
        <View style={[styles.column, style]}>
            <Text variant={variant} color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE.heading}>
                {value}
            </Text>
            <Text variant='caption' color='textSecondary' maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
                {label}
            </Text>
        </View>
    );
}
