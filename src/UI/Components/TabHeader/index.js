import { View } from 'react-native';

import { Text } from 'UI/Primitives';
import { TextSlot } from '../TextSlot';
import { styles } from './styles';

/**
 * The header of a home tab.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {import('react').ReactNode} [props.subtitle] A string or a node.
 * @param {import('react').ReactNode} [props.trailing] Plain icon buttons at the right edge.
 */
export function TabHeader({ title, subtitle, trailing }) {
    return (
        <View style={styles.header}>
            <View style={styles.titles}>
                <Text role='heading' variant='title' numberOfLines={1}>
                    {title}
                </Text>
                <TextSlot content={subtitle} variant='small' color='textSecondary' numberOfLines={1} />
            </View>
            <View style={styles.trailing}>{trailing}</View>
        </View>
    );
}
