import { MoonStarsIcon } from '@solar-icons/react-native/bold/moon-stars';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useReducer } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from 'UI/Components';
import { Text } from 'UI/Primitives';
import { Ad, RelativeTime } from 'UI/Widgets';
import { isSectionActive } from 'Utils/store';
import { formatLongAge } from 'Utils/time';
import { DailyOffers } from './DailyOffers';
import { FreshnessNotice } from './FreshnessNotice';
import { NightMarket } from './NightMarket';
import { StoreLinks } from './StoreLinks';

/**
 * @param {object} props
 * @param {import('Queries/store').Store} props.store Has a storefront.
 * @param {ReturnType<typeof import('./useManualRefresh').useManualRefresh>} props.refresh
 * @param {import('./Sharing/useStoreSharing').StoreSharing} props.sharing
 * @param {() => void} props.onExpire Called when the first section expires.
 */
export function Storefront({ store, refresh, sharing, onExpire }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { params } = useRoute();
    const [, forceRender] = useReducer((renderCount) => renderCount + 1, 0);
    const { storefront } = store;
    const hasNightMarket = isSectionActive(storefront.night_market);
    const kind = hasNightMarket && params?.section === 'night_market' ? 'night_market' : 'daily';
    const shareContent = { kind, offers: storefront[kind].offers, date: store.fetched_at };

    function handleExpire() {
        // Removes an ended section even when the refetch cannot succeed.
        forceRender();
        onExpire();
    }

    return (
        <>
            <FreshnessNotice store={store} canUpdate={!refresh.isDisabled} onExpire={handleExpire} />
            {hasNightMarket ? (
                <SegmentedControl
                    options={[
                        { value: 'daily', label: t('store.daily') },
                        { value: 'night_market', label: t('store.nightMarket.title'), icon: MoonStarsIcon }
                    ]}
                    value={kind}
                    onChange={(section) => navigation.setParams({ section })}
                />
            ) : null}
            {storefront[kind].offers.some(({ item }) => item.name === null) ? (
                <Text variant='small' color='textSecondary'>
                    {t('store.unknownItems')}
                </Text>
            ) : null}
            {kind === 'daily' ? (
                <DailyOffers
                    storefront={storefront}
                    refresh={refresh}
                    isSharing={Boolean(sharing.pendingContent)}
                    onShare={() => sharing.share(shareContent, 'feed')}
                />
            ) : (
                <NightMarket
                    section={storefront.night_market}
                    isSharing={Boolean(sharing.pendingContent)}
                    onShare={() => sharing.openMenu(shareContent)}
                />
            )}
            <Ad placement='store' />
            <StoreLinks onShare={() => sharing.openMenu(shareContent)} />
            <RelativeTime
                date={store.fetched_at}
                format={formatLongAge}
                formatLabel={(age) => t('store.updated', { age })}
                align='center'
            />
        </>
    );
}
