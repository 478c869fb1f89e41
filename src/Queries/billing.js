import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useApi } from 'Api/ApiContext';
import { useSocketEvent, useSocketResync } from 'Api/SocketContext';
import { useServices } from 'Services';

import { useIsOnline } from './connectivity';
import { CURRENT_USER_KEY, useCurrentUser, useCurrentUserQuery } from './currentUser';
import { PERSISTED } from './queryClient';
import { listUnsentPurchases, submitPurchase } from './receipts';

/** @typedef {import('Api/schema').components['schemas']['PurchaseRead']} Purchase */
/** @typedef {import('Api/schema').components['schemas']['BoostStatusRead']} BoostStatus */

export const BOOST_PRODUCT = 'boost_24h';

const BILLING_STATUS_KEY = ['billingStatus'];
const CHECKOUT_KEY = ['checkout'];
const UNSENT_PURCHASES_KEY = ['unsentPurchases'];
// The hours that an extension gains grow while a boost runs.
const BOOST_REFETCH_INTERVAL_MS = 5 * 60000;
const RESUBMIT_INTERVAL_MS = 30000;
// The minimum limits refetching when the phone's clock is ahead. The maximum keeps the timeout within 32 bits.
const MIN_EXPIRY_DELAY_MS = 30000;
const MAX_EXPIRY_DELAY_MS = 24 * 60 * 60000;

export function usePlans() {
    const { billing } = useServices();
    return useQuery({ queryKey: ['plans'], queryFn: () => billing.listPlans() });
}

export function useBillingStatus() {
    const api = useApi();
    return useQuery({
        queryKey: BILLING_STATUS_KEY,
        queryFn: () => api.get('/me/billing'),
        refetchInterval: ({ state }) => (state.data?.boost.state_ends_at ? BOOST_REFETCH_INTERVAL_MS : false),
        meta: PERSISTED
    });
}

function useUnsentPurchases() {
    const userId = useCurrentUser().id;
    const query = useQuery({
        queryKey: UNSENT_PURCHASES_KEY,
        queryFn: () => listUnsentPurchases(userId),
        networkMode: 'always'
    });
    return query.data ?? [];
}

/**
 * The products that have been bought and not yet granted, which must not be offered a second time.
 *
 * @returns {{ product: import('Services/interfaces').Product, status: 'pending' | 'unsent' }[]}
 */
export function useOpenPurchases() {
    const pendingProducts = useBillingStatus().data?.pending_products ?? [];
    return [
        ...useUnsentPurchases().map(({ product }) => ({ product, status: 'unsent' })),
        ...pendingProducts.map((product) => ({ product, status: 'pending' }))
    ];
}

function invalidateEntitlements(queryClient) {
    return Promise.all(
        [CURRENT_USER_KEY, BILLING_STATUS_KEY].map((queryKey) => queryClient.invalidateQueries({ queryKey }))
    );
}

/** Waits for the server only if it has just answered, because a refetch stays paused while offline. */
async function invalidateAfterSubmission(queryClient, isAcknowledged) {
    const refetch = invalidateEntitlements(queryClient);
    if (isAcknowledged) {
        await refetch;
    }
    await queryClient.invalidateQueries({ queryKey: UNSENT_PURCHASES_KEY });
}

/** The product whose checkout is running, or null. A checkout continues after its screen has closed. */
export function useCheckoutProduct() {
    const products = useMutationState({
        filters: { mutationKey: CHECKOUT_KEY, status: 'pending' },
        select: ({ state }) => state.variables
    });
    return products[0] ?? null;
}

