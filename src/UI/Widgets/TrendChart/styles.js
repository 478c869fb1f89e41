import { StyleSheet } from 'react-native';

import { colors, spacing, typography } from 'Assets/theme';

export const PLOT_HEIGHT = 68;

export const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: spacing.md
    },
    plot: { height: PLOT_HEIGHT + spacing.xxl, paddingTop: spacing.lg, pointerEvents: 'none' },
    tickContainer: { alignItems: 'flex-start' },
    tick: { ...typography.caption, color: colors.textMuted }
});
