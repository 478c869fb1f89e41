import { useTranslation } from 'react-i18next';

import { useGameAccounts } from 'Queries/gameAccounts';
import { Screen, ScreenHeader, ScreenScrollView, SectionTitle } from 'UI/Components';
import { Text } from 'UI/Primitives';
import { NoAccountState, OfflineBanner, PrimaryChoiceNotice, QueryFallback } from 'UI/Widgets';
import { AccountCard } from './AccountCard';
import { LinkAnotherButton } from './LinkAnotherButton';

export function GameAccountsScreen() {
    const { t } = useTranslation();
    const query = useGameAccounts();

    return (
        <Screen>
            <ScreenHeader title={t('gameAccounts.title')} />
            <OfflineBanner />
            <ScreenScrollView>
                <QueryFallback query={query}>
                    <AccountList accountList={query.data} />
                </QueryFallback>
            </ScreenScrollView>
        </Screen>
    );
}

function AccountList({ accountList }) {
    const { t } = useTranslation();
    const { items: accounts, link_limit: limit } = accountList;

    if (accounts.length === 0) {
        return (
            <NoAccountState title={t('gameAccounts.list.emptyTitle')} message={t('gameAccounts.list.emptyMessage')} />
        );
    }
    return (
        <>
            {accountList.is_primary_choice_required ? <PrimaryChoiceNotice accounts={accounts} /> : null}
            <SectionTitle
                title={t('gameAccounts.list.heading')}
                trailing={
                    accounts.length <= limit ? t('gameAccounts.list.count', { count: accounts.length, limit }) : null
                }
            />
            {accounts.map((account) => (
                <AccountCard key={account.id} account={account} />
            ))}
            <LinkAnotherButton isAtLimit={accounts.length >= limit} />
            <Text variant='small' color='textMuted'>
                {t('gameAccounts.list.explanation')}
            </Text>
        </>
    );
}
