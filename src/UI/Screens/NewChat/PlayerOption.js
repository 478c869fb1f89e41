import { CheckCircleIcon } from '@solar-icons/react-native/bold/check-circle';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { colors, radii } from 'Assets/theme';
import { Card, Icon } from 'UI/Primitives';
import { ChatMemberRow } from 'UI/Widgets';

import { styles } from './styles';

/**
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['UserProfile']} props.player
 * @param {boolean} [props.isSelected] Undefined makes the row a button instead of a checkbox.
 * @param {boolean} [props.isMember]
 * @param {boolean} props.isPending
 * @param {boolean} props.disabled
 * @param {() => void} props.onPress
 */
export function PlayerOption({ player, isSelected, isMember = false, isPending, disabled, onPress }) {
    const { t } = useTranslation();
    const isCheckbox = isSelected !== undefined;

    function renderTrailing() {
        if (isMember) {
            return t('chats.picker.member');
        }
        if (isPending) {
            return <ActivityIndicator color={colors.link} />;
        }
        if (isSelected) {
            return <Icon icon={CheckCircleIcon} size={28} color='cyan' />;
        }
        return isCheckbox ? <View style={styles.emptyCheckbox} /> : null;
    }

    return (
        <Card variant={isSelected ? 'accent' : 'default'} padding={0} radius={radii.row}>
            <ChatMemberRow
                player={player}
                role={isCheckbox ? 'checkbox' : 'button'}
                aria-checked={isCheckbox ? isSelected || isMember : undefined}
                trailing={renderTrailing()}
                hasChevron={!isCheckbox && !isPending}
                disabled={disabled || isMember}
                onPress={onPress}
            />
        </Card>
    );
}
