import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    badge: { flexDirection: 'row', alignItems: 'center', gap: 3, minHeight: 18, paddingHorizontal: spacing.sm },
    large: { minHeight: 22, paddingHorizontal: 7 },
    label: { letterSpacing: 0.4 },
    count: {
        alignItems: 'center',
        justifyContent: 'center',
        minWidth: 18,
        minHeight: 18,
        paddingHorizontal: spacing.xs,
        borderRadius: radii.round,
        backgroundColor: colors.pink
    }
});
