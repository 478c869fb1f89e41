import { useId, useState } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { gradients } from 'Assets/theme';
import { styles } from './styles';

/** @typedef {keyof typeof gradients | import('Assets/theme/gradients').LinearGradient} ThemeGradient */

const UNMEASURED_SIZE = { width: '100%', height: '100%' };

function renderDefinition(id, gradient) {
    const { angle, stops } = gradients[gradient] ?? gradient;
    const sine = Math.sin((angle * Math.PI) / 180);
    const cosine = Math.cos((angle * Math.PI) / 180);
    // As in CSS, the first and last stops lie on opposite corners.
    const halfLength = (Math.abs(sine) + Math.abs(cosine)) / 2;
    const toPercent = (direction) => `${(50 + direction * halfLength * 100).toFixed(2)}%`;

    return (
        <LinearGradient
            id={id}
            x1={toPercent(-sine)}
            y1={toPercent(cosine)}
            x2={toPercent(sine)}
            y2={toPercent(-cosine)}
        >
            {stops.map(({ color, opacity = 1, offset }, index) => (
                <Stop
                    key={index}
                    offset={offset ?? index / (stops.length - 1)}
                    stopColor={color}
                    stopOpacity={opacity}
                />
            ))}
        </LinearGradient>
    );
}

/**
 * Fills its parent with a linear gradient, a gradient border or both. Render it as the parent's first child.
 *
 * @example <View><Gradient gradient='primary' radius={radii.button} /><Text color='background' /></View>
 *
 * @param {object} props
 * @param {ThemeGradient} [props.gradient] The fill: a key of `gradients`, or `{ angle, stops }`.
 * @param {ThemeGradient} [props.border] The border, drawn inside the bounds.
 * @param {number} [props.borderWidth] Points. Defaults to 1.
 * @param {number} [props.radius] Corner radius. With a border, at most half of the shorter side.
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 */
export function Gradient({ gradient, border, borderWidth = 1, radius = 0, style }) {
    const fillId = useId();
    const borderId = useId();
    // Percentages draw the first frame. Android then caches the resolved paths until the Svg's size props change.
    const [size, setSize] = useState(UNMEASURED_SIZE);

    function handleLayout({ nativeEvent: { layout } }) {
        // react-native-svg truncates its size to whole points.
        setSize({ width: Math.ceil(layout.width), height: Math.ceil(layout.height), layout });
    }

    return (
        <View aria-hidden onLayout={handleLayout} style={[styles.fill, { borderRadius: radius }, style]}>
            <Svg width={size.width} height={size.height}>
                <Defs>
                    {gradient ? renderDefinition(fillId, gradient) : null}
                    {border ? renderDefinition(borderId, border) : null}
                </Defs>
                {gradient ? <Rect width='100%' height='100%' fill={`url(#${fillId})`} /> : null}
                {border ? (
                    <Rect
                        width={size.layout?.width ?? '100%'}
                        height={size.layout?.height ?? '100%'}
                        rx={radius}
                        fill='none'
                        stroke={`url(#${borderId})`}
                        // The container clips the outer half of the stroke.
                        strokeWidth={borderWidth * 2}
                    />
                ) : null}
            </Svg>
        </View>
    );
}
