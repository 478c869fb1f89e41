import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from 'Assets/theme';

const TRACK_WIDTH = 50;
const TRACK_HEIGHT = 30;
const THUMB_INSET = 3;
const THUMB_SIZE = TRACK_HEIGHT - THUMB_INSET * 2;
export const THUMB_TRAVEL = TRACK_WIDTH - TRACK_HEIGHT;

export const styles = StyleSheet.create({
    target: { justifyContent: 'center', height: sizes.touchTarget },
    track: {
        width: TRACK_WIDTH,
        height: TRACK_HEIGHT,
        borderRadius: radii.round,
        backgroundColor: colors.surfaceSelected
    },
    disabled: { opacity: 0.5 },
    thumb: {
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        margin: THUMB_INSET,
        borderRadius: radii.round,
        backgroundColor: colors.textMuted
    },
    checkedThumb: { backgroundColor: colors.background }
});
