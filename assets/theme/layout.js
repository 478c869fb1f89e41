/** Points. */
export const spacing = {
    xxs: 2,
    xs: 4,
    sm: 6,
    md: 8,
    lg: 12,
    xl: 16,
    xxl: 24,
    /** Between the screen's edge and its content. */
    gutter: 16,
    cardPadding: 12,
    cardGap: 10,
    rowGap: 8
};

export const radii = {
    badge: 6,
    tag: 8,
    chip: 10,
    button: 12,
    field: 12,
    row: 12,
    card: 16,
    bubble: 18,
    sheet: 24,
    round: 999
};

export const sizes = {
    touchTarget: 44,
    button: 52,
    compactButton: 44,
    field: 52,
    segment: 38,
    chip: 36,
    tag: 24,
    header: 56,
    tabBar: 56,
    icon: 24,
    iconTile: 40
};
