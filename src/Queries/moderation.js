import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from 'Api/ApiContext';

import { COMMENTS_KEY } from './comments';
import { usePagedQuery } from './pagedQuery';
import { PLAYERS_KEY } from './players';
import { patchQueries, POSTS_KEY, removeItem } from './postCache';
import { PROFILES_KEY } from './profiles';
import { ROOMS_KEY } from './rooms';

const CASES_KEY = ['moderationCases'];
// The queue's signed media URLs expire after 15 minutes.
const CASES_REFETCH_INTERVAL_MS = 10 * 60 * 1000;

function invalidateKeys(queryClient, queryKeys) {
    queryKeys.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
}

/** The mutation takes a ReportCreate and returns a ReportReceipt. */
export function useCreateReport() {
    const api = useApi();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: (body) => api.post('/reports', { body }),
        // The report may be the one that hides its target.
        onSuccess: () => invalidateKeys(queryClient, [POSTS_KEY, COMMENTS_KEY])
    });
}

/** @param {import('Api/schema').components['schemas']['CaseStatus']} status */
export function useModerationCases(status) {
    const api = useApi();
    return usePagedQuery({
        queryKey: [...CASES_KEY, status],
        fetchPage: (cursor) => api.get('/moderation-cases', { params: { query: { status, cursor } } }),
        gcTime: 0,
        refetchInterval: CASES_REFETCH_INTERVAL_MS
    });
}

/** The mutation takes `{ moderationCase, resolution }`. */
export function useResolveCase() {
    const api = useApi();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: ({ moderationCase, resolution }) =>
            api.put('/moderation-cases/{case_id}/resolution', {
                params: { path: { case_id: moderationCase.id } },
                body: { resolution }
            }),
        onSuccess(_result, { moderationCase }) {
            patchQueries(queryClient, [...CASES_KEY, 'open'], (data) => removeItem(data, moderationCase.id));
            invalidateKeys(queryClient, [POSTS_KEY, COMMENTS_KEY, PLAYERS_KEY, PROFILES_KEY, ROOMS_KEY]);
        },
        // A refusal can mean that another moderator has resolved the case.
        onSettled: () => invalidateKeys(queryClient, [CASES_KEY])
    });
}
