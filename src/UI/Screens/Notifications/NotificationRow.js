import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { resolveColor } from 'Assets/theme';
import { IconTile } from 'UI/Components';
import { Card, Icon, Text } from 'UI/Primitives';
import { Avatar, NOTIFICATION_ICONS, RelativeTime } from 'UI/Widgets';
import { formatAge, formatShortAge } from 'Utils/time';

import { styles } from './styles';

const PICTURE_SIZE = 46;

function Picture({ notification: { type, actor } }) {
    const { icon, color } = NOTIFICATION_ICONS[type];
    if (!actor) {
        return <IconTile isTinted icon={icon} color={color} size={PICTURE_SIZE} />;
    }
    return (
        <View>
            <Avatar user={actor} size={PICTURE_SIZE} />
            <View style={[styles.typeBadge, { backgroundColor: resolveColor(color) }]}>
                <Icon icon={icon} size={12} color='background' />
            </View>
        </View>
    );
}

/**
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['NotificationRead']} props.notification
 * @param {boolean} props.isNew
 * @param {(url: string) => void} props.onOpen
 */
export const NotificationRow = memo(function NotificationRow({ notification, isNew, onOpen }) {
    const { t } = useTranslation();
    const { type, actor, excerpt, created_at: createdAt } = notification;
    // Without an actor, the excerpt is the name of a store item.
    const [subject, detail] = actor ? [actor.handle, excerpt] : [excerpt, ''];
    const action = t(`notifications.actions.${type}`, { context: detail ? 'withDetail' : undefined });
    const summary = [`${subject} ${action}`, detail, formatAge(createdAt), isNew && t('notifications.new')];

    return (
        <Card
            variant={isNew ? 'accent' : 'default'}
            aria-label={summary.filter(Boolean).join(', ')}
            onPress={() => onOpen(notification.url)}
            style={styles.row}
        >
            <Picture notification={notification} />
            <View style={styles.texts}>
                <Text color='textSecondary' numberOfLines={3}>
                    <Text variant='strong'>{subject}</Text> {action}
                </Text>
                {detail ? (
                    <Text variant='small' color='textMuted' numberOfLines={2}>
                        {detail}
                    </Text>
                ) : null}
            </View>
            <View style={styles.status}>
                <RelativeTime date={createdAt} format={formatShortAge} color={isNew ? 'pink' : 'textMuted'} />
                {isNew ? <View style={styles.newDot} /> : null}
            </View>
        </Card>
    );
});
