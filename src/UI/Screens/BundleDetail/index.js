import { BoxMinimalisticIcon } from '@solar-icons/react-native/bold/box-minimalistic';
import { useTranslation } from 'react-i18next';

import { useSelectedAccount } from 'Queries/gameAccounts';
import { useStore } from 'Queries/store';
import { EmptyState, Screen, ScreenHeader, ScreenScrollView, SectionTitle } from 'UI/Components';
import { BundleCard, OfferGrid, OfflineBanner, QueryFallback } from 'UI/Widgets';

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
                    <SectionTitle
                        title={t('store.bundle.contents')}
                        trailing={bundleOffer.is_sold_whole_only ? t('store.bundle.wholeOnly') : null}
                    />
                    <OfferGrid offers={bundleOffer.offers} />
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
