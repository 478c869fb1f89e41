import { useState } from 'react';
import { Image, View } from 'react-native';

import { useApi } from 'Api/ApiContext';
import { BANNER_PRESETS } from 'Constants/profile';
import { resolveImageUrl } from 'Utils/urls';
import { ProfileBanner } from '../ProfileBanner';
import { styles } from './styles';

/** Returns the same preset for the same map. */
function getFallbackBanner(name) {
    const codeSum = [...(name ?? '')].reduce((sum, character) => sum + character.codePointAt(0), 0);
    return BANNER_PRESETS[codeSum % BANNER_PRESETS.length];
}

/**
 * A map's picture, cropped to cover its container, or the app's own art without one. Hidden from screen readers.
 *
 * @param {object} props
 * @param {string | null} props.name
 * @param {string | null} props.imageUrl Absolute, or relative to the API.
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} props.style Must give it a size.
 */
export function MapImage({ name, imageUrl, style }) {
    const { baseUrl } = useApi();
    const [failedUrl, setFailedUrl] = useState(null);

    return (
        <View aria-hidden style={[styles.container, style]}>
            {imageUrl && imageUrl !== failedUrl ? (
                <Image
                    accessibilityIgnoresInvertColors
                    source={{ uri: resolveImageUrl(imageUrl, baseUrl) }}
                    style={styles.image}
                    onError={() => setFailedUrl(imageUrl)}
                />
            ) : (
                <ProfileBanner banner={getFallbackBanner(name)} style={styles.image} />
            )}
        </View>
    );
}
