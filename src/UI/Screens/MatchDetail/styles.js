import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    buttons: {
        position: 'absolute',
        right: spacing.gutter,
        left: spacing.gutter,
        zIndex: 1,
        flexDirection: 'row',
        justifyContent: 'space-between'
    },
    tabs: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
    skeleton: { gap: spacing.lg, padding: spacing.gutter }
});
