import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    spinner: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl }
});
