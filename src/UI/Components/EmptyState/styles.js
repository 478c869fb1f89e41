import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 20,
        paddingHorizontal: spacing.gutter,
        paddingVertical: 48
    },
    compact: { gap: spacing.lg, paddingVertical: spacing.xxl },
    texts: { gap: spacing.sm, width: '100%', maxWidth: 320 },
    action: { width: '100%', maxWidth: 278 }
});
