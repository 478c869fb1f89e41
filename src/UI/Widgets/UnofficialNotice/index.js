import { InfoCircleIcon } from '@solar-icons/react-native/outline/info-circle';
import { useTranslation } from 'react-i18next';

import { radii } from 'Assets/theme';
import { useServerConfig } from 'Queries/config';
import { Card, Icon, Text } from 'UI/Primitives';
import { styles } from './styles';

/** The operator's notice. The bundled notice shows until the server has answered. */
export function UnofficialNotice() {
    const { t } = useTranslation();
    const notice = useServerConfig().data?.unofficial_notice ?? t('signIn.unofficialNotice');
    const firstSentenceLength = notice.indexOf('. ') + 1;

    return (
        <Card variant='inactive' radius={radii.row} style={styles.notice}>
            <Icon icon={InfoCircleIcon} size={22} color='link' />
            <Text variant='small' color='textSecondary' style={styles.text}>
                <Text variant='small' weight='semiBold'>
                    {notice.slice(0, firstSentenceLength)}
                </Text>
                {notice.slice(firstSentenceLength)}
            </Text>
        </Card>
    );
}
