import { StyleSheet } from 'react-native';

import { sizes, spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
    fields: { gap: spacing.lg },
    lockedFields: { pointerEvents: 'none', opacity: 0.6 },
    spreadRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
    inlineRow: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs },
    shrinkingText: { flexShrink: 1 },

    textSection: { flexDirection: 'row', gap: spacing.lg },
    textColumn: { flex: 1 },
    inputBox: { minHeight: 0, paddingHorizontal: 0, borderWidth: 0, borderRadius: 0, backgroundColor: 'transparent' },
    input: { minHeight: 112, maxHeight: 264, paddingTop: 0, paddingBottom: 0, fontSize: 17, lineHeight: 24 },
    compactInput: { minHeight: 48 },

    openLfgCard: { paddingBottom: spacing.xxs },
    lfgHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    lfgDivider: { marginTop: spacing.lg, marginBottom: spacing.xxs },
    field: { gap: spacing.xxs, marginTop: spacing.md },
    modeRow: { minHeight: sizes.touchTarget },
    preview: { gap: spacing.cardGap },
    note: { flexDirection: 'row', gap: spacing.sm }
});
