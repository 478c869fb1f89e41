import { CheckCircleIcon } from '@solar-icons/react-native/bold/check-circle';
import { ForbiddenCircleIcon } from '@solar-icons/react-native/bold/forbidden-circle';
import { LayersIcon } from '@solar-icons/react-native/bold/layers';
import { VideocameraIcon } from '@solar-icons/react-native/bold/videocamera';
import { useTranslation } from 'react-i18next';

import { spacing } from 'Assets/theme';
import { useCurrentUser } from 'Queries/currentUser';
import { ListRow } from 'UI/Components';
import { Card, Icon } from 'UI/Primitives';
import { styles } from './styles';

const BENEFITS = [
    { name: 'ads', icon: ForbiddenCircleIcon, color: 'pink' },
    { name: 'accounts', icon: LayersIcon, color: 'link' },
    { name: 'video', icon: VideocameraIcon, color: 'cyan' }
];

/** @param {{ reason?: string }} props The benefit named by `reason` is listed first. */
export function Benefits({ reason }) {
    const { t } = useTranslation();
    const isPro = useCurrentUser().is_pro;
    const benefits = [
        ...BENEFITS.filter(({ name }) => name === reason),
        ...BENEFITS.filter(({ name }) => name !== reason)
    ];

    return (
        <Card padding={spacing.sm}>
            {benefits.map(({ name, icon, color }) => (
                <ListRow
                    key={name}
                    accessible
                    icon={icon}
                    iconColor={color}
                    title={t(`pro.benefits.${name}.title`)}
                    subtitle={t(`pro.benefits.${name}.subtitle`)}
                    trailing={isPro ? <Icon icon={CheckCircleIcon} size={22} color='success' /> : null}
                    style={styles.benefit}
                />
            ))}
        </Card>
    );
}
