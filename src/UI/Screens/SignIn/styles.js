import { StyleSheet } from 'react-native';

import { sizes, spacing } from 'Assets/theme';

/** Points between the email's caret and the keyboard, which keep the error and the button visible. */
export const KEYBOARD_CLEARANCE = 124;

export const styles = StyleSheet.create({
    wordmark: { marginTop: spacing.xl, paddingTop: spacing.xs, paddingBottom: spacing.xs },
    form: { gap: spacing.cardGap, marginVertical: spacing.xxl },
    separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginTop: spacing.xs },
    separatorLine: { flex: 1 },
    links: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'center',
        minHeight: sizes.touchTarget
    },
    linkGroup: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
    link: {
        minWidth: sizes.touchTarget,
        minHeight: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 5
    }
});
