import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
    content: { flexGrow: 1, alignItems: 'center', paddingHorizontal: spacing.gutter }
});
