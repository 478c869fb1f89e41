import { useId } from 'react';
import Svg, { Defs, LinearGradient, Stop, Path } from 'react-native-svg';

export function HoodAvatar(props) {
    const id = useId();

    return (
        <Svg fillRule='evenodd' strokeLinecap='round' strokeLinejoin='round' viewBox='0 0 64 64' {...props}>
            <Defs>
                <LinearGradient id={`${id}ground`} x1={0} x2={1} y1={0} y2={1}>
                    <Stop offset={0} stopColor='#DBA1FF' />
                    <Stop offset={1} stopColor='#7B4FE0' />
                </LinearGradient>
            </Defs>
            <Path fill={`url(#${id}ground)`} d='M0 0h64v64H0Z' />
            <Path fill='#15174A' d='M25 44h14v11H25Z' />
            <Path fill='#533DB6' d='M9 64q2-10 15-13l8 6 8-6q13 3 15 13Z' />
            <Path fill='none' stroke='#DBA1FF' strokeWidth={1.4} d='m24 51 8 6 8-6' />
            <Path fill='#2A1C6E' d='M32 8q20 10 20 36L42 56H22L12 44q0-26 20-36' />
            <Path fill='#0A0B24' d='M32 20q13 8 12 21L32 51 20 41q-1-13 12-21' />
            <Path fill='#FFC2F2' d='m23 34 7 3-1 2.5-5-1.5Zm18 0-7 3 1 2.5 5-1.5Z' />
        </Svg>
    );
}
