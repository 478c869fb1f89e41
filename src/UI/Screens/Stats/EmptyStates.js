import { GamepadIcon } from '@solar-icons/react-native/bold/gamepad';
import { useTranslation } from 'react-i18next';

import { isSyncRunning } from 'Queries/statsSync';
import { EmptyState } from 'UI/Components';
import { RankSummaryCard } from 'UI/Widgets';
import { formatQueue } from 'Utils/game';
import { isRanked } from 'Utils/ranks';
import { StatsSkeleton } from './StatsSkeleton';

/**
 * What an account without a stored match shows.
 *
 * @param {object} props
 * @param {import('Queries/gameAccounts').GameAccount} props.account
 * @param {import('Api/schema').components['schemas']['RankRead']} props.rank
 * @param {import('Api/schema').components['schemas']['SyncRead']} [props.sync]
 * @param {boolean} props.canSync
 * @param {() => void} props.onRefresh
 */
export function EmptyHistory({ account, rank, sync, canSync, onRefresh }) {
    const { t } = useTranslation();
    const hasFailed = sync?.status === 'failed';
    const isAwaitingMatches = !account.last_synced_at || sync?.stored_count > 0;

    if (canSync && !hasFailed && isAwaitingMatches) {
        return <StatsSkeleton />;
    }
    return (
        <>
            {isRanked(rank.peak_tier) ? <RankSummaryCard currentTier={rank.tier} peakTier={rank.peak_tier} /> : null}
            {canSync && !hasFailed ? (
                <EmptyState
                    icon={GamepadIcon}
                    title={t('stats.empty.title')}
                    message={t('stats.empty.message')}
                    actionLabel={t('stats.empty.action')}
                    actionVariant='outline'
                    isActionLoading={isSyncRunning(sync)}
                    onAction={onRefresh}
                />
            ) : (
                <EmptyState isCompact icon={GamepadIcon} title={t('stats.empty.savedTitle')} />
            )}
        </>
    );
}

/**
 * @param {object} props
 * @param {string} props.queue A queue that has no match in the chosen act.
 * @param {() => void} props.onClear
 */
export function EmptyQueue({ queue, onClear }) {
    const { t } = useTranslation();

    return (
        <EmptyState
            isCompact
            title={t('stats.empty.filteredTitle')}
            message={t('stats.empty.filteredMessage', { queue: formatQueue(queue) })}
            actionLabel={t('stats.empty.filteredAction')}
            actionVariant='tonal'
            onAction={onClear}
        />
    );
}
