import { useId } from 'react';
import Svg, { Defs, LinearGradient, Stop, G, Path } from 'react-native-svg';

export function AscendantEmblem({ children, ...props }) {
    const id = useId();

    return (
        <Svg fillRule='evenodd' strokeLinecap='round' strokeLinejoin='round' viewBox='0 0 72 72' {...props}>
            <Defs>
                <LinearGradient id={`${id}plate`} x1={0} x2={0} y1={0} y2={1}>
                    <Stop offset={0} stopColor='#0C3335' />
                    <Stop offset={1} stopColor='#0E6F50' />
                </LinearGradient>
            </Defs>
            <G transform='translate(36 36)'>
                <Path fill='#3FDE9A' d='m10-6 22-14-3 15-12 9ZM-10-6l-22-14 3 15 12 9Z' />
                <Path fill='#27A976' d='m17 6 14-8-4 13-11 7ZM-17 6l-14-8 4 13 11 7Z' />
                <Path fill='#3FDE9A' d='M0-29 21 8l-6 18-15-7-15 7-6-18Z' />
                <Path fill='#3CD996' d='M0-29 21 8l-5.88-1.4L0-20.04Z' />
                <Path fill='#22A070' d='m21 8-6 18-4.2-6.44L15.12 6.6Z' />
                <Path fill='#2CB57E' d='M15 26 0 19v-4.48l10.8 5.04Z' />
                <Path fill='#1B9065' d='m0 19-15 7 4.2-6.44L0 14.52Z' />
                <Path fill='#67E7AF' d='m-15 26-6-18 5.88-1.4 4.32 12.96Z' />
                <Path fill='#CAFBE3' d='M-21 8 0-29v8.96L-15.12 6.6Z' />
                <Path fill={`url(#${id}plate)`} d='M0-20.04 15.12 6.6 10.8 19.56 0 14.52l-10.8 5.04-4.32-12.96Z' />
                <Path
                    fill='none'
                    stroke='#DBFFEC'
                    strokeOpacity={0.6}
                    strokeWidth={0.6}
                    d='M0-29 21 8l-6 18-15-7-15 7-6-18Z'
                />
                <Path fill='#8DEFC3' d='M0-11 9 9 0 5l-9 4Z' />
                <Path fill='#84EDBE' d='M0-11 9 9 0 3Z' />
                <Path fill='#6EE8B3' d='M9 9 0 5V3Z' />
                <Path fill='#54E2A5' d='m0 5-9 4 9-6Z' />
                <Path fill='#CFFCE6' d='m-9 9 9-20V3Z' />
            </G>
            {children}
        </Svg>
    );
}
