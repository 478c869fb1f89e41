import { UnlinkIcon } from '@solar-icons/react-native/bold/unlink';
import { MenuDotsIcon } from '@solar-icons/react-native/bold/menu-dots';
import { StarIcon } from '@solar-icons/react-native/bold/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from 'Queries/connectivity';
import { useSetPrimaryAccount, useUnlinkAccount } from 'Queries/gameAccounts';
import { ActionSheet, ConfirmSheet, IconButton, useToast } from 'UI/Components';
import { useErrorToast } from 'UI/Widgets';
import { getErrorMessage } from 'Utils/errors';
import { formatAccountName } from 'Utils/gameAccounts';

/**
 * @param {object} props
 * @param {import('Queries/gameAccounts').GameAccount} props.account
 */
export function AccountMenu({ account }) {
    const { t } = useTranslation();
    const { showToast } = useToast();
    const showError = useErrorToast();
    const isOnline = useIsOnline();
    const setPrimary = useSetPrimaryAccount();
    const unlink = useUnlinkAccount();
    const [openSheet, setOpenSheet] = useState(null);
    const name = formatAccountName(account);

    function closeSheet() {
        setOpenSheet(null);
        unlink.reset();
    }

    function makePrimary() {
        setPrimary.mutate(account.id, {
            onSuccess: () => showToast({ message: t('gameAccounts.primarySet', { name }), tone: 'success' }),
            onError: showError
        });
    }

    return (
        <>
            <IconButton
                icon={MenuDotsIcon}
                label={t('gameAccounts.list.options', { name })}
                color='textSecondary'
                isLoading={setPrimary.isPending}
                disabled={!isOnline}
                onPress={() => setOpenSheet('menu')}
            />
            <ActionSheet
                isOpen={openSheet === 'menu'}
                onClose={closeSheet}
                title={name}
                actions={[
                    !account.is_primary && {
                        icon: StarIcon,
                        label: t('gameAccounts.list.makePrimary'),
                        onPress: makePrimary
                    },
                    {
                        icon: UnlinkIcon,
                        label: t('gameAccounts.list.unlink'),
                        isDestructive: true,
                        onPress: () => setOpenSheet('unlink')
                    }
                ]}
            />
            <ConfirmSheet
                isOpen={openSheet === 'unlink'}
                onClose={closeSheet}
                title={t('gameAccounts.unlink.title', { name })}
                message={t('gameAccounts.unlink.message')}
                confirmLabel={t('gameAccounts.list.unlink')}
                isDestructive
                isPending={unlink.isPending}
                error={unlink.isError && getErrorMessage(unlink.error)}
                onConfirm={() => unlink.mutate(account.id)}
            />
        </>
    );
}
