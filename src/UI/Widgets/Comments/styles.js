import { StyleSheet } from 'react-native';

import { sizes, spacing } from 'Assets/theme';

export const AVATAR_SIZE = 32;

export const styles = StyleSheet.create({
    commentBody: { gap: spacing.sm, marginLeft: AVATAR_SIZE + 10 },
    earlierComments: { gap: spacing.sm, marginBottom: spacing.lg },
    sheetList: { paddingBottom: spacing.md },
    form: { gap: spacing.sm },
    inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
    field: { flex: 1 },
    fieldBox: { minHeight: sizes.touchTarget, borderRadius: sizes.touchTarget / 2 },
    input: { minHeight: sizes.touchTarget - 2, maxHeight: 120, paddingTop: 9, paddingBottom: 9 }
});
