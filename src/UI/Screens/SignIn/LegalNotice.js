import { InfoCircleIcon } from '@solar-icons/react-native/outline/info-circle';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { radii } from 'Assets/theme';
import { useServerConfig } from 'Queries/config';
import { Card, Icon, Text, Touchable } from 'UI/Primitives';
import { useErrorToast } from 'UI/Widgets';
import { styles } from './styles';

function LegalLink({ label, url }) {
    const showError = useErrorToast();

    return (
        <Touchable role='link' style={styles.link} onPress={() => Linking.openURL(url).catch(showError)}>
            <Text variant='caption' weight='semiBold' color='link'>
                {label}
            </Text>
        </Touchable>
    );
}

/** The operator's notice and legal links. The bundled notice shows until the server has answered. */
export function LegalNotice() {
    const { t } = useTranslation();
    const config = useServerConfig().data;
    const notice = config?.unofficial_notice ?? t('signIn.unofficialNotice');
    const firstSentenceLength = notice.indexOf('. ') + 1;

    return (
        <>
            <Card variant='inactive' radius={radii.row} style={styles.notice}>
                <Icon icon={InfoCircleIcon} size={22} color='link' />
                <Text variant='small' color='textSecondary' style={styles.noticeText}>
                    <Text variant='small' weight='semiBold'>
                        {notice.slice(0, firstSentenceLength)}
                    </Text>
                    {notice.slice(firstSentenceLength)}
                </Text>
            </Card>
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
