import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm },
    icon: { marginTop: 1 },
    message: { flexShrink: 1 }
});
