import { DangerCircleIcon } from '@solar-icons/react-native/outline/danger-circle';
import { View } from 'react-native';

import { Icon, Text } from 'UI/Primitives';
import { useAnnouncement } from '../Toast/useAnnouncement';
import { styles } from './styles';

/**
 * The error under a field or a form, with the role `alert`. Screen readers announce it.
 *
 * @param {object} props
 * @param {string | false | null} [props.message] Nothing is rendered without one.
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 */
export function FieldError({ message, style }) {
    useAnnouncement(message);

    if (!message) {
        return null;
    }
    return (
        <View accessible role='alert' style={[styles.row, style]}>
            <Icon icon={DangerCircleIcon} size={16} color='error' style={styles.icon} />
            <Text variant='small' color='error' style={styles.message}>
                {message}
            </Text>
        </View>
    );
}
