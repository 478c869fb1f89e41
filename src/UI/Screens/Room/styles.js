import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    growing: { flexGrow: 1 },
    inlineRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    summary: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xl, paddingHorizontal: spacing.md },
    name: { alignSelf: 'stretch' },
    centeredTags: { alignSelf: 'stretch', justifyContent: 'center' },
    members: { gap: spacing.lg, marginTop: -spacing.sm },
    headerTags: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.cardGap },
    memberList: { paddingHorizontal: spacing.xs }
});
