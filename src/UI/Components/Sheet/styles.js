import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    container: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
    backdrop: { backgroundColor: colors.scrim },
    background: {
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        backgroundColor: colors.sheetBackground,
        pointerEvents: 'none'
    },
    // Moves the border's side and bottom edges off the screen.
    backgroundGradient: { left: -1, right: -1, bottom: -radii.sheet },
    handle: {
        alignSelf: 'center',
        width: 40,
        height: 4,
        marginVertical: spacing.md,
        borderRadius: radii.round,
        backgroundColor: colors.inputBorder
    },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: sizes.touchTarget,
        paddingLeft: spacing.gutter,
        paddingRight: spacing.xs,
        marginBottom: spacing.xs
    },
    headerSpacer: { height: spacing.md },
    title: { flex: 1 },
    body: { flexGrow: 1, flexShrink: 1 },
    content: { gap: spacing.xl, paddingHorizontal: spacing.gutter },
    footer: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xl }
});
