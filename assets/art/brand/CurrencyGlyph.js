import Svg, { Path } from 'react-native-svg';

export function CurrencyGlyph(props) {
    return (
        <Svg fillRule='evenodd' viewBox='0 0 16 16' {...props}>
            <Path fill='#8CF7FF' d='m8 .5 6.5 3.75v7.5L8 15.5l-6.5-3.75v-7.5Zm0 3.8L4.8 8 8 11.7 11.2 8Z' />
        </Svg>
    );
}
