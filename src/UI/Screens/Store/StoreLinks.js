import { useNavigation } from '@react-navigation/native';
import { GalleryIcon } from '@solar-icons/react-native/bold/gallery';
import { HeartIcon } from '@solar-icons/react-native/bold/heart';
import { HistoryIcon } from '@solar-icons/react-native/bold/history';
import { useTranslation } from 'react-i18next';

import { useWishlist } from 'Queries/wishlist';
import { ListGroup, ListRow, SectionTitle } from 'UI/Components';

/**
 * @param {object} props
 * @param {() => void} props.onShare
 */
export function StoreLinks({ onShare }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const wishlistSize = useWishlist().data?.items.length;

    return (
        <>
            <SectionTitle title={t('store.links.heading')} />
            <ListGroup>
                <ListRow
                    icon={HeartIcon}
                    iconColor='pink'
                    title={t('wishlist.title')}
                    subtitle={t('store.links.wishlistText')}
                    trailing={wishlistSize || null}
                    onPress={() => navigation.navigate('Wishlist')}
                />
                <ListRow
                    icon={HistoryIcon}
                    title={t('store.history.title')}
                    subtitle={t('store.links.historyText')}
                    onPress={() => navigation.navigate('StoreHistory')}
                />
                <ListRow
                    icon={GalleryIcon}
                    iconColor='cyan'
                    title={t('store.share.title')}
                    subtitle={t('store.links.shareText')}
                    onPress={onShare}
                />
            </ListGroup>
        </>
    );
}
