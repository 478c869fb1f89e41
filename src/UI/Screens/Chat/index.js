import { useNavigation } from '@react-navigation/native';
import { MenuDotsIcon } from '@solar-icons/react-native/bold/menu-dots';
import { t } from 'i18next';

import { useChat } from 'Queries/chats';
import { IconButton, Screen, ScreenHeader } from 'UI/Components';
import { Divider, Text } from 'UI/Primitives';
import { ChatAvatar, ChatFallback, Conversation } from 'UI/Widgets';
import { countChatMembers, getChatTitle } from 'Utils/chats';
import { isRecentlyActive } from 'Utils/presence';
import { formatLongAge } from 'Utils/time';

import { PlayerCard } from './PlayerCard';

function renderSubtitle(chat) {
    if (chat.kind === 'group') {
        return t('chats.memberCount', { count: countChatMembers(chat) });
    }
    if (chat.is_blocked) {
        return null;
    }
    const lastActiveAt = chat.other_members[0].last_active_at;
    return isRecentlyActive(lastActiveAt) ? (
        <Text variant='caption' color='success'>
            {t('chats.online')}
        </Text>
    ) : (
        t('chats.lastActive', { age: formatLongAge(lastActiveAt) })
    );
}

/** @param {{ route: { params: { conversationId: string } } }} props */
export function ChatScreen({ route }) {
    const { conversationId } = route.params;
    const navigation = useNavigation();
    const { query, chat } = useChat(conversationId);

    if (!chat) {
        return <ChatFallback query={query} />;
    }
    const isGroup = chat.kind === 'group';

    return (
        <Screen>
            <ScreenHeader
                leading={<ChatAvatar chat={chat} size={40} />}
                title={getChatTitle(chat)}
                subtitle={renderSubtitle(chat)}
                trailing={
                    <IconButton
                        icon={MenuDotsIcon}
                        iconSize={20}
                        color='textSecondary'
                        label={t('chats.details.open')}
                        onPress={() => navigation.navigate('ChatDetails', { conversationId })}
                    />
                }
            />
            <Divider />
            <Conversation
                conversationId={conversationId}
                hasReadMark
                hasSenderNames={isGroup}
                intro={isGroup || chat.is_blocked ? null : <PlayerCard player={chat.other_members[0]} />}
                emptyMessage={isGroup ? undefined : t('chats.directEmptyMessage')}
                closedMessage={chat.is_blocked ? t('chats.blocked') : null}
            />
        </Screen>
    );
}
