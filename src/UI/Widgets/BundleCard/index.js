import { BoxMinimalisticIcon } from '@solar-icons/react-native/bold/box-minimalistic';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions, View } from 'react-native';

import { colors, radii, spacing } from 'Assets/theme';
import { useServices } from 'Services';
import { Card, Gradient, Icon, Text } from 'UI/Primitives';
import { resolveImageUrl } from 'Utils/urls';
import { Price } from '../Price';
import { TimeLeft } from '../TimeLeft';
import { MAX_TEXT_FRACTION, styles } from './styles';

/** Points from the card's left edge to the end of its details line, at the default text size. */
const TEXT_WIDTH = 150;
const SCRIM_FADE_FRACTION = 0.2;

/** Keeps the text legible over any art. `textFraction` is the part of the card's width that the text covers. */
function createScrim(textFraction) {
    const stops = [
        { color: colors.background, opacity: 0.9, offset: 0 },
        { color: colors.background, opacity: 0.8, offset: textFraction },
        { color: colors.background, opacity: 0, offset: textFraction + SCRIM_FADE_FRACTION }
    ];
    return { angle: 90, stops };
}

/**
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['BundleOffer']} props.bundleOffer
 * @param {() => void} [props.onPress]
 */
export function BundleCard({ bundleOffer, onPress }) {
    const { t } = useTranslation();
    const { config } = useServices();
    const { bundle, offers, price, expires_at: expiresAt } = bundleOffer;
    const { width, fontScale } = useWindowDimensions();
    const textFraction = Math.min((TEXT_WIDTH * fontScale) / (width - 2 * spacing.gutter), MAX_TEXT_FRACTION);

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
            <Gradient gradient={createScrim(textFraction)} border='cardBorder' radius={radii.card} />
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
