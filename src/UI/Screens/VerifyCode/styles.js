import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    introduction: { gap: spacing.md, marginBottom: spacing.md },
    icon: { alignSelf: 'center', marginVertical: spacing.md },
    digits: { flexDirection: 'row', gap: spacing.md },
    digit: {
        flex: 1,
        height: 60,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.field,
        borderWidth: 1,
        borderColor: colors.inputBorder,
        backgroundColor: colors.inputBackground
    },
    activeDigit: { borderColor: colors.cyan },
    invalidDigit: { borderColor: colors.error },
    caret: { width: 2, height: 24, borderRadius: 1, backgroundColor: colors.cyan },
    // iOS sends no touches to a view with an opacity under 0.01.
    input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent' },
    actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.xl }
});
