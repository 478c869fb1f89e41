import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from 'Api/ApiContext';

import { useSelectedAccount } from './gameAccounts';
import { usePagedQuery } from './pagedQuery';
import { PERSISTED } from './queryClient';

/** @typedef {import('Api/schema').components['schemas']['CatalogItem']} CatalogItem */

/** The prefix of the queries that say when an item last appeared in the selected account's store. */
export const STORE_ITEMS_KEY = ['storeItems'];

const WISHLIST_KEY = [...STORE_ITEMS_KEY, 'wishlist'];
const SEARCH_RESULT_LIFETIME_MS = 5 * 60 * 1000;

export function useWishlist(options) {
    const api = useApi();
    const { query: accountsQuery, account } = useSelectedAccount();
    return useQuery({
        queryKey: [...WISHLIST_KEY, account?.id ?? null],
        queryFn: () => api.get('/wishlist', { params: { query: { account_id: account?.id } } }),
        enabled: accountsQuery.data !== undefined || accountsQuery.isError,
        placeholderData: keepPreviousData,
        meta: PERSISTED,
        ...options
    });
}

function setMembership(wishlist, item, isWishlisted) {
    const otherEntries = wishlist.items.filter((entry) => entry.item.id !== item.id);
    return { ...wishlist, items: isWishlisted ? [{ item, appearance: null }, ...otherEntries] : otherEntries };
}

/**
 * Shows a change at once, and reverts it if the server refuses.
 *
 * @param {CatalogItem} item
 */
export function useWishlistItem(item, { onError }) {
    const api = useApi();
    const queryClient = useQueryClient();
    const { data: isWishlisted = false } = useWishlist({
        select: (wishlist) => wishlist.items.some((entry) => entry.item.id === item.id),
        // A list mounts hearts while it scrolls.
        refetchOnMount: false
    });

    function updateCache(shouldAdd) {
        queryClient.setQueriesData(
            { queryKey: WISHLIST_KEY },
            (wishlist) => wishlist && setMembership(wishlist, item, shouldAdd)
        );
    }

    const mutation = useMutation({
        mutationKey: WISHLIST_KEY,
        // Requests for one item run in the order of the presses.
        scope: { id: `wishlist/${item.id}` },
        mutationFn: (shouldAdd) =>
            (shouldAdd ? api.put : api.delete)('/wishlist/{item_id}', { params: { path: { item_id: item.id } } }),
        onMutate: async (shouldAdd) => {
            await queryClient.cancelQueries({ queryKey: WISHLIST_KEY });
            updateCache(shouldAdd);
        },
        onError: (error, shouldAdd) => {
            updateCache(!shouldAdd);
            onError(error);
        },
        onSettled: () => {
            // A reload would undo the changes that are still pending.
            if (queryClient.isMutating({ mutationKey: WISHLIST_KEY }) === 1) {
                queryClient.invalidateQueries({ queryKey: WISHLIST_KEY });
            }
        }
    });

    return { isWishlisted, toggleWishlisted: () => mutation.mutate(!isWishlisted) };
}

/**
 * @param {object} filters
 * @param {string} filters.searchText
 * @param {CatalogItem['type'] | null} filters.itemType
 */
export function useCatalog({ searchText, itemType }) {
    const api = useApi();
    const { account } = useSelectedAccount();
    const filters = { query: searchText, item_type: itemType ?? undefined, account_id: account?.id };
    return usePagedQuery({
        queryKey: [...STORE_ITEMS_KEY, 'catalog', filters],
        fetchPage: (cursor) => api.get('/store-items', { params: { query: { ...filters, cursor } } }),
        placeholderData: keepPreviousData,
        gcTime: SEARCH_RESULT_LIFETIME_MS
    });
}
