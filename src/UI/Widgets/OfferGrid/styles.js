import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.cardGap },
    cell: { flex: 1 }
});
