import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useIsOnline } from './connectivity';

/** Returns `{ isRefreshing, onRefresh }` for pull to refresh. Background refetches show no spinner. */
export function usePullToRefresh(refresh) {
    const [isRefreshing, setIsRefreshing] = useState(false);
    const isOnline = useIsOnline();

    async function onRefresh() {
        setIsRefreshing(true);
        try {
            await refresh();
        } finally {
            setIsRefreshing(false);
        }
    }

    // A refetch that started offline stays paused until the connection returns.
    return { isRefreshing: isRefreshing && isOnline, onRefresh };
}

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

    const pullToRefresh = usePullToRefresh(() => {
        // A refetch reloads every cached page in sequence, and the user is at the top.
        queryClient.setQueryData(
            queryKey,
            (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
            { updatedAt: query.dataUpdatedAt }
        );
        return query.refetch();
    });

    function loadNextPage() {
        if (query.hasNextPage && !query.isFetchingNextPage) {
            query.fetchNextPage();
        }
    }

    return {
        query,
        items,
        listProps: {
            data: items,
            ...pullToRefresh,
            onLoadMore: loadNextPage,
            isLoadingMore: query.isFetchingNextPage,
            hasLoadMoreFailed: query.isFetchNextPageError
        }
    };
}

/** Applies `updateItems` to the items of each page of a paged query's data, for `setQueriesData`. */
export function updatePages(data, updateItems) {
    return data && { ...data, pages: data.pages.map((page) => ({ ...page, items: updateItems(page.items) })) };
}
