import { ShareIcon } from '@solar-icons/react-native/outline/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors, radii } from 'Assets/theme';
import { IconButton } from 'UI/Components';
import { Card, Gradient, Text } from 'UI/Primitives';
import { OfferGrid, ProfileBanner, TimeLeft } from 'UI/Widgets';
import { styles } from './styles';

const SCRIM_GRADIENT = {
    angle: 90,
    stops: [
        { color: colors.surfaceElevated, opacity: 1, offset: 0.38 },
        { color: colors.surfaceElevated, opacity: 0, offset: 0.75 }
    ]
};

/**
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['OfferSection']} props.section
 * @param {boolean} props.isSharing
 * @param {() => void} props.onShare
 */
export function NightMarket({ section, isSharing, onShare }) {
    const { t } = useTranslation();
    const percent = Math.max(0, ...section.offers.map(({ price }) => price?.discount_percent ?? 0));

    return (
        <>
            <Card padding={0}>
                <ProfileBanner banner='skyline' style={styles.nightMarketArt} />
                <Gradient gradient={SCRIM_GRADIENT} border='accentBorder' radius={radii.card} />
                <View style={styles.nightMarketContent}>
                    <View style={styles.fill}>
                        <Text role='heading' variant='heading'>
                            {percent > 0 ? t('store.nightMarket.upTo', { percent }) : t('store.nightMarket.title')}
                        </Text>
                        <TimeLeft endsAt={section.expires_at} labelKey='store.nightMarket.closesIn' isProminent />
                    </View>
                    <IconButton
                        variant='overArt'
                        icon={ShareIcon}
                        iconSize={20}
                        label={t('store.share.nightMarket')}
                        isLoading={isSharing}
                        onPress={onShare}
                    />
                </View>
            </Card>
            <OfferGrid offers={section.offers} isStaggered />
        </>
    );
}
