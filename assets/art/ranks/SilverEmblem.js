import { useId } from 'react';
import Svg, { Defs, LinearGradient, Stop, G, Path } from 'react-native-svg';

export function SilverEmblem({ children, ...props }) {
    const id = useId();

    return (
        <Svg fillRule='evenodd' strokeLinecap='round' strokeLinejoin='round' viewBox='0 0 72 72' {...props}>
            <Defs>
                <LinearGradient id={`${id}plate`} x1={0} x2={0} y1={0} y2={1}>
                    <Stop offset={0} stopColor='#2D324D' />
                    <Stop offset={1} stopColor='#616D8A' />
                </LinearGradient>
            </Defs>
            <G transform='translate(36 36)'>
                <Path fill='#C5CEE0' d='m0-26 22 7V9L0 27-22 9v-28Z' />
                <Path fill='#E9EDF3' d='m0-26 22 7-6.16 5.32L0-18.72Z' />
                <Path fill='#9EA8BF' d='M22-19V9l-6.16-2.52v-20.16Z' />
                <Path fill='#7E8AA4' d='M22 9 0 27v-7.56L15.84 6.48Z' />
                <Path fill='#B0BACE' d='M0 27-22 9l6.16-2.52L0 19.44Z' />
                <Path fill='#E5E9F1' d='M-22 9v-28l6.16 5.32V6.48Z' />
                <Path fill='#FDFDFE' d='m-22-19 22-7v7.28l-15.84 5.04Z' />
                <Path fill={`url(#${id}plate)`} d='m0-18.72 15.84 5.04V6.48L0 19.44-15.84 6.48v-20.16Z' />
                <Path
                    fill='none'
                    stroke='#FFFFFF'
                    strokeOpacity={0.6}
                    strokeWidth={0.6}
                    d='m0-26 22 7V9L0 27-22 9v-28Z'
                />
                <Path fill='#E2E7F0' d='M-10-8 0-2l10-6V2L0 10l-10-8Z' />
                <Path fill='#EEF1F6' d='M-10-8 0-2v1.33Z' />
                <Path fill='#FFFFFF' d='m0-2 10-6L0-.67Z' />
                <Path fill='#D6DDE9' d='M10-8V2L0-.67Z' />
                <Path fill='#CCD4E4' d='M10 2 0 10V-.67Z' />
                <Path fill='#DBE1EC' d='m0 10-10-8L0-.67Z' />
                <Path fill='#F2F4F8' d='M-10 2V-8L0-.67Z' />
            </G>
            {children}
        </Svg>
    );
}
