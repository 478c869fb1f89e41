import { DangerTriangleIcon } from '@solar-icons/react-native/bold/danger-triangle';
import { StarIcon } from '@solar-icons/react-native/bold/star';
import { LockKeyholeIcon } from '@solar-icons/react-native/outline/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tag } from 'UI/Components';
import { Card, Text } from 'UI/Primitives';
import { RankEmblem, ReconnectButton } from 'UI/Widgets';
import { formatAccountName, formatShard, isAccountExpired } from 'Utils/gameAccounts';
import { formatTier } from 'Utils/ranks';
import { AccountMenu } from './AccountMenu';
import { styles } from './styles';

/**
 * @param {object} props
 * @param {import('Queries/gameAccounts').GameAccount} props.account
 */
export function AccountCard({ account }) {
    const { t } = useTranslation();
    const isExpired = isAccountExpired(account);

    return (
        <Card variant={isExpired ? 'warning' : 'default'} style={styles.card}>
            <View style={styles.row}>
                <RankEmblem tier={account.rank_tier} size={52} />
                <View style={styles.texts}>
                    <Text variant='subheading'>{formatAccountName(account)}</Text>
                    <View style={styles.tags}>
                        <Tag label={formatTier(account.rank_tier)} />
                        <Tag label={formatShard(account)} />
                        {account.is_primary ? (
                            <Tag icon={StarIcon} color='cyan' label={t('gameAccounts.status.primary')} />
                        ) : null}
                        {account.is_read_only ? (
                            <Tag icon={LockKeyholeIcon} label={t('gameAccounts.status.readOnly')} />
                        ) : null}
                        {isExpired ? (
                            <Tag icon={DangerTriangleIcon} color='warning' label={t('gameAccounts.status.expired')} />
                        ) : null}
                    </View>
                </View>
                <AccountMenu account={account} />
            </View>
            {isExpired ? <ReconnectButton account={account} /> : null}
        </Card>
    );
}
