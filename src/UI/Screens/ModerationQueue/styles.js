import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing, withOpacity } from 'Assets/theme';

export const styles = StyleSheet.create({
    statuses: { marginHorizontal: spacing.gutter, marginBottom: spacing.rowGap },
    card: { gap: spacing.cardGap },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.rowGap },
    author: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.cardGap, minHeight: sizes.touchTarget },
    authorText: { flex: 1 },
    states: { alignItems: 'flex-end', gap: spacing.xs },
    content: {
        gap: spacing.rowGap,
        padding: spacing.cardGap,
        borderRadius: radii.row,
        backgroundColor: withOpacity(colors.background, 0.5)
    },
    summary: { gap: spacing.rowGap },
    reasons: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
    note: { paddingLeft: spacing.cardGap, borderLeftWidth: 2, borderLeftColor: colors.inputBorder },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.rowGap },
    action: { flexGrow: 1 }
});
