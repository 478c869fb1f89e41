import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    toolbar: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.lg,
        paddingHorizontal: spacing.gutter,
        paddingBottom: spacing.md
    },
    filter: { flex: 1, maxWidth: 256 },
    ad: { marginTop: spacing.cardGap },
    linkPrompt: { marginBottom: spacing.cardGap }
});
