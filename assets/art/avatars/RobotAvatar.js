import { useId } from 'react';
import Svg, { Defs, LinearGradient, Stop, Path, Circle, Rect } from 'react-native-svg';

export function RobotAvatar(props) {
    const id = useId();

    return (
        <Svg fillRule='evenodd' strokeLinecap='round' strokeLinejoin='round' viewBox='0 0 64 64' {...props}>
            <Defs>
                <LinearGradient id={`${id}ground`} x1={0} x2={1} y1={0} y2={1}>
                    <Stop offset={0} stopColor='#FFE29A' />
                    <Stop offset={1} stopColor='#FF8F5C' />
                </LinearGradient>
            </Defs>
            <Path fill={`url(#${id}ground)`} d='M0 0h64v64H0Z' />
            <Path fill='#15174A' d='M25 44h14v11H25Z' />
            <Path fill='#955D74' d='M9 64q2-10 15-13l8 6 8-6q13 3 15 13Z' />
            <Path fill='none' stroke='#FFE29A' strokeWidth={1.4} d='m24 51 8 6 8-6' />
            <Path fill='none' stroke='#2B2350' strokeWidth={2} d='M32 18v-7' />
            <Circle cx={32} cy={10} r={3} fill='#FFFFFF' />
            <Rect width={36} height={32} x={14} y={18} fill='#FFF8EC' rx={11} />
            <Rect width={28} height={19} x={18} y={24} fill='#211A4E' rx={8} />
            <Path fill='none' stroke='#FFD27A' strokeWidth={2.2} d='M23 35q3-6 6 0m6 0q3-6 6 0' />
        </Svg>
    );
}
