import { BoxMinimalisticIcon } from '@solar-icons/react-native/bold/box-minimalistic';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { colors, radii } from 'Assets/theme';
import { useServices } from 'Services';
import { Card, Gradient, Icon, Text } from 'UI/Primitives';
import { resolveImageUrl } from 'Utils/urls';
import { Price } from '../Price';
import { TimeLeft } from '../TimeLeft';
import { styles } from './styles';

// Keeps the text legible over any art.
const SCRIM_GRADIENT = {
    angle: 90,
    stops: [
        { color: colors.background, opacity: 0.85, offset: 0 },
        { color: colors.background, opacity: 0.55, offset: 0.38 },
        { color: colors.background, opacity: 0, offset: 0.62 }
    ]
};

/**
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['BundleOffer']} props.bundleOffer
 * @param {() => void} [props.onPress]
 */
export function BundleCard({ bundleOffer, onPress }) {
    const { t } = useTranslation();
    const { config } = useServices();
    const { bundle, offers, price, expires_at: expiresAt } = bundleOffer;

    return (
        <Card padding={0} onPress={onPress}>
            {bundle.image_url ? (
                <Image
                    accessibilityIgnoresInvertColors
                    source={{ uri: resolveImageUrl(bundle.image_url, config.apiUrl) }}
                    resizeMode='cover'
                    style={styles.art}
                />
            ) : (
                <Icon icon={BoxMinimalisticIcon} size={80} color='inputBorder' style={styles.placeholder} />
            )}
            <Gradient gradient={SCRIM_GRADIENT} border='cardBorder' radius={radii.card} />
            <View style={styles.content}>
                <View>
                    <Text variant='overline' color='pink'>
                        {t('store.bundle.overline')}
                    </Text>
                    <Text variant='title' numberOfLines={2} style={styles.name}>
                        {bundle.name ?? t('store.bundle.unknownName')}
                    </Text>
                    <View style={styles.details}>
                        <Text variant='caption' color='textSecondary'>
                            {t('store.bundle.itemCount', { count: offers.length })}
                        </Text>
                        <TimeLeft endsAt={expiresAt} />
                    </View>
                </View>
                <Price price={price} variant='subheading' />
            </View>
        </Card>
    );
}
