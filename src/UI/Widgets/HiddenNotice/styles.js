import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        padding: spacing.md,
        borderRadius: radii.chip,
        backgroundColor: colors.surfaceWarning
    },
    text: { flex: 1 }
});
