import { View } from 'react-native';

import { radii } from 'Assets/theme';
import { Gradient } from 'UI/Primitives';
import { styles } from './styles';

/**
 * A track filled from the left. Hidden from screen readers: show or label the value beside it.
 *
 * @param {object} props
 * @param {number} props.percent From 0 to 100.
 */
export function PercentBar({ percent }) {
    return (
        <View aria-hidden style={styles.track}>
            <View style={[styles.fill, { width: `${percent}%` }]}>
                <Gradient gradient='progress' radius={radii.round} />
            </View>
        </View>
    );
}
