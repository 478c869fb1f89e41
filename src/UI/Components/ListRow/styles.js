import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.lg,
        minHeight: 56,
        paddingHorizontal: spacing.cardPadding,
        paddingVertical: spacing.cardGap
    },
    titles: { flex: 1 },
    value: { maxWidth: '45%' }
});
