import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from 'Assets/theme';

const PILL_INSET = (sizes.touchTarget - sizes.segment) / 2;

export const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md },
    target: { justifyContent: 'center', height: sizes.touchTarget },
    equalTarget: { flex: 1 },
    scrollableTarget: { flexGrow: 1 },
    pill: { position: 'absolute', top: PILL_INSET, right: 0, bottom: PILL_INSET, left: 0 },
    idlePill: { borderRadius: radii.round, borderWidth: 1, borderColor: colors.controlBorder },
    content: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.xs
    },
    scrollableContent: { paddingHorizontal: spacing.xl },
    label: { flexShrink: 1 }
});
