import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { ApiContext } from 'Api/ApiContext';
import { isTransientError } from 'Api/ApiError';
import { createApi } from 'Api/createApi';
import { probeServer } from 'Queries/connectivity';
import { CURRENT_USER_KEY } from 'Queries/currentUser';
import { clearPersistedCache, createSessionCache } from 'Queries/queryClient';
import { SessionContext } from 'Queries/session';
import { useServices } from 'Services';

/** Reads the stored token, then provides the session, its HTTP client and its query cache. */
export function SessionProvider({ children }) {
    const { tokenStore } = useServices();
    // Undefined until the keychain answers.
    const [token, setToken] = useState();
    const [isRestored, setIsRestored] = useState(true);
    const changeToken = useCallback((newToken) => {
        setToken(newToken);
        setIsRestored(false);
    }, []);

    useEffect(() => {
        // An unreadable keychain entry leaves signing in as the only way forward.
        tokenStore.getToken().then(setToken, () => setToken(null));
    }, [tokenStore]);

    if (token === undefined) {
        return null;
    }
    return (
        <SessionScope key={token} token={token} isRestored={isRestored} onTokenChange={changeToken}>
            {children}
        </SessionScope>
    );
}

/** Keyed by the token, so that nothing in memory passes from one user to the next. */
function SessionScope({ token, isRestored, onTokenChange, children }) {
    const { config, tokenStore } = useServices();
    const [cache] = useState(createSessionCache);

    const { session, api } = useMemo(() => {
        let hasEnded = false;

        async function replaceToken(newToken) {
            if (hasEnded) {
                return;
            }
            await (newToken ? tokenStore.setToken(newToken) : tokenStore.clearToken());
            hasEnded = true;
            cache.close();
            await clearPersistedCache();
            onTokenChange(newToken);
        }

        function handleError(error) {
            if (error.status === 401 && token !== null) {
                replaceToken(null);
            } else if (error.code === 'banned') {
                cache.queryClient.invalidateQueries({ queryKey: CURRENT_USER_KEY });
            } else if (isTransientError(error)) {
                probeServer();
            }
        }

        return {
            session: {
                isSignedIn: token !== null,
                isRestored,
                startSession: replaceToken,
                endSession: () => replaceToken(null)
            },
            api: createApi({ baseUrl: config.apiUrl, token, onError: handleError })
        };
    }, [cache, config, isRestored, onTokenChange, token, tokenStore]);

    useEffect(() => cache.close, [cache]);

    return (
        <SessionContext value={session}>
            <ApiContext value={api}>
                <PersistQueryClientProvider client={cache.queryClient} persistOptions={cache.persistOptions}>
                    <RestoredCacheGate>{children}</RestoredCacheGate>
                </PersistQueryClientProvider>
            </ApiContext>
        </SessionContext>
    );
}

/** Holds back the screens until the persisted cache is in memory, so that their first frame has data. */
function RestoredCacheGate({ children }) {
    return useIsRestoring() ? null : children;
}
