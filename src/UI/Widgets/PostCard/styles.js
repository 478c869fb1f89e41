import { StyleSheet } from 'react-native';

import { sizes, spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    card: { paddingTop: 9, paddingHorizontal: spacing.cardPadding },
    body: { gap: spacing.md, marginTop: spacing.xs },
    content: { gap: spacing.md },
    actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginHorizontal: -spacing.md },
    action: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        minWidth: 58,
        minHeight: sizes.touchTarget,
        paddingHorizontal: spacing.md
    },
    disabledIcon: { opacity: 0.45 },
    lastAction: { marginLeft: 'auto' },
    skeletons: { gap: spacing.cardGap },
    skeletonAuthor: { flexDirection: 'row', alignItems: 'center', gap: 10 }
});
