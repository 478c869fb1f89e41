import Svg, { Path } from 'react-native-svg';

export function MicrophoneOffIcon({ size, color, ...svgProps }) {
    return (
        <Svg width={size} height={size} viewBox='0 0 24 24' {...svgProps}>
            <Path
                d='M9 4a5 5 0 0 1 8 4v3q0 .9-.3 1.7M14.6 15.3A5 5 0 0 1 7 11V7.5M14 8h3M20 10v1a8 8 0 0 1-1.1 4M4 10v1a8 8 0 0 0 12.7 6.5M12 19v3M2.5 3l18.5 19'
                fill='none'
                stroke={color}
                strokeWidth={1.5}
                strokeLinecap='round'
            />
        </Svg>
    );
}
