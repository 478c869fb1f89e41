import { Platform, StyleSheet } from 'react-native';

import { typography } from 'Assets/theme';

/** The line height, in em, at which iOS centers Hind Vadodara's capitals: twice its descent plus its cap height. */
const CENTERED_LINE_HEIGHT = 1.42;

/** iOS takes a tight line's missing height from the top only, so glyphs ride high. Android takes it from both sides. */
function centerGlyphs(textStyle) {
    const offset = Math.max(0, Math.round((textStyle.fontSize * CENTERED_LINE_HEIGHT - textStyle.lineHeight) / 2));
    return {
        ...textStyle,
        ...Platform.select({
            ios: { paddingTop: offset, marginBottom: -offset },
            android: { includeFontPadding: false }
        })
    };
}

export const styles = StyleSheet.create(
    Object.fromEntries(Object.entries(typography).map(([variant, textStyle]) => [variant, centerGlyphs(textStyle)]))
);
