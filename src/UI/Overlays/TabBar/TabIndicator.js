import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { motion } from 'Assets/theme';
import { Gradient } from 'UI/Primitives';
import { styles } from './styles';

export function TabIndicator({ tabIndex, tabCount }) {
    // A percentage translation is relative to the track's own width, which is one tab.
    const positionStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withSpring(`${tabIndex * 100}%`, motion.spring) }]
    }));

    return (
        <Animated.View style={[styles.indicatorTrack, { width: `${100 / tabCount}%` }, positionStyle]}>
            <View style={styles.indicator}>
                <Gradient gradient='primary' />
            </View>
        </Animated.View>
    );
}
