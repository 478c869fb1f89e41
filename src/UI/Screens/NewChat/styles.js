import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    fill: { flex: 1 },
    nameField: { marginHorizontal: spacing.gutter, marginBottom: spacing.lg },
    search: { marginHorizontal: spacing.gutter, marginBottom: spacing.lg },
    listHeader: { gap: spacing.xl, paddingBottom: spacing.md },
    emptyCheckbox: {
        width: 24,
        height: 24,
        margin: spacing.xxs,
        borderRadius: radii.round,
        borderWidth: 1.5,
        borderColor: colors.inputBorder
    },
    footer: {
        gap: spacing.xs,
        paddingTop: spacing.md,
        paddingHorizontal: spacing.gutter,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
        backgroundColor: colors.barBackground
    }
});
