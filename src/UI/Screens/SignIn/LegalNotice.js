import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServerConfig } from 'Queries/config';
import { Text, Touchable } from 'UI/Primitives';
import { UnofficialNotice, useOpenExternalUrl } from 'UI/Widgets';
import { styles } from './styles';

function LegalLink({ label, url }) {
    const openUrl = useOpenExternalUrl();

    return (
        <Touchable role='link' style={styles.link} onPress={() => openUrl(url)}>
            <Text variant='caption' weight='semiBold' color='link'>
                {label}
            </Text>
        </Touchable>
    );
}

export function LegalNotice() {
    const { t } = useTranslation();
    const config = useServerConfig().data;

    return (
        <>
            <UnofficialNotice />
            <View style={styles.links}>
                {config ? (
                    <>
                        <Text variant='caption' color='textMuted'>
                            {t('signIn.agreement')}
                        </Text>
                        <View style={styles.linkGroup}>
                            <LegalLink label={t('signIn.terms')} url={config.terms_url} />
                            <Text variant='caption' color='textMuted'>
                                {t('signIn.and')}
                            </Text>
                            <LegalLink label={t('signIn.privacyPolicy')} url={config.privacy_url} />
                        </View>
                    </>
                ) : null}
            </View>
        </>
    );
}
