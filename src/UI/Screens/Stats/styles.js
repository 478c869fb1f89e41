import { StyleSheet } from 'react-native';

import { radii, spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    header: { gap: spacing.cardGap, paddingBottom: spacing.md },
    column: { gap: spacing.cardGap },
    outdated: { opacity: 0.6 },
    spacedRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
    inlineRow: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.xs },
    flexibleText: { flexShrink: 1 },
    progress: { gap: spacing.md },

    filters: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: -spacing.xs },
    // The acts scroll to the screen's left edge and are clipped at the mode button.
    acts: {
        flex: 1,
        overflow: 'hidden',
        marginLeft: -spacing.gutter,
        paddingLeft: spacing.gutter,
        paddingRight: spacing.md
    },

    breakdownLink: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.cardGap },
    breakdownTitles: { flex: 1 },

    match: { flexDirection: 'row', alignItems: 'center', gap: spacing.cardGap },
    mapImage: { width: 64, height: 44, borderRadius: radii.tag },
    matchTexts: { flex: 1, paddingLeft: spacing.xxs },
    matchDetails: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
    badge: {
        alignItems: 'center',
        justifyContent: 'center',
        minWidth: 58,
        minHeight: 44,
        paddingHorizontal: spacing.xs,
        borderRadius: radii.tag
    },

    matchSkeletons: { gap: spacing.rowGap },
    barSkeletons: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' }
});
