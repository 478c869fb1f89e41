import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useCurrentUser } from './currentUser';

const storage = createAsyncStorage('user-values');

export async function deleteStoredValues(userId) {
    const keys = await storage.getAllKeys();
    await storage.removeMany(keys.filter((key) => key.startsWith(`${userId}/`)));
}

/**
 * A JSON value that stays on this phone for the current user, such as a draft or a filter. It survives a restart and an
 * expired session. Signing out deletes it.
 *
 * @param {string} name
 * @returns {{ value: any, setValue: (value: any) => Promise<void>, isLoaded: boolean }} `value` is null when unset.
 */
export function useStoredValue(name) {
    const storageKey = `${useCurrentUser().id}/${name}`;
    const queryClient = useQueryClient();
    const query = useQuery({
        queryKey: ['storedValue', storageKey],
        queryFn: async () => JSON.parse(await storage.getItem(storageKey)),
        networkMode: 'always',
        staleTime: 'static'
    });
    const setValue = useCallback(
        (value) => {
            queryClient.setQueryData(['storedValue', storageKey], value);
            return value === null ? storage.removeItem(storageKey) : storage.setItem(storageKey, JSON.stringify(value));
        },
        [queryClient, storageKey]
    );
    return { value: query.data ?? null, setValue, isLoaded: !query.isPending };
}
