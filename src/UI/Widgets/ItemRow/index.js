import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DEFAULT_OFFER_TINT, radii, withOpacity } from 'Assets/theme';
import { ListRow } from 'UI/Components';
import { Card, Text } from 'UI/Primitives';
import { formatItemName, formatItemType } from 'Utils/store';
import { formatDay } from 'Utils/time';
import { ItemImage } from '../ItemImage';
import { WishlistButton } from '../WishlistButton';
import { styles } from './styles';

const IMAGE_HEIGHT = 40;
const TILE_OPACITY = 0.16;

/**
 * An item with its heart, for a `ListGroup`.
 *
 * @param {object} props
 * @param {import('Queries/wishlist').CatalogItem} props.item
 * @param {import('react').ReactNode} [props.detail] Shown after the item's type.
 */
export function ItemRow({ item, detail }) {
    const backgroundColor = withOpacity(item.accent_color ?? DEFAULT_OFFER_TINT, TILE_OPACITY);

    return (
        <ListRow
            title={formatItemName(item)}
            subtitle={
                <View style={styles.details}>
                    <Text variant='small' color='textSecondary'>
                        {formatItemType(item)}
                    </Text>
                    {detail}
                </View>
            }
            leading={
                <View style={[styles.tile, { backgroundColor }]}>
                    <ItemImage item={item} height={IMAGE_HEIGHT} />
                </View>
            }
            trailing={<WishlistButton key={item.id} item={item} />}
            style={styles.row}
        />
    );
}

/**
 * A catalog or wishlist entry, with its latest appearance in the selected account's store.
 *
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['StoreItemRead']} props.entry
 */
export function ItemCard({ entry: { item, appearance } }) {
    return (
        <Card variant={appearance?.is_offered_now ? 'accent' : 'default'} radius={radii.row} padding={0}>
            <ItemRow item={item} detail={appearance ? <Appearance appearance={appearance} /> : null} />
        </Card>
    );
}

function Appearance({ appearance }) {
    const { t } = useTranslation();

    return (
        <Text variant='caption' color={appearance.is_offered_now ? 'cyan' : 'textMuted'}>
            {appearance.is_offered_now
                ? t('storeItem.offeredNow')
                : t('storeItem.lastSeen', { day: formatDay(appearance.last_seen_at) })}
        </Text>
    );
}
