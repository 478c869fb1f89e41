import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    brand: { alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.lg },
    section: { marginTop: spacing.sm }
});
