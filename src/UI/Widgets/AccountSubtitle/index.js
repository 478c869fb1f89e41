import { useNavigation } from '@react-navigation/native';
import { AltArrowDownIcon } from '@solar-icons/react-native/outline/alt-arrow-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from 'Queries/currentUser';
import { useSelectedAccount } from 'Queries/gameAccounts';
import { Button } from 'UI/Components';
import { Icon, Text, Touchable } from 'UI/Primitives';
import { formatAccountName, formatShard, isAccountExpired } from 'Utils/gameAccounts';
import { AccountOptionSheet } from '../AccountOptionSheet';
import { styles } from './styles';

const SEPARATOR = ' · ';
// Extends the target over the header's title, to 44 points.
const HIT_SLOP = { top: 26 };

/** HomeHeader's `subtitle` on Store and Stats. With Pro or several accounts, it opens the account switcher. */
export function AccountSubtitle() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isPro = useCurrentUser().is_pro;
    const { query, accounts, account, selectAccount } = useSelectedAccount();
    const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

    if (!account) {
        return <Subtitle>{query.data ? t('gameAccounts.none') : ' '}</Subtitle>;
    }
    const name = formatAccountName(account);
    const subtitle = (
        <Subtitle>
            {name + SEPARATOR + formatShard(account)}
            {isAccountExpired(account) ? (
                <Text variant='small' color='warning'>
                    {SEPARATOR + t('gameAccounts.status.expired')}
                </Text>
            ) : null}
        </Subtitle>
    );
    if (!isPro && accounts.length === 1) {
        return subtitle;
    }
    return (
        <>
            <Touchable
                role='button'
                aria-label={t('gameAccounts.switcher.label', { name })}
                hitSlop={HIT_SLOP}
                onPress={() => setIsSwitcherOpen(true)}
                style={styles.switcher}
            >
                {subtitle}
                <Icon icon={AltArrowDownIcon} size={16} color='link' />
            </Touchable>
            <AccountOptionSheet
                isOpen={isSwitcherOpen}
                onClose={() => setIsSwitcherOpen(false)}
                title={t('gameAccounts.switcher.title')}
                accounts={accounts}
                value={account.id}
                onChange={selectAccount}
                footer={
                    <Button
                        variant='tonal'
                        label={t('gameAccounts.switcher.manage')}
                        onPress={() => navigation.navigate('GameAccounts')}
                    />
                }
            />
        </>
    );
}

function Subtitle(textProps) {
    return <Text variant='small' color='textSecondary' numberOfLines={1} style={styles.text} {...textProps} />;
}
