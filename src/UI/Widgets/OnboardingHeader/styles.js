import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    bar: { flex: 1, height: 8, borderRadius: radii.round, backgroundColor: colors.surfaceSelected },
    label: { marginLeft: spacing.md }
});
