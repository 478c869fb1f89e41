import { BellIcon } from '@solar-icons/react-native/bold/bell';
import { SettingsIcon } from '@solar-icons/react-native/outline/settings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from 'Assets/theme';
import { EmptyState, IconButton, PagedList, Screen, ScreenHeader } from 'UI/Components';
import { Skeleton } from 'UI/Primitives';
import { OfflineBanner, QueryFallback, useOpenLink } from 'UI/Widgets';

import { NotificationRow } from './NotificationRow';
import { styles } from './styles';
import { useInbox } from './useInbox';

const SKELETON_ROW_COUNT = 6;
const SKELETON_ROW_HEIGHT = 70;

function InboxSkeleton() {
    return (
        <View style={styles.skeleton}>
            {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
                <Skeleton key={index} height={SKELETON_ROW_HEIGHT} radius={radii.card} />
            ))}
        </View>
    );
}

export function NotificationsScreen({ navigation }) {
    const { t } = useTranslation();
    const { query, listProps, newIds } = useInbox();
    const openLink = useOpenLink();

    return (
        <Screen>
            <ScreenHeader
                title={t('notifications.title')}
                trailing={
                    <IconButton
                        icon={SettingsIcon}
                        variant='tonal'
                        label={t('notificationSettings.title')}
                        onPress={() => navigation.navigate('NotificationSettings')}
                    />
                }
            />
            <OfflineBanner />
            <PagedList
                {...listProps}
                gap={spacing.rowGap}
                extraData={newIds}
                contentContainerStyle={styles.list}
                renderItem={({ item }) => (
                    <NotificationRow notification={item} isNew={newIds.has(item.id)} onOpen={openLink} />
                )}
                empty={
                    <QueryFallback query={query} skeleton={<InboxSkeleton />}>
                        <EmptyState
                            icon={BellIcon}
                            title={t('notifications.empty.title')}
                            message={t('notifications.empty.message')}
                            actionLabel={t('notifications.empty.action')}
                            onAction={() => navigation.popTo('Home', { screen: 'FindDuo' })}
                        />
                    </QueryFallback>
                }
            />
        </Screen>
    );
}
