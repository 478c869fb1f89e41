import { onlineManager, useMutation } from '@tanstack/react-query';
import { createContext, useContext } from 'react';

import { useApi } from 'Api/ApiContext';
import { isTransientError } from 'Api/ApiError';

import { useCurrentUserQuery } from './currentUser';
import { deleteStoredValues } from './storedValues';

export const SessionContext = createContext(null);
/** The key of the mutations with which the user ends the session. */
export const END_SESSION_KEY = ['endSession'];

/**
 * @returns {{ isSignedIn: boolean, isRestored: boolean, startSession: (token: string) => Promise<void>,
 *     endSession: () => Promise<void> }} `isRestored` is true for the session that the keychain held at launch.
 *     Starting or ending a session remounts every screen with an empty cache.
 */
export function useSession() {
    return useContext(SessionContext);
}

/** Returns a function that removes the session, the cache, the drafts and the preferences from this phone. */
export function useClearLocalSession() {
    const { endSession } = useSession();
    const userId = useCurrentUserQuery().data?.id;
    return async () => {
        await endSession();
        await deleteStoredValues(userId);
    };
}

/** Deletes the server's session. After a transient failure, it tries again at the next reconnection of this process. */
async function deleteServerSession(api) {
    try {
        await api.delete('/sessions/current');
    } catch (error) {
        if (isTransientError(error)) {
            // Until the session is deleted, its push token still receives the user's notifications.
            const unsubscribe = onlineManager.subscribe((isOnline) => {
                if (isOnline) {
                    unsubscribe();
                    deleteServerSession(api);
                }
            });
        }
    }
}

/** Signs out on this phone even when the server cannot be told. */
export function useSignOut() {
    const api = useApi();
    const clearLocalSession = useClearLocalSession();
    return useMutation({
        mutationKey: END_SESSION_KEY,
        mutationFn: () => deleteServerSession(api),
        onSuccess: clearLocalSession
    });
}
