import { StyleSheet } from 'react-native';

import { colors, spacing } from 'Assets/theme';

export const DONUT_SIZE = 92;

export const styles = StyleSheet.create({
    summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl, padding: 14 },
    donut: { alignItems: 'center', justifyContent: 'center', width: DONUT_SIZE, height: DONUT_SIZE },
    ring: { position: 'absolute' },
    texts: { flex: 1, gap: spacing.xs },
    figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
    figure: { alignItems: 'flex-start' },

    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    name: { flexShrink: 1 },
    agent: { flex: 1 },
    count: { minWidth: 18 },
    bar: { flex: 1, flexDirection: 'row', gap: spacing.xxs },
    segment: { height: 8, borderRadius: 3 },
    killSegment: { backgroundColor: colors.success },
    deathSegment: { borderWidth: 1, borderColor: colors.error, backgroundColor: colors.surfaceError },
    emptySegment: { flex: 1, backgroundColor: colors.divider }
});
