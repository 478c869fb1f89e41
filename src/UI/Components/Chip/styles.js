import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    target: { justifyContent: 'center', minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, maxWidth: '100%' },
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        minHeight: sizes.chip,
        paddingHorizontal: spacing.lg,
        borderRadius: radii.chip,
        borderWidth: 1,
        borderColor: colors.divider,
        backgroundColor: colors.surfaceSubtle
    },
    selected: { borderColor: colors.lavender, backgroundColor: colors.surfaceSelected },
    disabled: { opacity: 0.5 },
    label: { flexShrink: 1 }
});
