import Animated, { useReducedMotion } from 'react-native-reanimated';

import { colors, motion, radii } from 'Assets/theme';

const PULSE_STYLE = {
    animationName: { from: { opacity: 0.5 }, to: { opacity: 1 } },
    animationDuration: motion.skeletonDuration / 2,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out'
};

/**
 * A pulsing block in the shape of content that is loading. Hidden from screen readers: give the group of blocks
 * `role='progressbar'` and an `aria-label`.
 *
 * @param {object} props
 * @param {number | string} [props.width] Stretches by default.
 * @param {number | string} [props.height] Defaults to 12.
 * @param {number} [props.radius] Defaults to 8.
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 */
export function Skeleton({ width, height = 12, radius = radii.tag, style }) {
    const isMotionReduced = useReducedMotion();
    const blockStyle = { width, height, borderRadius: radius, backgroundColor: colors.divider };

    return <Animated.View aria-hidden style={[blockStyle, !isMotionReduced && PULSE_STYLE, style]} />;
}
