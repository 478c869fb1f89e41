import { useId } from 'react';
import Svg, { Defs, LinearGradient, Stop, G, Path } from 'react-native-svg';

export function ImmortalEmblem({ children, ...props }) {
    const id = useId();

    return (
        <Svg fillRule='evenodd' strokeLinecap='round' strokeLinejoin='round' viewBox='0 0 72 72' {...props}>
            <Defs>
                <LinearGradient id={`${id}plate`} x1={0} x2={0} y1={0} y2={1}>
                    <Stop offset={0} stopColor='#3D0E2C' />
                    <Stop offset={1} stopColor='#881237' />
                </LinearGradient>
            </Defs>
            <G transform='translate(36 36)'>
                <Path fill='#FF5C7C' d='m-28-22 16 11L0-29l12 18 16-11-6 36L0 27l-22-13Z' />
                <Path fill='#FF8BA1' d='m-28-22 16 11 3.36 3.92L-20.16-15Z' />
                <Path fill='#FFCFD7' d='M-12-11 0-29v8.96L-8.64-7.08Z' />
                <Path fill='#FF5C7C' d='m0-29 12 18-3.36 3.92L0-20.04Z' />
                <Path fill='#FFD8DF' d='m12-11 16-11-7.84 7L8.64-7.08Z' />
                <Path fill='#C63659' d='m28-22-6 36-6.16-3.08L20.16-15Z' />
                <Path fill='#AB2549' d='M22 14 0 27v-6.72l15.84-9.36Z' />
                <Path fill='#DA4466' d='m0 27-22-13 6.16-3.08L0 20.28Z' />
                <Path fill='#FF8FA4' d='m-22 14-6-36 7.84 7 4.32 25.92Z' />
                <Path
                    fill={`url(#${id}plate)`}
                    d='m-20.16-15 11.52 7.92L0-20.04 8.64-7.08 20.16-15l-4.32 25.92L0 20.28l-15.84-9.36Z'
                />
                <Path
                    fill='none'
                    stroke='#FFD9DF'
                    strokeOpacity={0.6}
                    strokeWidth={0.6}
                    d='m-28-22 16 11L0-29l12 18 16-11-6 36L0 27l-22-13Z'
                />
                <Path fill='#FF9BAE' d='M0-9 9 3 0 14-9 3Z' />
                <Path fill='#FF9FB1' d='M0-9 9 3l-9-.25Z' />
                <Path fill='#FF6E8A' d='M9 3 0 14V2.75Z' />
                <Path fill='#FF96AA' d='M0 14-9 3l9-.25Z' />
                <Path fill='#FFD5DC' d='M-9 3 0-9V2.75Z' />
            </G>
            {children}
        </Svg>
    );
}
