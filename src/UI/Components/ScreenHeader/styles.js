import { StyleSheet } from 'react-native';

import { sizes, spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.cardGap,
        minHeight: sizes.header,
        paddingHorizontal: spacing.gutter,
        paddingVertical: spacing.sm
    },
    // Aligns the glyph, not its touch target, with the gutter.
    backButton: { marginLeft: -10, marginRight: -spacing.sm },
    titles: { flex: 1 },
    trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs }
});
