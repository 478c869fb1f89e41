import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from 'Api/ApiContext';
import { useServices } from 'Services';

import { useServerConfig } from './config';
import { useSession } from './session';

const PASSKEYS_KEY = ['passkeys'];
const OFFER_KEY = ['passkeyOffer'];

// Kept per phone instead of per user, because signing out deletes a user's stored values.
const offerStorage = createAsyncStorage('passkey-offer');

/** True when this phone supports passkeys and the server has a passkey domain. */
export function useIsPasskeyAvailable() {
    const { passkeys } = useServices();
    return Boolean(useServerConfig().data?.is_passkey_available) && passkeys.isSupported();
}

export function usePasskeys({ enabled = true } = {}) {
    const api = useApi();
    return useQuery({ queryKey: PASSKEYS_KEY, queryFn: () => api.get('/passkeys'), enabled });
}

function usePasskeyMutation(options) {
    const queryClient = useQueryClient();
    return useMutation({ ...options, onSettled: () => queryClient.invalidateQueries({ queryKey: PASSKEYS_KEY }) });
}

/** Resolves to the new passkey, or to null when the user cancels the system prompt. */
export function useCreatePasskey(options) {
    const api = useApi();
    const { passkeys } = useServices();
    return usePasskeyMutation({
        ...options,
        mutationFn: async () => {
            const credential = await passkeys.create((await api.post('/passkey-registration-options')).options);
            return credential && api.post('/passkeys', { body: { credential } });
        },
        // A retry would open the system prompt again.
        retry: false
    });
}

export function useRenamePasskey(passkeyId) {
    const api = useApi();
    const params = { path: { passkey_id: passkeyId } };
    return usePasskeyMutation({
        mutationFn: (name) => api.patch('/passkeys/{passkey_id}', { params, body: { name } })
    });
}

export function useDeletePasskey(passkeyId) {
    const api = useApi();
    const params = { path: { passkey_id: passkeyId } };
    return usePasskeyMutation({ mutationFn: () => api.delete('/passkeys/{passkey_id}', { params }) });
}

/** Starts a session with the passkey that the user picks. Cancelling the system prompt is not an error. */
export function useSignInWithPasskey() {
    const api = useApi();
    const { passkeys } = useServices();
    const { startSession } = useSession();
    return useMutation({
        mutationFn: async () => {
            const credential = await passkeys.get((await api.post('/passkey-sign-in-options')).options);
            if (credential) {
                const { access_token: token } = await api.post('/passkey-sessions', { body: { credential } });
                await startSession(token);
            }
        },
        retry: false
    });
}

/** The offer is open after a sign-in by a user without a passkey, until it is dismissed on this phone. */
export function usePasskeyOffer() {
    const queryClient = useQueryClient();
    const { isRestored } = useSession();
    const isEligible = useIsPasskeyAvailable() && !isRestored;
    const isDismissed = useQuery({
        queryKey: OFFER_KEY,
        queryFn: async () => (await offerStorage.getItem('isDismissed')) !== null,
        staleTime: 'static'
    }).data;
    const isUndecided = isEligible && isDismissed === false;
    const passkeys = usePasskeys({ enabled: isUndecided }).data;

    function dismiss() {
        queryClient.setQueryData(OFFER_KEY, true);
        return offerStorage.setItem('isDismissed', 'true');
    }

    return { isOpen: isUndecided && passkeys?.length === 0, dismiss };
}
