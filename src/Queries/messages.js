import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from 'Api/ApiContext';
import { isTransientError } from 'Api/ApiError';
import { useSocketEvent, useSocketResync } from 'Api/SocketContext';
import { addMessage, mergeNewestPage, mergeOlderPage, mergeReloadedPage, removeMessage } from 'Utils/messageLog';

import { buildConversationParams } from './chats';

export const MESSAGES_KEY = ['messages'];
const LOG_LIFETIME_MS = 30 * 60 * 1000;
const MAX_CATCH_UP_RETRIES = 5;

export function getMessagesKey(conversationId) {
    return [...MESSAGES_KEY, conversationId];
}

/**
 * Loads a conversation's newest messages and keeps them complete through live events and gap fetches.
 *
 * @returns `query`, whose data is a MessageLog, and the mutation `olderPage`, which takes the log's `olderCursor`.
 */
export function useMessageLog(conversationId) {
    const api = useApi();
    const queryClient = useQueryClient();
    const queryKey = getMessagesKey(conversationId);

    function fetchPage(query) {
        const params = buildConversationParams(conversationId, query);
        return api.get('/conversations/{conversation_id}/messages', { params });
    }

    function updateLog(updater) {
        return queryClient.setQueryData(queryKey, updater);
    }

    const queryOptions = {
        queryKey,
        async queryFn() {
            const page = await fetchPage();
            return mergeNewestPage(queryClient.getQueryData(queryKey), page, 0);
        },
        gcTime: LOG_LIFETIME_MS,
        // It compares by index, so a new message would copy every older one and render every row again.
        structuralSharing: false,
        refetchOnMount: 'always',
        // A refetch would drop the older pages that the user is reading. `resync` covers both cases.
        refetchOnWindowFocus: false,
        refetchOnReconnect: false
    };
    const query = useQuery(queryOptions);

    const catchUpOptions = {
        // Runs one at a time, so that the first fetch of a burst makes the others unnecessary.
        scope: { id: `catchUp/${conversationId}` },
        retry: (failureCount, error) => failureCount < MAX_CATCH_UP_RETRIES && isTransientError(error)
    };

    const gapFetch = useMutation({
        ...catchUpOptions,
        async mutationFn(requiredSequence) {
            const { syncedSequence } = await queryClient.ensureQueryData(queryOptions);
            if (syncedSequence < requiredSequence) {
                const page = await fetchPage({ after_sequence: syncedSequence });
                updateLog((log) => mergeNewestPage(log, page, syncedSequence));
            }
        }
    });

    // Missed events include removals (a hidden message, a deleted sender), which a gap fetch does not report.
    const resync = useMutation({
        ...catchUpOptions,
        async mutationFn() {
            await queryClient.ensureQueryData(queryOptions);
            const page = await fetchPage();
            updateLog((log) => log && mergeReloadedPage(log, page));
        }
    });

    const olderPage = useMutation({
        mutationFn: (cursor) => fetchPage({ cursor }),
        onSuccess: (page, cursor) => updateLog((log) => mergeOlderPage(log, page, cursor))
    });

    useSocketEvent('message', ({ message }) => {
        if (message.conversation_id === conversationId) {
            const syncedSequence = updateLog((log) => addMessage(log, message))?.syncedSequence ?? 0;
            if (syncedSequence < message.sequence) {
                gapFetch.mutate(message.sequence);
            }
        }
    });
    useSocketEvent('message_hidden', (event) => updateLog((log) => removeMessage(log, event.message_id)));
    useSocketResync(() => resync.mutate());

    return { query, olderPage };
}
