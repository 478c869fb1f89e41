import { StyleSheet } from 'react-native';

import { sizes, spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        minHeight: sizes.header,
        paddingLeft: spacing.gutter,
        paddingRight: spacing.md,
        paddingVertical: spacing.sm
    },
    titles: { flex: 1 },
    trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs }
});
