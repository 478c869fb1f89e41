import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from 'Assets/theme';

export const AVATAR_SIZE = 48;

export const styles = StyleSheet.create({
    filters: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
    row: { overflow: 'hidden', borderWidth: 1, borderBottomWidth: 0, borderColor: colors.divider },
    firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
    lastRow: { borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
    rowContent: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.lg,
        minHeight: 75,
        padding: spacing.cardPadding
    },
    texts: { flex: 1, gap: spacing.xxs },
    skeletonTexts: { flex: 1, gap: spacing.cardGap },
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    lineText: { flex: 1 }
});
