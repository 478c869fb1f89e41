import { useId } from 'react';
import Svg, { Defs, LinearGradient, Stop, Path } from 'react-native-svg';

export function FoxAvatar(props) {
    const id = useId();

    return (
        <Svg fillRule='evenodd' strokeLinecap='round' strokeLinejoin='round' viewBox='0 0 64 64' {...props}>
            <Defs>
                <LinearGradient id={`${id}ground`} x1={0} x2={1} y1={0} y2={1}>
                    <Stop offset={0} stopColor='#FFB38A' />
                    <Stop offset={1} stopColor='#F0588C' />
                </LinearGradient>
            </Defs>
            <Path fill={`url(#${id}ground)`} d='M0 0h64v64H0Z' />
            <Path fill='#15174A' d='M25 44h14v11H25Z' />
            <Path fill='#8D418C' d='M9 64q2-10 15-13l8 6 8-6q13 3 15 13Z' />
            <Path fill='none' stroke='#FFB38A' strokeWidth={1.4} d='m24 51 8 6 8-6' />
            <Path fill='#FFF5F0' d='M16 30 15 9l12 10h10L49 9l-1 21 1 8-17 15-17-15Z' />
            <Path fill='#E8385F' d='m18.5 16 5.5 5-5 4Zm27 0L40 21l5 4ZM32 22l2.5 5-2.5 5-2.5-5Z' />
            <Path fill='#2A1236' d='m20 32 9 4-2 3-5-2Zm24 0-9 4 2 3 5-2ZM29 45h6l-3 4Z' />
        </Svg>
    );
}
