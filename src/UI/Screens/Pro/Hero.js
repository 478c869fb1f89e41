import { BoltIcon } from '@solar-icons/react-native/bold/bolt';
import { CrownIcon } from '@solar-icons/react-native/bold/crown';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii } from 'Assets/theme';
import { useCurrentUser } from 'Queries/currentUser';
import { Gradient, Icon, Text } from 'UI/Primitives';
import { formatDate } from 'Utils/time';
import { styles } from './styles';

/** @param {{ isForBoost: boolean }} props */
export function Hero({ isForBoost }) {
    const { t } = useTranslation();
    const { is_pro: isPro, pro_until: proUntil } = useCurrentUser();
    const proWording = isPro ? 'member' : 'offer';
    const wording = isForBoost ? 'boost' : proWording;

    return (
        <View style={styles.hero}>
            <View style={styles.heroArt}>
                <View style={styles.outerRing} />
                <View style={styles.innerRing} />
                <View style={styles.emblem}>
                    <Gradient gradient='primary' radius={radii.sheet} />
                    <Icon icon={isForBoost ? BoltIcon : CrownIcon} size={42} color='background' />
                </View>
            </View>
            <Text role='heading' variant='display' align='center'>
                {t(`pro.hero.${wording}.title`)}
            </Text>
            <Text color='textSecondary' align='center'>
                {t(`pro.hero.${wording}.subtitle`, { date: proUntil && formatDate(proUntil) })}
            </Text>
        </View>
    );
}
