import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from 'Assets/theme';

export const PLAY_BUTTON_SIZE = 56;
const TILE_GAP = 3;

export const styles = StyleSheet.create({
    grid: { width: '100%', flexDirection: 'row', gap: TILE_GAP, borderRadius: radii.row, overflow: 'hidden' },
    column: { flex: 1, gap: TILE_GAP },
    tile: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceTonal },
    playButton: {
        width: PLAY_BUTTON_SIZE,
        height: PLAY_BUTTON_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.round,
        backgroundColor: colors.scrim
    },
    // A triangle looks centered slightly to the right of its box.
    playIcon: { marginLeft: spacing.xxs },
    badge: {
        position: 'absolute',
        right: spacing.md,
        bottom: spacing.md,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
        borderRadius: radii.tag,
        backgroundColor: colors.scrim
    }
});
