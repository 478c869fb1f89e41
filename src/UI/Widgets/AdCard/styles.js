import { StyleSheet } from 'react-native';

import { sizes, spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.cardGap },
    art: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
    texts: { flex: 1, gap: spacing.xxs },
    byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    label: { minHeight: 18, paddingVertical: 0, flexShrink: 0 },
    sponsor: { flexShrink: 1 },
    action: { minHeight: sizes.touchTarget, maxWidth: '30%', justifyContent: 'center', paddingHorizontal: spacing.xs }
});
