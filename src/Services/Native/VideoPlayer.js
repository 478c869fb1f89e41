import Video from 'react-native-video';

import { isAudioSessionActive } from './audioSession';

/** @param {import('../interfaces').VideoPlayerProps} props */
export function VideoPlayer({ uri, posterUri, isPaused = false, accessibilityLabel, style, onEnd, onError }) {
    // An audible player takes the audio focus from a voice call, and deactivates the iOS audio session when it unmounts.
    const isInCall = isAudioSessionActive();

    return (
        <Video
            source={{ uri }}
            poster={posterUri ? { source: { uri: posterUri }, resizeMode: 'contain' } : undefined}
            paused={isPaused}
            muted={isInCall}
            disableFocus={isInCall}
            controls
            resizeMode='contain'
            accessibilityLabel={accessibilityLabel}
            style={style}
            onEnd={onEnd}
            onError={onError}
        />
    );
}
