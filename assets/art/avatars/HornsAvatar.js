import { useId } from 'react';
import Svg, { Defs, LinearGradient, Stop, Path } from 'react-native-svg';

export function HornsAvatar(props) {
    const id = useId();

    return (
        <Svg fillRule='evenodd' strokeLinecap='round' strokeLinejoin='round' viewBox='0 0 64 64' {...props}>
            <Defs>
                <LinearGradient id={`${id}ground`} x1={0} x2={1} y1={0} y2={1}>
                    <Stop offset={0} stopColor='#FF9DAE' />
                    <Stop offset={1} stopColor='#8F3BD0' />
                </LinearGradient>
            </Defs>
            <Path fill={`url(#${id}ground)`} d='M0 0h64v64H0Z' />
            <Path fill='#15174A' d='M25 44h14v11H25Z' />
            <Path fill='#5D33AE' d='M9 64q2-10 15-13l8 6 8-6q13 3 15 13Z' />
            <Path fill='none' stroke='#FF9DAE' strokeWidth={1.4} d='m24 51 8 6 8-6' />
            <Path fill='#FFE9C8' d='M20 24q-10-4-7-17 4 8 13 10Zm24 0q10-4 7-17-4 8-13 10Z' />
            <Path fill='#2B1446' d='M18 30q0-16 14-16t14 16v8q0 10-14 14-14-4-14-14Z' />
            <Path fill='#E8385F' d='m18 38 14-2 14 2q0 10-14 14-14-4-14-14' />
            <Path fill='#FFFFFF' d='m22 28 8 3v2h-7Zm20 0-8 3v2h7ZM24 41h16l-2 5-2-3h-8l-2 3Z' />
        </Svg>
    );
}
