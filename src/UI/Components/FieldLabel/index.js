import { View } from 'react-native';

import { Text } from 'UI/Primitives';
import { TextSlot } from '../TextSlot';
import { styles } from './styles';

/**
 * The line above a field or a group of chips.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {import('react').ReactNode} [props.hint] A string or a node at the right edge.
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 */
export function FieldLabel({ label, hint, style }) {
    return (
        <View style={[styles.row, style]}>
            <Text variant='label' style={styles.text}>
                {label}
            </Text>
            <TextSlot content={hint} variant='caption' color='textMuted' align='right' style={styles.text} />
        </View>
    );
}
