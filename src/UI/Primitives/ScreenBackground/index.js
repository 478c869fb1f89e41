import { View } from 'react-native';

import { Glow } from '../Glow';
import { styles } from './styles';

/**
 * The navy ground with its two glows. Screens use `Screen`, which adds the safe area. Other props go to the View.
 *
 * @param {object} props
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 * @param {import('react').ReactNode} [props.children]
 */
export function ScreenBackground({ style, children, ...viewProps }) {
    return (
        <View style={[styles.background, style]} {...viewProps}>
            <View style={styles.glows}>
                <Glow size={880} color='lavender' opacity={0.22} x={0} y={20} />
                <Glow size={840} color='pink' opacity={0.12} x='100%' y={520} />
            </View>
            {children}
        </View>
    );
}
