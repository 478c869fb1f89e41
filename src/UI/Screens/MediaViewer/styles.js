import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from 'Assets/theme';

const THUMBNAIL_SIZE = 56;

export const styles = StyleSheet.create({
    stage: { flex: 1, overflow: 'hidden' },
    strip: { position: 'absolute', top: 0, bottom: 0, flexDirection: 'row' },
    picture: { flex: 1, pointerEvents: 'none' },
    thumbnails: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
    thumbnail: {
        width: THUMBNAIL_SIZE,
        height: THUMBNAIL_SIZE,
        padding: spacing.xxs,
        borderRadius: radii.row,
        borderWidth: 2,
        borderColor: 'transparent'
    },
    selectedThumbnail: { borderColor: colors.cyan },
    thumbnailImage: { flex: 1, borderRadius: radii.tag, backgroundColor: colors.surfaceTonal },
    idleThumbnailImage: { opacity: 0.6 }
});
