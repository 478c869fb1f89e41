import { StyleSheet } from 'react-native';

import { colors, spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    fallback: { flex: 1, paddingHorizontal: spacing.gutter },
    thread: { flex: 1 },
    list: { paddingBottom: spacing.xl },
    sectionTitle: { marginTop: spacing.xl, marginBottom: spacing.md },
    inputBar: {
        paddingTop: spacing.md,
        paddingHorizontal: spacing.gutter,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopColor: colors.divider,
        backgroundColor: colors.barBackground
    }
});
