import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from 'Queries/connectivity';
import { useGameAccounts, useLinkAccount } from 'Queries/gameAccounts';
import { useToast } from 'UI/Components';
import { getErrorMessage } from 'Utils/errors';
import { formatAccountName } from 'Utils/gameAccounts';

export function useLinkAccountScreen() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { showToast } = useToast();
    const isOnline = useIsOnline();
    const isUnavailable = useGameAccounts().data?.is_linking_available === false;
    const link = useLinkAccount();

    function handleSuccess(account) {
        if (account) {
            showToast({ message: t('gameAccounts.linked', { name: formatAccountName(account) }), tone: 'success' });
            navigation.goBack();
        }
    }

    function handleError(error) {
        if (error.code === 'link_requires_pro') {
            navigation.navigate('Pro', { reason: 'accounts' });
        }
    }

    return {
        startLink: () => link.mutate(undefined, { onSuccess: handleSuccess, onError: handleError }),
        isPending: link.isPending,
        isDisabled: isUnavailable || !isOnline,
        isUnavailable,
        errorMessage: link.isError && getErrorMessage(link.error)
    };
}
