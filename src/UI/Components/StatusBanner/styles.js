import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: 9, paddingLeft: 14 },
    texts: { flex: 1 }
});
