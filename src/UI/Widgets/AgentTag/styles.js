import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm }
});
