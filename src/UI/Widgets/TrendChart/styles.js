import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const PLOT_HEIGHT = 68;
// gifted-charts draws its top rule this far below its own top.
const PLOT_MARGIN = 10;

export const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: spacing.md
    },
    chart: { flexDirection: 'row', gap: spacing.md, height: PLOT_HEIGHT + 2 * PLOT_MARGIN, marginTop: spacing.xs },
    ticks: { flexDirection: 'column-reverse', justifyContent: 'space-between', paddingVertical: spacing.xxs },
    plot: { flex: 1, overflow: 'hidden', pointerEvents: 'none' }
});
