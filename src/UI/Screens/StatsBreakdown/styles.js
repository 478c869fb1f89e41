import { StyleSheet } from 'react-native';

import { radii, spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    tabs: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
    sectionTitle: { marginTop: spacing.xs },
    tileRow: { flexDirection: 'row', gap: spacing.cardGap },
    side: { flex: 1, gap: spacing.md },
    spacedRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.cardGap },
    rowTitles: { flex: 1 },
    breakdown: { gap: spacing.cardGap },
    figure: { minWidth: 36 },
    mapImage: { width: 48, height: 40, borderRadius: radii.tag }
});
