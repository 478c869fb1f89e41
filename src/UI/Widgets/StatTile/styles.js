import { StyleSheet } from 'react-native';

import { colors, spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    tile: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        minHeight: 66
    },
    caption: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.sm },
    change: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
    arrow: {
        borderLeftWidth: 4.5,
        borderRightWidth: 4.5,
        borderLeftColor: 'transparent',
        borderRightColor: 'transparent'
    },
    increaseArrow: { borderBottomWidth: 7, borderBottomColor: colors.success },
    decreaseArrow: { borderTopWidth: 7, borderTopColor: colors.error }
});
