import { LinkIcon } from '@solar-icons/react-native/outline/link';
import { View } from 'react-native';

import { radii } from 'Assets/theme';
import { Gradient, Icon } from 'UI/Primitives';
import { styles } from './styles';

/**
 * The chain link of the account linking illustrations.
 *
 * @param {object} props
 * @param {number} props.size Diameter in points.
 */
export function LinkBadge({ size }) {
    return (
        <View style={[styles.badge, { width: size, height: size }]}>
            <Gradient gradient='primary' radius={radii.round} />
            <Icon icon={LinkIcon} size={size / 2} color='background' />
        </View>
    );
}
