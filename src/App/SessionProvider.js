import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { ApiContext } from 'Api/ApiContext';
import { isTransientError } from 'Api/ApiError';
import { createApi } from 'Api/createApi';
import { probeServer } from 'Queries/connectivity';
import { CURRENT_USER_KEY } from 'Queries/currentUser';
import { clearPersistedCache, createSessionCache } from 'Queries/queryClient';
import { END_SESSION_KEY, SessionContext } from 'Queries/session';
import { useServices } from 'Services';
import { useToast } from 'UI/Components';
import { getErrorMessage } from 'Utils/errors';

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
    const { showToast } = useToast();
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

        function expireSession(error) {
            // Signing out or deleting the account makes other requests and the socket fail with 401 too.
            const isExpected = hasEnded || cache.queryClient.isMutating({ mutationKey: END_SESSION_KEY }) > 0;
            if (!isExpected) {
                showToast({ message: getErrorMessage(error) });
            }
            replaceToken(null);
        }

        function handleError(error) {
            if (error.status === 401 && token !== null) {
                expireSession(error);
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
    }, [cache, config, isRestored, onTokenChange, showToast, token, tokenStore]);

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
