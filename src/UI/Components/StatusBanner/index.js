import { InfoCircleIcon } from '@solar-icons/react-native/outline/info-circle';
import { View } from 'react-native';

import { radii } from 'Assets/theme';
import { Card, FadeIn, Icon, Text } from 'UI/Primitives';
import { Button } from '../Button';
import { styles } from './styles';

/**
 * An amber notice about a lasting condition, with the role `alert`. It has no margins.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {import('react').ComponentType} [props.icon] Defaults to an information glyph.
 * @param {string} [props.actionLabel] Adds a button.
 * @param {() => void} [props.onAction]
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 */
export function StatusBanner({ title, message, icon = InfoCircleIcon, actionLabel, onAction, style }) {
    return (
        <FadeIn style={style}>
            <Card variant='warning' radius={radii.row} padding={0}>
                <View style={styles.row}>
                    <Icon icon={icon} color='warning' />
                    <View accessible role='alert' aria-live='polite' style={styles.texts}>
                        <Text variant='strong'>{title}</Text>
                        {message ? (
                            <Text variant='small' color='textSecondary'>
                                {message}
                            </Text>
                        ) : null}
                    </View>
                    {actionLabel ? (
                        <Button variant='tonal' isCompact label={actionLabel} onPress={() => onAction()} />
                    ) : null}
                </View>
            </Card>
        </FadeIn>
    );
}
