import { CloudCrossIcon } from '@solar-icons/react-native/outline/cloud-cross';
import { HistoryIcon } from '@solar-icons/react-native/outline/history';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii } from 'Assets/theme';
import { isSyncRunning } from 'Queries/statsSync';
import { SectionTitle, StatusBanner } from 'UI/Components';
import { Card, Icon, Text } from 'UI/Primitives';
import { PercentBar, RelativeTime } from 'UI/Widgets';
import { formatClockTime, formatLongAge } from 'Utils/time';
import { styles } from './styles';

// A shorter sync ends before its progress could be read, and would only shift the screen.
const MIN_MATCH_COUNT_FOR_PROGRESS = 5;

/**
 * The progress or failure of the account's sync. A routine check for new matches shows nothing.
 *
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['SyncRead']} [props.sync]
 * @param {boolean} props.hasHistory
 * @param {string | null} props.syncedAt
 * @param {() => void} props.onRetry
 */
export function SyncNotice({ sync, hasHistory, syncedAt, onRetry }) {
    const { t } = useTranslation();

    if (sync?.status === 'failed') {
        const age = syncedAt ? ` ${t('stats.updated', { age: formatLongAge(syncedAt) })}.` : '';
        return (
            <StatusBanner
                icon={CloudCrossIcon}
                title={t('stats.sync.failedTitle')}
                message={t('stats.sync.failedMessage') + age}
                actionLabel={t('stats.sync.retry')}
                onAction={onRetry}
            />
        );
    }
    if (!isSyncRunning(sync)) {
        return null;
    }
    const { processed_count: processed, total_count: total, resume_at: resumeAt } = sync;
    if (!resumeAt && total < MIN_MATCH_COUNT_FOR_PROGRESS && (hasHistory || syncedAt)) {
        return null;
    }
    const title = resumeAt ? t('stats.sync.waiting', { time: formatClockTime(resumeAt) }) : t('stats.sync.starting');

    return (
        <Card
            accessible
            role='progressbar'
            aria-label={title}
            aria-valuemin={0}
            aria-valuemax={total}
            aria-valuenow={processed}
            radius={radii.row}
            style={styles.progress}
        >
            <View style={styles.spacedRow}>
                <Text variant='label' style={styles.flexibleText}>
                    {title}
                </Text>
                {total > 0 ? (
                    <Text variant='caption' color='cyan'>
                        {t('stats.sync.progress', { processed, total })}
                    </Text>
                ) : null}
            </View>
            <PercentBar percent={total > 0 ? (100 * processed) / total : 0} />
        </Card>
    );
}

/**
 * Labels the stats of an account that no longer syncs with their age.
 *
 * @param {object} props
 * @param {string | null} props.syncedAt
 */
export function SavedStatsTitle({ syncedAt }) {
    const { t } = useTranslation();
    const age = syncedAt && (
        <View style={styles.inlineRow}>
            <Icon icon={HistoryIcon} size={14} color='warning' />
            <RelativeTime
                date={syncedAt}
                format={formatLongAge}
                formatLabel={(formattedAge) => t('stats.updated', { age: formattedAge })}
                color='warning'
                style={styles.flexibleText}
            />
        </View>
    );

    return <SectionTitle title={t('stats.saved')} trailing={age} />;
}
