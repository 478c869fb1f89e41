import { StyleSheet } from 'react-native';

import { colors, sizes } from 'Assets/theme';

export const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        borderTopWidth: 1,
        borderTopColor: colors.divider,
        backgroundColor: colors.barBackground
    },
    tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3, height: sizes.tabBar },
    label: { letterSpacing: 0, textTransform: 'none' },
    indicatorTrack: { position: 'absolute', top: -1, left: 0, alignItems: 'center', pointerEvents: 'none' },
    indicator: { width: 32, height: 3, borderBottomLeftRadius: 3, borderBottomRightRadius: 3, overflow: 'hidden' }
});
