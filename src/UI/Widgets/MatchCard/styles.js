import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    card: {
        overflow: 'hidden',
        borderRadius: radii.row,
        borderWidth: 1,
        borderColor: colors.divider,
        backgroundColor: colors.sheetBackground
    },
    banner: { paddingTop: 64 },
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.cardPadding },
    agent: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    agentName: { flexShrink: 1 }
});
