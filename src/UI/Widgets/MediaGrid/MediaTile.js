import { PlayIcon } from '@solar-icons/react-native/bold/play';
import { GalleryIcon } from '@solar-icons/react-native/outline/gallery';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { MAX_FONT_SCALE } from 'Assets/theme';
import { useIsOnline } from 'Queries/connectivity';
import { useServices } from 'Services';
import { Gradient, Icon, Text, Touchable } from 'UI/Primitives';
import { formatMinutesAndSeconds } from 'Utils/time';

import { PLAY_BUTTON_SIZE, styles } from './styles';

function TileImage({ uri, hasPlaceholderIcon }) {
    const isOnline = useIsOnline();
    const [failedAttempt, setFailedAttempt] = useState(null);
    // A change of connectivity makes a new attempt, so an image that failed offline loads again.
    const attempt = `${uri} ${isOnline}`;

    if (failedAttempt === attempt) {
        return hasPlaceholderIcon ? <Icon icon={GalleryIcon} size={28} color='textMuted' /> : null;
    }
    return (
        <Image
            accessibilityIgnoresInvertColors
            source={{ uri }}
            style={StyleSheet.absoluteFill}
            onError={() => setFailedAttempt(attempt)}
        />
    );
}

export function MediaTile({ item, position, total, onPress }) {
    const { t } = useTranslation();
    const { config } = useServices();
    const isMotionReduced = useReducedMotion();
    const isVideo = item.kind === 'video';
    const isPlaying = item.is_animated && total === 1 && !isMotionReduced;
    const duration = isVideo && formatMinutesAndSeconds(Math.round(item.duration_seconds));
    const badge = duration || (item.is_animated && t('media.animationBadge'));
    const label = isVideo
        ? t('media.playVideo', { duration })
        : t(item.is_animated ? 'media.animation' : 'media.image', { position, total });

    return (
        <Touchable role='button' aria-label={label} hasScale={false} onPress={onPress} style={styles.tile}>
            <TileImage
                uri={config.apiUrl + (isPlaying ? item.url : item.thumbnail_url)}
                hasPlaceholderIcon={!isVideo}
            />
            {isVideo ? (
                <View style={styles.playButton}>
                    <Gradient border='accentBorder' radius={PLAY_BUTTON_SIZE / 2} />
                    <Icon icon={PlayIcon} size={22} style={styles.playIcon} />
                </View>
            ) : null}
            {badge ? (
                <View style={styles.badge}>
                    <Text variant='caption' weight='semiBold' maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
                        {badge}
                    </Text>
                </View>
            ) : null}
        </Touchable>
    );
}
