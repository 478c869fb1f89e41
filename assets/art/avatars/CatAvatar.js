import { useId } from 'react';
import Svg, { Defs, LinearGradient, Stop, Path } from 'react-native-svg';

export function CatAvatar(props) {
    const id = useId();

    return (
        <Svg fillRule='evenodd' strokeLinecap='round' strokeLinejoin='round' viewBox='0 0 64 64' {...props}>
            <Defs>
                <LinearGradient id={`${id}ground`} x1={0} x2={1} y1={0} y2={1}>
                    <Stop offset={0} stopColor='#B9C4FF' />
                    <Stop offset={1} stopColor='#F08AD8' />
                </LinearGradient>
            </Defs>
            <Path fill={`url(#${id}ground)`} d='M0 0h64v64H0Z' />
            <Path fill='#15174A' d='M25 44h14v11H25Z' />
            <Path fill='#8D5AB2' d='M9 64q2-10 15-13l8 6 8-6q13 3 15 13Z' />
            <Path fill='none' stroke='#B9C4FF' strokeWidth={1.4} d='m24 51 8 6 8-6' />
            <Path fill='#1D1B55' d='M17 28V11l11 7h8l11-7v27q-1 12-15 13-14-1-15-13Z' />
            <Path fill='#FF9FE0' d='m20 16 5 3.5-5 3.5Zm24 0-5 3.5 5 3.5Z' />
            <Path fill='#8CF7FF' d='M22 33q4-5 8 1-5 3-8-1m20 0q-4-5-8 1 5 3 8-1' />
            <Path fill='none' stroke='#FFFFFF' strokeWidth={5} d='M14 31v8m36-8v8' />
            <Path fill='none' stroke='#FFFFFF' strokeWidth={1.8} d='M50 40q-2 7-12 6' />
        </Svg>
    );
}
