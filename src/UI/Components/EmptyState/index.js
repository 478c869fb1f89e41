import { CloudCrossIcon } from '@solar-icons/react-native/bold/cloud-cross';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, FadeIn, Glow, Icon, Text } from 'UI/Primitives';
import { Button } from '../Button';
import { styles } from './styles';

/**
 * Says why there is nothing to show and what to do next. It centers itself in the free space.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {import('react').ComponentType} [props.icon] A bold icon, drawn on a glowing tile.
 * @param {import('Assets/theme/colors').ThemeColor} [props.iconColor] Defaults to `link`.
 * @param {import('react').ReactNode} [props.illustration] A node instead of the icon.
 * @param {string} [props.actionLabel] Adds a button.
 * @param {() => void} [props.onAction]
 * @param {'primary' | 'outline' | 'tonal'} [props.actionVariant]
 * @param {boolean} [props.isActionLoading]
 * @param {boolean} [props.isActionDisabled]
 * @param {boolean} [props.isCompact] Smaller, for a section of a screen.
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 * @param {import('react').ReactNode} [props.children] Shown under the button.
 */
export function EmptyState({
    title,
    message,
    icon,
    iconColor = 'link',
    illustration,
    actionLabel,
    onAction,
    actionVariant,
    isActionLoading,
    isActionDisabled,
    isCompact = false,
    style,
    children
}) {
    const tileSize = isCompact ? 56 : 84;

    return (
        <FadeIn style={[styles.container, isCompact && styles.compact, style]}>
            {icon ? (
                <View>
                    <Glow size={tileSize * 2.6} />
                    <Card radius={tileSize * 0.3} padding={tileSize / 4}>
                        <Icon icon={icon} size={tileSize / 2} color={iconColor} />
                    </Card>
                </View>
            ) : (
                illustration
            )}
            <View style={styles.texts}>
                <Text role='heading' variant={isCompact ? 'subheading' : 'title'} align='center'>
                    {title}
                </Text>
                {message ? (
                    <Text color='textSecondary' align='center'>
                        {message}
                    </Text>
                ) : null}
            </View>
            {actionLabel ? (
                <Button
                    label={actionLabel}
                    variant={actionVariant}
                    isCompact={isCompact}
                    isLoading={isActionLoading}
                    disabled={isActionDisabled}
                    onPress={() => onAction()}
                    style={!isCompact && styles.action}
                />
            ) : null}
            {children}
        </FadeIn>
    );
}

/**
 * An `EmptyState` for a failed load, with a Try again button. Other props go to `EmptyState`.
 *
 * @param {object} props
 * @param {() => void} props.onRetry
 * @param {boolean} [props.isRetrying]
 * @param {string} [props.title] Defaults to "Couldn’t load this".
 * @param {string} [props.message] Defaults to advice to check the connection.
 */
export function ErrorState({ onRetry, isRetrying, title, message, ...emptyStateProps }) {
    const { t } = useTranslation();

    return (
        <EmptyState
            icon={CloudCrossIcon}
            iconColor='warning'
            title={title ?? t('controls.loadFailedTitle')}
            message={message ?? t('controls.loadFailedMessage')}
            actionLabel={t('controls.tryAgain')}
            actionVariant='outline'
            isActionLoading={isRetrying}
            onAction={onRetry}
            {...emptyStateProps}
        />
    );
}
