import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    card: { gap: spacing.cardGap },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    texts: { flex: 1 }
});
