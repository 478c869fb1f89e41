import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from 'Api/ApiContext';

import { CURRENT_USER_KEY } from './currentUser';
import { GAME_ACCOUNTS_KEY } from './gameAccounts';
import { buildStatsKey, PLAYER_STATS_KEY } from './stats';

const POLL_INTERVALS_MS = { syncing: 1000, waiting: 10000 };

/** @param {import('Api/schema').components['schemas']['SyncRead']} [sync] */
export function isSyncRunning(sync) {
    return sync?.status in POLL_INTERVALS_MS;
}

async function reloadQueries(queryClient, queryKeys) {
    // Invalidating alone would reuse a first fetch that is in flight, and that fetch can predate the sync's writes.
    await Promise.all(queryKeys.map((queryKey) => queryClient.cancelQueries({ queryKey })));
    await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

/** Follows the account's sync on the server, and reloads the data that the sync changes. */
export function useStatsSync(accountId) {
    const api = useApi();
    const queryClient = useQueryClient();
    const queryKey = buildStatsKey(accountId, 'sync');
    const options = { params: { path: { account_id: accountId } } };

    const { data: sync } = useQuery({
        queryKey,
        queryFn: () => api.get('/game-accounts/{account_id}/sync', options),
        refetchInterval: ({ state }) => POLL_INTERVALS_MS[state.data?.status] ?? false
    });
    const { mutate: startSync } = useMutation({
        mutationFn: () => api.post('/game-accounts/{account_id}/sync', options),
        onSuccess: async (startedSync) => {
            await queryClient.cancelQueries({ queryKey });
            queryClient.setQueryData(queryKey, startedSync);
        }
    });

    const storedCount = sync?.stored_count;
    useEffect(() => {
        if (storedCount) {
            reloadQueries(queryClient, [buildStatsKey(accountId, 'summary'), buildStatsKey(accountId, 'matches')]);
        }
    }, [accountId, queryClient, storedCount]);

    const finishedRunTime = isSyncRunning(sync) ? null : sync?.requested_at;
    useEffect(() => {
        if (finishedRunTime) {
            const summaryKey = buildStatsKey(accountId, 'summary');
            reloadQueries(queryClient, [summaryKey, GAME_ACCOUNTS_KEY, CURRENT_USER_KEY, PLAYER_STATS_KEY]);
        }
    }, [accountId, queryClient, finishedRunTime]);

    return { sync, startSync };
}
