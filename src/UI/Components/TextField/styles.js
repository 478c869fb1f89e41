import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing, typography } from 'Assets/theme';

export const styles = StyleSheet.create({
    field: { gap: spacing.sm },
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.cardGap,
        minHeight: sizes.field,
        paddingHorizontal: 14,
        borderRadius: radii.field,
        borderWidth: 1,
        borderColor: colors.inputBorder,
        backgroundColor: colors.inputBackground
    },
    focusedBox: { borderColor: colors.cyan },
    invalidBox: { borderColor: colors.error },
    // No lineHeight: on iOS it moves a single line of input off center.
    input: {
        flex: 1,
        alignSelf: 'stretch',
        minWidth: 0,
        padding: 0,
        color: colors.textPrimary,
        fontFamily: typography.input.fontFamily,
        fontSize: typography.input.fontSize
    },
    multilineInput: {
        minHeight: 96,
        maxHeight: 200,
        paddingTop: spacing.lg,
        paddingBottom: spacing.lg,
        verticalAlign: 'top'
    },
    messages: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.md },
    error: { flex: 1 }
});
