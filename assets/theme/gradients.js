import { colors } from './colors';

/**
 * @typedef {object} GradientStop
 * @property {string} color An opaque color: react-native-svg ignores a stop color's alpha on phones.
 * @property {number} [opacity] From 0 to 1. Defaults to 1.
 * @property {number} [offset] From 0 to 1. Defaults to even spacing.
 *
 * @typedef {object} LinearGradient
 * @property {number} angle Degrees, as in CSS: 90 runs left to right, 180 top to bottom.
 * @property {GradientStop[]} stops
 */

const { cyan, lavender, link, pink, warning } = colors;

function createGradient(angle, ...stops) {
    return { angle, stops: stops.map(([color, opacity, offset]) => ({ color, opacity, offset })) };
}

export const gradients = {
    primary: createGradient(91, [pink], [cyan]),
    selection: createGradient(90, [lavender], [cyan]),
    progress: createGradient(90, [pink], [lavender], [cyan]),
    sentMessage: createGradient(95, ['#A9ADFF'], [pink]),
    card: createGradient(100, [lavender, 0.19], [lavender, 0.06]),
    cardBorder: createGradient(115, [link, 0.42], [lavender, 0.08], [cyan, 0.18]),
    accentCard: createGradient(100, ['#AA82FF', 0.26], [lavender, 0.08]),
    accentBorder: createGradient(105, [pink], [lavender, 0.6], [cyan]),
    warningCard: createGradient(100, ['#FFBE6E', 0.17], ['#FFBE6E', 0.05]),
    warningBorder: createGradient(105, [warning, 0.8], [warning, 0.2]),
    inactiveCard: createGradient(100, [lavender, 0.09], [lavender, 0.05]),
    inactiveBorder: createGradient(100, [lavender, 0.2], [lavender, 0.14]),
    sheet: createGradient(170, [lavender, 0.16], [lavender, 0, 0.6])
};

/**
 * @param {string} tint An opaque color, such as an item's `accent_color`.
 * @returns {{ fill: LinearGradient, border: LinearGradient }}
 */
export function createOfferGradients(tint) {
    return {
        fill: createGradient(180, [tint, 0.1], [lavender, 0.07, 0.55], [lavender, 0.15]),
        border: createGradient(150, [tint, 0.75], [tint, 0.1, 0.6], [lavender, 0.2])
    };
}
