import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useServices } from 'Services';
import { ErrorState } from 'UI/Components';

import { styles } from './styles';

export function ImagePage({ image, label, isCurrent, width, zoom }) {
    const { t } = useTranslation();
    const { config } = useServices();
    const [status, setStatus] = useState('loading');
    const zoomStyle = useAnimatedStyle(() => ({
        transform: [
            { translateX: isCurrent ? zoom.x.get() : 0 },
            { translateY: isCurrent ? zoom.y.get() : 0 },
            { scale: isCurrent ? zoom.scale.get() : 1 }
        ]
    }));
    const imageProps = {
        accessibilityIgnoresInvertColors: true,
        resizeMode: 'contain',
        style: StyleSheet.absoluteFill
    };

    return (
        <View aria-hidden={!isCurrent} style={{ width }}>
            {status === 'failed' ? (
                <ErrorState
                    title={t('media.imageFailed')}
                    message={t('media.failedMessage')}
                    onRetry={() => setStatus('loading')}
                />
            ) : (
                <Animated.View accessible role='img' aria-label={label} style={[styles.picture, zoomStyle]}>
                    {/* The feed has already cached the thumbnail. */}
                    {status === 'loading' ? (
                        <Image {...imageProps} source={{ uri: config.apiUrl + image.thumbnail_url }} />
                    ) : null}
                    <Image
                        {...imageProps}
                        source={{ uri: config.apiUrl + image.url }}
                        onLoad={() => setStatus('loaded')}
                        onError={() => setStatus('failed')}
                    />
                </Animated.View>
            )}
        </View>
    );
}
