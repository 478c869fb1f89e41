// The string build is 176 KB for all flags, and its SVGs have no ids that could collide.
import * as FLAG_SOURCES from 'country-flag-icons/string/3x2';
import { memo } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { getCountryName } from 'Utils/countries';
import { styles } from './styles';

const ASPECT_RATIO = 3 / 2;

/**
 * A country's flag, labelled with the country's name. Draws nothing for an unknown code.
 *
 * @param {object} props
 * @param {string | null} [props.country] ISO 3166 alpha-2, upper case.
 * @param {number} [props.width] Points. Defaults to 18.
 */
export const Flag = memo(function Flag({ country, width = 18 }) {
    const source = FLAG_SOURCES[country];
    if (!source) {
        return null;
    }
    const dimensions = { width, height: Math.round(width / ASPECT_RATIO) };

    return (
        <View accessible role='img' aria-label={getCountryName(country)} style={[styles.flag, dimensions]}>
            <SvgXml xml={source} {...dimensions} preserveAspectRatio='none' />
        </View>
    );
});
