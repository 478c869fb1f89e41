import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from 'Api/ApiContext';
import { useSocketEvent, useSocketResync } from 'Api/SocketContext';

import { usePagedQuery } from './pagedQuery';
import { useScheduledRefetch } from './scheduledRefetch';

export const CHATS_KEY = ['chats'];
// The chat lists and the unread count, which every message changes.
const SUMMARIES_KEY = [...CHATS_KEY, 'summaries'];
const PRESENCE_REFETCH_INTERVAL_MS = 60000;

function getChatKey(conversationId) {
    return [...CHATS_KEY, 'detail', conversationId];
}

export function buildConversationParams(conversationId, query) {
    return { path: { conversation_id: conversationId }, query };
}

/** @param {'direct' | 'group' | null} kind Null lists both. */
export function useChats(kind) {
    const api = useApi();
    return usePagedQuery({
        queryKey: [...SUMMARIES_KEY, 'list', kind],
        fetchPage: (cursor) => api.get('/chats', { params: { query: { kind: kind ?? undefined, cursor } } }),
        refetchInterval: PRESENCE_REFETCH_INTERVAL_MS
    });
}

/** @returns `query`, and `chat`, which is undefined while loading and once the user is no longer a member. */
export function useChat(conversationId) {
    const api = useApi();
    const queryClient = useQueryClient();
    const query = useQuery({
        queryKey: getChatKey(conversationId),
        queryFn: () => api.get('/chats/{conversation_id}', { params: buildConversationParams(conversationId) }),
        // A chat that is opened from the list draws at once, also while offline.
        initialData: () =>
            queryClient
                .getQueriesData({ queryKey: [...SUMMARIES_KEY, 'list'] })
                .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
                .find((chat) => chat.id === conversationId),
        staleTime: 0,
        refetchInterval: PRESENCE_REFETCH_INTERVAL_MS
    });
    return { query, chat: query.error?.status === 404 ? undefined : query.data };
}

/** @returns {number} The unread messages of all direct chats and groups. */
export function useUnreadMessageCount() {
    const api = useApi();
    const query = useQuery({ queryKey: [...SUMMARIES_KEY, 'unread'], queryFn: () => api.get('/chats/unread-count') });
    return query.data?.unread_count ?? 0;
}

/** Keeps the chat queries current. Mount it once. */
export function useChatEvents() {
    const queryClient = useQueryClient();
    const scheduleSummariesRefetch = useScheduledRefetch(SUMMARIES_KEY);

    useSocketEvent('message', (event) => event.is_chat && scheduleSummariesRefetch());
    useSocketEvent('message_hidden', scheduleSummariesRefetch);
    useSocketEvent('chat_changed', (event) => {
        queryClient.invalidateQueries({ queryKey: getChatKey(event.conversation_id) });
        scheduleSummariesRefetch();
    });
    useSocketResync(useScheduledRefetch(CHATS_KEY));
}

/** A mutation whose response is the changed chat. */
function useChatMutation(mutationFn) {
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn,
        onSuccess(chat) {
            queryClient.setQueryData(getChatKey(chat.id), chat);
            queryClient.invalidateQueries({ queryKey: SUMMARIES_KEY });
        }
    });
}

export function useCreateDirectChat() {
    const api = useApi();
    return useChatMutation((userId) => api.post('/direct-chats', { body: { user_id: userId } }));
}

export function useCreateGroup() {
    const api = useApi();
    return useChatMutation((body) => api.post('/groups', { body }));
}

export function useRenameGroup(conversationId) {
    const api = useApi();
    const params = buildConversationParams(conversationId);
    return useChatMutation((name) => api.patch('/groups/{conversation_id}', { params, body: { name } }));
}

export function useAddGroupMembers(conversationId) {
    const api = useApi();
    const params = buildConversationParams(conversationId);
    return useChatMutation((userIds) =>
        api.post('/groups/{conversation_id}/members', { params, body: { user_ids: userIds } })
    );
}

/** `onLeft` runs even if the `chat_changed` event arrives before the response and unmounts the caller. */
export function useLeaveGroup(conversationId, { onLeft }) {
    const api = useApi();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: () =>
            api.delete('/groups/{conversation_id}/members/me', { params: buildConversationParams(conversationId) }),
        onSuccess() {
            onLeft();
            queryClient.invalidateQueries({ queryKey: SUMMARIES_KEY });
        }
    });
}

export function useSaveReadMark(conversationId) {
    const api = useApi();
    const params = buildConversationParams(conversationId);
    return useMutation({
        mutationFn: (sequence) => api.put('/conversations/{conversation_id}/read-mark', { params, body: { sequence } })
    });
}
