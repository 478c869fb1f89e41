import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    fan: { width: 288, height: 176, alignItems: 'center' },
    card: { position: 'absolute', width: 150, height: 132, gap: spacing.sm },
    left: {
        opacity: 0.55,
        transform: [{ translateX: -78 }, { translateY: 24 }, { rotate: '-11deg' }, { scale: 0.92 }]
    },
    right: { opacity: 0.55, transform: [{ translateX: 78 }, { translateY: 24 }, { rotate: '11deg' }, { scale: 0.92 }] },
    center: { backgroundColor: colors.surfaceElevated },
    art: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    weapon: { transform: [{ rotate: '-12deg' }] },
    line: { width: '55%', height: 8, borderRadius: radii.round, backgroundColor: colors.divider },
    shortLine: { width: '32%' },
    badge: {
        position: 'absolute',
        top: 104,
        padding: spacing.sm,
        borderRadius: radii.round,
        backgroundColor: colors.sheetBackground
    }
});
