import { View } from 'react-native';

import { styles } from './styles';

/**
 * A horizontal rule.
 *
 * @param {object} props
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 */
export function Divider({ style }) {
    return <View style={[styles.divider, style]} />;
}
