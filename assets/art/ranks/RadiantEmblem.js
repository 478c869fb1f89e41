import { useId } from 'react';
import Svg, { Defs, LinearGradient, Stop, G, Path, Circle } from 'react-native-svg';

export function RadiantEmblem(props) {
    const id = useId();

    return (
        <Svg fillRule='evenodd' strokeLinecap='round' strokeLinejoin='round' viewBox='0 0 72 72' {...props}>
            <Defs>
                <LinearGradient id={`${id}plate`} x1={0} x2={0} y1={0} y2={1}>
                    <Stop offset={0} stopColor='#594131' />
                    <Stop offset={1} stopColor='#CF9343' />
                </LinearGradient>
            </Defs>
            <G transform='translate(36 36)'>
                <Path
                    fill='#8CF7FF'
                    d='M13.39-32.34 8.49-8.49l23.85-4.9L12 0l20.34 13.39-23.85-4.9 4.9 23.85L0 12l-13.39 20.34 4.9-23.85-23.85 4.9L-12 0l-20.34-13.39 23.85 4.9-4.9-23.85L0-12Z'
                />
                <Circle cx={0} cy={0} r={26} fill='none' stroke='#FFF6DA' strokeOpacity={1} strokeWidth={1.4} />
                <Path
                    fill='#FFE9A8'
                    d='m0-30 7.65 11.52 13.56-2.73-2.73 13.56L30 0 18.48 7.65l2.73 13.56-13.56-2.73L0 30l-7.65-11.52-13.56 2.73 2.73-13.56L-30 0l11.52-7.65-2.73-13.56 13.56 2.73Z'
                />
                <Path fill='#FFE9A8' d='m0-30 7.65 11.52-2.14 5.18L0-21.6Z' />
                <Path fill='#FFFDF8' d='m7.65-18.48 13.56-2.73-5.94 5.94-9.76 1.97Z' />
                <Path fill='#EBBF74' d='M21.21-21.21 18.48-7.65 13.3-5.51l1.97-9.76Z' />
                <Path fill='#FFF2CA' d='M18.48-7.65 30 0h-8.4l-8.3-5.51Z' />
                <Path fill='#E3AE5E' d='M30 0 18.48 7.65 13.3 5.51 21.6 0Z' />
                <Path fill='#F4D38C' d='m18.48 7.65 2.73 13.56-5.94-5.94-1.97-9.76Z' />
                <Path fill='#EBBF74' d='M21.21 21.21 7.65 18.48 5.51 13.3l9.76 1.97Z' />
                <Path fill='#E5B364' d='M7.65 18.48 0 30v-8.4l5.51-8.3Z' />
                <Path fill='#FFE9A8' d='m0 30-7.65-11.52 2.14-5.18L0 21.6Z' />
                <Path fill='#E5B264' d='m-7.65 18.48-13.56 2.73 5.94-5.94 9.76-1.97Z' />
                <Path fill='#FFF8E5' d='m-21.21 21.21 2.73-13.56 5.18-2.14-1.97 9.76Z' />
                <Path fill='#F4D28B' d='M-18.48 7.65-30 0h8.4l8.3 5.51Z' />
                <Path fill='#FFFFFF' d='m-30 0 11.52-7.65 5.18 2.14L-21.6 0Z' />
                <Path fill='#FFF1C9' d='m-18.48-7.65-2.73-13.56 5.94 5.94 1.97 9.76Z' />
                <Path fill='#FFF9E5' d='m-21.21-21.21 13.56 2.73 2.14 5.18-9.76-1.97Z' />
                <Path fill='#FFFDF8' d='M-7.65-18.48 0-30v8.4l-5.51 8.3Z' />
                <Path
                    fill={`url(#${id}plate)`}
                    d='m0-21.6 5.51 8.3 9.76-1.97-1.97 9.76L21.6 0l-8.3 5.51 1.97 9.76-9.76-1.97L0 21.6l-5.51-8.3-9.76 1.97 1.97-9.76L-21.6 0l8.3-5.51-1.97-9.76 9.76 1.97Z'
                />
                <Path
                    fill='none'
                    stroke='#FFFFFF'
                    strokeOpacity={0.6}
                    strokeWidth={0.6}
                    d='m0-30 7.65 11.52 13.56-2.73-2.73 13.56L30 0 18.48 7.65l2.73 13.56-13.56-2.73L0 30l-7.65-11.52-13.56 2.73 2.73-13.56L-30 0l11.52-7.65-2.73-13.56 13.56 2.73Z'
                />
                <Path fill='#FFF4D4' d='M0-14 3.89-3.89 14 0 3.89 3.89 0 14-3.89 3.89-14 0l10.11-3.89Z' />
                <Path fill='#FFF2CD' d='M0-14 3.89-3.89 0 0Z' />
                <Path fill='#FFFAED' d='M3.89-3.89 14 0H0Z' />
                <Path fill='#FFECB4' d='M14 0 3.89 3.89 0 0Z' />
                <Path fill='#FFEDB9' d='M3.89 3.89 0 14V0Z' />
                <Path fill='#FFF6DD' d='M0 14-3.89 3.89 0 0Z' />
                <Path fill='#FFEFC1' d='M-3.89 3.89-14 0H0Z' />
                <Path fill='#FFFFFE' d='m-14 0 10.11-3.89L0 0Z' />
                <Path fill='#FFFDF7' d='M-3.89-3.89 0-14V0Z' />
            </G>
        </Svg>
    );
}
