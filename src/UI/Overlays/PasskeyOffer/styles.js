import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    container: { margin: spacing.md },
    card: { gap: spacing.lg },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.cardGap },
    column: { flex: 1 }
});
