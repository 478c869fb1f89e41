import { memo, useState } from 'react';
import { Image, View } from 'react-native';

import { AVATAR_ART } from 'Assets/art/avatars';
import { AVATAR_PRESETS } from 'Constants/profile';
import { useServices } from 'Services';
import { resolveImageUrl } from 'Utils/urls';
import { styles } from './styles';

const CORNER_RATIO = 0.3;
const ONLINE_DOT_RATIO = 0.3;
const MAX_ONLINE_DOT_SIZE = 18;

/** Returns the corner radius of an Avatar, for a ring or border drawn around it. */
export function getAvatarRadius(size) {
    return size * CORNER_RATIO;
}

/**
 * A user's uploaded photo, or their preset when there is no photo or it fails to load. Hidden from screen readers.
 *
 * @param {object} props
 * @param {{ avatar?: string, avatar_url?: string | null } | null} props.user `avatar_url` is a path on the server,
 *     or the URI of a picked file.
 * @param {number} [props.size] Points. Defaults to 40.
 * @param {boolean} [props.isOnline] Shows the online dot.
 * @param {boolean} [props.isRound]
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 */
export const Avatar = memo(function Avatar({ user, size = 40, isOnline = false, isRound = false, style }) {
    const { config } = useServices();
    const [failedUrl, setFailedUrl] = useState(null);

    const photoUrl = user?.avatar_url;
    const Preset = AVATAR_ART[user?.avatar] ?? AVATAR_ART[AVATAR_PRESETS[0]];
    const dimensions = { width: size, height: size };
    const dotSize = Math.min(Math.round(size * ONLINE_DOT_RATIO), MAX_ONLINE_DOT_SIZE);

    return (
        <View aria-hidden style={[dimensions, style]}>
            <View style={[styles.picture, { borderRadius: isRound ? size / 2 : getAvatarRadius(size) }]}>
                {photoUrl && photoUrl !== failedUrl ? (
                    <Image
                        accessibilityIgnoresInvertColors
                        source={{ uri: resolveImageUrl(photoUrl, config.apiUrl) }}
                        style={dimensions}
                        onError={() => setFailedUrl(photoUrl)}
                    />
                ) : (
                    <Preset {...dimensions} />
                )}
            </View>
            {isOnline ? <View style={[styles.onlineDot, { width: dotSize, height: dotSize }]} /> : null}
        </View>
    );
});
