/** Each weight is its own family, named by its PostScript name. `fontWeight` would select a system font on Android. */
export const fonts = {
    regular: 'HindVadodara-Regular',
    medium: 'HindVadodara-Medium',
    semiBold: 'HindVadodara-SemiBold',
    bold: 'HindVadodara-Bold'
};

/** Upper bounds of the system's text size multiplier. `compact` is for text in a control of fixed size. */
export const MAX_FONT_SCALE = { body: 2, heading: 1.4, compact: 1.2 };

function createTextStyle(fontFamily, fontSize, lineHeight) {
    return { fontFamily, fontSize, lineHeight };
}

export const typography = {
    hero: createTextStyle(fonts.bold, 44, 48),
    display: createTextStyle(fonts.bold, 32, 38),
    title: createTextStyle(fonts.bold, 24, 28),
    heading: createTextStyle(fonts.bold, 20, 24),
    subheading: createTextStyle(fonts.semiBold, 17, 22),
    button: createTextStyle(fonts.semiBold, 16, 20),
    input: createTextStyle(fonts.regular, 16, 21),
    body: createTextStyle(fonts.regular, 15, 21),
    strong: createTextStyle(fonts.semiBold, 15, 20),
    label: createTextStyle(fonts.semiBold, 14, 18),
    section: { ...createTextStyle(fonts.semiBold, 14, 18), letterSpacing: 1.1, textTransform: 'uppercase' },
    small: createTextStyle(fonts.regular, 13, 18),
    caption: createTextStyle(fonts.medium, 12, 16),
    overline: { ...createTextStyle(fonts.semiBold, 11, 14), letterSpacing: 0.9, textTransform: 'uppercase' }
};
