import { View } from 'react-native';

import { createOfferGradients, radii, spacing } from 'Assets/theme';
import { Glow } from '../Glow';
import { Gradient } from '../Gradient';
import { Touchable } from '../Touchable';
import { styles } from './styles';

const VARIANT_GRADIENTS = {
    default: { fill: 'card', border: 'cardBorder' },
    accent: { fill: 'accentCard', border: 'accentBorder' },
    warning: { fill: 'warningCard', border: 'warningBorder' },
    inactive: { fill: 'inactiveCard', border: 'inactiveBorder' }
};
const TINT_GLOW_SIZE = 240;

/**
 * The translucent surface. It clips its children. Other props (`aria-label`, `role`, `testID`) go to the container.
 * A screen reader treats a pressable card as one element, so put no other control inside one.
 *
 * @param {object} props
 * @param {keyof typeof VARIANT_GRADIENTS} [props.variant]
 * @param {string} [props.tint] An opaque color, such as an item's `accent_color`, that lights the card from above.
 * @param {number} [props.padding] Defaults to 12.
 * @param {number} [props.radius] Defaults to 16.
 * @param {number} [props.borderWidth] Defaults to 1.
 * @param {() => void} [props.onPress] Makes the card a button.
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 * @param {import('react').ReactNode} [props.children]
 */
export function Card({
    variant = 'default',
    tint,
    padding = spacing.cardPadding,
    radius = radii.card,
    borderWidth,
    style,
    children,
    ...containerProps
}) {
    const { fill, border } = tint ? createOfferGradients(tint) : VARIANT_GRADIENTS[variant];
    const Container = containerProps.onPress ? Touchable : View;

    return (
        <Container style={[styles.card, { padding, borderRadius: radius }, style]} {...containerProps}>
            <Gradient
                gradient={fill}
                border={border}
                borderWidth={borderWidth}
                radius={radius}
                style={styles.surface}
            />
            {tint ? <Glow size={TINT_GLOW_SIZE} color={tint} y={-spacing.xxl} /> : null}
            {children}
        </Container>
    );
}
