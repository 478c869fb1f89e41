import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const MAX_TEXT_FRACTION = 0.66;

export const styles = StyleSheet.create({
    art: { position: 'absolute', width: '100%', height: '100%' },
    placeholder: { position: 'absolute', top: 32, right: spacing.xxl },
    content: {
        minHeight: 138,
        maxWidth: `${MAX_TEXT_FRACTION * 100}%`,
        padding: 14,
        gap: spacing.md,
        alignItems: 'flex-start',
        justifyContent: 'space-between'
    },
    name: { marginTop: spacing.xs },
    details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md }
});
