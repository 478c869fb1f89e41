import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from 'Api/ApiContext';

import { CURRENT_USER_KEY, useCurrentUser } from './currentUser';
import { usePagedQuery } from './pagedQuery';

/** @typedef {import('Api/schema').operations['count_players']['parameters']['query']} PlayerFilters */

/** The prefix of every Find Duo query. Invalidate it after a block. */
export const PLAYERS_KEY = ['players'];
export const MAX_HANDLE_QUERY_LENGTH = 100;

const PRESENCE_REFETCH_INTERVAL_MS = 60000;
// Every keystroke and filter combination is its own query.
const UNUSED_RESULT_LIFETIME_MS = 5 * 60000;

/** Includes the user's rank, on which `can_queue_with_me` depends. */
function useFilteredKey(name, filters) {
    return [...PLAYERS_KEY, name, filters, useCurrentUser().profile.rank_tier];
}

/**
 * @param {PlayerFilters} filters A null value matches everyone.
 * @param {{ enabled: boolean }} options
 */
export function usePlayers(filters, options) {
    const api = useApi();
    return usePagedQuery({
        queryKey: useFilteredKey('list', filters),
        fetchPage: (cursor) => api.get('/players', { params: { query: { ...filters, cursor } } }),
        gcTime: UNUSED_RESULT_LIFETIME_MS,
        // A refetch reorders the list, which would move the rows of a user who has scrolled further.
        refetchInterval: ({ state }) => state.data?.pages.length === 1 && PRESENCE_REFETCH_INTERVAL_MS,
        ...options
    });
}

/**
 * @param {PlayerFilters} filters
 * @param {{ enabled: boolean }} [options]
 */
export function usePlayerCount(filters, options) {
    const api = useApi();
    return useQuery({
        queryKey: useFilteredKey('count', filters),
        queryFn: () => api.get('/players/count', { params: { query: filters } }),
        gcTime: UNUSED_RESULT_LIFETIME_MS,
        refetchInterval: PRESENCE_REFETCH_INTERVAL_MS,
        ...options
    });
}

/** The players whose handle starts with `text`. Blank text lists the recently active players. */
export function useHandleSearch(text, options) {
    const api = useApi();
    const handle = text.trim();
    return usePagedQuery({
        queryKey: [...PLAYERS_KEY, 'search', handle],
        fetchPage: (cursor) => api.get('/players', { params: { query: { handle, cursor } } }),
        gcTime: UNUSED_RESULT_LIFETIME_MS,
        placeholderData: keepPreviousData,
        ...options
    });
}

/** The mutation takes whether the user appears in Find Duo. */
export function useSaveDuoListing({ onError }) {
    const api = useApi();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: (isListed) => api.put('/me/duo-listing', { body: { is_listed: isListed } }),
        scope: { id: 'duoListing' },
        onSuccess: (user) => queryClient.setQueryData(CURRENT_USER_KEY, user),
        onError
    });
}
