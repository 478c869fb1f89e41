import { AltArrowRightIcon } from '@solar-icons/react-native/outline/alt-arrow-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { STANDARD_QUEUES } from 'Constants/stats';
import { Card, Icon, Text } from 'UI/Primitives';
import { FigureColumn, KeyStats, RankSummaryCard, TrendChart } from 'UI/Widgets';
import { formatStatsBasis } from 'Utils/matches';
import { formatNumber, formatPercent } from 'Utils/numbers';
import { styles } from './styles';

const ACS_AXIS_UNIT = 50;

function AcsTrend({ points }) {
    const { t } = useTranslation();
    const values = points.map((point) => Math.round(point.acs));

    return (
        <TrendChart
            title={t('stats.trend.title')}
            caption={
                <>
                    {t('stats.trend.caption', { count: values.length })}
                    <Text variant='caption' weight='semiBold' color='cyan'>
                        {values.at(-1)}
                    </Text>
                </>
            }
            label={t('stats.trend.label', { count: values.length, values: values.join(', ') })}
            values={values}
            axisUnit={ACS_AXIS_UNIT}
            formatTick={formatNumber}
        />
    );
}

function BreakdownLink({ stats, onPress }) {
    const { t } = useTranslation();
    const basis = formatStatsBasis(stats);
    const values = {
        winPercent: formatPercent(stats.figures.win_percent, 0),
        adr: formatNumber(stats.figures.adr),
        kastPercent: formatPercent(stats.figures.kast_percent, 0)
    };

    return (
        <Card aria-label={t('stats.moreLabel', { basis, ...values })} onPress={onPress} style={styles.breakdownLink}>
            <View style={styles.breakdownTitles}>
                <Text variant='strong' color='link'>
                    {t('stats.more')}
                </Text>
                <Text variant='caption' color='textSecondary'>
                    {basis}
                </Text>
            </View>
            {stats.figures.adr === null
                ? null
                : Object.entries(values).map(([name, value]) => (
                      <FigureColumn key={name} value={value} label={t(`stats.figures.${name}`)} />
                  ))}
            <Icon icon={AltArrowRightIcon} size={16} color='link' />
        </Card>
    );
}

/**
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['StatsRead']} props.stats
 * @param {boolean} props.isOutdated True while `stats` belongs to the previous filter.
 * @param {() => void} props.onOpenBreakdown
 */
export function StatsSummary({ stats, isOutdated, onOpenBreakdown }) {
    const { t } = useTranslation();
    const { rank } = stats;

    return (
        <View aria-busy={isOutdated} style={[styles.column, isOutdated && styles.outdated]}>
            <RankSummaryCard
                currentTier={rank.tier}
                peakTier={rank.peak_tier}
                currentLabel={rank.is_current ? undefined : t('stats.finalRank')}
            />
            <KeyStats figures={stats.figures} changes={stats.changes} />
            {stats.match_count > 0 ? <BreakdownLink stats={stats} onPress={onOpenBreakdown} /> : null}
            {stats.match_count === 0 && stats.figures_queue === STANDARD_QUEUES ? (
                <Text variant='small' color='textMuted'>
                    {t('stats.noDefaultFigures')}
                </Text>
            ) : null}
            {stats.acs_trend.length > 1 ? <AcsTrend points={stats.acs_trend} /> : null}
        </View>
    );
}
