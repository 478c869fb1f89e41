import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center' },
    avatar: { marginLeft: 3 },
    details: { flex: 1, gap: spacing.xs, marginLeft: spacing.lg, marginRight: spacing.xs },
    nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    handle: { flexShrink: 1 },
    activity: { flexShrink: 0 },
    rankBadge: { minWidth: 70, alignItems: 'center' }
});
