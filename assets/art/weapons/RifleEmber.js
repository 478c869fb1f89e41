import { useId } from 'react';
import Svg, { Defs, LinearGradient, Stop, ClipPath, Path, G, Circle } from 'react-native-svg';

export function RifleEmber(props) {
    const id = useId();

    return (
        <Svg fillRule='evenodd' strokeLinecap='round' strokeLinejoin='round' viewBox='0 22 480 138' {...props}>
            <Defs>
                <LinearGradient id={`${id}base`} x1={20} x2={460} y1={30} y2={120} gradientUnits='userSpaceOnUse'>
                    <Stop offset={0} stopColor='#A82E4A' />
                    <Stop offset={0.33} stopColor='#74284C' />
                    <Stop offset={0.67} stopColor='#B8324A' />
                    <Stop offset={1} stopColor='#8A2A4C' />
                </LinearGradient>
                <LinearGradient id={`${id}metal`} x1={0} x2={0} y1={0} y2={1}>
                    <Stop offset={0} stopColor='#B49AAE' />
                    <Stop offset={0.45} stopColor='#5E4A68' />
                    <Stop offset={1} stopColor='#382A46' />
                </LinearGradient>
                <LinearGradient id={`${id}shade`} x1={0} x2={0} y1={0} y2={1}>
                    <Stop offset={0} stopColor='#FFFFFF' stopOpacity={0.5} />
                    <Stop offset={0.16} stopColor='#FFFFFF' stopOpacity={0.06} />
                    <Stop offset={0.55} stopColor='#0A0B24' stopOpacity={0} />
                    <Stop offset={1} stopColor='#0A0B24' stopOpacity={0.42} />
                </LinearGradient>
                <ClipPath id={`${id}clip`}>
                    <Path
                        d='m140 50 11-10h117l8 4v34l-14 4H150l-10-6Zm138-8h88l13 6v18l-12 6h-71l-6 5h-12ZM132 53l-34 4-12-5H19l-2 56 15-3 68-25 32-4ZM34 72l-1 19 49-17-2-3Zm190 10h34q4 30 28 53l-26 17q-31-30-36-70'
                        clipRule='evenodd'
                    />
                </ClipPath>
            </Defs>
            <Path
                fill='none'
                stroke='#B49AAE'
                strokeOpacity={0.7}
                strokeWidth={3.8}
                d='M184 84v7q0 8 8 8h20q6 0 7-7l1-10m-21 0q-2 7 4 11'
            />
            <Path
                fill='none'
                stroke='#5E4A68'
                strokeWidth={2.6}
                d='M184 84v7q0 8 8 8h20q6 0 7-7l1-10m-21 0q-2 7 4 11'
            />
            <Path fill={`url(#${id}metal)`} d='M372 56h80v6h-80Z' />
            <Path fill='none' stroke='#B49AAE' strokeOpacity={0.75} strokeWidth={0.7} d='M372 56h80v6h-80Z' />
            <Path fill={`url(#${id}metal)`} d='M360 45h40l10 11h-50Z' />
            <Path fill='none' stroke='#B49AAE' strokeOpacity={0.75} strokeWidth={0.7} d='M360 45h40l10 11h-50Z' />
            <Path fill={`url(#${id}metal)`} d='m428 56 4-21h5l4 21Z' />
            <Path fill='none' stroke='#B49AAE' strokeOpacity={0.75} strokeWidth={0.7} d='m428 56 4-21h5l4 21Z' />
            <Path fill={`url(#${id}metal)`} d='M424 53h20v13h-20Z' />
            <Path fill='none' stroke='#B49AAE' strokeOpacity={0.75} strokeWidth={0.7} d='M424 53h20v13h-20Z' />
            <Path fill={`url(#${id}metal)`} d='M448 53h22l4 3v6l-4 3h-22Z' />
            <Path fill='none' stroke='#B49AAE' strokeOpacity={0.75} strokeWidth={0.7} d='M448 53h22l4 3v6l-4 3h-22Z' />
            <Path fill={`url(#${id}metal)`} d='M378 65h46v3h-46Z' />
            <Path fill='none' stroke='#B49AAE' strokeOpacity={0.75} strokeWidth={0.7} d='M378 65h46v3h-46Z' />
            <Path fill={`url(#${id}metal)`} d='m250 41 6-8h18v10Z' />
            <Path fill='none' stroke='#B49AAE' strokeOpacity={0.75} strokeWidth={0.7} d='m250 41 6-8h18v10Z' />
            <Path
                fill={`url(#${id}metal)`}
                d='M160 37h82v3h-82Zm0-2h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Z'
            />
            <Path
                fill='none'
                stroke='#B49AAE'
                strokeOpacity={0.75}
                strokeWidth={0.7}
                d='M160 37h82v3h-82Zm0-2h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Z'
            />
            <Path fill={`url(#${id}metal)`} d='M9 54q0-4 4-4h6l-2 60h-6q-4 0-4-5Z' />
            <Path
                fill='none'
                stroke='#B49AAE'
                strokeOpacity={0.75}
                strokeWidth={0.7}
                d='M9 54q0-4 4-4h6l-2 60h-6q-4 0-4-5Z'
            />
            <Path fill={`url(#${id}metal)`} d='M160 80h27l-2 11-14 38q-2 5-8 4l-17-5q-5-2-2-8l14-28Z' />
            <Path
                fill='none'
                stroke='#B49AAE'
                strokeOpacity={0.75}
                strokeWidth={0.7}
                d='M160 80h27l-2 11-14 38q-2 5-8 4l-17-5q-5-2-2-8l14-28Z'
            />
            <Path fill={`url(#${id}metal)`} d='m258 150 27-17 4 5-27 18Z' />
            <Path fill='none' stroke='#B49AAE' strokeOpacity={0.75} strokeWidth={0.7} d='m258 150 27-17 4 5-27 18Z' />
            <Path fill={`url(#${id}metal)`} d='M130 52h12v25h-12Z' />
            <Path fill='none' stroke='#B49AAE' strokeOpacity={0.75} strokeWidth={0.7} d='M130 52h12v25h-12Z' />
            <Path
                fill={`url(#${id}base)`}
                d='m140 50 11-10h117l8 4v34l-14 4H150l-10-6Zm138-8h88l13 6v18l-12 6h-71l-6 5h-12ZM132 53l-34 4-12-5H19l-2 56 15-3 68-25 32-4ZM34 72l-1 19 49-17-2-3Zm190 10h34q4 30 28 53l-26 17q-31-30-36-70'
            />
            <G clipPath={`url(#${id}clip)`}>
                <Path
                    fill='#FF4D5E'
                    d='M-40 170V90q22-30 52-64Q8 50 2 68q22 7 52-27-4 24-10 42 22-13 52-47-4 24-10 42 22-13 52-47-4 24-10 42 22-13 52-47-4 24-10 42 22 7 52-27-4 24-10 42 22-13 52-47-4 24-10 42 22-13 52-47-4 24-10 42 22-13 52-47-4 24-10 42 22 7 52-27-4 24-10 42 22-13 52-47-4 24-10 42 22-13 52-47-4 24-10 42 22-13 52-47-4 24-10 42v102Z'
                />
                <Path
                    fill='#FF9140'
                    d='M-40 170V90q35-20 65-54-4 24-10 42 22 7 52-27-4 24-10 42 22-13 52-47-4 24-10 42 22-13 52-47-4 24-10 42 22-13 52-47-4 24-10 42 22 7 52-27-4 24-10 42 22-13 52-47-4 24-10 42 22-13 52-47-4 24-10 42 22-13 52-47-4 24-10 42 22 7 52-27-4 24-10 42 22-13 52-47-4 24-10 42 22-13 52-47-4 24-10 42 22-13 52-47-4 24-10 42v92Z'
                />
                <Path
                    fill='#FFD56B'
                    d='M-40 170V90q44-8 74-42-4 24-10 42 22 7 52-27-4 24-10 42 22-13 52-47-4 24-10 42 22-13 52-47-4 24-10 42 22-13 52-47-4 24-10 42 22 7 52-27-4 24-10 42 22-13 52-47-4 24-10 42 22-13 52-47-4 24-10 42 22-13 52-47-4 24-10 42 22 7 52-27-4 24-10 42 22-13 52-47-4 24-10 42 22-13 52-47-4 24-10 42 22-13 52-47-4 24-10 42v80Z'
                />
                <Path
                    fill='none'
                    stroke='#FFFFFF'
                    strokeOpacity={0.3}
                    strokeWidth={3}
                    d='m140 50 11-10h117l8 4v34l-14 4H150l-10-6Zm138-8h88l13 6v18l-12 6h-71l-6 5h-12ZM132 53l-34 4-12-5H19l-2 56 15-3 68-25 32-4ZM34 72l-1 19 49-17-2-3Zm190 10h34q4 30 28 53l-26 17q-31-30-36-70'
                />
            </G>
            <Path fill={`url(#${id}shade)`} d='m140 50 11-10h117l8 4v34l-14 4H150l-10-6Z' />
            <Path
                fill='none'
                stroke='#0A0B24'
                strokeOpacity={0.75}
                strokeWidth={0.9}
                d='m140 50 11-10h117l8 4v34l-14 4H150l-10-6Z'
            />
            <Path fill={`url(#${id}shade)`} d='M278 42h88l13 6v18l-12 6h-71l-6 5h-12Z' />
            <Path
                fill='none'
                stroke='#0A0B24'
                strokeOpacity={0.75}
                strokeWidth={0.9}
                d='M278 42h88l13 6v18l-12 6h-71l-6 5h-12Z'
            />
            <Path fill={`url(#${id}shade)`} d='m132 53-34 4-12-5H19l-2 56 15-3 68-25 32-4ZM34 72l-1 19 49-17-2-3Z' />
            <Path
                fill='none'
                stroke='#0A0B24'
                strokeOpacity={0.75}
                strokeWidth={0.9}
                d='m132 53-34 4-12-5H19l-2 56 15-3 68-25 32-4ZM34 72l-1 19 49-17-2-3Z'
            />
            <Path fill={`url(#${id}shade)`} d='M224 82h34q4 30 28 53l-26 17q-31-30-36-70' />
            <Path
                fill='none'
                stroke='#0A0B24'
                strokeOpacity={0.75}
                strokeWidth={0.9}
                d='M224 82h34q4 30 28 53l-26 17q-31-30-36-70'
            />
            <Path
                fill='none'
                stroke='#0A0B24'
                strokeOpacity={0.5}
                strokeWidth={1.1}
                d='M141 57h135m3-1h99M234 88q6 32 30 54m-17-54q5 26 27 47m-50-63h32'
            />
            <Path
                fill='#14152F'
                fillOpacity={0.92}
                d='M206 47h46l4 8h-50Zm87 0h8l-3 4h-8Zm13 0h8l-3 4h-8Zm13 0h8l-3 4h-8Zm13 0h8l-3 4h-8Zm13 0h8l-3 4h-8Zm13 0h8l-3 4h-8Zm96 9h3v6h-3Zm6 0h3v6h-3Zm6 0h3v6h-3Zm-304 7 34-2 4 5-36 2Z'
            />
            <Path
                fill='none'
                stroke='#B49AAE'
                strokeOpacity={0.7}
                strokeWidth={1.3}
                d='m160 98 16 4m-18.6 2 16 4m-18.6 2 16 4m-18.6 2 16 4m-18.6 2 16 4'
            />
            <Path fill='#FFE08A' d='M290 62h72l-3 3h-72Zm-78-12.5h24v3h-24ZM26 58h52l3 3H26Z' />
            <Circle cx={152} cy={71} r={2.5} fill='#14152F' fillOpacity={0.85} />
            <Circle cx={152} cy={71} r={1.1} fill='#D9DCF5' />
            <Circle cx={208} cy={74} r={2.5} fill='#14152F' fillOpacity={0.85} />
            <Circle cx={208} cy={74} r={1.1} fill='#D9DCF5' />
            <Circle cx={266} cy={68} r={2.5} fill='#14152F' fillOpacity={0.85} />
            <Circle cx={266} cy={68} r={1.1} fill='#D9DCF5' />
            <Circle cx={122} cy={66} r={2.5} fill='#14152F' fillOpacity={0.85} />
            <Circle cx={122} cy={66} r={1.1} fill='#D9DCF5' />
        </Svg>
    );
}
