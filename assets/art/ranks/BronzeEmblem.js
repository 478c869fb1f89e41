import { useId } from 'react';
import Svg, { Defs, LinearGradient, Stop, G, Path } from 'react-native-svg';

export function BronzeEmblem({ children, ...props }) {
    const id = useId();

    return (
        <Svg fillRule='evenodd' strokeLinecap='round' strokeLinejoin='round' viewBox='0 0 72 72' {...props}>
            <Defs>
                <LinearGradient id={`${id}plate`} x1={0} x2={0} y1={0} y2={1}>
                    <Stop offset={0} stopColor='#301D1F' />
                    <Stop offset={1} stopColor='#693919' />
                </LinearGradient>
            </Defs>
            <G transform='translate(36 36)'>
                <Path fill='#CD8548' d='M-24-21h48l3 6L3 26h-6l-24-41Z' />
                <Path fill='#F7C596' d='M-24-21h48l-6.72 4.76h-34.56Z' />
                <Path fill='#C47E44' d='m24-21 3 6-7.56 3.08-2.16-4.32Z' />
                <Path fill='#8D5328' d='M27-15 3 26l-.84-8.4 17.28-29.52Z' />
                <Path fill='#92572A' d='M3 26h-6l.84-8.4h4.32Z' />
                <Path fill='#D0894D' d='m-3 26-24-41 7.56 3.08L-2.16 17.6Z' />
                <Path fill='#F8C799' d='m-27-15 3-6 6.72 4.76-2.16 4.32Z' />
                <Path fill={`url(#${id}plate)`} d='M-17.28-16.24h34.56l2.16 4.32L2.16 17.6h-4.32l-17.28-29.52Z' />
                <Path
                    fill='none'
                    stroke='#FFD2A6'
                    strokeOpacity={0.6}
                    strokeWidth={0.6}
                    d='M-24-21h48l3 6L3 26h-6l-24-41Z'
                />
                <Path fill='#E6AC77' d='M-9-10H9L0 6Z' />
                <Path fill='#FBCC9E' d='M-9-10H9L0-4.67Z' />
                <Path fill='#D59258' d='M9-10 0 6V-4.67Z' />
                <Path fill='#E8AF7A' d='m0 6-9-16 9 5.33Z' />
            </G>
            {children}
        </Svg>
    );
}
