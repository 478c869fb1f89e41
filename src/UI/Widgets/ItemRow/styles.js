import { StyleSheet } from 'react-native';

import { radii, spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    row: { paddingVertical: spacing.md, paddingLeft: spacing.md, paddingRight: spacing.xs },
    tile: { width: 92, padding: spacing.sm, borderRadius: radii.tag },
    details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md }
});
