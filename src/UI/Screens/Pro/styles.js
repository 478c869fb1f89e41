import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from 'Assets/theme';

const HERO_ART_SIZE = 120;
export const HERO_GLOW_SIZE = 320;

function createRing(size, borderColor) {
    return { position: 'absolute', width: size, height: size, borderRadius: size / 2, borderWidth: 1, borderColor };
}

export const styles = StyleSheet.create({
    // Aligns the label, not its touch target, with the gutter.
    restore: { marginRight: -spacing.md },
    // The footer clears the home indicator.
    content: { paddingBottom: spacing.md },
    section: { gap: spacing.md, marginTop: spacing.xxs },
    sectionTitle: { marginTop: spacing.xs },

    hero: { alignItems: 'center' },
    heroArt: { width: HERO_ART_SIZE, height: HERO_ART_SIZE, alignItems: 'center', justifyContent: 'center' },
    outerRing: createRing(HERO_ART_SIZE, colors.divider),
    innerRing: createRing(100, colors.surfaceSelected),
    emblem: { width: 72, height: 72, alignItems: 'center', justifyContent: 'center', transform: [{ rotate: '-8deg' }] },

    benefit: { minHeight: 0, paddingVertical: spacing.sm, paddingHorizontal: spacing.md },

    plans: { flexDirection: 'row', gap: spacing.cardGap, marginTop: spacing.sm },
    plan: { flex: 1 },
    planCard: { flexGrow: 1 },
    planHeader: { flexDirection: 'row', alignItems: 'center', minHeight: 22, marginBottom: spacing.xs },
    planName: { flex: 1 },
    radio: {
        width: 18,
        height: 18,
        margin: spacing.xxs,
        borderRadius: radii.round,
        borderWidth: 1,
        borderColor: colors.textMuted
    },
    saving: { position: 'absolute', top: -9, left: spacing.cardPadding },

    footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
    notice: { marginBottom: spacing.md },
    terms: { marginTop: spacing.md },
    links: { flexDirection: 'row', justifyContent: 'center', minHeight: sizes.touchTarget, marginBottom: -spacing.md },
    link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.lg }
});
