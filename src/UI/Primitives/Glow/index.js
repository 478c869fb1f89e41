import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { resolveColor } from 'Assets/theme';
import { styles } from './styles';

/** Android rasterizes an Svg at its layout size. A glow has no detail, so a small one is drawn and scaled up. */
const CANVAS_SIZE = 128;
const CANVAS_RADIUS = CANVAS_SIZE / 2;

/**
 * A soft circle of light, positioned absolutely. Render it before the content that it lights.
 *
 * @param {object} props
 * @param {number} props.size Diameter in points.
 * @param {import('Assets/theme/colors').ThemeColor} [props.color] Opaque. Defaults to `lavender`.
 * @param {number} [props.opacity] At the center. Defaults to 0.3.
 * @param {number | string} [props.x] The center's distance from the parent's left edge. Defaults to `50%`.
 * @param {number | string} [props.y] The center's distance from the parent's top edge. Defaults to `50%`.
 */
export function Glow({ size, color = 'lavender', opacity = 0.3, x = '50%', y = '50%' }) {
    const gradientId = useId();
    const stopColor = resolveColor(color);
    const transform = [{ translateX: -CANVAS_RADIUS }, { translateY: -CANVAS_RADIUS }, { scale: size / CANVAS_SIZE }];

    return (
        <View aria-hidden style={[styles.glow, { left: x, top: y, transform }]}>
            <Svg width={CANVAS_SIZE} height={CANVAS_SIZE}>
                <Defs>
                    <RadialGradient id={gradientId}>
                        <Stop offset={0} stopColor={stopColor} stopOpacity={opacity} />
                        <Stop offset={1} stopColor={stopColor} stopOpacity={0} />
                    </RadialGradient>
                </Defs>
                <Circle cx={CANVAS_RADIUS} cy={CANVAS_RADIUS} r={CANVAS_RADIUS} fill={`url(#${gradientId})`} />
            </Svg>
        </View>
    );
}
