import { useNavigation } from '@react-navigation/native';
import { LockKeyholeIcon } from '@solar-icons/react-native/outline/lock-keyhole';
import { useTranslation } from 'react-i18next';

import { useSelectedAccount } from 'Queries/gameAccounts';
import { StatusBanner } from 'UI/Components';
import { isAccountExpired } from 'Utils/gameAccounts';
import { ReconnectCard } from '../ReconnectCard';
import { PrimaryChoiceNotice } from './PrimaryChoiceNotice';

export { PrimaryChoiceNotice };

/**
 * The most urgent notice about the selected account, if any: pick a primary, read-only, or reconnect. It has no margins.
 *
 * @param {object} props
 * @param {string} props.expiredMessage What stops updating while the link is expired.
 */
export function AccountNotices({ expiredMessage }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { query, accounts, account } = useSelectedAccount();

    if (!account) {
        return null;
    }
    if (query.data.is_primary_choice_required) {
        return <PrimaryChoiceNotice accounts={accounts} />;
    }
    if (account.is_read_only) {
        return (
            <StatusBanner
                icon={LockKeyholeIcon}
                title={t('gameAccounts.readOnly.title')}
                message={t('gameAccounts.readOnly.message')}
                actionLabel={t('gameAccounts.readOnly.action')}
                onAction={() => navigation.navigate('Pro', { reason: 'accounts' })}
            />
        );
    }
    return isAccountExpired(account) ? <ReconnectCard account={account} message={expiredMessage} /> : null;
}
