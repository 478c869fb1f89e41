import { useId } from 'react';
import Svg, { Defs, LinearGradient, Stop, G, Path } from 'react-native-svg';

export function GoldEmblem({ children, ...props }) {
    const id = useId();

    return (
        <Svg fillRule='evenodd' strokeLinecap='round' strokeLinejoin='round' viewBox='0 0 72 72' {...props}>
            <Defs>
                <LinearGradient id={`${id}plate`} x1={0} x2={0} y1={0} y2={1}>
                    <Stop offset={0} stopColor='#412C1C' />
                    <Stop offset={1} stopColor='#935D0F' />
                </LinearGradient>
            </Defs>
            <G transform='translate(36 36)'>
                <Path fill='#F7C143' d='M-14-24h28L28 0 14 24h-28L-28 0Z' />
                <Path fill='#FEEBAA' d='M-14-24h28l-3.92 6.72h-20.16Z' />
                <Path fill='#F3BD41' d='M14-24 28 0h-7.84L10.08-17.28Z' />
                <Path fill='#B9811F' d='M28 0 14 24l-3.92-6.72L20.16 0Z' />
                <Path fill='#BD8522' d='M14 24h-28l3.92-6.72h20.16Z' />
                <Path fill='#F7C44A' d='M-14 24-28 0h7.84l10.08 17.28Z' />
                <Path fill='#FEEEB2' d='m-28 0 14-24 3.92 6.72L-20.16 0Z' />
                <Path fill={`url(#${id}plate)`} d='M-10.08-17.28h20.16L20.16 0 10.08 17.28h-20.16L-20.16 0Z' />
                <Path
                    fill='none'
                    stroke='#FFF3BF'
                    strokeOpacity={0.6}
                    strokeWidth={0.6}
                    d='M-14-24h28L28 0 14 24h-28L-28 0Z'
                />
                <Path
                    fill='#FBDA81'
                    d='m0-13 3.41 8.31 8.95.67-6.84 5.81 2.12 8.73L0 5.8l-7.64 4.72 2.12-8.73-6.84-5.81 8.95-.67Z'
                />
                <Path fill='#FAD678' d='m0-13 3.41 8.31L0 0Z' />
                <Path fill='#FEEEB2' d='m3.41-4.69 8.95.67L0 0Z' />
                <Path fill='#F8C753' d='M12.36-4.02 5.52 1.79 0 0Z' />
                <Path fill='#FAD471' d='m5.52 1.79 2.12 8.73L0 0Z' />
                <Path fill='#FAD26E' d='M7.64 10.52 0 5.8V0Z' />
                <Path fill='#F8C753' d='m0 5.8-7.64 4.72L0 0Z' />
                <Path fill='#FEECAE' d='m-7.64 10.52 2.12-8.73L0 0Z' />
                <Path fill='#FAD574' d='m-5.52 1.79-6.84-5.81L0 0Z' />
                <Path fill='#FEF0B7' d='m-12.36-4.02 8.95-.67L0 0Z' />
                <Path fill='#FEEFB4' d='M-3.41-4.69 0-13V0Z' />
            </G>
            {children}
        </Svg>
    );
}
