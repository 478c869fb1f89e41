import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStore } from 'Queries/store';
import { useWishlist } from 'Queries/wishlist';
import { Screen, ScreenScrollView } from 'UI/Components';
import { AccountNotices, OfflineBanner, QueryFallback } from 'UI/Widgets';
import { MissingStore } from './MissingStore';
import { ShareImage } from './Sharing/ShareImage';
import { ShareSheets } from './Sharing/ShareSheets';
import { useStoreSharing } from './Sharing/useStoreSharing';
import { Storefront } from './Storefront';
import { StoreSkeleton } from './StoreSkeleton';
import { styles } from './styles';
import { useManualRefresh } from './useManualRefresh';

/**
 * @param {object} props
 * @param {import('Queries/gameAccounts').GameAccount} props.account
 * @param {import('react').ReactNode} props.header
 */
export function AccountStore({ account, header }) {
    const { t } = useTranslation();
    const query = useStore(account);
    const { data: store, refetch } = query;
    const refresh = useManualRefresh(account, store);
    const sharing = useStoreSharing();
    // Loads beside the store, so that the hearts are right when the offers appear.
    useWishlist({ notifyOnChangeProps: [] });

    // A wishlist notification opens this tab after the server has fetched newer offers.
    useFocusEffect(
        useCallback(() => {
            refetch({ cancelRefetch: false });
        }, [refetch])
    );

    return (
        <View style={styles.fill}>
            {/* The image is laid out for its capture behind the screen's opaque background. */}
            {sharing.pendingContent ? (
                <ShareImage content={sharing.pendingContent} onReady={sharing.captureImage} />
            ) : null}
            <Screen>
                {header}
                <OfflineBanner savedAt={store?.fetched_at} />
                <ScreenScrollView onRefresh={refresh.handlePull}>
                    <AccountNotices expiredMessage={t('store.expiredMessage')} />
                    <QueryFallback query={query} skeleton={<StoreSkeleton />}>
                        {store?.storefront ? (
                            <Storefront store={store} refresh={refresh} sharing={sharing} onExpire={refetch} />
                        ) : (
                            <MissingStore query={query} refresh={refresh} />
                        )}
                    </QueryFallback>
                </ScreenScrollView>
            </Screen>
            <ShareSheets sharing={sharing} />
        </View>
    );
}
