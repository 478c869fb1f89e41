import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { memo } from 'react';
import { View } from 'react-native';

import { gradients, MAX_FONT_SCALE } from 'Assets/theme';
import { useCurrentUser } from 'Queries/currentUser';
import { CountBadge } from 'UI/Components';
import { Gradient, Text, Touchable } from 'UI/Primitives';
import { ChatAvatar } from 'UI/Widgets';
import { getChatTitle } from 'Utils/chats';
import { formatTimeOrDay } from 'Utils/time';

import { AVATAR_SIZE, styles } from './styles';

// Exactly horizontal, so that the rows of the recycling list join into one card.
const ROW_GRADIENT = { ...gradients.card, angle: 90 };

function formatPreview({ kind, last_message: message }, userId) {
    if (!message) {
        return t('conversation.emptyTitle');
    }
    const body = message.body.replace(/\s+/g, ' ');
    if (message.sender.id === userId) {
        return t('chats.preview', { sender: t('conversation.you'), body });
    }
    return kind === 'group' ? t('chats.preview', { sender: message.sender.handle, body }) : body;
}

/**
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['ChatRead']} props.chat
 * @param {boolean} props.isFirst
 * @param {boolean} props.isLast
 */
export const ChatRow = memo(function ChatRow({ chat, isFirst, isLast }) {
    const navigation = useNavigation();
    const title = getChatTitle(chat);
    const preview = formatPreview(chat, useCurrentUser().id);
    const time = formatTimeOrDay(chat.last_message?.created_at ?? chat.updated_at);
    const isUnread = chat.unread_count > 0;
    const labelParts = [title, isUnread && t('chats.unreadCount', { count: chat.unread_count }), preview, time];

    return (
        <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
            <Gradient gradient={ROW_GRADIENT} />
            <Touchable
                role='button'
                aria-label={labelParts.filter(Boolean).join(', ')}
                hasScale={false}
                onPress={() => navigation.navigate('Chat', { conversationId: chat.id })}
                style={styles.rowContent}
            >
                <ChatAvatar chat={chat} size={AVATAR_SIZE} />
                <View style={styles.texts}>
                    <View style={styles.line}>
                        <Text variant='button' numberOfLines={1} style={styles.lineText}>
                            {title}
                        </Text>
                        <Text
                            variant='caption'
                            color={isUnread ? 'pink' : 'textMuted'}
                            maxFontSizeMultiplier={MAX_FONT_SCALE.heading}
                        >
                            {time}
                        </Text>
                    </View>
                    <View style={styles.line}>
                        <Text color={isUnread ? 'textPrimary' : 'textMuted'} numberOfLines={1} style={styles.lineText}>
                            {preview}
                        </Text>
                        <CountBadge count={chat.unread_count} />
                    </View>
                </View>
            </Touchable>
        </View>
    );
});
