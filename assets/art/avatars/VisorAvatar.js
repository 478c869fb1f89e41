import { useId } from 'react';
import Svg, { Defs, LinearGradient, Stop, Path } from 'react-native-svg';

export function VisorAvatar(props) {
    const id = useId();

    return (
        <Svg fillRule='evenodd' strokeLinecap='round' strokeLinejoin='round' viewBox='0 0 64 64' {...props}>
            <Defs>
                <LinearGradient id={`${id}ground`} x1={0} x2={1} y1={0} y2={1}>
                    <Stop offset={0} stopColor='#8CF7FF' />
                    <Stop offset={1} stopColor='#7A7FFF' />
                </LinearGradient>
            </Defs>
            <Path fill={`url(#${id}ground)`} d='M0 0h64v64H0Z' />
            <Path fill='#15174A' d='M25 44h14v11H25Z' />
            <Path fill='#5255C6' d='M9 64q2-10 15-13l8 6 8-6q13 3 15 13Z' />
            <Path fill='none' stroke='#8CF7FF' strokeWidth={1.4} d='m24 51 8 6 8-6' />
            <Path fill='#F2F2FA' d='M18 30q0-16 14-16t14 16v8q0 10-14 14-14-4-14-14Z' />
            <Path fill='#C6C9EE' d='M32 14q14 0 14 16v8q0 10-14 14Z' />
            <Path fill='#15174A' d='M20 28h24v6l-7 5H27l-7-5Z' />
            <Path fill='none' stroke='#8CF7FF' strokeWidth={2.2} d='M25 32h14' />
            <Path fill='#4A4FC0' d='M14 28h4v11h-4Zm32 0h4v11h-4ZM30 13h4v10h-4Z' />
        </Svg>
    );
}
