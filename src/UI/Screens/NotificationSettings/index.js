import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from 'Queries/connectivity';
import { useNotificationPreferences, usePushRegistration, useSaveNotificationPreference } from 'Queries/notifications';
import { ListGroup, ListRow, Screen, ScreenHeader, ScreenScrollView, SectionTitle, Switch } from 'UI/Components';
import { Text } from 'UI/Primitives';
import { NOTIFICATION_ICONS, OfflineBanner, QueryFallback, useErrorToast } from 'UI/Widgets';

import { styles } from './styles';

const TYPES_BY_GROUP = {
    feed: ['like', 'comment', 'follow'],
    chats: ['chat_invitation', 'message'],
    store: ['wishlist_item']
};
const PUSH_ONLY_TYPE = 'message';

function PreferenceRow({ type, isEnabled }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const { mutate, isPending, variables } = useSaveNotificationPreference(type, { onError: useErrorToast() });
    const title = t(`notificationSettings.types.${type}.title`);

    return (
        <ListRow
            icon={NOTIFICATION_ICONS[type].icon}
            iconColor={NOTIFICATION_ICONS[type].color}
            title={title}
            subtitle={t(`notificationSettings.types.${type}.subtitle`)}
            trailing={
                <Switch
                    label={title}
                    value={isPending ? variables : isEnabled}
                    disabled={!isOnline}
                    onValueChange={(value) => mutate(value)}
                />
            }
        />
    );
}

export function NotificationSettingsScreen() {
    const { t } = useTranslation();
    const query = useNotificationPreferences();
    const hasPush = usePushRegistration().data;
    const enabledTypes = new Set(query.data?.filter((preference) => preference.is_enabled).map(({ type }) => type));

    return (
        <Screen>
            <ScreenHeader title={t('notificationSettings.title')} />
            <OfflineBanner />
            <QueryFallback query={query}>
                <ScreenScrollView>
                    <Text variant='small' color='textSecondary'>
                        {t(hasPush ? 'notificationSettings.withPush' : 'notificationSettings.withoutPush')}
                    </Text>
                    {Object.entries(TYPES_BY_GROUP).map(([group, types]) => (
                        <Fragment key={group}>
                            <SectionTitle title={t(`notificationSettings.groups.${group}`)} style={styles.groupTitle} />
                            <ListGroup>
                                {types
                                    .filter((type) => hasPush || type !== PUSH_ONLY_TYPE)
                                    .map((type) => (
                                        <PreferenceRow key={type} type={type} isEnabled={enabledTypes.has(type)} />
                                    ))}
                            </ListGroup>
                        </Fragment>
                    ))}
                </ScreenScrollView>
            </QueryFallback>
        </Screen>
    );
}
