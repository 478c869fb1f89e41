import { StyleSheet } from 'react-native';

import { spacing, typography } from 'Assets/theme';

export const PLOT_HEIGHT = 68;
// Half of a tick label's height, so that the first and last labels are centered on their rules.
export const PLOT_MARGIN = typography.caption.lineHeight / 2;

export const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: spacing.md
    },
    chart: { flexDirection: 'row', gap: spacing.md, height: PLOT_HEIGHT + 2 * PLOT_MARGIN, marginTop: spacing.sm },
    ticks: { flexDirection: 'column-reverse', justifyContent: 'space-between' },
    plot: { flex: 1, overflow: 'hidden', pointerEvents: 'none' }
});
