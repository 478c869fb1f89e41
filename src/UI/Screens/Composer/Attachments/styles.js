import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from 'Assets/theme';

const CENTERED = { alignItems: 'center', justifyContent: 'center' };

export const styles = StyleSheet.create({
    section: { gap: spacing.md },
    tiles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.md },
    fullTile: { width: '100%' },
    halfTile: { width: '48.9%' },
    picture: {
        aspectRatio: 16 / 10,
        borderRadius: radii.row,
        overflow: 'hidden',
        backgroundColor: colors.surfaceElevated
    },
    overlay: { ...StyleSheet.absoluteFill, ...CENTERED, gap: spacing.md, backgroundColor: colors.scrim },
    failedOverlay: { borderRadius: radii.row, borderWidth: 1, borderColor: colors.error },
    progressTrack: { width: '56%', height: 4, borderRadius: radii.round, backgroundColor: colors.surfaceSelected },
    progressFill: { height: '100%' },
    removeTarget: {
        ...CENTERED,
        position: 'absolute',
        top: 0,
        right: 0,
        width: sizes.touchTarget,
        height: sizes.touchTarget
    },
    removeButton: {
        ...CENTERED,
        width: 28,
        height: 28,
        borderRadius: radii.round,
        borderWidth: 1,
        borderColor: colors.controlBorder,
        backgroundColor: colors.sheetBackground
    },
    toolbar: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'flex-end',
        justifyContent: 'space-between',
        gap: spacing.md
    },
    pickers: { flexDirection: 'row', gap: spacing.md },
    picker: { ...CENTERED, minWidth: 84, minHeight: 68, gap: spacing.xxs },
    disabledPicker: { opacity: 0.45 },
    pickerBadge: { position: 'absolute', top: -7, right: -6, pointerEvents: 'none' }
});
