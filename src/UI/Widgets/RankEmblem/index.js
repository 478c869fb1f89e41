import { memo } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';

import { RANK_ART } from 'Assets/art/ranks';
import { getDivision, getRank } from 'Utils/ranks';

// Moves the emblem up to leave room for the pips.
const DIVISION_VIEW_BOX = '0 5.5 72 72';
const PIP_PATHS = [24, 36, 48].map((x) => `M${x} 67l5 5-5 5-5-5Z`);
const EMPTY_PIP = { fill: '#9DA2C9', fillOpacity: 0.28 };

/**
 * The emblem of a tier's rank. Hidden from screen readers: show or label `formatTier(tier)` beside it.
 * `getRank(tier).color` is the matching tint for a Glow.
 *
 * @param {object} props
 * @param {number | null} [props.tier] 0 to 27. Anything else draws Unranked.
 * @param {number} [props.size] Points. Defaults to 40.
 * @param {boolean} [props.hasPips] Shows the division under the emblem. Defaults to true; pass false for inline sizes.
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 */
export const RankEmblem = memo(function RankEmblem({ tier, size = 40, hasPips = true, style }) {
    const rank = getRank(tier);
    const division = getDivision(tier);
    const Emblem = RANK_ART[rank.id];
    const dimensions = { width: size, height: size };

    return (
        <View aria-hidden style={[dimensions, style]}>
            {hasPips && division !== null ? (
                <Emblem {...dimensions} viewBox={DIVISION_VIEW_BOX}>
                    {PIP_PATHS.map((path, index) => (
                        <Path key={path} d={path} {...(index < division ? { fill: rank.color } : EMPTY_PIP)} />
                    ))}
                </Emblem>
            ) : (
                <Emblem {...dimensions} />
            )}
        </View>
    );
});
