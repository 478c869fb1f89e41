import { format } from 'date-fns/format';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LogoMark } from 'Assets/art/brand';
import { Glow, Text } from 'UI/Primitives';
import { OfferGrid } from 'UI/Widgets';
import { styles } from './styles';

// After this long, the image is captured without the art that is still downloading.
const IMAGE_LOAD_TIMEOUT_MS = 5000;
// Gradients draw again after their first layout.
const DRAW_DELAY_MS = 100;

/**
 * The picture of a store that is shared. It never shows the game name or tag.
 *
 * @param {object} props
 * @param {import('./useStoreSharing').ShareContent} props.content
 * @param {(viewRef: import('react').RefObject) => void} props.onReady Called once, when the view can be captured.
 */
export function ShareImage({ content: { kind, offers, date }, onReady }) {
    const { t } = useTranslation();
    const viewRef = useRef(null);
    const wasReportedRef = useRef(false);
    const [loadedCount, setLoadedCount] = useState(0);
    const handleImageLoadEnd = useCallback(() => setLoadedCount((count) => count + 1), []);
    const hasLoaded = loadedCount >= offers.filter(({ item }) => item.image_url).length;

    const reportReady = useEffectEvent(() => {
        if (!wasReportedRef.current) {
            wasReportedRef.current = true;
            onReady(viewRef);
        }
    });
    useEffect(() => {
        const timer = setTimeout(() => reportReady(), hasLoaded ? DRAW_DELAY_MS : IMAGE_LOAD_TIMEOUT_MS);
        return () => clearTimeout(timer);
    }, [hasLoaded]);

    return (
        <View ref={viewRef} aria-hidden collapsable={false} testID='store-share-image' style={styles.image}>
            <Glow size={520} x={0} y={0} />
            <Glow size={480} x='100%' y='100%' color='pink' opacity={0.18} />
            <View style={styles.header}>
                <View style={styles.titles}>
                    <Text variant='overline' color='cyan'>
                        {format(date, 'd MMMM yyyy')}
                    </Text>
                    <Text variant='title'>
                        {t(kind === 'daily' ? 'store.share.dailyHeading' : 'store.share.nightMarketHeading')}
                    </Text>
                </View>
                <LogoMark width={26} height={26} />
                <Text variant='strong'>{t('store.share.brand')}</Text>
            </View>
            <OfferGrid offers={offers} hasWishlistButton={false} onImageLoadEnd={handleImageLoadEnd} />
        </View>
    );
}
