import { useId } from 'react';
import Svg, { Defs, LinearGradient, Stop, G, Path } from 'react-native-svg';

export function IronEmblem({ children, ...props }) {
    const id = useId();

    return (
        <Svg fillRule='evenodd' strokeLinecap='round' strokeLinejoin='round' viewBox='0 0 72 72' {...props}>
            <Defs>
                <LinearGradient id={`${id}plate`} x1={0} x2={0} y1={0} y2={1}>
                    <Stop offset={0} stopColor='#252840' />
                    <Stop offset={1} stopColor='#4E526A' />
                </LinearGradient>
            </Defs>
            <G transform='translate(36 36)'>
                <Path fill='#9297AC' d='M-15-21h30l6 6v30l-6 6h-30l-6-6v-30Z' />
                <Path fill='#C7CAD9' d='M-15-21h30l-4.2 5.88h-21.6Z' />
                <Path fill='#9FA3B7' d='m15-21 6 6-5.88 4.2-4.32-4.32Z' />
                <Path fill='#787C92' d='M21-15v30l-5.88-4.2v-21.6Z' />
                <Path fill='#63677F' d='m21 15-6 6-4.2-5.88 4.32-4.32Z' />
                <Path fill='#6A6F85' d='M15 21h-30l4.2-5.88h21.6Z' />
                <Path fill='#888DA3' d='m-15 21-6-6 5.88-4.2 4.32 4.32Z' />
                <Path fill='#B5B9CA' d='M-21 15v-30l5.88 4.2v21.6Z' />
                <Path fill='#D0D4E1' d='m-21-15 6-6 4.2 5.88-4.32 4.32Z' />
                <Path
                    fill={`url(#${id}plate)`}
                    d='M-10.8-15.12h21.6l4.32 4.32v21.6l-4.32 4.32h-21.6l-4.32-4.32v-21.6Z'
                />
                <Path
                    fill='none'
                    stroke='#D2D5E2'
                    strokeOpacity={0.6}
                    strokeWidth={0.6}
                    d='M-15-21h30l6 6v30l-6 6h-30l-6-6v-30Z'
                />
                <Path fill='#B2B6C7' d='M-9-4H9v8H-9Z' />
                <Path fill='#CDD0DD' d='M-9-4H9L0 0Z' />
                <Path fill='#A5A9BC' d='M9-4v8L0 0Z' />
                <Path fill='#9EA3B6' d='M9 4H-9l9-4Z' />
                <Path fill='#C4C7D6' d='M-9 4v-8l9 4Z' />
            </G>
            {children}
        </Svg>
    );
}
