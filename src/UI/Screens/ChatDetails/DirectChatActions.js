import { useNavigation } from '@react-navigation/native';
import { FlagIcon } from '@solar-icons/react-native/outline/flag';
import { UserCircleIcon } from '@solar-icons/react-native/outline/user-circle';
import { useTranslation } from 'react-i18next';

import { usePlayerProfile } from 'Queries/profiles';
import { ListGroup, ListRow } from 'UI/Components';
import { useBlocking } from 'UI/Widgets';

/** @param {{ player: import('Api/schema').components['schemas']['UserProfile'] }} props The chat's other member. */
export function DirectChatActions({ player }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    // The chat's own `is_blocked` is also true for a block by the other member.
    const isBlocked = usePlayerProfile(player.id).data?.is_blocked;
    const { buildBlockAction, blockSheet } = useBlocking();
    const { label: blockLabel, ...blockRowProps } = buildBlockAction(player, isBlocked);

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
                <ListRow {...blockRowProps} title={blockLabel} hasChevron={false} />
            </ListGroup>
            {blockSheet}
        </>
    );
}
