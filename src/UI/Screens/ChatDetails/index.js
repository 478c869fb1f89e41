import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChat } from 'Queries/chats';
import { Screen, ScreenHeader, ScreenScrollView } from 'UI/Components';
import { Text } from 'UI/Primitives';
import { ChatAvatar, ChatFallback, OfflineBanner } from 'UI/Widgets';
import { getChatTitle } from 'Utils/chats';

import { DirectChatActions } from './DirectChatActions';
import { GroupActions } from './GroupActions';
import { styles } from './styles';

/** @param {{ route: { params: { conversationId: string } } }} props */
export function ChatDetailsScreen({ route }) {
    const { t } = useTranslation();
    const { query, chat } = useChat(route.params.conversationId);

    if (!chat) {
        return <ChatFallback query={query} />;
    }
    return (
        <Screen>
            <ScreenHeader title={t(`chats.details.title.${chat.kind}`)} />
            <OfflineBanner />
            <ScreenScrollView>
                <View style={styles.summary}>
                    <ChatAvatar chat={chat} size={88} />
                    <Text role='heading' variant='title' align='center' style={styles.title}>
                        {getChatTitle(chat)}
                    </Text>
                </View>
                {chat.kind === 'group' ? (
                    <GroupActions chat={chat} />
                ) : (
                    <DirectChatActions player={chat.other_members[0]} />
                )}
            </ScreenScrollView>
        </Screen>
    );
}
