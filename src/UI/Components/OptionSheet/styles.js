import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    search: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
    list: { paddingHorizontal: spacing.gutter },
    row: { minHeight: 48, marginBottom: spacing.xxs, borderRadius: radii.row },
    selectedRow: { backgroundColor: colors.surfaceTonal },
    emptyMark: {
        width: 20,
        height: 20,
        margin: 2,
        borderRadius: radii.round,
        borderWidth: 1.5,
        borderColor: colors.inputBorder
    },
    empty: { marginVertical: spacing.xxl }
});
