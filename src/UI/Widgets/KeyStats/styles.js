import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.cardGap },
    column: { gap: spacing.cardGap },
    rankSkeleton: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl, height: 116 },
    rankLines: { flex: 1, gap: spacing.lg },
    tileSkeleton: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, height: 66 }
});
