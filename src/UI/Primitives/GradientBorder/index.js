import { Gradient } from '../Gradient';

/**
 * Draws a gradient border just inside its parent's bounds. Render it last to draw over an image.
 *
 * @param {object} props
 * @param {import('../Gradient').ThemeGradient} [props.gradient] Defaults to `accentBorder`.
 * @param {number} [props.radius] Corner radius, at most half of the shorter side.
 * @param {number} [props.width] Points. Defaults to 1.
 */
export function GradientBorder({ gradient = 'accentBorder', radius, width }) {
    return <Gradient border={gradient} borderWidth={width} radius={radius} />;
}
