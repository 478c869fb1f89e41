import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    image: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
    blend: { top: '100%', bottom: -48 },
    content: {
        flexDirection: 'row',
        alignItems: 'flex-end',
        gap: spacing.lg,
        minHeight: 74,
        paddingHorizontal: spacing.gutter,
        paddingBottom: spacing.md
    },
    compactContent: { minHeight: 0, paddingHorizontal: spacing.cardPadding, paddingBottom: spacing.xs },
    titles: { flex: 1 },
    result: { alignItems: 'flex-end' }
});
