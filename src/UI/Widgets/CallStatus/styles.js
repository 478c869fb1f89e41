import { StyleSheet } from 'react-native';

import { radii, spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    dot: { width: 7, height: 7, borderRadius: radii.round },
    text: { flexShrink: 1 }
});
