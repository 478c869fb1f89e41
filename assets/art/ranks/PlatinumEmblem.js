import { useId } from 'react';
import Svg, { Defs, LinearGradient, Stop, G, Path } from 'react-native-svg';

export function PlatinumEmblem({ children, ...props }) {
    const id = useId();

    return (
        <Svg fillRule='evenodd' strokeLinecap='round' strokeLinejoin='round' viewBox='0 0 72 72' {...props}>
            <Defs>
                <LinearGradient id={`${id}plate`} x1={0} x2={0} y1={0} y2={1}>
                    <Stop offset={0} stopColor='#0E2E4C' />
                    <Stop offset={1} stopColor='#146387' />
                </LinearGradient>
            </Defs>
            <G transform='translate(36 36)'>
                <Path fill='#14688C' d='M18.38-18.38 15 0l3.38 18.38L0 15l-18.38 3.38L-15 0l-3.38-18.38L0-15Z' />
                <Path fill='#4FD0E0' d='m0-30 12.73 17.27L30 0 12.73 12.73 0 30l-12.73-17.27L-30 0l17.27-12.73Z' />
                <Path fill='#56D2E2' d='m0-30 12.73 17.27-3.57 3.57L0-21.6Z' />
                <Path fill='#80DFEB' d='M12.73-12.73 30 0h-8.4L9.16-9.16Z' />
                <Path fill='#2382A1' d='M30 0 12.73 12.73 9.16 9.16 21.6 0Z' />
                <Path fill='#2687A5' d='M12.73 12.73 0 30v-8.4L9.16 9.16Z' />
                <Path fill='#4DCCDD' d='m0 30-12.73-17.27 3.57-3.57L0 21.6Z' />
                <Path fill='#40B5CA' d='M-12.73 12.73-30 0h8.4l12.44 9.16Z' />
                <Path fill='#DCFDFF' d='m-30 0 17.27-12.73 3.57 3.57L-21.6 0Z' />
                <Path fill='#D4FAFD' d='M-12.73-12.73 0-30v8.4L-9.16-9.16Z' />
                <Path
                    fill={`url(#${id}plate)`}
                    d='M0-21.6 9.16-9.16 21.6 0 9.16 9.16 0 21.6-9.16 9.16-21.6 0l12.44-9.16Z'
                />
                <Path
                    fill='none'
                    stroke='#DDFDFF'
                    strokeOpacity={0.6}
                    strokeWidth={0.6}
                    d='m0-30 12.73 17.27L30 0 12.73 12.73 0 30l-12.73-17.27L-30 0l17.27-12.73Z'
                />
                <Path fill='#96E7F0' d='m0-13 3.54 9.46L13 0 3.54 3.54 0 13l-3.54-9.46L-13 0l9.46-3.54Z' />
                <Path fill='#8AE3ED' d='m0-13 3.54 9.46L0 0Z' />
                <Path fill='#C0F4F9' d='M3.54-3.54 13 0H0Z' />
                <Path fill='#62D6E4' d='M13 0 3.54 3.54 0 0Z' />
                <Path fill='#6BD9E6' d='M3.54 3.54 0 13V0Z' />
                <Path fill='#A6ECF3' d='m0 13-3.54-9.46L0 0Z' />
                <Path fill='#77DDE9' d='M-3.54 3.54-13 0H0Z' />
                <Path fill='#DBFCFF' d='m-13 0 9.46-3.54L0 0Z' />
                <Path fill='#CFF9FC' d='M-3.54-3.54 0-13V0Z' />
            </G>
            {children}
        </Svg>
    );
}
