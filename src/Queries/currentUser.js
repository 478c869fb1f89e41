import { useQuery } from '@tanstack/react-query';

import { useApi } from 'Api/ApiContext';

import { PERSISTED } from './queryClient';

export const CURRENT_USER_KEY = ['currentUser'];

export function useCurrentUserQuery() {
    const api = useApi();
    return useQuery({ queryKey: CURRENT_USER_KEY, queryFn: () => api.get('/me'), meta: PERSISTED });
}

/**
 * Signed-in screens mount only after the user has loaded, and all but CreateProfile only with a `profile`.
 *
 * @returns {import('Api/schema').components['schemas']['CurrentUserRead']}
 */
export function useCurrentUser() {
    return useCurrentUserQuery().data;
}
