import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from 'Assets/theme';

export const AVATAR_SIZE = 28;
export const INPUT_HEIGHT = 48;
const AVATAR_COLUMN_WIDTH = AVATAR_SIZE + spacing.md;

export const styles = StyleSheet.create({
    fill: { flex: 1 },
    listContent: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingVertical: spacing.lg },
    // Keeps the intro at the top of a short history.
    historyStart: { flexGrow: 1 },
    spinner: { padding: spacing.lg },
    latestButton: {
        position: 'absolute',
        right: spacing.gutter,
        bottom: spacing.lg,
        borderWidth: 1,
        borderColor: colors.inputBorder,
        borderRadius: radii.round,
        backgroundColor: colors.surfaceElevated
    },
    skeleton: { gap: spacing.md, paddingTop: spacing.xl },
    ownSkeleton: { alignSelf: 'flex-end' },

    row: { paddingTop: spacing.xs },
    firstRowOfGroup: { paddingTop: spacing.md },
    day: { alignSelf: 'center', marginTop: spacing.xs, marginBottom: spacing.xl },
    senderName: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        marginLeft: AVATAR_COLUMN_WIDTH + spacing.xs,
        marginBottom: spacing.xs
    },
    line: { flexDirection: 'row', alignItems: 'flex-end' },
    ownLine: { justifyContent: 'flex-end' },
    avatar: { width: AVATAR_COLUMN_WIDTH, alignItems: 'flex-start' },
    time: { marginTop: spacing.xs, marginLeft: AVATAR_COLUMN_WIDTH },
    ownTime: { marginTop: spacing.xs, alignSelf: 'flex-end' },
    failure: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
    failureText: { flexShrink: 1 },

    bubble: {
        maxWidth: '77%',
        overflow: 'hidden',
        borderRadius: radii.bubble,
        backgroundColor: colors.surfaceElevated
    },
    tail: { borderBottomLeftRadius: radii.badge },
    ownTail: { borderBottomRightRadius: radii.badge },
    failedBubble: { backgroundColor: colors.surfaceError },
    bubbleContent: { paddingHorizontal: 14, paddingVertical: 9 },
    gameName: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
    gameNameTexts: { flexShrink: 1, paddingTop: spacing.xxs },

    bar: {
        gap: spacing.md,
        paddingTop: spacing.lg,
        paddingHorizontal: spacing.gutter,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
        backgroundColor: colors.barBackground
    },
    closedMessage: { paddingVertical: spacing.sm },
    inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
    inputBox: { minHeight: INPUT_HEIGHT, paddingHorizontal: 18, borderRadius: INPUT_HEIGHT / 2 },
    input: { alignSelf: 'center', minHeight: 0, maxHeight: 132, paddingTop: 10, paddingBottom: 10 },
    gameNameButton: { marginRight: -spacing.lg }
});
