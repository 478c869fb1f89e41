import { KeyIcon } from '@solar-icons/react-native/bold/key';
import { useTranslation } from 'react-i18next';

import { useIsPasskeyAvailable, usePasskeys } from 'Queries/passkeys';
import { EmptyState, ListGroup, Screen, ScreenHeader, ScreenScrollView, StatusBanner } from 'UI/Components';
import { Text } from 'UI/Primitives';
import { AddPasskeyButton, OfflineBanner, PrivacyNote, QueryFallback } from 'UI/Widgets';
import { PasskeyRow } from './PasskeyRow';
import { styles } from './styles';

function NoPasskeysState() {
    const { t } = useTranslation();

    if (!useIsPasskeyAvailable()) {
        return (
            <EmptyState
                icon={KeyIcon}
                iconColor='textMuted'
                title={t('passkeys.unavailableTitle')}
                message={t('passkeys.unavailableMessage')}
            />
        );
    }
    return (
        <EmptyState
            icon={KeyIcon}
            iconColor='cyan'
            title={t('passkeys.emptyTitle')}
            message={t('passkeys.introduction')}
        >
            <AddPasskeyButton style={styles.firstPasskeyButton} />
            <PrivacyNote text={t('passkeys.privacy')} />
        </EmptyState>
    );
}

function PasskeyList({ passkeys }) {
    const { t } = useTranslation();
    const isAvailable = useIsPasskeyAvailable();

    return (
        <>
            <Text variant='small' color='textSecondary'>
                {t('passkeys.introduction')}
            </Text>
            <ListGroup>
                {passkeys.map((passkey) => (
                    <PasskeyRow key={passkey.id} passkey={passkey} />
                ))}
            </ListGroup>
            {isAvailable ? (
                <AddPasskeyButton variant='outline' />
            ) : (
                <StatusBanner title={t('passkeys.unavailableTitle')} message={t('passkeys.unavailableMessage')} />
            )}
        </>
    );
}

export function PasskeysScreen() {
    const { t } = useTranslation();
    const query = usePasskeys();

    return (
        <Screen>
            <ScreenHeader title={t('passkeys.title')} />
            <OfflineBanner />
            <QueryFallback query={query}>
                <ScreenScrollView contentContainerStyle={styles.content}>
                    {query.data?.length ? <PasskeyList passkeys={query.data} /> : <NoPasskeysState />}
                </ScreenScrollView>
            </QueryFallback>
        </Screen>
    );
}
