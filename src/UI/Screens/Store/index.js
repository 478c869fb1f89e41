import { useTranslation } from 'react-i18next';

import { useSelectedAccount } from 'Queries/gameAccounts';
import { Screen, ScreenScrollView } from 'UI/Components';
import { AccountSubtitle, HomeHeader, NoAccountState, QueryFallback } from 'UI/Widgets';
import { AccountStore } from './AccountStore';
import { StoreSkeleton } from './StoreSkeleton';

export function StoreScreen() {
    const { t } = useTranslation();
    const { query, account } = useSelectedAccount();
    const header = <HomeHeader title={t('store.title')} subtitle={<AccountSubtitle />} />;

    if (account) {
        return <AccountStore key={account.id} account={account} header={header} />;
    }
    return (
        <Screen>
            {header}
            <ScreenScrollView>
                <QueryFallback query={query} skeleton={<StoreSkeleton />}>
                    <NoAccountState title={t('store.noAccount.title')} message={t('store.noAccount.message')} />
                </QueryFallback>
            </ScreenScrollView>
        </Screen>
    );
}
