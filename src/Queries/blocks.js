import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from 'Api/ApiContext';

import { CHATS_KEY } from './chats';
import { COMMENTS_KEY } from './comments';
import { MESSAGES_KEY } from './messages';
import { NOTIFICATIONS_KEY } from './notifications';
import { updatePages, usePagedQuery } from './pagedQuery';
import { PLAYERS_KEY } from './players';
import { patchQueries, POST_LISTS_KEY, POSTS_KEY } from './postCache';
import { PROFILES_KEY } from './profiles';
import { ROOMS_KEY } from './rooms';

const BLOCKS_KEY = ['blocks'];
const BLOCK_FILTERED_KEYS = [CHATS_KEY, COMMENTS_KEY, NOTIFICATIONS_KEY, PLAYERS_KEY, PROFILES_KEY, ROOMS_KEY];

export function useBlocks() {
    const api = useApi();
    return usePagedQuery({
        queryKey: BLOCKS_KEY,
        fetchPage: (cursor) => api.get('/me/blocks', { params: { query: { cursor } } })
    });
}

function reloadFilteredQueries(queryClient) {
    for (const queryKey of [BLOCKS_KEY, ...BLOCK_FILTERED_KEYS]) {
        // A screen that opens later would draw the stale list before its refetch.
        queryClient.removeQueries({ queryKey, type: 'inactive' });
        queryClient.invalidateQueries({ queryKey });
    }
    queryClient.invalidateQueries({ queryKey: POSTS_KEY });
    // A refetch merges into a message log, so only a reset drops or recovers older messages.
    queryClient.resetQueries({ queryKey: MESSAGES_KEY });
}

function removeListItems(queryClient, queryKey, shouldRemove) {
    patchQueries(queryClient, queryKey, (data) =>
        updatePages(data, (items) => items.filter((item) => !shouldRemove(item)))
    );
}

/** The mutation takes a UserSummary, which `onBlocked` receives. */
export function useBlockUser({ onBlocked }) {
    const api = useApi();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: (user) => api.put('/users/{user_id}/block', { params: { path: { user_id: user.id } } }),
        onSuccess(_result, user) {
            removeListItems(queryClient, POST_LISTS_KEY, (post) => post.author.id === user.id);
            reloadFilteredQueries(queryClient);
            onBlocked(user);
        }
    });
}

/** The mutation takes a UserSummary, which `onUnblocked` receives. */
export function useUnblockUser({ onUnblocked, onError }) {
    const api = useApi();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: (user) => api.delete('/users/{user_id}/block', { params: { path: { user_id: user.id } } }),
        onSuccess(_result, user) {
            removeListItems(queryClient, BLOCKS_KEY, (block) => block.user.id === user.id);
            reloadFilteredQueries(queryClient);
            onUnblocked(user);
        },
        onError
    });
}
