import { useNavigation } from '@react-navigation/native';
import { GamepadIcon } from '@solar-icons/react-native/bold/gamepad';
import { useTranslation } from 'react-i18next';

import { useGameAccounts } from 'Queries/gameAccounts';
import { ListRow } from 'UI/Components';
import { formatAccountName, isAccountExpired } from 'Utils/gameAccounts';

function describeAccounts(accounts, t) {
    if (accounts.length === 0) {
        return t('settings.gameAccounts.none');
    }
    if (accounts.some(isAccountExpired)) {
        return t('settings.gameAccounts.expired');
    }
    const name = formatAccountName(accounts.find((account) => account.is_primary));
    return accounts.length === 1 ? name : t('settings.gameAccounts.several', { name, count: accounts.length - 1 });
}

export function GameAccountsRow() {
    const { t } = useTranslation();
    const { navigate } = useNavigation();
    const accounts = useGameAccounts().data?.items;

    return (
        <ListRow
            icon={GamepadIcon}
            iconColor={accounts?.some(isAccountExpired) ? 'warning' : 'link'}
            title={t('settings.gameAccounts.title')}
            subtitle={accounts && describeAccounts(accounts, t)}
            onPress={() => navigate('GameAccounts')}
        />
    );
}
