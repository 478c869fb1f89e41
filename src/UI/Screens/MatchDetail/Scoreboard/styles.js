import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.cardPadding },
    header: { minHeight: 36 },
    marker: { width: 3, height: 14, borderRadius: radii.round },
    playerLine: { justifyContent: 'center', minHeight: 47, borderTopWidth: 1, borderTopColor: colors.surfaceSubtle },
    placement: { width: 20 },
    player: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.cardGap },
    names: { flex: 1 },
    nameLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    name: { flexShrink: 1 },
    acs: { width: 32 },
    killLine: { width: 78 },
    headshots: { width: 36 }
});
