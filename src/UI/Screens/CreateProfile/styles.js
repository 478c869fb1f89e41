import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    introduction: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.lg,
        marginBottom: -spacing.xs,
        paddingRight: spacing.xs
    },
    titles: { flex: 1, gap: spacing.xxs }
});
