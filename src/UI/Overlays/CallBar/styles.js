import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        marginHorizontal: spacing.md,
        marginVertical: spacing.sm,
        padding: spacing.sm,
        borderRadius: radii.card,
        backgroundColor: colors.sheetBackground
    },
    roomButton: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        minHeight: sizes.touchTarget,
        paddingLeft: spacing.xxs
    },
    avatarRing: { padding: spacing.xxs, borderWidth: 2, borderColor: colors.divider, borderRadius: radii.round },
    speakingRing: { borderColor: colors.cyan },
    texts: { flex: 1 },
    leaveButton: { backgroundColor: colors.surfaceError }
});
