import { useMutation } from '@tanstack/react-query';

import { useApi } from 'Api/ApiContext';

import { useSession } from './session';

/** Mails a sign-in code to the address passed to `mutate`. */
export function useRequestSignInCode() {
    const api = useApi();
    return useMutation({
        mutationFn: (email) => api.post('/sign-in-codes', { body: { email } }),
        // A second request would invalidate a code that may already be in the inbox.
        retry: false
    });
}

/** Exchanges `{ email, code }` for a session, which replaces the signed-out screens. */
export function useSignInWithCode() {
    const api = useApi();
    const { startSession } = useSession();
    return useMutation({
        mutationFn: async (body) => {
            const { access_token: token } = await api.post('/sessions', { body });
            await startSession(token);
        },
        // A code works once, and a repeated request would count as another attempt.
        retry: false
    });
}
