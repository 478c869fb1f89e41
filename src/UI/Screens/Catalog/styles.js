import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    filters: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm }
});
