import { StyleSheet } from 'react-native';

import { sizes, spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    fill: { flex: 1 },
    section: { gap: spacing.cardGap },
    dailyHeader: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
    dailyActions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    nightMarketArt: { position: 'absolute', top: 0, right: 0, width: '70%', height: '100%' },
    nightMarketContent: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: 84,
        paddingLeft: spacing.xl,
        padding: spacing.lg
    },
    skeletonHeading: { height: sizes.compactButton, justifyContent: 'center', gap: spacing.md },
    skeletonRow: { flexDirection: 'row', gap: spacing.cardGap }
});
