import { EyeClosedIcon } from '@solar-icons/react-native/outline/eye-closed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from 'UI/Primitives';
import { styles } from './styles';

/**
 * Tells the author why other players cannot see a post or comment. Draws nothing for visible content.
 *
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['HiddenReason'] | null} props.reason
 */
export function HiddenNotice({ reason }) {
    const { t } = useTranslation();
    if (!reason) {
        return null;
    }
    return (
        <View style={styles.notice}>
            <Icon icon={EyeClosedIcon} size={18} color='warning' />
            <Text variant='small' color='warning' style={styles.text}>
                {t(`posts.hiddenReasons.${reason}`)}
            </Text>
        </View>
    );
}
