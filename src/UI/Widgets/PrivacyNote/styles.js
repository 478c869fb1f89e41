import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
    text: { flexShrink: 1 }
});
