import { useId } from 'react';
import Svg, { Defs, RadialGradient, Stop, LinearGradient, Path, Circle } from 'react-native-svg';

export function DunesBanner(props) {
    const id = useId();

    return (
        <Svg fillRule='evenodd' strokeLinecap='round' strokeLinejoin='round' viewBox='0 0 400 200' {...props}>
            <Defs>
                <RadialGradient id={`${id}glow`} cx={0.5} cy={0.5} r={0.5}>
                    <Stop offset={0} stopColor='#FFFFFF' stopOpacity={0.5} />
                    <Stop offset={1} stopColor='#FFFFFF' stopOpacity={0} />
                </RadialGradient>
                <LinearGradient id={`${id}sky`} x1={0} x2={0} y1={0} y2={1}>
                    <Stop offset={0} stopColor='#1E7C94' />
                    <Stop offset={0.5} stopColor='#F2C27E' />
                    <Stop offset={1} stopColor='#FF9A5C' />
                </LinearGradient>
            </Defs>
            <Path fill={`url(#${id}sky)`} d='M0 0h400v200H0Z' />
            <Circle cx={130} cy={84} r={90} fill={`url(#${id}glow)`} />
            <Circle cx={130} cy={84} r={26} fill='#FFF8DE' />
            <Path fill='#E58A4E' d='M0 132q70-28 150-2t250-18v88H0Z' />
            <Path fill='#A8503F' d='m192 180 8-106h32v18h50V62h32l8 118Zm48 0v-58l10-12h14l10 12v58Z' />
            <Path fill='#8A3C3C' d='M334 180v-54h18l6-28h6l6 28h22v54Zm4-110q2 34 40 26Z' />
            <Path fill='none' stroke='#8A3C3C' strokeWidth={2.5} d='m358 84 10-14' />
            <Path fill='#5A2438' d='M208 88h16v5h-16Zm0 12h16v5h-16Zm82-24h16v5h-16Zm0 12h16v5h-16Z' />
            <Path fill='#7A3440' d='M0 158q90-18 190 12t210-10v40H0Z' />
            <Path
                fill='none'
                stroke='#431C38'
                strokeWidth={4.5}
                d='M66 180q6-40-2-68m0 0q-18-8-30 6m30-6Q54 94 40 96m24 16q10-20 26-14m-26 14q20-4 30 12'
            />
            <Path fill='#431C38' d='M0 178q120-8 220 12t180-6v16H0Z' />
        </Svg>
    );
}
