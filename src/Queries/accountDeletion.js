import { useMutation } from '@tanstack/react-query';

import { useApi } from 'Api/ApiContext';

import { END_SESSION_KEY, useClearLocalSession } from './session';

/**
 * Deletes the account and everything that this phone stores for it. The screens unmount before either callback runs.
 * `onUnconfirmed` follows a 401: either the session had expired, or a deletion whose response was lost has ended it.
 */
export function useDeleteAccount({ onDeleted, onUnconfirmed }) {
    const api = useApi();
    const clearLocalSession = useClearLocalSession();
    return useMutation({
        mutationKey: END_SESSION_KEY,
        mutationFn: () => api.delete('/me'),
        onSuccess: async () => {
            await clearLocalSession();
            onDeleted();
        },
        onError: async (error) => {
            if (error.status === 401) {
                await clearLocalSession();
                onUnconfirmed();
            }
        }
    });
}
