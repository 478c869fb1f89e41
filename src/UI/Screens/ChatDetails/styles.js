import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    summary: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.lg },
    title: { alignSelf: 'stretch' },
    sectionTitle: { marginTop: spacing.md }
});
