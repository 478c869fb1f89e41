import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    tag: {
        flexDirection: 'row',
        alignItems: 'center',
        flexShrink: 1,
        gap: spacing.xs,
        minHeight: sizes.tag,
        paddingHorizontal: spacing.md,
        borderRadius: radii.tag,
        backgroundColor: colors.surfaceTonal
    },
    label: { flexShrink: 1 }
});
