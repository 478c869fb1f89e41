import { StarIcon } from '@solar-icons/react-native/outline/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetPrimaryAccount } from 'Queries/gameAccounts';
import { StatusBanner } from 'UI/Components';
import { AccountOptionSheet } from '../AccountOptionSheet';
import { useErrorToast } from '../ErrorToast';

/**
 * Asks which account keeps updating after Pro has lapsed.
 *
 * @param {object} props
 * @param {import('Queries/gameAccounts').GameAccount[]} props.accounts
 */
export function PrimaryChoiceNotice({ accounts }) {
    const { t } = useTranslation();
    const showError = useErrorToast();
    const setPrimary = useSetPrimaryAccount();
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    return (
        <>
            <StatusBanner
                icon={StarIcon}
                title={t('gameAccounts.primaryChoice.title')}
                message={t('gameAccounts.primaryChoice.message')}
                actionLabel={t('gameAccounts.primaryChoice.action')}
                onAction={() => setIsSheetOpen(true)}
            />
            <AccountOptionSheet
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
                title={t('gameAccounts.primaryChoice.title')}
                accounts={accounts}
                value={null}
                onChange={(accountId) => setPrimary.mutate(accountId, { onError: showError })}
            />
        </>
    );
}
