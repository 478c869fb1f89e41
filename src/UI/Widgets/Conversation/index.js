import { ChatRoundLineIcon } from '@solar-icons/react-native/bold/chat-round-line';
import { AltArrowDownIcon } from '@solar-icons/react-native/outline/alt-arrow-down';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { colors } from 'Assets/theme';
import { useCurrentUser } from 'Queries/currentUser';
import { Button, EmptyState, IconButton, useBottomInset } from 'UI/Components';
import { getErrorMessage } from 'Utils/errors';

import { QueryFallback } from '../QueryFallback';
import { ConversationSkeleton } from './ConversationSkeleton';
import { ClosedInputBar, InputBar } from './InputBar';
import { MessageMenu } from './MessageMenu';
import { MessageRow } from './MessageRow';
import { styles } from './styles';
import { useConversation } from './useConversation';

// In points from the newest message. Further up, a new message neither scrolls into view nor counts as read.
const LATEST_THRESHOLD = 120;
const VISIBLE_CONTENT_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: LATEST_THRESHOLD };
const SCROLL_EVENT_INTERVAL_MS = 16;
const INITIAL_ROW_COUNT = 20;

// An outbox entry and the stored message that replaces it share this key.
const getRowKey = ({ message }) => `${message.sender.id}/${message.client_id}`;

/**
 * The live history and the input bar of a chat or a text room. Render it as the last child of `Screen`.
 *
 * @param {object} props
 * @param {string} props.conversationId
 * @param {boolean} [props.hasSenderNames] For a conversation of more than two.
 * @param {boolean} [props.hasReadMark] Marks messages as read while they are in view. Rooms have no unread counts.
 * @param {import('react').ReactNode} [props.intro] Shown above the first message.
 * @param {string} [props.emptyMessage] Shown under "No messages yet".
 * @param {string | null} [props.closedMessage] Replaces the input bar with the reason why the user cannot write.
 */
export function Conversation(props) {
    // Navigating to another conversation from a notification reuses the screen.
    return <ConversationContent key={props.conversationId} {...props} />;
}

function ConversationContent({
    conversationId,
    hasSenderNames = false,
    hasReadMark = false,
    intro,
    emptyMessage,
    closedMessage
}) {
    const { t } = useTranslation();
    const user = useCurrentUser();
    const bottomInset = useBottomInset();
    const listRef = useRef(null);
    const [menuMessage, setMenuMessage] = useState(null);
    const [isAtLatest, setIsAtLatest] = useState(true);
    const { query, rows, outbox, olderPage, loadOlderMessages, isConnected, unreadCount } = useConversation({
        conversationId,
        hasReadMark,
        isAtLatest
    });
    const refusal = user.is_banned ? getErrorMessage({ code: 'banned' }) : closedMessage;

    function scrollToLatest() {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
        setIsAtLatest(true);
    }

    function sendMessage(message) {
        outbox.sendMessage(message);
        scrollToLatest();
    }

    function renderRow({ item }) {
        return (
            <MessageRow
                {...item}
                isOwn={item.message.sender.id === user.id}
                hasSenderName={hasSenderNames}
                onOpenMenu={setMenuMessage}
                onRetry={isConnected && !refusal ? outbox.retryEntry : null}
            />
        );
    }

    function renderHistoryStart() {
        if (olderPage.isError) {
            return <Button variant='text' isCompact label={t('conversation.loadOlder')} onPress={loadOlderMessages} />;
        }
        return query.data?.olderCursor ? <ActivityIndicator color={colors.link} style={styles.spinner} /> : intro;
    }

    return (
        // The keyboard covers the input bar's bottom inset.
        <KeyboardAvoidingView
            behavior='padding'
            automaticOffset
            keyboardVerticalOffset={-bottomInset}
            style={styles.fill}
        >
            {rows.length > 0 ? (
                <View style={styles.fill}>
                    <FlatList
                        ref={listRef}
                        inverted
                        data={rows}
                        renderItem={renderRow}
                        keyExtractor={getRowKey}
                        initialNumToRender={INITIAL_ROW_COUNT}
                        onScroll={({ nativeEvent }) => setIsAtLatest(nativeEvent.contentOffset.y <= LATEST_THRESHOLD)}
                        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
                        onEndReached={olderPage.isError ? undefined : loadOlderMessages}
                        ListFooterComponent={<View>{renderHistoryStart()}</View>}
                        ListFooterComponentStyle={styles.historyStart}
                        maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
                        indicatorStyle='white'
                        keyboardDismissMode='interactive'
                        keyboardShouldPersistTaps='handled'
                        contentContainerStyle={styles.listContent}
                    />
                    {isAtLatest ? null : (
                        <IconButton
                            icon={AltArrowDownIcon}
                            iconSize={20}
                            label={t('conversation.jumpToLatest')}
                            count={unreadCount}
                            onPress={scrollToLatest}
                            style={styles.latestButton}
                        />
                    )}
                </View>
            ) : (
                <ScrollView contentContainerStyle={styles.listContent}>
                    {intro}
                    <QueryFallback query={query} skeleton={<ConversationSkeleton />} isCompact>
                        <EmptyState
                            isCompact
                            icon={ChatRoundLineIcon}
                            title={t('conversation.emptyTitle')}
                            message={refusal ? undefined : (emptyMessage ?? t('conversation.emptyMessage'))}
                        />
                    </QueryFallback>
                </ScrollView>
            )}
            {refusal ? (
                <ClosedInputBar message={refusal} />
            ) : (
                <InputBar conversationId={conversationId} isConnected={isConnected} onSend={sendMessage} />
            )}
            <MessageMenu message={menuMessage} onClose={() => setMenuMessage(null)} onDelete={outbox.deleteEntry} />
        </KeyboardAvoidingView>
    );
}
