import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from 'Api/ApiContext';
import { ServiceError, useServices } from 'Services';

import { CURRENT_USER_KEY, useCurrentUser } from './currentUser';
import { PROFILES_KEY } from './profiles';
import { PERSISTED } from './queryClient';
import { useStoredValue } from './storedValues';

/** @typedef {import('Api/schema').components['schemas']['GameAccountRead']} GameAccount */

export const GAME_ACCOUNTS_KEY = ['gameAccounts'];

// The prefixes of the queries that hold one account's data. The account's id is the next element of their keys.
const ACCOUNT_DATA_KEYS = [['store'], ['stats']];
const NO_ACCOUNTS = [];

export function useGameAccounts() {
    const api = useApi();
    const isPro = useCurrentUser().is_pro;
    return useQuery({
        // The link limit and the read-only flags follow the plan.
        queryKey: [...GAME_ACCOUNTS_KEY, { isPro }],
        queryFn: () => api.get('/game-accounts'),
        placeholderData: (previousData) => previousData,
        meta: PERSISTED
    });
}

/**
 * The account that Store and Stats show: the last one chosen on this phone, otherwise the primary.
 *
 * @returns {{ query: import('@tanstack/react-query').UseQueryResult, accounts: GameAccount[],
 *     account: GameAccount | null, selectAccount: (accountId: string) => void }} `query` is for QueryFallback. Once it
 *     has data, a null `account` means that none is linked.
 */
export function useSelectedAccount() {
    const query = useGameAccounts();
    const { value: selectedId, setValue: selectAccount, isLoaded } = useStoredValue('selectedGameAccountId');
    const accounts = (isLoaded && query.data?.items) || NO_ACCOUNTS;
    const account = accounts.find(({ id }) => id === selectedId) ?? accounts.find(({ is_primary }) => is_primary);
    return {
        query: isLoaded ? query : { ...query, data: undefined },
        accounts,
        account: account ?? null,
        selectAccount
    };
}

/** Returns a function that reloads what depends on the linked accounts, and resolves once their list is current. */
function useInvalidateAccounts() {
    const queryClient = useQueryClient();
    return () => {
        for (const queryKey of [...ACCOUNT_DATA_KEYS, CURRENT_USER_KEY, PROFILES_KEY]) {
            queryClient.invalidateQueries({ queryKey });
        }
        return queryClient.invalidateQueries({ queryKey: GAME_ACCOUNTS_KEY });
    };
}

// React Native's URLSearchParams truncates a value at '=', which ends a base64 code.
function getQueryParameter(url, name) {
    const match = url.match(new RegExp(`[?&]${name}=([^&#]*)`));
    return match && decodeURIComponent(match[1]);
}

function parseConsentRedirect(redirectUrl) {
    const [code, state, error] = ['code', 'state', 'error'].map((name) => getQueryParameter(redirectUrl, name));
    if (!code || !state) {
        const errorCode = error === 'access_denied' ? 'consent_denied' : 'consent_rejected';
        throw new ServiceError(errorCode, `the consent redirect has no code or state: error=${error}`);
    }
    return { code, state };
}

/**
 * Runs the provider's consent. The mutation takes the id of the account to reconnect, or nothing for a new link. It
 * resolves to the account, which becomes the selected one, or to null when the user closes the browser.
 */
export function useLinkAccount() {
    const api = useApi();
    const { authBrowser } = useServices();
    const { selectAccount } = useSelectedAccount();
    const invalidateAccounts = useInvalidateAccounts();

    return useMutation({
        mutationFn: async (accountId) => {
            const consent = await api.post('/game-accounts/consents', {
                body: { redirect_uri: authBrowser.redirectUri, account_id: accountId }
            });
            const redirectUrl = await authBrowser.openAuthSession(consent.consent_url);
            return redirectUrl && api.post('/game-accounts', { body: parseConsentRedirect(redirectUrl) });
        },
        // A retry would open the browser again, and the code works once.
        retry: false,
        onSuccess: async (account) => {
            if (account) {
                await invalidateAccounts();
                await selectAccount(account.id);
            }
        },
        // The link may have been stored although its response was lost.
        onError: () => {
            invalidateAccounts();
        }
    });
}

/** The mutation takes the account's id. */
export function useSetPrimaryAccount() {
    const api = useApi();
    const { selectAccount } = useSelectedAccount();
    const invalidateAccounts = useInvalidateAccounts();

    return useMutation({
        mutationFn: (accountId) => api.put('/game-accounts/primary', { body: { account_id: accountId } }),
        onSuccess: (_accounts, accountId) => Promise.all([selectAccount(accountId), invalidateAccounts()])
    });
}

/** The mutation takes the account's id. It also removes the account's data from this phone. */
export function useUnlinkAccount() {
    const api = useApi();
    const queryClient = useQueryClient();
    const invalidateAccounts = useInvalidateAccounts();

    return useMutation({
        mutationFn: (accountId) =>
            api.delete('/game-accounts/{account_id}', { params: { path: { account_id: accountId } } }),
        onSuccess: (_response, accountId) => {
            for (const prefix of ACCOUNT_DATA_KEYS) {
                queryClient.removeQueries({ queryKey: [...prefix, accountId] });
            }
            return invalidateAccounts();
        }
    });
}
