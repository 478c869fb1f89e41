import { useLayoutEffect } from 'react';

import { Screen } from 'UI/Components';

import { ImageGallery } from './ImageGallery';
import { VideoPage } from './VideoPage';

/** Route params: `media` (a post's MediaRead list) and `initialIndex`. */
export function MediaViewerScreen({ navigation, route }) {
    const { media, initialIndex = 0 } = route.params;

    // The swipe that goes back on iOS would take the swipe to the previous image.
    useLayoutEffect(() => navigation.setOptions({ animation: 'fade', gestureEnabled: false }), [navigation]);

    return (
        <Screen hasBottomInset>
            {media[0].kind === 'video' ? (
                <VideoPage video={media[0]} />
            ) : (
                <ImageGallery images={media} initialIndex={initialIndex} onDismiss={navigation.goBack} />
            )}
        </Screen>
    );
}
