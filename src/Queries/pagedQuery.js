import { onlineManager, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { probeServer } from './connectivity';

/**
 * Reads a keyset-paged list. Other options go to `useInfiniteQuery`.
 *
 * @param {object} options
 * @param {unknown[]} options.queryKey
 * @param {(cursor?: string) => Promise<{ items: object[], next_cursor: string | null }>} options.fetchPage
 * @returns `query` for QueryFallback, `items`, and `listProps` to spread on a PagedList.
 */
export function usePagedQuery({ queryKey, fetchPage, ...options }) {
    const queryClient = useQueryClient();
    const query = useInfiniteQuery({
        queryKey,
        queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
        initialPageParam: null,
        getNextPageParam: (page) => page.next_cursor,
        ...options
    });
    const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);

    async function refreshFirstPage() {
        // A refetch that starts offline stays paused, and the spinner with it.
        if (!onlineManager.isOnline()) {
            probeServer();
            return;
        }
        // A refetch reloads every cached page in sequence, and the user is at the top.
        queryClient.setQueryData(queryKey, (data) => keepFirstPages(data, 1), { updatedAt: query.dataUpdatedAt });
        await query.refetch();
    }

    async function loadNextPage() {
        // fetchNextPage cancels a running refetch, which would leave the earlier pages outdated.
        const { fetchStatus, fetchMeta } = queryClient.getQueryState(queryKey) ?? {};
        if (fetchStatus === 'fetching' && !fetchMeta?.fetchMore) {
            await query.refetch({ cancelRefetch: false });
        }
        await query.fetchNextPage({ cancelRefetch: false });
    }

    return {
        query,
        items,
        listProps: {
            data: items,
            onRefresh: refreshFirstPage,
            onLoadMore: loadNextPage,
            hasNextPage: query.hasNextPage,
            isFetchingNextPage: query.isFetchingNextPage,
            isFetchNextPageError: query.isFetchNextPageError
        }
    };
}

/** Truncates a paged query's data. Other data is returned unchanged. */
export function keepFirstPages(data, pageCount) {
    if (!data?.pageParams) {
        return data;
    }
    return { pages: data.pages.slice(0, pageCount), pageParams: data.pageParams.slice(0, pageCount) };
}

/** Applies `updateItems` to the items of each page of a paged query's data, for `setQueriesData`. */
export function updatePages(data, updateItems) {
    return data && { ...data, pages: data.pages.map((page) => ({ ...page, items: updateItems(page.items) })) };
}
