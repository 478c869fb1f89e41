import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing, withOpacity } from 'Assets/theme';

export const styles = StyleSheet.create({
    button: {
        justifyContent: 'center',
        minHeight: sizes.button,
        minWidth: sizes.touchTarget,
        borderRadius: radii.button
    },
    compact: { minHeight: sizes.compactButton },
    tonal: { backgroundColor: colors.surfaceTonal },
    destructive: { backgroundColor: colors.surfaceError },
    text: { minHeight: sizes.touchTarget },
    disabled: { backgroundColor: withOpacity(colors.lavender, 0.1) },
    content: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.xl,
        paddingVertical: spacing.sm
    },
    compactContent: { gap: spacing.sm, paddingHorizontal: 14 },
    label: { flexShrink: 1 },
    hidden: { opacity: 0 },
    spinner: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 }
});
