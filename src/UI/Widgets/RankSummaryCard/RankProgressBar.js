import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { interpolateColor, useReducedMotion } from 'react-native-reanimated';

import { colors, MAX_FONT_SCALE, motion } from 'Assets/theme';
import { HIGHEST_TIER, LOWEST_RANKED_TIER, RANKS } from 'Constants/ranks';
import { Text } from 'UI/Primitives';
import { formatRank, getRank, isRanked } from 'Utils/ranks';
import { PEAK_LABEL_WIDTH, styles } from './styles';

const SEGMENT_RANKS = RANKS.filter(({ minTier }) => isRanked(minTier));
const FILL_KEYFRAMES = { from: { width: '0%' } };
// Points between the peak marker and the bar's end, below which that end's label would overlap the peak's.
const MIN_START_CLEARANCE = 48;
const MIN_END_CLEARANCE = 64;

/** Returns how many segments a tier fills: Diamond 2 fills five and two thirds. */
function countFilledSegments(tier) {
    if (!isRanked(tier)) {
        return 0;
    }
    const rank = getRank(tier);
    return SEGMENT_RANKS.indexOf(rank) + (tier - rank.minTier + 1) / (rank.maxTier - rank.minTier + 1);
}

function SegmentFill({ index, filledCount }) {
    const isMotionReduced = useReducedMotion();
    const segmentCount = Math.ceil(filledCount);
    const colorPosition = index / Math.max(segmentCount - 1, 1);
    const fillStyle = {
        width: `${Math.min(filledCount - index, 1) * 100}%`,
        backgroundColor: interpolateColor(colorPosition, [0, 0.5, 1], [colors.pink, colors.lavender, colors.cyan])
    };
    const animationStyle = {
        animationName: FILL_KEYFRAMES,
        animationDuration: motion.progressDuration / segmentCount,
        animationDelay: (motion.progressDuration / segmentCount) * index,
        animationFillMode: 'backwards',
        animationTimingFunction: index === segmentCount - 1 ? 'ease-out' : 'linear'
    };

    return <Animated.View style={[styles.segmentFill, fillStyle, !isMotionReduced && animationStyle]} />;
}

function ScaleText(textProps) {
    return (
        <Text variant='caption' color='textSecondary' maxFontSizeMultiplier={MAX_FONT_SCALE.compact} {...textProps} />
    );
}

export function RankProgressBar({ currentTier, peakTier }) {
    const { t } = useTranslation();
    const [width, setWidth] = useState(0);
    const filledCount = countFilledSegments(currentTier);
    const hasPeak = isRanked(peakTier) && width > 0;
    const peakX = (countFilledSegments(peakTier) / SEGMENT_RANKS.length) * width;
    const peakLabelX = Math.min(Math.max(peakX - PEAK_LABEL_WIDTH / 2, 0), width - PEAK_LABEL_WIDTH);

    return (
        <View aria-hidden style={styles.progress} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
            <View style={styles.segments}>
                {SEGMENT_RANKS.map((rank, index) => (
                    <View key={rank.id} style={styles.segment}>
                        {index < filledCount ? <SegmentFill index={index} filledCount={filledCount} /> : null}
                    </View>
                ))}
                {hasPeak ? <View style={[styles.peakMarker, { left: peakX }]} /> : null}
            </View>
            <View style={styles.scale}>
                <ScaleText style={hasPeak && peakX < MIN_START_CLEARANCE && styles.hidden}>
                    {formatRank(LOWEST_RANKED_TIER)}
                </ScaleText>
                <ScaleText style={hasPeak && width - peakX < MIN_END_CLEARANCE && styles.hidden}>
                    {formatRank(HIGHEST_TIER)}
                </ScaleText>
                {hasPeak ? (
                    <ScaleText color='success' style={[styles.peakLabel, { left: peakLabelX }]}>
                        {t('rankSummaryCard.peak')}
                    </ScaleText>
                ) : null}
            </View>
        </View>
    );
}
