import Svg, { G, Path } from 'react-native-svg';

export function DuelistGlyph({ size }) {
    return (
        <Svg
            fillRule='evenodd'
            strokeLinecap='round'
            strokeLinejoin='round'
            viewBox='0 0 24 24'
            width={size}
            height={size}
        >
            <G opacity={0.6} transform='translate(24 0) scale(-1 1)'>
                <Path fill='#FF9DAE' d='m21.5 2.5-1 5-10 9.5L7 13.5l9.5-10Z' />
                <Path fill='none' stroke='#FF9DAE' strokeWidth={2} d='m5 13.5 5.5 5.5m-3-2.5-4 4' />
            </G>
            <Path fill='#FF9DAE' d='m21.5 2.5-1 5-10 9.5L7 13.5l9.5-10Z' />
            <Path fill='none' stroke='#FF9DAE' strokeWidth={2} d='m5 13.5 5.5 5.5m-3-2.5-4 4' />
        </Svg>
    );
}
