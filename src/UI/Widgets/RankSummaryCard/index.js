import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Card, Glow, Text } from 'UI/Primitives';
import { formatTier, getRank } from 'Utils/ranks';
import { RankEmblem } from '../RankEmblem';
import { RankProgressBar } from './RankProgressBar';
import { styles } from './styles';

const MAX_NARROW_WINDOW_WIDTH = 380;
// Characters. "Ascendant 3" at title size leaves no room for the peak rank.
const MAX_TITLE_LENGTH = 10;

/**
 * The current and peak rank over a bar that runs from Iron to Radiant.
 *
 * @param {object} props
 * @param {number | null} [props.currentTier]
 * @param {number | null} [props.peakTier]
 * @param {string} [props.currentLabel] Replaces "Current rank", as for an act that has ended.
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 */
export function RankSummaryCard({ currentTier, peakTier, currentLabel, style }) {
    const { t } = useTranslation();
    const isNarrow = useWindowDimensions().width <= MAX_NARROW_WINDOW_WIDTH;
    const label = currentLabel ?? t('rankSummaryCard.currentRank');
    const current = formatTier(currentTier);
    const peak = formatTier(peakTier);

    return (
        <Card
            accessible
            variant='accent'
            aria-label={t('rankSummaryCard.summary', { label, current, peak })}
            style={[styles.card, style]}
        >
            <Glow size={180} color={getRank(currentTier).color} opacity={0.26} x={54} />
            <RankEmblem tier={currentTier} size={isNarrow ? 52 : 84} />
            <View style={styles.details}>
                <View style={styles.ranks}>
                    <View style={styles.currentRank}>
                        <Text variant='overline' color='textSecondary'>
                            {label}
                        </Text>
                        <Text variant={isNarrow || current.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}>
                            {current}
                        </Text>
                    </View>
                    <View style={styles.peakRank}>
                        <Text variant='overline' color='textSecondary'>
                            {t('rankSummaryCard.peakRank')}
                        </Text>
                        <View style={styles.peakValue}>
                            {isNarrow ? null : <RankEmblem tier={peakTier} size={22} hasPips={false} />}
                            <Text variant='label'>{peak}</Text>
                        </View>
                    </View>
                </View>
                <RankProgressBar currentTier={currentTier} peakTier={peakTier} />
            </View>
        </Card>
    );
}
