import { useNavigation } from '@react-navigation/native';
import { FlagIcon } from '@solar-icons/react-native/outline/flag';
import { UserCircleIcon } from '@solar-icons/react-native/outline/user-circle';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from 'UI/Components';

/** @param {{ player: import('Api/schema').components['schemas']['UserProfile'] }} props The chat's other member. */
export function DirectChatActions({ player }) {
    const { t } = useTranslation();
    const navigation = useNavigation();

    return (
        <>
            <ListGroup>
                <ListRow
                    icon={UserCircleIcon}
                    title={t('conversation.viewProfile')}
                    onPress={() => navigation.navigate('PlayerProfile', { userId: player.id })}
                />
            </ListGroup>
            <ListGroup>
                <ListRow
                    isDestructive
                    icon={FlagIcon}
                    title={t('chats.details.report')}
                    onPress={() => navigation.navigate('Report', { targetType: 'user', targetId: player.id })}
                />
            </ListGroup>
        </>
    );
}
