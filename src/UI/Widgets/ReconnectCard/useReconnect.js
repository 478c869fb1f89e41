import { useTranslation } from 'react-i18next';

import { useLinkAccount } from 'Queries/gameAccounts';
import { useToast } from 'UI/Components';
import { formatAccountName } from 'Utils/gameAccounts';
import { useErrorToast } from '../ErrorToast';

/** Runs the consent again for `account`, and reports the result in a toast. */
export function useReconnect(account) {
    const { t } = useTranslation();
    const { showToast } = useToast();
    const showError = useErrorToast();
    const link = useLinkAccount();

    async function reconnect() {
        try {
            if (await link.mutateAsync(account.id)) {
                const message = t('gameAccounts.reconnected', { name: formatAccountName(account) });
                showToast({ message, tone: 'success' });
            }
        } catch (error) {
            showError(error);
        }
    }

    return { reconnect, isPending: link.isPending };
}
