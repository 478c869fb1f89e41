import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
    BOOST_PRODUCT,
    useCheckoutProduct,
    useOpenPurchases,
    usePlans,
    usePurchase,
    useRestorePurchases
} from 'Queries/billing';
import { useIsOnline } from 'Queries/connectivity';
import { useCurrentUser } from 'Queries/currentUser';
import { useToast } from 'UI/Components';
import { useErrorToast, usePurchaseToast } from 'UI/Widgets';

const PRO_PRODUCTS = ['pro_year', 'pro_month'];
const TOAST_STATUSES = ['paid', 'refunded'];
const FINAL_NOTICES = ['cancelled', 'failed'];

function getNotice({ purchaseMutation, openPurchases, isOnline }) {
    if (!isOnline && openPurchases.length === 0) {
        return 'offline';
    }
    if (purchaseMutation.isError) {
        return 'error';
    }
    if (FINAL_NOTICES.includes(purchaseMutation.data?.status)) {
        return purchaseMutation.data.status;
    }
    return openPurchases[0]?.status ?? null;
}

export function useProScreen() {
    const { t } = useTranslation();
    const { showToast } = useToast();
    const showPurchaseToast = usePurchaseToast();
    const showErrorToast = useErrorToast();
    const isOnline = useIsOnline();
    const plansQuery = usePlans();
    const openPurchases = useOpenPurchases();
    const checkoutProduct = useCheckoutProduct();
    const { mutation: purchaseMutation, startCheckout } = usePurchase({
        onSuccess: (result) => TOAST_STATUSES.includes(result.status) && showPurchaseToast(result)
    });
    const restoreMutation = useRestorePurchases();
    const [selectedProduct, selectProduct] = useState(null);

    const findPlan = (product) => plansQuery.data?.find((plan) => plan.product === product);
    const proPlans = PRO_PRODUCTS.map(findPlan).filter(Boolean);

    function restore() {
        purchaseMutation.reset();
        restoreMutation.mutate(undefined, {
            onSuccess: (statuses) => {
                const status = ['unsent', 'pending', 'paid'].find((candidate) => statuses.includes(candidate));
                showToast({
                    message: t(`pro.restored.${status ?? 'none'}`),
                    tone: status === 'paid' ? 'success' : 'info'
                });
            },
            onError: showErrorToast
        });
    }

    return {
        isPro: useCurrentUser().is_pro,
        plansQuery,
        proPlans,
        boostPlan: findPlan(BOOST_PRODUCT),
        selectedPlan: findPlan(selectedProduct) ?? proPlans[0],
        selectProduct,
        canStart: isOnline && !checkoutProduct && !restoreMutation.isPending,
        isWaitingForPro: openPurchases.some(({ product }) => PRO_PRODUCTS.includes(product)),
        checkoutProduct,
        isRestoring: restoreMutation.isPending,
        notice: getNotice({ purchaseMutation, openPurchases, isOnline }),
        error: purchaseMutation.error,
        startCheckout,
        restore
    };
}
