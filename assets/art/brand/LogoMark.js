import { useId } from 'react';
import Svg, { Defs, LinearGradient, Stop, G, Path, Circle } from 'react-native-svg';

export function LogoMark(props) {
    const id = useId();

    return (
        <Svg fillRule='evenodd' viewBox='0 0 96 96' {...props}>
            <Defs>
                <LinearGradient id={`${id}fill`} x1={-36} x2={36} y1={-10} y2={10} gradientUnits='userSpaceOnUse'>
                    <Stop offset={0} stopColor='#DBA1FF' />
                    <Stop offset={0.5} stopColor='#9095FF' />
                    <Stop offset={1} stopColor='#8CF7FF' />
                </LinearGradient>
            </Defs>
            <G transform='translate(48 48) rotate(-52)'>
                <Path
                    fill={`url(#${id}fill)`}
                    d='M-41.9-3a36 36 0 0 1 71.8 0H16.8a23 23 0 0 0-45.6 0ZM41.9 3a36 36 0 0 1-71.8 0h13.1a23 23 0 0 0 45.6 0Z'
                />
            </G>
            <Circle cx={48} cy={48} r={6.5} fill='#FFFFFF' />
        </Svg>
    );
}
