import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii } from 'Assets/theme';
import { SectionTitle } from 'UI/Components';
import { Card, Text } from 'UI/Primitives';
import { RankEmblem, TrendChart } from 'UI/Widgets';
import { formatAct } from 'Utils/matches';
import { formatTier, isRanked } from 'Utils/ranks';
import { styles } from './styles';

// The axis can extend below Iron or above Radiant. A space keeps that label's height.
const formatTierTick = (tier) => (isRanked(tier) ? formatTier(tier) : ' ');

/**
 * The rank before each recent competitive match, and the final and peak rank of each act.
 *
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['TierPoint'][]} props.points
 * @param {import('Api/schema').components['schemas']['ActRead'][]} props.acts
 */
export function RankHistory({ points, acts }) {
    const { t } = useTranslation();
    const tiers = points.map((point) => point.tier);
    const rankedActs = acts.filter((act) => isRanked(act.peak_tier));

    if (rankedActs.length === 0) {
        return null;
    }
    return (
        <>
            <SectionTitle title={t('statsBreakdown.rankHistory.section')} style={styles.sectionTitle} />
            {tiers.length > 1 ? (
                <TrendChart
                    title={t('statsBreakdown.rankHistory.title')}
                    caption={t('statsBreakdown.rankHistory.caption', { count: tiers.length })}
                    label={t('statsBreakdown.rankHistory.label', {
                        count: tiers.length,
                        first: formatTier(tiers[0]),
                        last: formatTier(tiers.at(-1))
                    })}
                    values={tiers}
                    axisUnit={1}
                    formatTick={formatTierTick}
                />
            ) : null}
            {rankedActs.map((act) => (
                <Card key={act.act_id} accessible radius={radii.row} style={styles.row}>
                    <RankEmblem tier={act.tier} />
                    <View style={styles.rowTitles}>
                        <Text variant='strong'>{formatTier(act.tier)}</Text>
                        <Text variant='caption' color='textSecondary'>
                            {formatAct(act, acts)}
                        </Text>
                    </View>
                    <Text variant='caption' color='textSecondary'>
                        {t('statsBreakdown.rankHistory.peak', { tier: formatTier(act.peak_tier) })}
                    </Text>
                </Card>
            ))}
        </>
    );
}
