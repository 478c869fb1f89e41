import { StyleSheet } from 'react-native';

import { colors, radii, spacing, withOpacity } from 'Assets/theme';

export const AVATAR_SIZE = 76;
export const RING_SIZE = 88;
const OUTER_RING_SIZE = 96;
const CELL_PADDING = spacing.cardGap / 2;

function createCircle(size) {
    return { width: size, height: size, borderRadius: size / 2 };
}

export const styles = StyleSheet.create({
    // Aligns the glyph, not its touch target, with the gutter.
    menuButton: { marginRight: -spacing.md },
    content: { gap: spacing.cardGap, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
    cell: { width: '50%', padding: CELL_PADDING },

    tile: { flexGrow: 1, alignItems: 'center', minHeight: 184, paddingTop: 32 },
    avatarFrame: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
    dimmedAvatar: { opacity: 0.7 },
    ring: { position: 'absolute', ...createCircle(RING_SIZE) },
    outerRing: {
        position: 'absolute',
        ...createCircle(OUTER_RING_SIZE),
        borderWidth: 1.5,
        borderColor: withOpacity(colors.link, 0.45)
    },
    handle: { marginTop: spacing.md, maxWidth: '100%' },
    voiceState: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
    voiceStateLabel: { flexShrink: 1 },
    role: { position: 'absolute', top: spacing.cardPadding, left: spacing.cardPadding },
    rank: { position: 'absolute', top: spacing.md, right: spacing.md },
    openSlots: { gap: 14, paddingTop: 38 },
    emptyAvatar: {
        ...createCircle(AVATAR_SIZE),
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
