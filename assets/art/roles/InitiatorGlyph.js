import Svg, { Circle, Path } from 'react-native-svg';

export function InitiatorGlyph({ size }) {
    return (
        <Svg
            fillRule='evenodd'
            strokeLinecap='round'
            strokeLinejoin='round'
            viewBox='0 0 24 24'
            width={size}
            height={size}
        >
            <Circle cx={12} cy={12} r={9.5} fill='none' stroke='#7DF0C4' strokeOpacity={0.6} strokeWidth={2} />
            <Path fill='#7DF0C4' d='M12 12V1.5a10.5 10.5 0 0 1 9.9 7Z' />
            <Path fill='none' stroke='#7DF0C4' strokeWidth={1.8} d='M12 7a5 5 0 1 0 4.7 3.3' />
            <Circle cx={12} cy={12} r={2} fill='#7DF0C4' />
        </Svg>
    );
}
