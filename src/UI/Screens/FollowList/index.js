import { UsersGroupRoundedIcon } from '@solar-icons/react-native/bold/users-group-rounded';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { spacing } from 'Assets/theme';
import { useFollowList } from 'Queries/profiles';
import { EmptyState, PagedList, Screen, ScreenHeader } from 'UI/Components';
import { OfflineBanner, PlayerRow, QueryFallback } from 'UI/Widgets';

/** A player's followers, or the players they follow. The route's params are `userId` and `direction`. */
export function FollowListScreen({ route, navigation }) {
    const { t } = useTranslation();
    const { userId, direction } = route.params;
    const { query, listProps } = useFollowList(userId, direction);
    const openProfile = useCallback(({ id }) => navigation.navigate('PlayerProfile', { userId: id }), [navigation]);

    return (
        <Screen>
            <ScreenHeader title={t(`followList.${direction}.title`)} />
            <OfflineBanner />
            <PagedList
                {...listProps}
                gap={spacing.rowGap}
                renderItem={({ item }) => <PlayerRow player={item} onPress={openProfile} />}
                empty={
                    <QueryFallback query={query}>
                        <EmptyState
                            icon={UsersGroupRoundedIcon}
                            title={t(`followList.${direction}.emptyTitle`)}
                            message={t(`followList.${direction}.emptyMessage`)}
                        />
                    </QueryFallback>
                }
            />
        </Screen>
    );
}
