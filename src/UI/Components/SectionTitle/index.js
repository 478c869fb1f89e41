import { View } from 'react-native';

import { Text } from 'UI/Primitives';
import { TextSlot } from '../TextSlot';
import { styles } from './styles';

/**
 * An uppercase heading above a group of cards. It has no margins.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {import('react').ReactNode} [props.trailing] A string or a node at the right edge.
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 */
export function SectionTitle({ title, trailing, style }) {
    return (
        <View style={[styles.row, style]}>
            <Text role='heading' variant='section' color='textSecondary' style={styles.text}>
                {title}
            </Text>
            <TextSlot content={trailing} variant='caption' color='textMuted' align='right' style={styles.text} />
        </View>
    );
}
