import { StyleSheet } from 'react-native';

import { colors, sizes, spacing } from 'Assets/theme';

export const AVATAR_RING_INSET = 5;

export const styles = StyleSheet.create({
    topBar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
    transparentToTouches: { pointerEvents: 'box-none' },
    topBarBackground: {
        position: 'absolute',
        inset: 0,
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderBottomColor: colors.divider,
        backgroundColor: colors.barBackground,
        pointerEvents: 'none'
    },
    topBarRow: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        minHeight: sizes.header,
        paddingHorizontal: spacing.gutter,
        pointerEvents: 'box-none'
    },
    topBarTitle: { flex: 1, pointerEvents: 'none' },
    header: { gap: spacing.cardGap, paddingBottom: spacing.md },
    offlineBanner: { marginHorizontal: 0, marginBottom: 0 },
    sectionTitle: { marginTop: spacing.xxs },
    banner: { position: 'absolute', top: 0, left: -spacing.gutter, right: -spacing.gutter },
    bannerShadow: { position: 'absolute', left: -spacing.gutter, right: -spacing.gutter, height: 100 },
    identity: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.lg },
    avatarRing: { padding: AVATAR_RING_INSET, borderRadius: 28, backgroundColor: colors.background },
    names: { flex: 1 },
    handleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
    nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    shrinkingText: { flexShrink: 1 },
    detail: { marginTop: spacing.cardGap },
    followCounts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, marginBottom: -spacing.cardGap },
    followCount: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: sizes.touchTarget }
});
