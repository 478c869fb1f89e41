import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from 'Assets/theme';

export const CANVAS_WIDTH = 390;
export const CANVAS_HEIGHT = 300;

export const styles = StyleSheet.create({
    hero: {
        flexGrow: 1,
        minHeight: 170,
        marginHorizontal: -spacing.gutter,
        alignItems: 'center',
        justifyContent: 'center',
        pointerEvents: 'none'
    },
    canvas: {
        position: 'absolute',
        width: CANVAS_WIDTH,
        height: CANVAS_HEIGHT,
        alignItems: 'center',
        justifyContent: 'center'
    },
    ring: { position: 'absolute', borderRadius: radii.round, borderWidth: 1, borderColor: colors.link },
    cardPosition: { position: 'absolute' },
    topLeft: { top: 28, left: 18 },
    topRight: { top: 40, right: 18 },
    bottomLeft: { bottom: 32, left: 28 },
    bottomRight: { bottom: 32, right: 18 },
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: 11,
        paddingVertical: 10,
        borderRadius: radii.card,
        backgroundColor: colors.surfaceElevated
    },
    offer: { gap: spacing.sm },
    offerCaption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    statValue: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm }
});
