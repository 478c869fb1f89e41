import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    container: { position: 'absolute', left: spacing.gutter, right: spacing.gutter, pointerEvents: 'none' },
    toast: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.cardGap,
        padding: 14,
        borderRadius: radii.card,
        borderWidth: 1,
        borderColor: colors.controlBorder,
        backgroundColor: colors.surfaceElevated,
        boxShadow: `0 8px 24px ${colors.scrim}`
    },
    message: { flex: 1 }
});
