import { BoltIcon } from '@solar-icons/react-native/bold/bolt';
import { CrownIcon } from '@solar-icons/react-native/bold/crown';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { radii } from 'Assets/theme';
import { useCurrentUser } from 'Queries/currentUser';
import { Gradient, Icon, Text } from 'UI/Primitives';
import { formatDate } from 'Utils/time';
import { styles } from './styles';

// With less height, the emblem would push the plans or the boost offer behind the footer.
const MIN_HEIGHT_FOR_EMBLEM = 780;
const NOTICE_HEIGHT = 88;

function Emblem({ icon }) {
    return (
        <View style={styles.heroArt}>
            <View style={styles.outerRing} />
            <View style={styles.innerRing} />
            <View style={styles.emblem}>
                <Gradient gradient='primary' radius={radii.sheet} />
                <Icon icon={icon} size={42} color='background' />
            </View>
        </View>
    );
}

/** @param {{ isForBoost: boolean, hasNotice: boolean }} props */
export function Hero({ isForBoost, hasNotice }) {
    const { t } = useTranslation();
    const availableHeight = useWindowDimensions().height - (hasNotice ? NOTICE_HEIGHT : 0);
    const { is_pro: isPro, pro_until: proUntil } = useCurrentUser();
    const proWording = isPro ? 'member' : 'offer';
    const wording = isForBoost ? 'boost' : proWording;

    return (
        <View style={styles.hero}>
            {availableHeight >= MIN_HEIGHT_FOR_EMBLEM ? <Emblem icon={isForBoost ? BoltIcon : CrownIcon} /> : null}
            <Text role='heading' variant='display' align='center'>
                {t(`pro.hero.${wording}.title`)}
            </Text>
            <Text color='textSecondary' align='center'>
                {t(`pro.hero.${wording}.subtitle`, { date: proUntil && formatDate(proUntil) })}
            </Text>
        </View>
    );
}
