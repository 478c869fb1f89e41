import { useTranslation } from 'react-i18next';

import { OptionSheet } from 'UI/Components';
import { formatAccountName, formatShard, isAccountExpired } from 'Utils/gameAccounts';
import { formatTier } from 'Utils/ranks';
import { RankEmblem } from '../RankEmblem';

/**
 * A choice among game accounts, by id. Other props go to `OptionSheet`.
 *
 * @param {object} props
 * @param {import('Queries/gameAccounts').GameAccount[]} props.accounts
 */
export function AccountOptionSheet({ accounts, ...sheetProps }) {
    const { t } = useTranslation();
    const options = accounts.map((account) => ({
        value: account.id,
        label: formatAccountName(account),
        subtitle: [
            formatTier(account.rank_tier),
            formatShard(account),
            account.is_primary && t('gameAccounts.status.primary'),
            isAccountExpired(account) && t('gameAccounts.status.expired')
        ]
            .filter(Boolean)
            .join(' · '),
        leading: <RankEmblem tier={account.rank_tier} size={36} />
    }));

    return <OptionSheet options={options} {...sheetProps} />;
}
