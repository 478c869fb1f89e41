import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    column: { gap: spacing.cardGap },
    notLinked: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    message: { flex: 1 }
});
