import { StyleSheet } from 'react-native';

import { sizes, spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    author: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 10, minHeight: sizes.touchTarget },
    texts: { flexShrink: 1 },
    name: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    menuButton: { marginRight: -spacing.md }
});
