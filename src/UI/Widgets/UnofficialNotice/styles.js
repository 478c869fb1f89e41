import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    notice: { flexDirection: 'row', gap: spacing.cardGap },
    text: { flex: 1 }
});
