import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from 'Assets/theme';
import { getAvatarRadius } from 'UI/Widgets';

export const AVATAR_SIZE = 76;
const AVATAR_OUTLINE_WIDTH = 4;

export const styles = StyleSheet.create({
    banner: { height: 128, borderRadius: radii.card },
    avatar: {
        alignSelf: 'flex-start',
        marginTop: -52,
        marginLeft: spacing.lg,
        padding: AVATAR_OUTLINE_WIDTH,
        borderRadius: getAvatarRadius(AVATAR_SIZE) + AVATAR_OUTLINE_WIDTH,
        backgroundColor: colors.sheetBackground
    }
});
