import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useApi } from 'Api/ApiContext';

import { useIsOnline } from './connectivity';
import { usePagedQuery } from './pagedQuery';
import { PERSISTED, PERSISTED_FOR_ONE_DAY } from './queryClient';

/**
 * @typedef {object} StatsFilter
 * @property {string} [actId] An act's id or `ALL_ACTS`. Defaults to the newest act.
 * @property {string} [queue] Without it, the figures use the default queue and the list holds every queue.
 */

export const PLAYER_STATS_KEY = ['stats', 'players'];

/** @param {'summary' | 'matches' | 'match' | 'sync'} resource */
export const buildStatsKey = (accountId, resource) => ['stats', accountId, resource];

function buildParams(accountId, { actId, queue }, cursor) {
    return { path: { account_id: accountId }, query: { act_id: actId, queue, cursor } };
}

/** The previous filter's data bridges a fetch. Offline there is no fetch, so it would stay under the wrong filter. */
function useFilterPlaceholder() {
    return useIsOnline() ? keepPreviousData : undefined;
}

/** @param {StatsFilter} filter */
export function useStats(accountId, filter) {
    const api = useApi();
    return useQuery({
        queryKey: [...buildStatsKey(accountId, 'summary'), filter],
        queryFn: () => api.get('/game-accounts/{account_id}/stats', { params: buildParams(accountId, filter) }),
        placeholderData: useFilterPlaceholder(),
        meta: PERSISTED
    });
}

/** @param {StatsFilter} filter */
export function useMatches(accountId, filter) {
    const api = useApi();
    return usePagedQuery({
        queryKey: [...buildStatsKey(accountId, 'matches'), filter],
        fetchPage: (cursor) =>
            api.get('/game-accounts/{account_id}/matches', { params: buildParams(accountId, filter, cursor) }),
        placeholderData: useFilterPlaceholder(),
        meta: PERSISTED
    });
}

export function useMatch(accountId, matchId) {
    const api = useApi();
    return useQuery({
        queryKey: [...buildStatsKey(accountId, 'match'), matchId],
        queryFn: () =>
            api.get('/game-accounts/{account_id}/matches/{match_id}', {
                params: { path: { account_id: accountId, match_id: matchId } }
            }),
        // A stored match never changes.
        staleTime: Infinity,
        meta: PERSISTED_FOR_ONE_DAY
    });
}

export function usePlayerStats(userId) {
    const api = useApi();
    return useQuery({
        queryKey: [...PLAYER_STATS_KEY, userId],
        queryFn: () => api.get('/users/{user_id}/stats', { params: { path: { user_id: userId } } }),
        meta: PERSISTED
    });
}
