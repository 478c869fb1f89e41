import { useBillingEvents } from 'Queries/billing';
import { useErrorToast, usePurchaseToast } from 'UI/Widgets';

/** Finishes interrupted purchases and announces late payments and refunds. Mount it once. */
export function PurchaseListener() {
    useBillingEvents({ onUpdate: usePurchaseToast(), onError: useErrorToast() });
    return null;
}
