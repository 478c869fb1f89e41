import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useServices } from 'Services';
import { ScreenHeader } from 'UI/Components';
import { Touchable } from 'UI/Primitives';

import { ImagePage } from './ImagePage';
import { styles } from './styles';
import { useGalleryGestures } from './useGalleryGestures';

export function ImageGallery({ images, initialIndex, onDismiss }) {
    const { t } = useTranslation();
    const { config } = useServices();
    const [stage, setStage] = useState(null);
    const { index, showImage, gesture, stripStyle, zoom } = useGalleryGestures({
        images,
        initialIndex,
        stage,
        onDismiss
    });
    const total = images.length;
    const getLabel = (imageIndex) => t('media.image', { position: imageIndex + 1, total });

    return (
        <>
            <ScreenHeader
                backButton='close'
                title={total > 1 ? t('media.position', { position: index + 1, total }) : ''}
            />
            <GestureDetector gesture={gesture}>
                <View
                    testID='gallery'
                    style={styles.stage}
                    onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
                >
                    {stage ? (
                        <Animated.View style={[styles.strip, stripStyle]}>
                            {images.map((image, imageIndex) => (
                                <ImagePage
                                    key={image.key}
                                    image={image}
                                    label={getLabel(imageIndex)}
                                    isCurrent={imageIndex === index}
                                    width={stage.width}
                                    zoom={zoom}
                                />
                            ))}
                        </Animated.View>
                    ) : null}
                </View>
            </GestureDetector>
            {total > 1 ? (
                <View role='tablist' style={styles.thumbnails}>
                    {images.map((image, imageIndex) => (
                        <Touchable
                            key={image.key}
                            role='tab'
                            aria-label={getLabel(imageIndex)}
                            aria-selected={imageIndex === index}
                            onPress={() => showImage(imageIndex)}
                            style={[styles.thumbnail, imageIndex === index && styles.selectedThumbnail]}
                        >
                            <Image
                                accessibilityIgnoresInvertColors
                                source={{ uri: config.apiUrl + image.thumbnail_url }}
                                style={[styles.thumbnailImage, imageIndex !== index && styles.idleThumbnailImage]}
                            />
                        </Touchable>
                    ))}
                </View>
            ) : null}
        </>
    );
}
