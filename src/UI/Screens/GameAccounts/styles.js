import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    card: { gap: spacing.lg },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    texts: { flex: 1, gap: spacing.xs },
    tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm }
});
