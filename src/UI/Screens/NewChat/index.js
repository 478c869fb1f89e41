import { useNavigation } from '@react-navigation/native';
import { UsersGroupRoundedIcon } from '@solar-icons/react-native/outline/users-group-rounded';
import { useTranslation } from 'react-i18next';

import { MAX_GROUP_SIZE } from 'Constants/chats';
import { useCreateDirectChat } from 'Queries/chats';
import { ListGroup, ListRow, Screen, ScreenHeader } from 'UI/Components';
import { useErrorToast } from 'UI/Widgets';

import { AddMembers } from './AddMembers';
import { NewGroup } from './NewGroup';
import { PlayerPicker } from './PlayerPicker';

/**
 * Starts a direct chat. With `isGroup` it creates a group, and with `conversationId` it adds players to that group.
 *
 * @param {{ route: { params?: { isGroup?: boolean, conversationId?: string } } }} props
 */
export function NewChatScreen({ route }) {
    const { isGroup, conversationId } = route.params ?? {};
    if (conversationId) {
        return <AddMembers conversationId={conversationId} />;
    }
    return isGroup ? <NewGroup /> : <NewDirectChat />;
}

function NewDirectChat() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const showError = useErrorToast();
    const createChat = useCreateDirectChat();

    function openChat(player) {
        createChat.mutate(player.id, {
            onSuccess: (chat) => navigation.replace('Chat', { conversationId: chat.id }),
            onError: showError
        });
    }

    return (
        <Screen>
            <ScreenHeader title={t('chats.newChat')} />
            <PlayerPicker
                onPress={openChat}
                pendingId={createChat.isPending ? createChat.variables : null}
                shortcut={
                    <ListGroup>
                        <ListRow
                            icon={UsersGroupRoundedIcon}
                            title={t('chats.newGroup.title')}
                            subtitle={t('chats.newGroup.hint', { max: MAX_GROUP_SIZE })}
                            onPress={() => navigation.setParams({ isGroup: true })}
                        />
                    </ListGroup>
                }
            />
        </Screen>
    );
}
