import { useId } from 'react';
import Svg, { Defs, LinearGradient, Stop, Path, Circle } from 'react-native-svg';

export function GogglesAvatar(props) {
    const id = useId();

    return (
        <Svg fillRule='evenodd' strokeLinecap='round' strokeLinejoin='round' viewBox='0 0 64 64' {...props}>
            <Defs>
                <LinearGradient id={`${id}ground`} x1={0} x2={1} y1={0} y2={1}>
                    <Stop offset={0} stopColor='#9DF5C8' />
                    <Stop offset={1} stopColor='#1FA7B8' />
                </LinearGradient>
            </Defs>
            <Path fill={`url(#${id}ground)`} d='M0 0h64v64H0Z' />
            <Path fill='#15174A' d='M25 44h14v11H25Z' />
            <Path fill='#2569A2' d='M9 64q2-10 15-13l8 6 8-6q13 3 15 13Z' />
            <Path fill='none' stroke='#9DF5C8' strokeWidth={1.4} d='m24 51 8 6 8-6' />
            <Path fill='#1B3A4F' d='M18 30q0-16 14-16t14 16v8q0 10-14 14-14-4-14-14Z' />
            <Path fill='#2F6470' d='M15 29q0-18 17-18t17 18Z' />
            <Circle cx={25} cy={33} r={6.5} fill='#0A0B24' />
            <Circle cx={39} cy={33} r={6.5} fill='#0A0B24' />
            <Circle cx={25} cy={33} r={4} fill='#D6FF7A' />
            <Circle cx={39} cy={33} r={4} fill='#D6FF7A' />
            <Path fill='none' stroke='#7FC9C4' strokeWidth={1.6} d='M28 44v3m4-3v4m4-4v3' />
        </Svg>
    );
}
