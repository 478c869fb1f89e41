import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

const REFETCH_DELAY_MS = 300;

/** Returns a socket event listener that refetches the queries under `queryKey`, once for a burst of events. */
export function useScheduledRefetch(queryKey) {
    const queryClient = useQueryClient();
    const timerRef = useRef(null);

    async function refetchQueries() {
        // Invalidation reuses a first fetch that is in flight, which may predate the event. It cancels any later one,
        // so on a slow connection a steady stream of events would let none finish.
        await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, { cancelRefetch: false });
        timerRef.current = null;
        queryClient.invalidateQueries({ queryKey });
    }

    useEffect(
        () => () => {
            clearTimeout(timerRef.current);
            timerRef.current = null;
        },
        []
    );

    return () => {
        timerRef.current ??= setTimeout(refetchQueries, REFETCH_DELAY_MS);
    };
}