/** `startCheckout` takes a product. The mutation resolves to its Purchase, or to `{ status: 'cancelled' | 'unsent' }`. */
export function usePurchase({ onSuccess }) {
    const api = useApi();
    const { billing } = useServices();
    const userId = useCurrentUser().id;
    const queryClient = useQueryClient();

    const mutation = useMutation({
        mutationKey: CHECKOUT_KEY,
        mutationFn: async (product) => {
            await api.post('/checkouts', { body: { product } });
            const storePurchase = await billing.purchase(product);
            if (!storePurchase) {
                return { status: 'cancelled' };
            }
            return (await submitPurchase(api, userId, storePurchase)) ?? { status: 'unsent' };
        },
        // A retry would open the store's payment sheet again.
        retry: false,
        onSuccess,
        onSettled: (result, error) => invalidateAfterSubmission(queryClient, !error && result.status !== 'unsent')
    });

    function startCheckout(product) {
        // The second tap of a double tap can arrive before the button is rendered as disabled.
        if (queryClient.isMutating({ mutationKey: CHECKOUT_KEY }) === 0) {
            mutation.mutate(product);
        }
    }

    return { mutation, startCheckout };
}

/**
 * The mutation resolves to the statuses of the store's purchases. It rejects with the server's refusal only when no
 * receipt was accepted.
 */
export function useRestorePurchases() {
    const api = useApi();
    const { billing } = useServices();
    const userId = useCurrentUser().id;
    const queryClient = useQueryClient();

    return useMutation({
        mutationFn: async () => {
            const storePurchases = await billing.restore();
            const results = await Promise.allSettled(storePurchases.map((item) => submitPurchase(api, userId, item)));
            const acceptedResults = results.filter(({ status }) => status === 'fulfilled');
            if (results.length > 0 && acceptedResults.length === 0) {
                throw results[0].reason;
            }
            return acceptedResults.map(({ value }) => value?.status ?? 'unsent');
        },
        retry: false,
        onSettled: (statuses, error) => invalidateAfterSubmission(queryClient, !error && !statuses.includes('unsent'))
    });
}

function useResubmitPurchases({ onUpdate, onError }) {
    const api = useApi();
    const userId = useCurrentUser().id;
    const isOnline = useIsOnline();
    const shouldResubmit = useUnsentPurchases().length > 0 && isOnline;
    const queryClient = useQueryClient();

    const resubmit = useEffectEvent(async () => {
        for (const storePurchase of await listUnsentPurchases(userId)) {
            await submitPurchase(api, userId, storePurchase).then(
                (purchase) => purchase && onUpdate(purchase),
                onError
            );
        }
        await invalidateAfterSubmission(queryClient, true);
    });

    useEffect(() => {
        if (!shouldResubmit) {
            return undefined;
        }
        resubmit();
        const timer = setInterval(() => resubmit(), RESUBMIT_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [shouldResubmit]);
}

function useRefetchOnProExpiry() {
    const { data: user, dataUpdatedAt, errorUpdatedAt, refetch } = useCurrentUserQuery();
    const proUntil = user.is_pro ? user.pro_until : null;

    useEffect(() => {
        if (!proUntil) {
            return undefined;
        }
        const delayMs = Math.min(Math.max(new Date(proUntil) - Date.now(), MIN_EXPIRY_DELAY_MS), MAX_EXPIRY_DELAY_MS);
        const timer = setTimeout(() => refetch(), delayMs);
        return () => clearTimeout(timer);
    }, [proUntil, dataUpdatedAt, errorUpdatedAt, refetch]);
}

/**
 * Keeps Pro and the boost current, and sends the receipts that the server has not acknowledged. Call it once.
 *
 * @param {object} listeners
 * @param {(purchase: Purchase) => void} listeners.onUpdate A purchase was settled or refunded after its checkout.
 * @param {(error: Error) => void} listeners.onError The server refused a receipt that had been waiting.
 */
export function useBillingEvents({ onUpdate, onError }) {
    const queryClient = useQueryClient();
    useResubmitPurchases({ onUpdate, onError });
    useRefetchOnProExpiry();
    useSocketResync(() => invalidateEntitlements(queryClient));
    useSocketEvent('billing_changed', (event) => {
        invalidateEntitlements(queryClient);
        event.updated_purchases.forEach((purchase) => onUpdate(purchase));
    });
}
