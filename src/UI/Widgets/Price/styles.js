import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    price: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    baseAmount: { textDecorationLine: 'line-through' }
});
