import { useTranslation } from 'react-i18next';

import { useSelectedAccount } from 'Queries/gameAccounts';
import { Screen, ScreenScrollView } from 'UI/Components';
import { AccountSubtitle, HomeHeader, NoAccountState, QueryFallback } from 'UI/Widgets';
import { AccountStats } from './AccountStats';
import { StatsSkeleton } from './StatsSkeleton';

export function StatsScreen() {
    const { t } = useTranslation();
    const { query, account } = useSelectedAccount();

    return (
        <Screen>
            <HomeHeader title={t('stats.title')} subtitle={<AccountSubtitle />} />
            {account ? (
                <AccountStats key={account.id} account={account} />
            ) : (
                <ScreenScrollView>
                    <QueryFallback query={query} skeleton={<StatsSkeleton />}>
                        <NoAccountState
                            art='stats'
                            title={t('stats.noAccount.title')}
                            message={t('stats.noAccount.message')}
                        />
                    </QueryFallback>
                </ScreenScrollView>
            )}
        </Screen>
    );
}
