import { StyleSheet } from 'react-native';

import { colors, radii, spacing, withOpacity } from 'Assets/theme';

export const RING_INSET = 6;
const OUTER_RING_INSET = 10;
const CELL_PADDING = spacing.cardGap / 2;

function createRing(inset) {
    return { position: 'absolute', top: -inset, right: -inset, bottom: -inset, left: -inset };
}

export const styles = StyleSheet.create({
    // Aligns the glyph, not its touch target, with the gutter.
    menuButton: { marginRight: -spacing.md },
    content: { gap: spacing.cardGap, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
    cell: { width: '50%', padding: CELL_PADDING },

    tile: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
    avatarFrame: { marginTop: 20, marginBottom: spacing.lg },
    dimmedAvatar: { opacity: 0.7 },
    ring: createRing(RING_INSET),
    outerRing: {
        ...createRing(OUTER_RING_INSET),
        borderWidth: 1.5,
        borderRadius: radii.round,
        borderColor: withOpacity(colors.link, 0.45)
    },
    handle: { maxWidth: '100%' },
    voiceState: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
    voiceStateLabel: { flexShrink: 1 },
    role: { position: 'absolute', top: spacing.cardPadding, left: spacing.cardPadding },
    rank: { position: 'absolute', top: spacing.md, right: spacing.md },
    openSlots: { minHeight: 36 },
    emptyAvatar: {
        borderRadius: radii.round,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: colors.controlBorder
    },

    controls: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.cardGap,
        padding: spacing.gutter,
        borderWidth: 1,
        borderBottomWidth: 0,
        borderColor: colors.divider,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        backgroundColor: colors.sheetBackground,
        // Moves the side borders off the screen.
        marginHorizontal: -1
    },
    muteButton: { flex: 1 }
});
