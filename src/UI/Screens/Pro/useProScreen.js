import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BOOST_PRODUCT, useOpenPurchases, usePlans, usePurchase, useRestorePurchases } from 'Queries/billing';
import { useIsOnline } from 'Queries/connectivity';
import { useCurrentUser } from 'Queries/currentUser';
import { useToast } from 'UI/Components';
import { useErrorToast, usePurchaseToast } from 'UI/Widgets';

const PRO_PRODUCTS = ['pro_year', 'pro_month'];
const FINAL_NOTICES = ['cancelled', 'failed'];

function getNotice({ purchaseMutation, openPurchases, isOnline }) {
    if (purchaseMutation.isError) {
        return 'error';
    }
    if (FINAL_NOTICES.includes(purchaseMutation.data?.status)) {
        return purchaseMutation.data.status;
    }
    return openPurchases[0]?.status ?? (isOnline ? null : 'offline');
}

export function useProScreen() {
    const { t } = useTranslation();
    const { showToast } = useToast();
    const showPurchaseToast = usePurchaseToast();
    const showErrorToast = useErrorToast();
    const isOnline = useIsOnline();
    const plansQuery = usePlans();
    const openPurchases = useOpenPurchases();
    const purchaseMutation = usePurchase();
    const restoreMutation = useRestorePurchases();
    const [selectedProduct, selectProduct] = useState(null);

    const findPlan = (product) => plansQuery.data?.find((plan) => plan.product === product);
    const proPlans = PRO_PRODUCTS.map(findPlan).filter(Boolean);

    function purchase(product) {
        purchaseMutation.mutate(product, {
            onSuccess: (result) => ['paid', 'refunded'].includes(result.status) && showPurchaseToast(result)
        });
    }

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
        canStart: isOnline && !purchaseMutation.isPending && !restoreMutation.isPending,
        isWaitingForPro: openPurchases.some(({ product }) => PRO_PRODUCTS.includes(product)),
        purchasingProduct: purchaseMutation.isPending ? purchaseMutation.variables : null,
        isRestoring: restoreMutation.isPending,
        notice: getNotice({ purchaseMutation, openPurchases, isOnline }),
        error: purchaseMutation.error,
        purchase,
        restore
    };
}
