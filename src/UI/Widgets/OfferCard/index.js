import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DEFAULT_OFFER_TINT } from 'Assets/theme';
import { Badge } from 'UI/Components';
import { Card, Text } from 'UI/Primitives';
import { formatItemName, formatItemType, getBadgePercent } from 'Utils/store';
import { ItemImage } from '../ItemImage';
import { Price } from '../Price';
import { WishlistButton } from '../WishlistButton';
import { styles } from './styles';

const IMAGE_HEIGHT = 68;
const COMPACT_IMAGE_HEIGHT = 50;

/**
 * @param {object} props
 * @param {import('Queries/store').Offer} props.offer
 * @param {boolean} [props.isCompact] For a row of three.
 * @param {boolean} [props.hasBadgeSpace] Moves the art below the position of the discount badge.
 * @param {boolean} [props.hasWishlistButton] Defaults to true.
 * @param {() => void} [props.onImageLoadEnd]
 */
export function OfferCard({
    offer,
    isCompact = false,
    hasBadgeSpace = false,
    hasWishlistButton = true,
    onImageLoadEnd
}) {
    const { t } = useTranslation();
    const { item, price, quantity } = offer;
    const percent = getBadgePercent(price);
    const name = formatItemName(item);

    return (
        <Card
            tint={item.type === 'skin' ? (item.accent_color ?? DEFAULT_OFFER_TINT) : undefined}
            style={[styles.card, isCompact && styles.compactCard]}
        >
            <View style={[styles.art, hasBadgeSpace && styles.artUnderBadge]}>
                <ItemImage
                    item={item}
                    height={isCompact ? COMPACT_IMAGE_HEIGHT : IMAGE_HEIGHT}
                    onLoadEnd={onImageLoadEnd}
                />
            </View>
            <View accessible style={styles.texts}>
                <Text variant={isCompact ? 'label' : 'strong'} numberOfLines={2}>
                    {quantity > 1 ? t('storeItem.quantity', { name, quantity }) : name}
                </Text>
                <View style={styles.details}>
                    <Text variant='caption' color='textSecondary'>
                        {(percent && item.weapon_name) || formatItemType(item)}
                    </Text>
                    <Price price={price} variant={isCompact ? 'label' : 'strong'} />
                </View>
            </View>
            {percent ? <Badge isLarge label={t('storeItem.discount', { percent })} style={styles.badge} /> : null}
            {hasWishlistButton ? (
                <WishlistButton item={item} style={[styles.heart, isCompact && styles.compactHeart]} />
            ) : null}
        </Card>
    );
}
