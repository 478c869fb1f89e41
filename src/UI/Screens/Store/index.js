import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useSelectedAccount } from 'Queries/gameAccounts';
import { Screen, ScreenScrollView } from 'UI/Components';
import { AccountSubtitle, HomeHeader, NoAccountState, QueryFallback } from 'UI/Widgets';
import { AccountStore } from './AccountStore';
import { StoreSkeleton } from './StoreSkeleton';

/** The route params `accountId` and `section` come from a wishlist notification's link. */
export function StoreScreen({ navigation, route }) {
    const { t } = useTranslation();
    const { query, account, selectAccount } = useSelectedAccount();
    const linkedAccountId = route.params?.accountId;
    const hasAccount = account !== null;

    useEffect(() => {
        // Waits for the stored selection, whose arrival would otherwise overwrite this one.
        if (linkedAccountId && hasAccount) {
            selectAccount(linkedAccountId);
            navigation.setParams({ accountId: undefined });
        }
    }, [hasAccount, linkedAccountId, navigation, selectAccount]);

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
