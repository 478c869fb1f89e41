import { StyleSheet } from 'react-native';

import { colors, radii, spacing, withOpacity } from 'Assets/theme';

export const styles = StyleSheet.create({
    fill: { flex: 1 },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    filterBar: {
        paddingHorizontal: spacing.gutter,
        paddingTop: spacing.xxs,
        paddingBottom: spacing.xs,
        gap: spacing.xxs
    },
    sectionTitle: { paddingTop: spacing.xs },
    skeleton: { gap: spacing.cardGap },
    footer: { paddingTop: spacing.cardGap },
    card: { gap: spacing.md },
    entryButton: { minWidth: 72 },
    details: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.sm
    },
    occupancy: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    explanation: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.cardGap,
        paddingVertical: spacing.md,
        borderRadius: radii.chip,
        backgroundColor: withOpacity(colors.warning, 0.12)
    }
});
