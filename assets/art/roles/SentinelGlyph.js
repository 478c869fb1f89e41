import Svg, { Path } from 'react-native-svg';

export function SentinelGlyph({ size }) {
    return (
        <Svg fillRule='evenodd' viewBox='0 0 24 24' width={size} height={size}>
            <Path fill='#8CDFFF' d='M4 3h4v3h2V3h4v3h2V3h4v6l-3 2.5V18H7v-6.5L4 9Zm6.6 8v4.5h2.8V11q-1.4-2-2.8 0' />
            <Path fill='#8CDFFF' fillOpacity={0.6} d='M5.5 19.2h13L20 22H4Z' />
        </Svg>
    );
}
