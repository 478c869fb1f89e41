import { useEffect, useRef } from 'react';
import { View } from 'react-native';

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' };

/** @param {import('Services/interfaces').VideoPlayerProps} props */
export function VideoPlayer({ uri, posterUri, isPaused = false, accessibilityLabel, style, onEnd, onError }) {
    const videoRef = useRef(null);

    useEffect(() => {
        if (isPaused) {
            videoRef.current.pause();
        } else {
            // A load failure reaches onError. When autoplay is refused, the controls still start the video.
            videoRef.current.play().catch(() => {});
        }
    }, [isPaused, uri]);

    return (
        <View style={style}>
            <video
                ref={videoRef}
                src={uri}
                poster={posterUri}
                controls
                playsInline
                aria-label={accessibilityLabel}
                style={VIDEO_STYLE}
                onEnded={onEnd}
                onError={onError}
            />
        </View>
    );
}
