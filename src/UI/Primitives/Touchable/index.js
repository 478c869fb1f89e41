import { useState } from 'react';
import { Pressable } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { motion } from 'Assets/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/**
 * A Pressable that shrinks and dims while pressed. Other props (`onPress`, `aria-*`, `hitSlop`) go to Pressable.
 *
 * @param {object} props
 * @param {import('react-native').Role} [props.role] Defaults to `button`.
 * @param {boolean} [props.disabled]
 * @param {boolean} [props.hasScale] Pass false to only dim, as a full-width row does.
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style] Not a function. Its
 *     `opacity` and `transform` are replaced.
 */
export function Touchable({ role = 'button', hasScale = true, style, onPressIn, onPressOut, ...pressableProps }) {
    const [isPressed, setIsPressed] = useState(false);
    const isMotionReduced = useReducedMotion();
    const { scale, opacity, inDuration, outDuration } = motion.press;

    const pressStyle = {
        opacity: isPressed ? opacity : 1,
        transform: [{ scale: isPressed && hasScale && !isMotionReduced ? scale : 1 }],
        transitionProperty: ['opacity', 'transform'],
        transitionDuration: isPressed ? inDuration : outDuration
    };

    function handlePressIn(event) {
        setIsPressed(true);
        onPressIn?.(event);
    }

    function handlePressOut(event) {
        setIsPressed(false);
        onPressOut?.(event);
    }

    return (
        <AnimatedPressable
            role={role}
            onPressIn={handlePressIn}
            onPressOut={handlePressOut}
            style={[style, pressStyle]}
            {...pressableProps}
        />
    );
}
