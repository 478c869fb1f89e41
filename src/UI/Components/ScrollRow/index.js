import { ScrollView } from 'react-native-gesture-handler';

import { spacing } from 'Assets/theme';
import { styles } from './styles';

/**
 * A horizontally scrolling row for a parent that has gutters. It extends to the screen's edges.
 * Other props go to ScrollView.
 *
 * @param {object} props
 * @param {number} [props.gap] Points between children. Defaults to 6.
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 * @param {import('react').ReactNode} props.children
 */
export function ScrollRow({ gap = spacing.sm, style, ...scrollViewProps }) {
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps='handled'
            style={[styles.row, style]}
            contentContainerStyle={[styles.content, { gap }]}
            {...scrollViewProps}
        />
    );
}
