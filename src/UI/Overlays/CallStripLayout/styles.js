import { StyleSheet } from 'react-native';

import { colors, sizes, spacing } from 'Assets/theme';

export const STRIP_HEIGHT = sizes.touchTarget;

export const styles = StyleSheet.create({
    layout: { flex: 1 },
    strip: {
        position: 'absolute',
        top: 0,
        right: 0,
        left: 0,
        flexDirection: 'row',
        paddingRight: spacing.sm,
        backgroundColor: colors.sheetBackground
    },
    roomButton: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingLeft: spacing.gutter
    },
    name: { flex: 1 }
});
