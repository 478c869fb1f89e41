import { HeartIcon as HeartBoldIcon } from '@solar-icons/react-native/bold/heart';
import { HeartIcon } from '@solar-icons/react-native/outline/heart';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { motion } from 'Assets/theme';
import { useIsOnline } from 'Queries/connectivity';
import { usePostLike } from 'Queries/posts';
import { Icon, Text, Touchable } from 'UI/Primitives';
import { formatCount } from 'Utils/numbers';
import { useErrorToast } from '../ErrorToast';
import { styles } from './styles';

const LIKE_ANIMATION_STYLE = {
    animationName: { '50%': { transform: [{ scale: motion.like.scale }] } },
    animationDuration: motion.like.duration
};

export function LikeButton({ post }) {
    const { t } = useTranslation();
    const isMotionReduced = useReducedMotion();
    const isDisabled = !useIsOnline() || post.hidden_reason !== null;
    const { isLiked, likeCount, toggleLike } = usePostLike(post, { onError: useErrorToast() });
    const [wasPressed, setWasPressed] = useState(false);
    const color = isLiked ? 'pink' : 'textSecondary';

    function handlePress() {
        setWasPressed(true);
        toggleLike();
    }

    return (
        <Touchable
            role='button'
            aria-label={t(isLiked ? 'posts.unlikeButton' : 'posts.likeButton', { count: likeCount })}
            disabled={isDisabled}
            onPress={handlePress}
            style={styles.action}
        >
            <Animated.View style={isLiked && wasPressed && !isMotionReduced && LIKE_ANIMATION_STYLE}>
                <Icon
                    icon={isLiked ? HeartBoldIcon : HeartIcon}
                    size={22}
                    color={color}
                    style={isDisabled && styles.disabledIcon}
                />
            </Animated.View>
            <Text variant='label' color={isDisabled ? 'textMuted' : color}>
                {formatCount(likeCount)}
            </Text>
        </Touchable>
    );
}
