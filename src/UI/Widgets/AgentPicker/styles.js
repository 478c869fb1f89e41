import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    list: { flexGrow: 0, marginHorizontal: -spacing.gutter },
    listContent: { gap: spacing.md, paddingHorizontal: spacing.gutter },
    option: { minWidth: 70, alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.sm, paddingVertical: 10 },
    disabledOption: { opacity: 0.45 },
    idleSurface: {
        ...StyleSheet.absoluteFill,
        borderRadius: radii.row,
        borderWidth: 1,
        borderColor: colors.divider,
        backgroundColor: colors.surfaceSubtle
    },
    check: { position: 'absolute', top: 3, right: 3, borderRadius: radii.round, backgroundColor: colors.background }
});
