import { Text as NativeText } from 'react-native';

import { fonts, MAX_FONT_SCALE, resolveColor, typography } from 'Assets/theme';
import { styles } from './styles';

const MIN_HEADING_FONT_SIZE = 20;

/**
 * All text in the app. Other props (`numberOfLines`, `role`, `selectable`) go to React Native's Text.
 * A nested Text inherits nothing from its parent: repeat the variant.
 *
 * @param {object} props
 * @param {keyof typeof typography} [props.variant] Defaults to `body`.
 * @param {import('Assets/theme/colors').ThemeColor} [props.color] Defaults to `textPrimary`.
 * @param {'left' | 'center' | 'right'} [props.align]
 * @param {keyof typeof fonts} [props.weight] Overrides the variant's weight.
 * @param {import('react-native').StyleProp<import('react-native').TextStyle>} [props.style]
 */
export function Text({ variant = 'body', color = 'textPrimary', align, weight, style, ...textProps }) {
    const isHeading = typography[variant].fontSize >= MIN_HEADING_FONT_SIZE;

    return (
        <NativeText
            maxFontSizeMultiplier={isHeading ? MAX_FONT_SCALE.heading : MAX_FONT_SCALE.body}
            style={[
                styles[variant],
                { color: resolveColor(color) },
                align && { textAlign: align },
                weight && { fontFamily: fonts[weight] },
                style
            ]}
            {...textProps}
        />
    );
}
