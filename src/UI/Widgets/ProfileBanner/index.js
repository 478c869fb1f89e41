import { memo } from 'react';
import { View } from 'react-native';

import { BANNER_ART } from 'Assets/art/banners';
import { colors } from 'Assets/theme';
import { BANNER_PRESETS } from 'Constants/profile';
import { Gradient } from 'UI/Primitives';
import { styles } from './styles';

const FADE_GRADIENT = {
    angle: 180,
    stops: [
        { color: colors.background, opacity: 0, offset: 0.45 },
        { color: colors.background, opacity: 1, offset: 1 }
    ]
};

/**
 * A banner preset, cropped to cover its container.
 *
 * @param {object} props
 * @param {string} [props.banner] One of `BANNER_PRESETS`. Any other value draws the first.
 * @param {boolean} [props.hasFade] Fades the lower half into the background color, for text over it.
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} props.style Must give it a height.
 */
export const ProfileBanner = memo(function ProfileBanner({ banner, hasFade = false, style }) {
    const Banner = BANNER_ART[banner] ?? BANNER_ART[BANNER_PRESETS[0]];

    return (
        <View aria-hidden style={[styles.banner, style]}>
            <Banner width='100%' height='100%' preserveAspectRatio='xMidYMid slice' />
            {hasFade ? <Gradient gradient={FADE_GRADIENT} /> : null}
        </View>
    );
});
