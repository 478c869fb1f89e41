import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    actions: { flexDirection: 'row', gap: spacing.cardGap },
    action: { flex: 1 }
});
