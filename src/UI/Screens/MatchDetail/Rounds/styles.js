import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from 'Assets/theme';

const CELL_HEIGHT = 24;
const CELL_GAP = 3;

export const styles = StyleSheet.create({
    timeline: { gap: spacing.md },
    half: { gap: spacing.sm },
    halfTitle: { flexDirection: 'row', justifyContent: 'space-between' },
    grid: { flexDirection: 'row', gap: spacing.xxs },
    teamLabels: { width: 34, gap: CELL_GAP },
    teamLabel: { lineHeight: CELL_HEIGHT },
    column: { flex: 1, gap: CELL_GAP },
    cell: {
        alignItems: 'center',
        justifyContent: 'center',
        height: CELL_HEIGHT,
        borderRadius: radii.badge,
        backgroundColor: colors.surfaceSubtle
    },
    wonCell: { backgroundColor: colors.success },
    lostCell: { backgroundColor: colors.error },
    legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
    legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },

    round: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.cardPadding },
    divided: { borderTopWidth: 1, borderTopColor: colors.divider },
    roundNumber: { minWidth: 18 },
    roundTexts: { flex: 1 }
});
