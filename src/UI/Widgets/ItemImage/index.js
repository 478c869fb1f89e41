import { BoxMinimalisticIcon } from '@solar-icons/react-native/bold/box-minimalistic';
import { GalleryIcon } from '@solar-icons/react-native/bold/gallery';
import { MedalStarIcon } from '@solar-icons/react-native/bold/medal-star';
import { StickerSmileCircleIcon } from '@solar-icons/react-native/bold/sticker-smile-circle';
import { TargetIcon } from '@solar-icons/react-native/bold/target';
import { TextSquareIcon } from '@solar-icons/react-native/bold/text-square';
import { useState } from 'react';
import { Image, View } from 'react-native';

import { useServices } from 'Services';
import { Icon } from 'UI/Primitives';
import { resolveImageUrl } from 'Utils/urls';
import { styles } from './styles';

const PLACEHOLDER_ICONS = {
    skin: TargetIcon,
    charm: MedalStarIcon,
    spray: StickerSmileCircleIcon,
    card: GalleryIcon,
    title: TextSquareIcon
};

/**
 * An item's art, or a placeholder when it has none or the download fails. Hidden from screen readers.
 *
 * @param {object} props
 * @param {import('Queries/wishlist').CatalogItem} props.item
 * @param {number} props.height Points.
 * @param {() => void} [props.onLoadEnd] Called when the download succeeds or fails.
 */
export function ItemImage({ item, height, onLoadEnd }) {
    const { config } = useServices();
    const [failedUrl, setFailedUrl] = useState(null);
    const hasImage = Boolean(item.image_url) && item.image_url !== failedUrl;

    return (
        <View aria-hidden style={[styles.frame, { height }]}>
            {hasImage ? (
                <Image
                    accessibilityIgnoresInvertColors
                    source={{ uri: resolveImageUrl(item.image_url, config.apiUrl) }}
                    resizeMode='contain'
                    // Android's fade would show in a captured image.
                    fadeDuration={0}
                    onError={() => setFailedUrl(item.image_url)}
                    onLoadEnd={onLoadEnd}
                    style={[styles.image, item.type === 'skin' && styles.weapon]}
                />
            ) : (
                <Icon
                    icon={PLACEHOLDER_ICONS[item.type] ?? BoxMinimalisticIcon}
                    size={Math.round(height * 0.6)}
                    color='inputBorder'
                />
            )}
        </View>
    );
}
