import { ShieldCheckIcon } from '@solar-icons/react-native/outline/shield-check';
import { View } from 'react-native';

import { Icon, Text } from 'UI/Primitives';
import { styles } from './styles';

/**
 * One centered line of reassurance.
 *
 * @param {object} props
 * @param {string} props.text
 */
export function PrivacyNote({ text }) {
    return (
        <View style={styles.note}>
            <Icon icon={ShieldCheckIcon} size={16} color='textMuted' />
            <Text variant='small' color='textMuted' style={styles.text}>
                {text}
            </Text>
        </View>
    );
}
