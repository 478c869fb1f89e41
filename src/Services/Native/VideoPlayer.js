import Video from 'react-native-video';

/** @param {import('../interfaces').VideoPlayerProps} props */
export function VideoPlayer({ uri, posterUri, isPaused = false, accessibilityLabel, style, onEnd, onError }) {
    return (
        <Video
            source={{ uri }}
            poster={posterUri ? { source: { uri: posterUri }, resizeMode: 'contain' } : undefined}
            paused={isPaused}
            controls
            resizeMode='contain'
            accessibilityLabel={accessibilityLabel}
            style={style}
            onEnd={onEnd}
            onError={onError}
        />
    );
}
