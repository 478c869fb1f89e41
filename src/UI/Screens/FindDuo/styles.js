import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    toolbar: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xxs, paddingBottom: spacing.xs },
    searchRow: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs, paddingBottom: spacing.cardGap },
    searchField: { flex: 1 },
    inlineRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    shrinkable: { flexShrink: 1 },
    banner: { marginVertical: spacing.sm },
    sectionTitle: { paddingTop: spacing.xs },
    skeleton: { gap: spacing.rowGap, paddingTop: spacing.md },
    boostedCard: { gap: spacing.sm },
    boostedHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.cardGap },
    boostedIdentity: { flex: 1, gap: spacing.xxs },
    boostedTags: { flex: 1 },
    boostedBadge: { alignSelf: 'center' },
    filterSection: { gap: spacing.sm },
    flushRow: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 }
});
