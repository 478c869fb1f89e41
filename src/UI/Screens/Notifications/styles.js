import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    list: { paddingTop: spacing.xs },
    skeleton: { gap: spacing.rowGap },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    typeBadge: {
        position: 'absolute',
        right: -5,
        bottom: -5,
        padding: 3,
        borderWidth: 2,
        borderColor: colors.surfaceElevated,
        borderRadius: radii.round
    },
    texts: { flex: 1, gap: spacing.xxs },
    status: { alignItems: 'flex-end', gap: spacing.sm },
    newDot: { width: 8, height: 8, borderRadius: radii.round, backgroundColor: colors.pink }
});
