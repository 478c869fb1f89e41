import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    field: { gap: spacing.xs },
    capacityBox: { paddingHorizontal: spacing.xs },
    capacityInput: { textAlign: 'center' }
});
