import { useNavigation } from '@react-navigation/native';
import { CrownStarIcon } from '@solar-icons/react-native/bold/crown-star';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from 'Queries/currentUser';
import { Badge, ListGroup, ListRow } from 'UI/Components';
import { formatDate } from 'Utils/time';

export function ProCard() {
    const { t } = useTranslation();
    const { navigate } = useNavigation();
    const { is_pro: isPro, pro_until: proUntil } = useCurrentUser();

    return (
        <ListGroup variant='accent'>
            <ListRow
                icon={CrownStarIcon}
                iconColor='pink'
                title={t('settings.pro.title')}
                subtitle={isPro ? t('settings.pro.active', { date: formatDate(proUntil) }) : t('settings.pro.inactive')}
                trailing={isPro ? <Badge label={t('settings.pro.badge')} /> : null}
                onPress={() => navigate('Pro')}
            />
        </ListGroup>
    );
}
