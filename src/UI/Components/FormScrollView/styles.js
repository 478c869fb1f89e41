import { StyleSheet } from 'react-native';

import { colors, spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    scrollView: { flex: 1 },
    content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
    footer: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.lg },
    raisedFooter: { backgroundColor: colors.barBackground }
});
