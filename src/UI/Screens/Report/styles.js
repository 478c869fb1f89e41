import { StyleSheet } from 'react-native';

import { colors, spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    refusal: { marginHorizontal: spacing.gutter, marginBottom: spacing.cardGap },
    reason: { paddingVertical: spacing.rowGap },
    selectedReason: { backgroundColor: colors.surfaceTonal },
    emptyMark: {
        width: 20,
        height: 20,
        margin: 2,
        borderRadius: 10,
        borderWidth: 1.5,
        borderColor: colors.inputBorder
    },
    sentContent: { flexGrow: 1 }
});
