import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useCurrentUser } from 'Queries/currentUser';
import { useServices } from 'Services';

/**
 * The AdSlot for a free player, and nothing for a Pro player.
 *
 * @param {object} props
 * @param {import('Services/interfaces').AdSlotProps['placement']} props.placement
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 */
export function Ad({ placement, style }) {
    const navigation = useNavigation();
    const { AdSlot } = useServices();

    return useCurrentUser().is_pro ? null : (
        <View style={style}>
            <AdSlot placement={placement} onOpenPro={() => navigation.navigate('Pro', { reason: 'ads' })} />
        </View>
    );
}
