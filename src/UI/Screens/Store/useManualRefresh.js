import { useTranslation } from 'react-i18next';

import { probeServer, useIsOnline } from 'Queries/connectivity';
import { useRefreshStore } from 'Queries/store';
import { useToast } from 'UI/Components';
import { useErrorToast } from 'UI/Widgets';
import { isAccountExpired } from 'Utils/gameAccounts';

/**
 * @param {import('Queries/gameAccounts').GameAccount} account
 * @param {import('Queries/store').Store} [store]
 */
export function useManualRefresh(account, store) {
    const { t } = useTranslation();
    const { showToast } = useToast();
    const showError = useErrorToast();
    const isOnline = useIsOnline();
    const mutation = useRefreshStore(account.id);
    const isDisabled = !isOnline || account.is_read_only || isAccountExpired(account);

    async function refreshStore() {
        try {
            await mutation.mutateAsync();
        } catch (error) {
            if (error.code === 'store_refresh_too_soon' && error.retryAfterSeconds) {
                showToast({ message: t('store.refreshWait', { count: error.retryAfterSeconds }) });
            } else {
                showError(error);
            }
        }
    }

    return {
        refreshStore,
        handlePull: isDisabled ? probeServer : refreshStore,
        isDisabled,
        isRefreshing: isOnline && (mutation.isPending || Boolean(store?.is_fetching))
    };
}
