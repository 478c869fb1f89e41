import { useId } from 'react';
import Svg, { Defs, LinearGradient, Stop, Path } from 'react-native-svg';

export function KnightAvatar(props) {
    const id = useId();

    return (
        <Svg fillRule='evenodd' strokeLinecap='round' strokeLinejoin='round' viewBox='0 0 64 64' {...props}>
            <Defs>
                <LinearGradient id={`${id}ground`} x1={0} x2={1} y1={0} y2={1}>
                    <Stop offset={0} stopColor='#7FD0FF' />
                    <Stop offset={1} stopColor='#3D49C8' />
                </LinearGradient>
            </Defs>
            <Path fill={`url(#${id}ground)`} d='M0 0h64v64H0Z' />
            <Path fill='#15174A' d='M25 44h14v11H25Z' />
            <Path fill='#343AAA' d='M9 64q2-10 15-13l8 6 8-6q13 3 15 13Z' />
            <Path fill='none' stroke='#7FD0FF' strokeWidth={1.4} d='m24 51 8 6 8-6' />
            <Path fill='#FFD27A' d='M29 15q1-11 15-8-7 3-8 9Z' />
            <Path fill='#DDE4F7' d='M18 30q0-16 14-16t14 16v8q0 10-14 14-14-4-14-14Z' />
            <Path fill='#A3B0D8' d='M32 14q14 0 14 16v8q0 10-14 14Z' />
            <Path fill='#12154F' d='M21 28h22v5h-8v13h-6V33h-8Z' />
        </Svg>
    );
}
