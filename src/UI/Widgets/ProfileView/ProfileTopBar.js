import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { motion } from 'Assets/theme';
import { Text } from 'UI/Primitives';
import { styles } from './styles';

export function ProfileTopBar({ title, isOpaque, leading, trailing }) {
    const { top } = useSafeAreaInsets();
    const fadeStyle = {
        opacity: isOpaque ? 1 : 0,
        transitionProperty: 'opacity',
        transitionDuration: motion.reducedDuration
    };

    return (
        <View style={[styles.topBar, { paddingTop: top }, !isOpaque && styles.transparentToTouches]}>
            <Animated.View style={[styles.topBarBackground, fadeStyle]} />
            <View style={styles.topBarRow}>
                {leading}
                <View aria-hidden style={styles.topBarTitle}>
                    {isOpaque ? (
                        <Text variant='heading' numberOfLines={1}>
                            {title}
                        </Text>
                    ) : null}
                </View>
                {trailing}
            </View>
        </View>
    );
}
