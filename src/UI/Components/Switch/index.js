import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { motion, radii } from 'Assets/theme';
import { Gradient, Touchable } from 'UI/Primitives';
import { styles, THUMB_TRAVEL } from './styles';

/**
 * An on and off control with the role `switch`.
 *
 * @param {object} props
 * @param {string} props.label The accessible name.
 * @param {boolean} props.value
 * @param {(value: boolean) => void} props.onValueChange
 * @param {boolean} [props.disabled]
 */
export function Switch({ label, value, onValueChange, disabled = false }) {
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, motion.spring) }]
    }));

    return (
        <Touchable
            role='switch'
            aria-label={label}
            aria-checked={value}
            disabled={disabled}
            onPress={() => onValueChange(!value)}
            style={styles.target}
        >
            <View style={[styles.track, disabled && styles.disabled]}>
                {value ? <Gradient gradient='selection' radius={radii.round} /> : null}
                <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbStyle]} />
            </View>
        </Touchable>
    );
}
