import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    groupTitle: { marginTop: spacing.sm }
});
