import Svg, { Path } from 'react-native-svg';

export function ControllerGlyph({ size }) {
    return (
        <Svg
            fillRule='evenodd'
            strokeLinecap='round'
            strokeLinejoin='round'
            viewBox='0 0 24 24'
            width={size}
            height={size}
        >
            <Path fill='#C3A9FF' fillOpacity={0.5} d='M2 17a10 11.5 0 0 1 20 0Z' />
            <Path fill='#C3A9FF' d='M6.5 17a5.5 6.5 0 0 1 11 0Z' />
            <Path fill='none' stroke='#C3A9FF' strokeWidth={2} d='M3 20.3h10m4 0h4' />
        </Svg>
    );
}
