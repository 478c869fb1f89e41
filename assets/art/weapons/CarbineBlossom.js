import { useId } from 'react';
import Svg, { Defs, LinearGradient, Stop, ClipPath, Path, G, Circle } from 'react-native-svg';

export function CarbineBlossom(props) {
    const id = useId();

    return (
        <Svg fillRule='evenodd' strokeLinecap='round' strokeLinejoin='round' viewBox='0 14 480 142' {...props}>
            <Defs>
                <LinearGradient id={`${id}base`} x1={20} x2={460} y1={30} y2={120} gradientUnits='userSpaceOnUse'>
                    <Stop offset={0} stopColor='#FFE9F3' />
                    <Stop offset={0.33} stopColor='#FF9CC6' />
                    <Stop offset={0.67} stopColor='#FFD3E6' />
                    <Stop offset={1} stopColor='#F26BA8' />
                </LinearGradient>
                <LinearGradient id={`${id}metal`} x1={0} x2={0} y1={0} y2={1}>
                    <Stop offset={0} stopColor='#CFA0D0' />
                    <Stop offset={0.45} stopColor='#7C4C8A' />
                    <Stop offset={1} stopColor='#4A2A60' />
                </LinearGradient>
                <LinearGradient id={`${id}shade`} x1={0} x2={0} y1={0} y2={1}>
                    <Stop offset={0} stopColor='#FFFFFF' stopOpacity={0.5} />
                    <Stop offset={0.16} stopColor='#FFFFFF' stopOpacity={0.06} />
                    <Stop offset={0.55} stopColor='#0A0B24' stopOpacity={0} />
                    <Stop offset={1} stopColor='#0A0B24' stopOpacity={0.42} />
                </LinearGradient>
                <ClipPath id={`${id}clip`}>
                    <Path
                        d='M17 49h79l9 5v18H86l-40 33H17Zm13 24v19h9l24-19Zm98-22 9-7h110v23H128Zm3 17h116v7l-3 21-36 4-2-18h-54q-5-10-21-14m118-24h117l9 6v16l-9 6H249Zm143 4h76q6 0 6 6v8q0 6-6 6h-76Zm-182 53 32-4q1 23 9 42l-31 8q-9-23-10-46'
                        clipRule='evenodd'
                    />
                </ClipPath>
            </Defs>
            <Path
                fill='none'
                stroke='#CFA0D0'
                strokeOpacity={0.7}
                strokeWidth={3.8}
                d='M175 90q2 8 10 8h21m-19-16q-2 7 4 11'
            />
            <Path fill='none' stroke='#7C4C8A' strokeWidth={2.6} d='M175 90q2 8 10 8h21m-19-16q-2 7 4 11' />
            <Path fill={`url(#${id}metal)`} d='M96 54h36v14H96Z' />
            <Path fill='none' stroke='#CFA0D0' strokeOpacity={0.75} strokeWidth={0.7} d='M96 54h36v14H96Z' />
            <Path fill={`url(#${id}metal)`} d='M372 54h20v8h-20Z' />
            <Path fill='none' stroke='#CFA0D0' strokeOpacity={0.75} strokeWidth={0.7} d='M372 54h20v8h-20Z' />
            <Path
                fill={`url(#${id}metal)`}
                d='M140 41h220v3H140Zm0-2h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Z'
            />
            <Path
                fill='none'
                stroke='#CFA0D0'
                strokeOpacity={0.75}
                strokeWidth={0.7}
                d='M140 41h220v3H140Zm0-2h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Z'
            />
            <Path fill={`url(#${id}metal)`} d='M152 80h25l-2 12-14 37q-2 4-7 3l-16-5q-4-2-2-7l16-28Z' />
            <Path
                fill='none'
                stroke='#CFA0D0'
                strokeOpacity={0.75}
                strokeWidth={0.7}
                d='M152 80h25l-2 12-14 37q-2 4-7 3l-16-5q-4-2-2-7l16-28Z'
            />
            <Path fill={`url(#${id}metal)`} d='M174 40v-7h4l4-13h26l7 7v13Z' />
            <Path
                fill='none'
                stroke='#CFA0D0'
                strokeOpacity={0.75}
                strokeWidth={0.7}
                d='M174 40v-7h4l4-13h26l7 7v13Z'
            />
            <Path fill={`url(#${id}metal)`} d='m350 40 3-11h4l3 11Z' />
            <Path fill='none' stroke='#CFA0D0' strokeOpacity={0.75} strokeWidth={0.7} d='m350 40 3-11h4l3 11Z' />
            <Path fill={`url(#${id}metal)`} d='M298 70h48l-6 12-30 9-6-3Z' />
            <Path fill='none' stroke='#CFA0D0' strokeOpacity={0.75} strokeWidth={0.7} d='M298 70h48l-6 12-30 9-6-3Z' />
            <Path fill={`url(#${id}metal)`} d='M8 52q0-4 4-4h5v58h-5q-4 0-4-4Z' />
            <Path
                fill='none'
                stroke='#CFA0D0'
                strokeOpacity={0.75}
                strokeWidth={0.7}
                d='M8 52q0-4 4-4h5v58h-5q-4 0-4-4Z'
            />
            <Path fill={`url(#${id}metal)`} d='m218 146 34-8 1 6-33 8Z' />
            <Path fill='none' stroke='#CFA0D0' strokeOpacity={0.75} strokeWidth={0.7} d='m218 146 34-8 1 6-33 8Z' />
            <Path fill={`url(#${id}metal)`} d='M122 45h16v5h-16Z' />
            <Path fill='none' stroke='#CFA0D0' strokeOpacity={0.75} strokeWidth={0.7} d='M122 45h16v5h-16Z' />
            <Path fill={`url(#${id}metal)`} d='M384 51h10v14h-10Z' />
            <Path fill='none' stroke='#CFA0D0' strokeOpacity={0.75} strokeWidth={0.7} d='M384 51h10v14h-10Z' />
            <Path
                fill={`url(#${id}base)`}
                d='M17 49h79l9 5v18H86l-40 33H17Zm13 24v19h9l24-19Zm98-22 9-7h110v23H128Zm3 17h116v7l-3 21-36 4-2-18h-54q-5-10-21-14m118-24h117l9 6v16l-9 6H249Zm143 4h76q6 0 6 6v8q0 6-6 6h-76Zm-182 53 32-4q1 23 9 42l-31 8q-9-23-10-46'
            />
            <G clipPath={`url(#${id}clip)`}>
                <Path
                    fill='none'
                    stroke='#6B2554'
                    strokeOpacity={0.8}
                    strokeWidth={2}
                    d='M-110 66q40-30 80 0t80 0 80 0 80 0 80 0 80 0 80 0 80 0'
                />
                <Path
                    fill='none'
                    stroke='#D92F7F'
                    strokeOpacity={0.9}
                    strokeWidth={5.1}
                    d='M263.37 45.74h.1m-3.25-3.09h.1m1.86-3.94h.1m4.26.64h.1m.64 4.35h.1m59.93-3.39h.1m4.02-1.59h.1m2.67 3.43h.1m-2.5 3.7h.1m-4.36-1.15h.1m30.58-.51h.1m3.45 2.61h.1m-1.48 4.19h.1m-4.51-.03h.1m-1.44-4.2h.1M43.45 75.61h.1m3.41-2.67h.1m3.52 2.51h.1m-1.37 4.22h.1m-4.51.1h.1m27.65 3.24h.1m4.05 1.51h.1m-.26 4.41h.1m-4.34 1.21h.1m-2.56-3.66h.1m101.18-8.22h.1m-4.41-.91h.1m-.57-4.38h.1m3.93-1.8h.1m2.85 3.28h.1m64.46 18.63h.1m2.52-3.54h.1m4.08 1.4h.1m-.14 4.41h.1m-4.31 1.32h.1m86.31-10.61h.1m-2.2 3.88h.1m-4.43-.79h.1m-.68-4.38h.1m3.88-1.9h.1m90.26 1.75h.1m1.43-4.14h.1m4.3.18h.1m1.09 4.25h.1m-3.77 2.44h.1m30.93-1.63h.1m4.21-.95h.1m2.13 3.81h.1m-3.03 3.29h.1m-4.14-1.77h.1M67.97 123.96h.1m-4.23 1.55h.1m-2.85-3.46h.1m2.34-3.67h.1m4.15 1.18h.1m63.33-1.46h.1m.21-4.4h.1m4.18-1.06h.1m2.23 3.75h.1m-2.94 3.37h.1m38.5 3.57h.1m3.77-2.12h.1m3.1 3.03h.1m-1.99 3.99h.1m-4.47-.57h.1m181.27-24.01h.1m3.03-3.12h.1m3.82 2.02h.1m-.8 4.35h.1m-4.46.67h.1m59.97 9.28h.1m1.43 4.14h.1m-3.56 2.73h.1m-3.77-2.45h.1m1.1-4.24h.1'
                />
                <Path
                    fill='none'
                    stroke='#D92F7F'
                    strokeOpacity={0.9}
                    strokeWidth={7.48}
                    d='M45.66 66.59h.1m-6.56-.37h.1m-1.73-6.26h.1m5.34-3.49h.1m4.9 4.11h.1m23.74-.23h.1m-3.27-5.64h.1m4.27-4.75h.1m5.78 2.69h.1m-.85 6.43h.1m63.31-10.22h.1m6.35-.54h.1m2.4 5.97h.1m-4.99 4.22h.1m-5.63-3.36h.1m39.13-24.02h.1m3.84 5.13h.1m-3.77 5.33h.1m-6.3-1.84h.1m-.26-6.46h.1m60 17.74h.1m-6.4 1.44h.1m-3.42-5.55h.1m4.15-4.87h.1m5.85 2.54h.1m200.75 18.13h.1m-5.75 3.15h.1m-4.84-4.4h.1m2.63-5.86h.1m6.32.78h.1m24.56 4.18h.1m-5.8-3.05h.1m1.04-6.37h.1m6.31-.88h.1m2.71 5.83h.1M148.88 93.2h.1m-4.64 4.61h.1m-5.88-2.9h.1m.87-6.4h.1m6.28-1.04h.1m122.24 3.86h.1m6.36.43h.1m1.48 6.27h.1m-5.58 3.44h.1m-5.06-4.14h.1m95.79-17.74h.1m-6.55.49h.1m-2.55-5.99h.1m4.84-4.18h.1m5.39 3.41h.1M42.56 114.88h.1m-1.47 6.32h.1m-6.53.65h.1m-2.71-5.92h.1m4.73-4.3h.1m195.76 2.99h.1m.36 6.45h.1m-6.1 2.43h.1m-4.25-4.96h.1m3.33-5.48h.1m45.57 16.8h.1m-5.29 3.87h.1m-5.38-3.73h.1m1.83-6.18h.1m6.36-.07h.1m63.72 5.22h.1m-1.46-6.32h.1m5.49-3.25h.1m4.72 4.32h.1m-2.72 5.92h.1'
                />
                <Path
                    fill='none'
                    stroke='#FFFFFF'
                    strokeOpacity={0.9}
                    strokeWidth={5.1}
                    d='M4.35 61.57h.1m-2.69 3.56h.1m-4.3-1.36h.1m-.09-4.41h.1M1.76 58h.1m107.84-.26h.1m1.96-3.9h.1m4.25.76h.1m.51 4.37h.1m-4.06 1.93h.1m188.36-5.95h.1m.79-4.32h.1m4.28-.49h.1m1.72 4.02h.1m-3.37 2.97h.1M196.03 81.87h.1m-1.67-4.12h.1m3.34-2.76h.1m3.59 2.41h.1m-1.27 4.26h.1m95.93-4.3h.1m2.03 3.86h.1m-3.12 3.22h.1m-4.09-1.88h.1m.45-4.37h.1m105.08 3.48h.1m-2.75-3.52h.1m2.43-3.62h.1m4.12 1.3h.1m-.03 4.41h.1M4.41 111.14h.1m3.02 3.11h.1m-2.09 3.94h.1m-4.46-.69h.1m-.79-4.35h.1m297.26 15.26h.1m-4.22-1.55h.1m.09-4.41h.1m4.15-1.17h.1m2.33 3.68h.1m91.89-6.15h.1m4.2.94h.1m.33 4.39h.1m-4.14 1.76h.1m-3.03-3.3h.1'
                />
                <Path
                    fill='none'
                    stroke='#FFFFFF'
                    strokeOpacity={0.9}
                    strokeWidth={7.48}
                    d='M205.37 48.63h.1m-2.29 6.08h.1m-6.57-.2h.1m-1.9-6.21h.1m5.25-3.63h.1m200.03 6.4h.1m-.5 6.46h.1m-6.36 1.61h.1m-3.57-5.46h.1m4.03-4.98h.1M1.82 83.83h.1m-.61-6.44h.1m5.88-2.48h.1m4.1 4.91h.1m-3.48 5.52h.1m91.46-11.06h.1m1.32 6.31h.1m-5.67 3.3h.1m-4.95-4.28h.1m2.47-5.93h.1m4.46 42.15h.1m-5.28-3.87h.1m1.98-6.12h.1m6.37.09h.1m1.81 6.18h.1m90.57.8h.1m5.57 3.11h.1m-1.3 6.35h.1m-6.51.82h.1m-2.86-5.84h.1'
                />
                <Path
                    fill='none'
                    stroke='#FFE08A'
                    strokeWidth={3.6}
                    d='M.6 61.57h.1m41.99.39h.1m31.35-6.61h.1m39.17 1.86h.1m31.68-4.18h.1m32.5-16.62h.1m22.2 13.75h.1m29.03-2.75h.1m34.6-5.38h.1m40.62 11.37h.1m25.72-11.05h.1m27.64 5.59h.1m37.45 6.09h.1m33.95 6.38h.1m27.56-5.29h.1M6 80.26h.1m40.94-3.57h.1m26.55 9.93h.1m22.25-8.21h.1m47.3 13.97h.1m26.15-17.54h.1m28.29 3.89h.1m43.55 14.38h.1m29.35 2.88h.1m23.58-15.24h.1m28.27 5.81h.1m34.85-11.16h.1m40.12 2.68h.1m19.38 5.52h.1m33.58 4.61h.1M3.83 114.85h.1m33.6 2.25h.1m27.21 4.79h.1m32.93-11.56h.1m36.42 5.79h.1m42.78 8.81h.1m17.08-6.56h.1m34.08-.21h.1m38.26 10.07h.1m29.76-3.44h.1m40.71.09h.1m22.02-20.64h.1m34.21 18h.1m21.86-2.27h.1'
                />
                <Path
                    fill='none'
                    stroke='#FFFFFF'
                    strokeOpacity={0.3}
                    strokeWidth={3}
                    d='M17 49h79l9 5v18H86l-40 33H17Zm13 24v19h9l24-19Zm98-22 9-7h110v23H128Zm3 17h116v7l-3 21-36 4-2-18h-54q-5-10-21-14m118-24h117l9 6v16l-9 6H249Zm143 4h76q6 0 6 6v8q0 6-6 6h-76Zm-182 53 32-4q1 23 9 42l-31 8q-9-23-10-46'
                />
            </G>
            <Path fill={`url(#${id}shade)`} d='M17 49h79l9 5v18H86l-40 33H17Zm13 24v19h9l24-19Z' />
            <Path
                fill='none'
                stroke='#0A0B24'
                strokeOpacity={0.75}
                strokeWidth={0.9}
                d='M17 49h79l9 5v18H86l-40 33H17Zm13 24v19h9l24-19Z'
            />
            <Path fill={`url(#${id}shade)`} d='m128 51 9-7h110v23H128Z' />
            <Path fill='none' stroke='#0A0B24' strokeOpacity={0.75} strokeWidth={0.9} d='m128 51 9-7h110v23H128Z' />
            <Path fill={`url(#${id}shade)`} d='M131 68h116v7l-3 21-36 4-2-18h-54q-5-10-21-14' />
            <Path
                fill='none'
                stroke='#0A0B24'
                strokeOpacity={0.75}
                strokeWidth={0.9}
                d='M131 68h116v7l-3 21-36 4-2-18h-54q-5-10-21-14'
            />
            <Path fill={`url(#${id}shade)`} d='M249 44h117l9 6v16l-9 6H249Z' />
            <Path
                fill='none'
                stroke='#0A0B24'
                strokeOpacity={0.75}
                strokeWidth={0.9}
                d='M249 44h117l9 6v16l-9 6H249Z'
            />
            <Path fill={`url(#${id}shade)`} d='M392 48h76q6 0 6 6v8q0 6-6 6h-76Z' />
            <Path
                fill='none'
                stroke='#0A0B24'
                strokeOpacity={0.75}
                strokeWidth={0.9}
                d='M392 48h76q6 0 6 6v8q0 6-6 6h-76Z'
            />
            <Path fill={`url(#${id}shade)`} d='m210 101 32-4q1 23 9 42l-31 8q-9-23-10-46' />
            <Path
                fill='none'
                stroke='#0A0B24'
                strokeOpacity={0.75}
                strokeWidth={0.9}
                d='m210 101 32-4q1 23 9 42l-31 8q-9-23-10-46'
            />
            <Path
                fill='none'
                stroke='#0A0B24'
                strokeOpacity={0.5}
                strokeWidth={1.1}
                d='M250 58h124m-153 48q1 18 7 34m4-35q1 17 8 32M18 66h86m106 24 34-3M140 58h44'
            />
            <Path
                fill='#14152F'
                fillOpacity={0.92}
                d='M192 51h40v10h-40Zm71-1h15l-3 4h-15Zm21 0h15l-3 4h-15Zm21 0h15l-3 4h-15Zm21 0h15l-3 4h-15Zm21 0h15l-3 4h-15Zm-76 12h15l-3 4h-15Zm21 0h15l-3 4h-15Zm21 0h15l-3 4h-15Zm21 0h15l-3 4h-15ZM185 24h20l4 4v5h-27Z'
            />
            <Path
                fill='none'
                stroke='#CFA0D0'
                strokeOpacity={0.7}
                strokeWidth={1.3}
                d='m153 98 14 4m-16.6 2 14 4m-16.6 2 14 4m-16.6 2 14 4m-16.6 2 14 4'
            />
            <Path
                fill='#FFFFFF'
                d='M187 26h17l2 3v2h-21Zm9 28.5h26v3h-26ZM402 48h3v20h-3Zm56 0h3v20h-3ZM26 56h62l3 3H26Z'
            />
            <Circle cx={162} cy={75} r={2.5} fill='#14152F' fillOpacity={0.85} />
            <Circle cx={162} cy={75} r={1.1} fill='#D9DCF5' />
            <Circle cx={200} cy={74} r={2.5} fill='#14152F' fillOpacity={0.85} />
            <Circle cx={200} cy={74} r={1.1} fill='#D9DCF5' />
            <Circle cx={238} cy={75} r={2.5} fill='#14152F' fillOpacity={0.85} />
            <Circle cx={238} cy={75} r={1.1} fill='#D9DCF5' />
            <Circle cx={254} cy={67} r={2.5} fill='#14152F' fillOpacity={0.85} />
            <Circle cx={254} cy={67} r={1.1} fill='#D9DCF5' />
        </Svg>
    );
}
