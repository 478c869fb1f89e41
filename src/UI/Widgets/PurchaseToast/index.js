import { useTranslation } from 'react-i18next';

import { BOOST_PRODUCT } from 'Queries/billing';
import { useToast } from 'UI/Components';

const TONES = { paid: 'success', pending: 'info', failed: 'error', refunded: 'info' };

/** Returns a function that announces the status of a Purchase. */
export function usePurchaseToast() {
    const { t } = useTranslation();
    const { showToast } = useToast();
    return ({ product, status }) => {
        const kind = product === BOOST_PRODUCT ? 'boost' : 'pro';
        showToast({ message: t(`pro.toasts.${kind}.${status}`), tone: TONES[status] });
    };
}
