import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    rankRange: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.xs },
    label: { flexShrink: 1 }
});
