import { StyleSheet } from 'react-native';

import { colors, spacing } from 'Assets/theme';

const RING_WIDTH = 2;
/** Points from a preset's picture to the outer edge of its selection ring. */
export const RING_INSET = 4;

export const styles = StyleSheet.create({
    field: { gap: spacing.sm },
    // A chip's touch target already extends 4 points above and below it.
    chipField: { gap: spacing.xxs, marginBottom: -spacing.xs },
    handlePrefix: { marginRight: -spacing.sm },
    handleStatus: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    location: { flexDirection: 'row', gap: spacing.cardGap },
    country: { flex: 3 },
    region: { flex: 2, minWidth: 124 },
    preview: { gap: spacing.sm, marginTop: 'auto' },
    editBadge: {
        position: 'absolute',
        right: -4,
        bottom: -4,
        width: 26,
        height: 26,
        alignItems: 'center',
        justifyContent: 'center'
    },
    presets: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
    presetCell: { width: '25%', alignItems: 'center' },
    presetRing: { padding: RING_INSET - RING_WIDTH, borderWidth: RING_WIDTH, borderColor: 'transparent' },
    selectedRing: { borderColor: colors.cyan }
});
