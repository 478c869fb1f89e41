import { View } from 'react-native';

import { MAX_FONT_SCALE, radii } from 'Assets/theme';
import { Gradient, Icon, Text } from 'UI/Primitives';
import { styles } from './styles';

const MAX_DISPLAYED_COUNT = 99;

/**
 * A short uppercase label on the primary gradient: PRO, BOOSTED, YOU, a discount.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {import('react').ComponentType} [props.icon]
 * @param {boolean} [props.isLarge] The size of a discount.
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 */
export function Badge({ label, icon, isLarge = false, style }) {
    return (
        <View style={style}>
            <Gradient gradient='primary' radius={radii.badge} />
            <View style={[styles.badge, isLarge && styles.large]}>
                {icon ? <Icon icon={icon} size={12} color='background' /> : null}
                <Text
                    variant={isLarge ? 'label' : 'overline'}
                    weight='bold'
                    color='background'
                    maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
                    style={!isLarge && styles.label}
                >
                    {label}
                </Text>
            </View>
        </View>
    );
}

/**
 * A pink counter, capped at 99+. Renders nothing at zero. Put the count in its control's accessible name too.
 *
 * @param {object} props
 * @param {number} props.count
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 */
export function CountBadge({ count, style }) {
    if (!count) {
        return null;
    }
    const label = count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count;

    return (
        <View style={[styles.count, style]}>
            <Text variant='caption' weight='bold' color='background' maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
                {label}
            </Text>
        </View>
    );
}
