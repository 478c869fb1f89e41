import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from 'Assets/theme';

const TRACK_HEIGHT = 6;
const THUMB_SIZE = 26;

export const styles = StyleSheet.create({
    header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.lg },
    emblems: { flexDirection: 'row', marginTop: spacing.xs },
    emblemTarget: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
    idleEmblem: { opacity: 0.45, transform: [{ scale: 0.82 }] },
    slider: { height: sizes.touchTarget, marginTop: -spacing.xs },
    track: {
        position: 'absolute',
        top: (sizes.touchTarget - TRACK_HEIGHT) / 2,
        height: TRACK_HEIGHT,
        borderRadius: radii.round,
        backgroundColor: colors.surfaceSelected
    },
    thumbTarget: {
        position: 'absolute',
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        marginLeft: -sizes.touchTarget / 2,
        alignItems: 'center',
        justifyContent: 'center'
    },
    thumb: {
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        borderRadius: radii.round,
        borderWidth: 4,
        borderColor: colors.lavender,
        backgroundColor: colors.textPrimary
    }
});
