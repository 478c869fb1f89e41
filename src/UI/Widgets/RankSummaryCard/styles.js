import { StyleSheet } from 'react-native';

import { colors, spacing } from 'Assets/theme';

export const PEAK_LABEL_WIDTH = 34;

export const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    details: { flex: 1, gap: spacing.md, paddingVertical: spacing.xs },
    ranks: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.xs },
    currentRank: { gap: spacing.xxs },
    peakRank: { alignItems: 'flex-end', gap: spacing.xs },
    peakValue: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    progress: { gap: spacing.sm },
    segments: { flexDirection: 'row', gap: spacing.xxs },
    segment: { flex: 1, height: 8, overflow: 'hidden', borderRadius: 4, backgroundColor: colors.surfaceSelected },
    segmentFill: { height: '100%' },
    peakMarker: {
        position: 'absolute',
        top: -3,
        width: 2,
        height: 14,
        marginLeft: -2,
        borderRadius: 1,
        backgroundColor: colors.success
    },
    scale: { flexDirection: 'row', justifyContent: 'space-between' },
    peakLabel: { position: 'absolute', minWidth: PEAK_LABEL_WIDTH, textAlign: 'center' },
    hidden: { opacity: 0 }
});
