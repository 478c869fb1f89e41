import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionTitle } from 'UI/Components';
import { Card, Text } from 'UI/Primitives';
import { KeyStats, PercentBar, StatTile } from 'UI/Widgets';
import { formatStatsAct } from 'Utils/matches';
import { formatNumber, formatPercent } from 'Utils/numbers';
import { RankHistory } from './RankHistory';
import { styles } from './styles';

const TILE_ROWS = [
    [
        { figure: 'win_percent', labelKey: 'winPercent', format: formatPercent, fractionDigits: 1 },
        { figure: 'adr', labelKey: 'adr', format: formatNumber, fractionDigits: 0 }
    ],
    [
        { figure: 'kast_percent', labelKey: 'kastPercent', format: formatPercent, fractionDigits: 1 },
        { figure: 'first_bloods_per_match', labelKey: 'firstBloods', format: formatNumber, fractionDigits: 1 }
    ]
];

function SideCard({ side }) {
    const { t } = useTranslation();
    const winPercent = (100 * side.rounds_won) / side.rounds_played;

    return (
        <Card accessible style={styles.side}>
            <View style={styles.spacedRow}>
                <Text variant='strong'>{t(`statsBreakdown.sides.${side.side}`)}</Text>
                <Text variant='heading'>{formatPercent(winPercent, 0)}</Text>
            </View>
            <PercentBar percent={winPercent} />
            <View>
                <Text variant='caption' color='textSecondary'>
                    {t('statsBreakdown.sides.rounds', {
                        won: formatNumber(side.rounds_won),
                        played: formatNumber(side.rounds_played)
                    })}
                </Text>
                <Text variant='caption' color='textMuted'>
                    {t('statsBreakdown.sides.kills', {
                        kills: formatNumber(side.kills),
                        deaths: formatNumber(side.deaths)
                    })}
                </Text>
            </View>
        </Card>
    );
}

/**
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['StatsRead']} props.stats
 */
export function Overview({ stats }) {
    const { t } = useTranslation();
    const { figures, changes, sides } = stats;
    const previousAct = formatStatsAct({ ...stats, act_id: stats.previous_act_id });

    return (
        <>
            <KeyStats figures={figures} changes={changes} />
            {TILE_ROWS.map((tiles) => (
                <View key={tiles[0].figure} style={styles.tileRow}>
                    {tiles.map(({ figure, labelKey, format, fractionDigits }) => (
                        <StatTile
                            key={figure}
                            label={t(`stats.figures.${labelKey}`)}
                            value={format(figures[figure], fractionDigits)}
                            change={changes[figure]}
                            changeFractionDigits={fractionDigits}
                        />
                    ))}
                </View>
            ))}
            {changes.kda === null ? null : (
                <Text variant='caption' color='textMuted'>
                    {t('statsBreakdown.comparison', { act: previousAct })}
                </Text>
            )}
            {sides.length > 0 ? (
                <>
                    <SectionTitle title={t('statsBreakdown.sides.title')} style={styles.sectionTitle} />
                    <View style={styles.tileRow}>
                        {sides.map((side) => (
                            <SideCard key={side.side} side={side} />
                        ))}
                    </View>
                </>
            ) : null}
            <RankHistory points={stats.rank_history} acts={stats.acts} />
            <Text variant='small' color='textMuted' style={styles.sectionTitle}>
                {t('statsBreakdown.glossary')}
            </Text>
        </>
    );
}
