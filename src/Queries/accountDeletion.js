import { useMutation } from '@tanstack/react-query';

import { useApi } from 'Api/ApiContext';

import { useClearLocalSession } from './session';

/** Deletes the account and everything that this phone stores for it. The screens unmount before `onDeleted` runs. */
export function useDeleteAccount({ onDeleted }) {
    const api = useApi();
    const clearLocalSession = useClearLocalSession();
    return useMutation({
        mutationFn: () => api.delete('/me'),
        onSuccess: async () => {
            await clearLocalSession();
            onDeleted();
        }
    });
}
