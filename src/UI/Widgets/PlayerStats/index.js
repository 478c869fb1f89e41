import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePlayerStats } from 'Queries/stats';
import { Card, Text } from 'UI/Primitives';
import { KeyStats, RankAndKeyStatsSkeleton } from '../KeyStats';
import { QueryFallback } from '../QueryFallback';
import { RankEmblem } from '../RankEmblem';
import { RankSummaryCard } from '../RankSummaryCard';
import { styles } from './styles';

/**
 * A player's public rank and key stats, for a profile. It has no margins.
 *
 * @param {object} props
 * @param {string} props.userId
 */
export function PlayerStats({ userId }) {
    const { t } = useTranslation();
    const query = usePlayerStats(userId);
    const stats = query.data;

    return (
        <QueryFallback isCompact query={query} skeleton={<RankAndKeyStatsSkeleton />}>
            {stats?.is_linked ? (
                <View style={styles.column}>
                    <RankSummaryCard currentTier={stats.tier} peakTier={stats.peak_tier} />
                    <KeyStats figures={stats} />
                </View>
            ) : (
                <Card variant='inactive' style={styles.notLinked}>
                    <RankEmblem />
                    <Text variant='small' color='textSecondary' style={styles.message}>
                        {t('stats.player.notLinked')}
                    </Text>
                </Card>
            )}
        </QueryFallback>
    );
}
