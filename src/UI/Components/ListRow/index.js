import { AltArrowRightIcon } from '@solar-icons/react-native/outline/alt-arrow-right';
import { View } from 'react-native';

import { Icon, Text, Touchable } from 'UI/Primitives';
import { IconTile } from '../IconTile';
import { TextSlot } from '../TextSlot';
import { styles } from './styles';

/**
 * A padded row for a `ListGroup`, or for a `Card` with no padding. Other props go to the container.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {import('react').ReactNode} [props.subtitle] A string or a node.
 * @param {import('react').ComponentType} [props.icon] Drawn in an `IconTile`.
 * @param {import('Assets/theme/colors').ThemeColor} [props.iconColor]
 * @param {import('react').ReactNode} [props.leading] A node instead of the icon, such as an avatar.
 * @param {import('react').ReactNode} [props.trailing] A string or a node. Use a control only without `onPress`.
 * @param {() => void} [props.onPress] Makes the row a button.
 * @param {boolean} [props.hasChevron] Defaults to true for a button that is not destructive.
 * @param {boolean} [props.isDestructive]
 * @param {boolean} [props.disabled]
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 */
export function ListRow({
    title,
    subtitle,
    icon,
    iconColor,
    leading,
    trailing,
    onPress,
    isDestructive = false,
    hasChevron = Boolean(onPress) && !isDestructive,
    disabled = false,
    style,
    ...containerProps
}) {
    const Container = onPress ? Touchable : View;
    const pressProps = onPress ? { onPress, disabled, hasScale: false } : undefined;
    const titleColor = isDestructive ? 'error' : 'textPrimary';

    return (
        <Container style={[styles.row, style]} {...pressProps} {...containerProps}>
            {icon ? (
                <IconTile icon={icon} color={isDestructive ? 'error' : iconColor} isTinted={isDestructive} />
            ) : (
                leading
            )}
            <View style={styles.titles}>
                <Text variant='strong' color={disabled ? 'textMuted' : titleColor}>
                    {title}
                </Text>
                <TextSlot content={subtitle} variant='small' color='textSecondary' />
            </View>
            <TextSlot content={trailing} variant='small' color='textMuted' numberOfLines={1} style={styles.value} />
            {hasChevron ? <Icon icon={AltArrowRightIcon} size={18} color='textMuted' /> : null}
        </Container>
    );
}
