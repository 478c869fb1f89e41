import { StyleSheet } from 'react-native';

import { colors, spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    image: {
        position: 'absolute',
        width: 390,
        padding: spacing.gutter,
        gap: spacing.cardGap,
        overflow: 'hidden',
        backgroundColor: colors.background
    },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
    titles: { flex: 1, gap: spacing.xxs }
});
