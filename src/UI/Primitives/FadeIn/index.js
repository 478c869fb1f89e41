import Animated, { useReducedMotion } from 'react-native-reanimated';

import { motion } from 'Assets/theme';

/**
 * Fades its children in on mount. With Reduce Motion on, it neither waits nor rises. Other props go to the View.
 *
 * @param {object} props
 * @param {number} [props.delay] Milliseconds.
 * @param {number} [props.duration] Milliseconds. Defaults to 200.
 * @param {number} [props.rise] Points that the content moves up while it appears.
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 * @param {import('react').ReactNode} props.children
 */
export function FadeIn({ delay = 0, duration = motion.fadeDuration, rise = 0, style, ...viewProps }) {
    const isMotionReduced = useReducedMotion();
    const animationStyle = {
        animationName: { from: { opacity: 0, transform: [{ translateY: isMotionReduced ? 0 : rise }] } },
        animationDelay: isMotionReduced ? 0 : delay,
        animationDuration: isMotionReduced ? motion.reducedDuration : duration,
        animationFillMode: 'backwards',
        animationTimingFunction: 'ease-out'
    };

    return <Animated.View style={[style, animationStyle]} {...viewProps} />;
}
