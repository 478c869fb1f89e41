import { useId } from 'react';
import Svg, { Defs, LinearGradient, Stop, G, Path } from 'react-native-svg';

export function DiamondEmblem({ children, ...props }) {
    const id = useId();

    return (
        <Svg fillRule='evenodd' strokeLinecap='round' strokeLinejoin='round' viewBox='0 0 72 72' {...props}>
            <Defs>
                <LinearGradient id={`${id}plate`} x1={0} x2={0} y1={0} y2={1}>
                    <Stop offset={0} stopColor='#2D1B5F' />
                    <Stop offset={1} stopColor='#6032B6' />
                </LinearGradient>
            </Defs>
            <G transform='translate(36 36)'>
                <Path fill='#C88CFF' d='M-16-23h32L29-7 0 28-29-7Z' />
                <Path fill='#F2D8FF' d='M-16-23h32l-4.48 5.32h-23.04Z' />
                <Path fill='#CD95FF' d='M16-23 29-7l-8.12.84-9.36-11.52Z' />
                <Path fill='#814DD1' d='M29-7 0 28v-8.96l20.88-25.2Z' />
                <Path fill='#C085FA' d='M0 28-29-7l8.12.84L0 19.04Z' />
                <Path fill='#F8E3FF' d='m-29-7 13-16 4.48 5.32-9.36 11.52Z' />
                <Path fill={`url(#${id}plate)`} d='M-11.52-17.68h23.04l9.36 11.52L0 19.04l-20.88-25.2Z' />
                <Path
                    fill='none'
                    stroke='#FBE8FF'
                    strokeOpacity={0.6}
                    strokeWidth={0.6}
                    d='M-16-23h32L29-7 0 28-29-7Z'
                />
                <Path fill='#E2BAFF' d='M-7-12H7l6 7L0 11-13-5Z' />
                <Path fill='#F7E0FF' d='M-7-12H7L0-4.6Z' />
                <Path fill='#E5C0FF' d='m7-12 6 7-13 .4Z' />
                <Path fill='#CF99FF' d='M13-5 0 11V-4.6Z' />
                <Path fill='#E0B7FF' d='M0 11-13-5l13 .4Z' />
                <Path fill='#FAE6FF' d='m-13-5 6-7 7 7.4Z' />
            </G>
            {children}
        </Svg>
    );
}
