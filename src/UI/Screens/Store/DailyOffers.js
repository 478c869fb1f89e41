import { useNavigation } from '@react-navigation/native';
import { RefreshIcon } from '@solar-icons/react-native/outline/refresh';
import { ShareIcon } from '@solar-icons/react-native/outline/share';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button, IconButton, SectionTitle } from 'UI/Components';
import { Text } from 'UI/Primitives';
import { BundleCard, OfferGrid, TimeLeft } from 'UI/Widgets';
import { isSectionActive } from 'Utils/store';
import { styles } from './styles';

// Below this width, at the default text size, the labelled button does not fit beside the countdown.
const MIN_WIDTH_FOR_SHARE_LABEL = 350;

/**
 * The daily offers, the bundles and the accessories.
 *
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['Storefront']} props.storefront
 * @param {ReturnType<typeof import('./useManualRefresh').useManualRefresh>} props.refresh
 * @param {boolean} props.isSharing
 * @param {() => void} props.onShare
 */
export function DailyOffers({ storefront: { daily, bundles, accessories }, refresh, isSharing, onShare }) {
    const { t } = useTranslation();
    const navigation = useNavigation();

    return (
        <>
            <View style={styles.dailyHeader}>
                <View>
                    <Text role='heading' variant='section' color='textSecondary'>
                        {t('store.daily')}
                    </Text>
                    <TimeLeft endsAt={daily.expires_at} labelKey='store.resetsIn' isProminent />
                </View>
                <View style={styles.dailyActions}>
                    <IconButton
                        icon={RefreshIcon}
                        iconSize={20}
                        color='textSecondary'
                        label={t('store.refresh')}
                        isLoading={refresh.isRefreshing}
                        disabled={refresh.isDisabled}
                        onPress={refresh.refreshStore}
                    />
                    <ShareButton isLoading={isSharing} disabled={daily.offers.length === 0} onPress={onShare} />
                </View>
            </View>
            {daily.offers.length > 0 ? (
                <OfferGrid offers={daily.offers} />
            ) : (
                <Text color='textSecondary'>{t('store.noOffers')}</Text>
            )}
            {bundles.filter(isSectionActive).map((bundleOffer) => (
                <BundleCard
                    key={bundleOffer.bundle.id}
                    bundleOffer={bundleOffer}
                    onPress={() => navigation.navigate('BundleDetail', { bundleId: bundleOffer.bundle.id })}
                />
            ))}
            {accessories?.offers.length ? (
                <>
                    <SectionTitle
                        title={t('store.accessories')}
                        trailing={<TimeLeft endsAt={accessories.expires_at} />}
                    />
                    <OfferGrid
                        offers={accessories.offers}
                        columnCount={accessories.offers.length % 3 === 0 ? 3 : 2}
                        isCompact
                    />
                </>
            ) : null}
        </>
    );
}

function ShareButton(buttonProps) {
    const { t } = useTranslation();
    const { width, fontScale } = useWindowDimensions();
    const sharedProps = { icon: ShareIcon, label: t('store.share.toFeed'), ...buttonProps };

    return width / fontScale < MIN_WIDTH_FOR_SHARE_LABEL ? (
        <IconButton variant='tonal' iconSize={20} {...sharedProps} />
    ) : (
        <Button variant='outline' isCompact {...sharedProps} />
    );
}
