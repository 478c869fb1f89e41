import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from 'Api/ApiContext';
import { getEarliestExpiry } from 'Utils/store';
import { getSecondsUntil } from 'Utils/time';

import { GAME_ACCOUNTS_KEY } from './gameAccounts';
import { usePagedQuery } from './pagedQuery';
import { PERSISTED } from './queryClient';
import { STORE_ITEMS_KEY } from './wishlist';

/** @typedef {import('Api/schema').components['schemas']['StoreRead']} Store */
/** @typedef {import('Api/schema').components['schemas']['Offer']} Offer */

const FETCH_POLL_INTERVAL_MS = 500;
const RETRY_POLL_INTERVAL_MS = 10000;

const buildStoreKey = (accountId) => ['store', accountId, 'current'];
const buildHistoryKey = (accountId) => ['store', accountId, 'history'];
const buildAccountParams = (accountId) => ({ path: { account_id: accountId } });

function getPollInterval({ state: { data: store, status } }, account) {
    if (!store || store.is_link_expired || store.failure === 'unsupported' || account.is_read_only) {
        return false;
    }
    if (store.is_fetching) {
        return status === 'error' ? RETRY_POLL_INTERVAL_MS : FETCH_POLL_INTERVAL_MS;
    }
    const isOutdated = !store.storefront || getSecondsUntil(getEarliestExpiry(store.storefront)) === 0;
    return store.failure || isOutdated ? RETRY_POLL_INTERVAL_MS : false;
}

/**
 * The server answers from its cache and fetches in the background, so the query polls until the store is current.
 *
 * @param {import('./gameAccounts').GameAccount} account
 */
export function useStore(account) {
    const api = useApi();
    const queryClient = useQueryClient();
    const query = useQuery({
        queryKey: buildStoreKey(account.id),
        queryFn: () => api.get('/game-accounts/{account_id}/store', { params: buildAccountParams(account.id) }),
        refetchInterval: (currentQuery) => getPollInterval(currentQuery, account),
        meta: PERSISTED
    });
    const { is_link_expired: isLinkExpired, fetched_at: fetchedAt } = query.data ?? {};

    useEffect(() => {
        if (isLinkExpired) {
            queryClient.invalidateQueries({ queryKey: GAME_ACCOUNTS_KEY });
        }
    }, [isLinkExpired, queryClient]);

    useEffect(() => {
        if (fetchedAt) {
            queryClient.invalidateQueries({ queryKey: buildHistoryKey(account.id) });
            queryClient.invalidateQueries({ queryKey: STORE_ITEMS_KEY });
        }
    }, [account.id, fetchedAt, queryClient]);

    return query;
}

export function useRefreshStore(accountId) {
    const api = useApi();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: () =>
            api.post('/game-accounts/{account_id}/store/refreshes', { params: buildAccountParams(accountId) }),
        onSuccess: (store) => queryClient.setQueryData(buildStoreKey(accountId), store),
        onError: () => queryClient.invalidateQueries({ queryKey: buildStoreKey(accountId) })
    });
}

export function useStoreHistory(accountId) {
    const api = useApi();
    return usePagedQuery({
        queryKey: buildHistoryKey(accountId),
        fetchPage: (cursor) =>
            api.get('/game-accounts/{account_id}/store/rotations', {
                params: { ...buildAccountParams(accountId), query: { cursor } }
            }),
        meta: PERSISTED
    });
}
