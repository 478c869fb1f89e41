import { DangerTriangleIcon } from '@solar-icons/react-native/bold/danger-triangle';
import { RefreshIcon } from '@solar-icons/react-native/outline/refresh';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from 'Queries/connectivity';
import { Button, IconTile } from 'UI/Components';
import { Card, Text } from 'UI/Primitives';
import { styles } from './styles';
import { useReconnect } from './useReconnect';

/**
 * @param {object} props
 * @param {import('Queries/gameAccounts').GameAccount} props.account An expired account.
 * @param {string} props.message What has stopped updating.
 */
export function ReconnectCard({ account, message }) {
    const { t } = useTranslation();

    return (
        <Card variant='warning' style={styles.card}>
            <View accessible role='alert' style={styles.row}>
                <IconTile icon={DangerTriangleIcon} color='warning' isTinted />
                <View style={styles.texts}>
                    <Text variant='subheading'>{t('gameAccounts.reconnect.title')}</Text>
                    <Text variant='small' color='textSecondary'>
                        {message}
                    </Text>
                </View>
            </View>
            <ReconnectButton account={account} />
        </Card>
    );
}

/**
 * @param {object} props
 * @param {import('Queries/gameAccounts').GameAccount} props.account
 */
export function ReconnectButton({ account }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const { reconnect, isPending } = useReconnect(account);

    return (
        <Button
            isCompact
            icon={RefreshIcon}
            label={t('gameAccounts.reconnect.action')}
            isLoading={isPending}
            disabled={!isOnline}
            onPress={reconnect}
        />
    );
}
