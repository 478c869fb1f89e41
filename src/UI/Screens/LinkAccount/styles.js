import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    content: { paddingBottom: spacing.xxl },
    illustration: {
        flexGrow: 1,
        minHeight: 120,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm
    },
    tile: { width: 84, height: 84, alignItems: 'center', justifyContent: 'center' },
    logoTile: { backgroundColor: colors.background },
    dot: { width: 5, height: 5, borderRadius: radii.round, backgroundColor: colors.pink, opacity: 0.7 },
    cyanDot: { backgroundColor: colors.cyan },
    outerDot: { opacity: 0.35 },
    texts: { gap: spacing.sm, paddingHorizontal: spacing.lg },
    actions: { gap: spacing.sm, padding: spacing.gutter, paddingBottom: spacing.md }
});
