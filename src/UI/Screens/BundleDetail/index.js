import { BoxMinimalisticIcon } from '@solar-icons/react-native/bold/box-minimalistic';
import { useTranslation } from 'react-i18next';

import { useSelectedAccount } from 'Queries/gameAccounts';
import { useStore } from 'Queries/store';
import { EmptyState, Screen, ScreenHeader, ScreenScrollView, SectionTitle } from 'UI/Components';
import { BundleCard, OfferGrid, OfflineBanner, QueryFallback } from 'UI/Widgets';

const getFullPrice = ({ price }) => price?.base_amount ?? price?.amount ?? 0;

function sortByFullPrice(offers) {
    return [...offers].sort((first, second) => getFullPrice(second) - getFullPrice(first));
}

function getPriceNote({ is_sold_whole_only: isSoldWholeOnly, offers }, t) {
    if (isSoldWholeOnly) {
        return t('store.bundle.wholeOnly');
    }
    return offers.some(({ price }) => price?.base_amount) ? t('store.bundle.bundlePrices') : null;
}

/** Shows the bundle `route.params.bundleId` of the selected account's store. */
export function BundleDetailScreen({ route }) {
    const { t } = useTranslation();
    const { account } = useSelectedAccount();

    return (
        <Screen>
            <ScreenHeader title={t('store.bundle.title')} />
            <OfflineBanner />
            <ScreenScrollView>
                {account ? <Bundle account={account} bundleId={route.params.bundleId} /> : null}
            </ScreenScrollView>
        </Screen>
    );
}

function Bundle({ account, bundleId }) {
    const { t } = useTranslation();
    const query = useStore(account);
    const bundleOffer = query.data?.storefront?.bundles.find(({ bundle }) => bundle.id === bundleId);

    return (
        <QueryFallback query={query}>
            {bundleOffer ? (
                <>
                    <BundleCard bundleOffer={bundleOffer} />
                    <SectionTitle title={t('store.bundle.contents')} trailing={getPriceNote(bundleOffer, t)} />
                    <OfferGrid offers={sortByFullPrice(bundleOffer.offers)} />
                </>
            ) : (
                <EmptyState
                    icon={BoxMinimalisticIcon}
                    title={t('store.bundle.goneTitle')}
                    message={t('store.bundle.goneMessage')}
                />
            )}
        </QueryFallback>
    );
}
