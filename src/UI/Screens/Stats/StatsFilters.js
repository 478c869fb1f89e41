import { Tuning2Icon } from '@solar-icons/react-native/outline/tuning-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ALL_ACTS } from 'Constants/stats';
import { Chip, OptionSheet, SegmentedControl } from 'UI/Components';
import { formatQueue } from 'Utils/game';
import { formatAct } from 'Utils/matches';
import { styles } from './styles';

/**
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['StatsRead']} props.defaultStats The stats without a filter.
 * @param {import('Api/schema').components['schemas']['StatsRead']} [props.stats] The stats for `filter`.
 * @param {import('Queries/stats').StatsFilter} props.filter
 * @param {(filter: import('Queries/stats').StatsFilter) => void} props.onChange
 */
export function StatsFilters({ defaultStats, stats, filter, onChange }) {
    const { t } = useTranslation();
    const [isQueueSheetOpen, setIsQueueSheetOpen] = useState(false);
    const { acts, act_id: defaultActId } = defaultStats;
    const actOptions = [
        ...acts.map((act) => ({ value: act.act_id, label: formatAct(act, acts) })),
        { value: ALL_ACTS, label: t('stats.allActs') }
    ];
    const queueOptions = [
        { value: null, label: t('stats.queueFilter.default'), subtitle: t('stats.queueFilter.defaultDescription') },
        ...(stats ?? defaultStats).queues.map(({ queue, listed_count: count }) => ({
            value: queue,
            label: formatQueue(queue),
            subtitle: t('stats.matchCount', { count })
        }))
    ];
    const queueLabel = filter.queue
        ? t('stats.queueFilter.selectedLabel', { queue: formatQueue(filter.queue) })
        : t('stats.queueFilter.label');

    return (
        <View style={styles.filters}>
            <View style={styles.acts}>
                <SegmentedControl
                    isScrollable
                    label={t('stats.act')}
                    options={actOptions}
                    value={filter.actId ?? defaultActId}
                    onChange={(actId) => onChange({ ...filter, actId: actId === defaultActId ? undefined : actId })}
                />
            </View>
            <Chip
                icon={Tuning2Icon}
                aria-label={queueLabel}
                isSelected={Boolean(filter.queue)}
                onPress={() => setIsQueueSheetOpen(true)}
            />
            <OptionSheet
                isOpen={isQueueSheetOpen}
                onClose={() => setIsQueueSheetOpen(false)}
                title={t('stats.queueFilter.title')}
                options={queueOptions}
                value={filter.queue ?? null}
                onChange={(queue) => onChange({ ...filter, queue: queue ?? undefined })}
            />
        </View>
    );
}
