import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from 'Assets/theme';
import { PagedList } from 'UI/Components';
import { AccountNotices, Ad, OfflineBanner, QueryFallback, RankAndKeyStatsSkeleton } from 'UI/Widgets';
import { EmptyHistory, EmptyQueue } from './EmptyStates';
import { MatchListTitle } from './MatchListTitle';
import { MatchRow } from './MatchRow';
import { StatsFilters } from './StatsFilters';
import { MatchListSkeleton, StatsSkeleton } from './StatsSkeleton';
import { StatsSummary } from './StatsSummary';
import { styles } from './styles';
import { SavedStatsTitle, SyncNotice } from './SyncNotice';
import { useAccountStats } from './useAccountStats';

const getMatchId = (match) => match.match_id;

/**
 * @param {object} props
 * @param {import('Queries/gameAccounts').GameAccount} props.account
 */
export function AccountStats({ account }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { filter, setFilter, defaultQuery, statsQuery, matches, sync, isSyncable, canSync, refreshAll } =
        useAccountStats(account);
    const stats = statsQuery.data;
    const hasHistory = defaultQuery.data?.queues.length > 0;

    const renderMatch = useCallback(
        ({ item }) => (
            <MatchRow
                match={item}
                onPress={() => navigation.navigate('MatchDetail', { accountId: account.id, matchId: item.match_id })}
            />
        ),
        [account.id, navigation]
    );

    const header = (
        <View style={styles.header}>
            <AccountNotices expiredMessage={t('stats.expired')} />
            {canSync ? (
                <SyncNotice
                    sync={sync}
                    hasHistory={hasHistory}
                    syncedAt={account.last_synced_at}
                    onRetry={refreshAll}
                />
            ) : null}
            {hasHistory ? (
                <>
                    {isSyncable ? null : <SavedStatsTitle syncedAt={account.last_synced_at} />}
                    <StatsFilters defaultStats={defaultQuery.data} stats={stats} filter={filter} onChange={setFilter} />
                    <QueryFallback isCompact query={statsQuery} skeleton={<RankAndKeyStatsSkeleton />}>
                        <StatsSummary
                            stats={stats}
                            isOutdated={statsQuery.isPlaceholderData}
                            onOpenBreakdown={() =>
                                navigation.navigate('StatsBreakdown', { accountId: account.id, filter })
                            }
                        />
                        <Ad placement='stats' />
                        <MatchListTitle stats={stats} queue={filter.queue} />
                    </QueryFallback>
                </>
            ) : null}
        </View>
    );

    const emptyMatchList = stats ? (
        <QueryFallback isCompact query={matches.query} skeleton={<MatchListSkeleton />}>
            {filter.queue ? (
                <EmptyQueue queue={filter.queue} onClear={() => setFilter({ actId: filter.actId })} />
            ) : (
                <MatchListSkeleton />
            )}
        </QueryFallback>
    ) : null;

    const emptyHistory = (
        <QueryFallback query={defaultQuery} skeleton={<StatsSkeleton />}>
            <EmptyHistory
                account={account}
                rank={defaultQuery.data?.rank}
                sync={sync}
                canSync={canSync}
                onRefresh={refreshAll}
            />
        </QueryFallback>
    );

    return (
        <>
            <OfflineBanner savedAt={account.last_synced_at} message={isSyncable ? t('stats.offline') : undefined} />
            <PagedList
                {...matches.listProps}
                data={hasHistory ? matches.items : []}
                keyExtractor={getMatchId}
                renderItem={renderMatch}
                gap={spacing.rowGap}
                header={header}
                empty={hasHistory ? emptyMatchList : emptyHistory}
                onRefresh={refreshAll}
            />
        </>
    );
}
