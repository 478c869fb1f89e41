import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    brand: { alignItems: 'center', gap: spacing.xxs, paddingTop: spacing.xxl, paddingBottom: spacing.lg },
    section: { marginTop: spacing.sm }
});
