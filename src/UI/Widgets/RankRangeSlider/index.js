import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { motion } from 'Assets/theme';
import { RANKS } from 'Constants/ranks';
import { Gradient, Text, Touchable } from 'UI/Primitives';
import { formatRank, formatRankRange } from 'Utils/ranks';
import { RankEmblem } from '../RankEmblem';
import { styles } from './styles';
import { useRankRange } from './useRankRange';

const THUMB_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const MOVE_STYLE = {
    transitionProperty: ['left', 'right'],
    transitionDuration: motion.press.inDuration,
    transitionTimingFunction: 'ease-out'
};

/** Returns the center of a rank's column, as a percentage of the slider's width. */
function getOffset(index) {
    return `${((index + 0.5) / RANKS.length) * 100}%`;
}

function Thumb({ label, index, onStep, style }) {
    return (
        <Animated.View
            accessible
            role='slider'
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={RANKS.length - 1}
            aria-valuenow={index}
            aria-valuetext={formatRank(RANKS[index].minTier)}
            accessibilityActions={THUMB_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1)}
            style={[styles.thumbTarget, { left: getOffset(index) }, style]}
        >
            <View style={styles.thumb} />
        </Animated.View>
    );
}

/**
 * Picks an inclusive range of whole ranks, from Unranked to Radiant, under a label and the range in words.
 * Tiers 0 to 27 mean any rank.
 *
 * @param {object} props
 * @param {number} props.minTier
 * @param {number} props.maxTier
 * @param {(range: { minTier: number, maxTier: number }) => void} props.onChange Gold alone gives 12 and 14.
 * @param {string} [props.label] Defaults to "Rank range".
 */
export function RankRangeSlider({ minTier, maxTier, onChange, label }) {
    const { t } = useTranslation();
    const moveStyle = useReducedMotion() ? null : MOVE_STYLE;
    const { minIndex, maxIndex, panGesture, handleLayout, selectRank, stepMin, stepMax } = useRankRange({
        minTier,
        maxTier,
        onChange
    });
    const selectionBounds = { left: getOffset(minIndex), right: getOffset(RANKS.length - 1 - maxIndex) };

    return (
        <View>
            <View style={styles.header}>
                <Text variant='label'>{label ?? t('rankRangeSlider.label')}</Text>
                <Text variant='label' color='cyan'>
                    {formatRankRange(minTier, maxTier)}
                </Text>
            </View>
            <View style={styles.emblems}>
                {RANKS.map((rank, index) => {
                    const isSelected = index >= minIndex && index <= maxIndex;
                    return (
                        <Touchable
                            key={rank.id}
                            role='button'
                            aria-label={formatRank(rank.minTier)}
                            aria-selected={isSelected}
                            style={styles.emblemTarget}
                            onPress={() => selectRank(index)}
                        >
                            <RankEmblem
                                tier={rank.minTier}
                                size={32}
                                hasPips={false}
                                style={!isSelected && styles.idleEmblem}
                            />
                        </Touchable>
                    );
                })}
            </View>
            <GestureDetector gesture={panGesture}>
                <View collapsable={false} style={styles.slider} onLayout={handleLayout}>
                    <View style={[styles.track, { left: getOffset(0), right: getOffset(0) }]} />
                    <Animated.View style={[styles.track, selectionBounds, moveStyle]}>
                        <Gradient gradient='selection' />
                    </Animated.View>
                    <Thumb label={t('rankRangeSlider.lowest')} index={minIndex} onStep={stepMin} style={moveStyle} />
                    <Thumb label={t('rankRangeSlider.highest')} index={maxIndex} onStep={stepMax} style={moveStyle} />
                </View>
            </GestureDetector>
        </View>
    );
}
