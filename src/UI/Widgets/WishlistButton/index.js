import { HeartIcon as HeartBoldIcon } from '@solar-icons/react-native/bold/heart';
import { HeartIcon } from '@solar-icons/react-native/outline/heart';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { motion } from 'Assets/theme';
import { useIsOnline } from 'Queries/connectivity';
import { useWishlistItem } from 'Queries/wishlist';
import { IconButton } from 'UI/Components';
import { formatItemLabel } from 'Utils/store';
import { useErrorToast } from '../ErrorToast';

const PULSE_STYLE = {
    animationName: { '50%': { transform: [{ scale: motion.like.scale }] } },
    animationDuration: motion.like.duration
};

/**
 * The heart that adds an item to the wishlist or removes it. In a recycled row, give it the item's id as its `key`.
 *
 * @param {object} props
 * @param {import('Queries/wishlist').CatalogItem} props.item
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 */
export function WishlistButton({ item, style }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const isMotionReduced = useReducedMotion();
    const { isWishlisted, toggleWishlisted } = useWishlistItem(item, { onError: useErrorToast() });
    const [wasPressed, setWasPressed] = useState(false);

    function handlePress() {
        setWasPressed(true);
        toggleWishlisted();
    }

    return (
        <Animated.View style={[style, isWishlisted && wasPressed && !isMotionReduced && PULSE_STYLE]}>
            <IconButton
                icon={isWishlisted ? HeartBoldIcon : HeartIcon}
                iconSize={22}
                color={isWishlisted ? 'pink' : 'textSecondary'}
                label={t(isWishlisted ? 'storeItem.removeFromWishlist' : 'storeItem.addToWishlist', {
                    item: formatItemLabel(item)
                })}
                disabled={!isOnline}
                onPress={handlePress}
            />
        </Animated.View>
    );
}
