import { useId } from 'react';
import Svg, { Defs, LinearGradient, Stop, ClipPath, Path, G, Circle } from 'react-native-svg';

export function CarbineAurora(props) {
    const id = useId();

    return (
        <Svg fillRule='evenodd' strokeLinecap='round' strokeLinejoin='round' viewBox='0 14 480 142' {...props}>
            <Defs>
                <LinearGradient id={`${id}base`} x1={20} x2={460} y1={30} y2={120} gradientUnits='userSpaceOnUse'>
                    <Stop offset={0} stopColor='#8C8CFF' />
                    <Stop offset={0.25} stopColor='#C99BFF' />
                    <Stop offset={0.5} stopColor='#FFB3EA' />
                    <Stop offset={0.75} stopColor='#A9B0FF' />
                    <Stop offset={1} stopColor='#7FF3FF' />
                </LinearGradient>
                <LinearGradient id={`${id}metal`} x1={0} x2={0} y1={0} y2={1}>
                    <Stop offset={0} stopColor='#B4B8F0' />
                    <Stop offset={0.45} stopColor='#5559A0' />
                    <Stop offset={1} stopColor='#30336E' />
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
                stroke='#B4B8F0'
                strokeOpacity={0.7}
                strokeWidth={3.8}
                d='M175 90q2 8 10 8h21m-19-16q-2 7 4 11'
            />
            <Path fill='none' stroke='#5559A0' strokeWidth={2.6} d='M175 90q2 8 10 8h21m-19-16q-2 7 4 11' />
            <Path fill={`url(#${id}metal)`} d='M96 54h36v14H96Z' />
            <Path fill='none' stroke='#B4B8F0' strokeOpacity={0.75} strokeWidth={0.7} d='M96 54h36v14H96Z' />
            <Path fill={`url(#${id}metal)`} d='M372 54h20v8h-20Z' />
            <Path fill='none' stroke='#B4B8F0' strokeOpacity={0.75} strokeWidth={0.7} d='M372 54h20v8h-20Z' />
            <Path
                fill={`url(#${id}metal)`}
                d='M140 41h220v3H140Zm0-2h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Z'
            />
            <Path
                fill='none'
                stroke='#B4B8F0'
                strokeOpacity={0.75}
                strokeWidth={0.7}
                d='M140 41h220v3H140Zm0-2h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Zm6 0h4v2h-4Z'
            />
            <Path fill={`url(#${id}metal)`} d='M152 80h25l-2 12-14 37q-2 4-7 3l-16-5q-4-2-2-7l16-28Z' />
            <Path
                fill='none'
                stroke='#B4B8F0'
                strokeOpacity={0.75}
                strokeWidth={0.7}
                d='M152 80h25l-2 12-14 37q-2 4-7 3l-16-5q-4-2-2-7l16-28Z'
            />
            <Path fill={`url(#${id}metal)`} d='M174 40v-7h4l4-13h26l7 7v13Z' />
            <Path
                fill='none'
                stroke='#B4B8F0'
                strokeOpacity={0.75}
                strokeWidth={0.7}
                d='M174 40v-7h4l4-13h26l7 7v13Z'
            />
            <Path fill={`url(#${id}metal)`} d='m350 40 3-11h4l3 11Z' />
            <Path fill='none' stroke='#B4B8F0' strokeOpacity={0.75} strokeWidth={0.7} d='m350 40 3-11h4l3 11Z' />
            <Path fill={`url(#${id}metal)`} d='M298 70h48l-6 12-30 9-6-3Z' />
            <Path fill='none' stroke='#B4B8F0' strokeOpacity={0.75} strokeWidth={0.7} d='M298 70h48l-6 12-30 9-6-3Z' />
            <Path fill={`url(#${id}metal)`} d='M8 52q0-4 4-4h5v58h-5q-4 0-4-4Z' />
            <Path
                fill='none'
                stroke='#B4B8F0'
                strokeOpacity={0.75}
                strokeWidth={0.7}
                d='M8 52q0-4 4-4h5v58h-5q-4 0-4-4Z'
            />
            <Path fill={`url(#${id}metal)`} d='m218 146 34-8 1 6-33 8Z' />
            <Path fill='none' stroke='#B4B8F0' strokeOpacity={0.75} strokeWidth={0.7} d='m218 146 34-8 1 6-33 8Z' />
            <Path fill={`url(#${id}metal)`} d='M122 45h16v5h-16Z' />
            <Path fill='none' stroke='#B4B8F0' strokeOpacity={0.75} strokeWidth={0.7} d='M122 45h16v5h-16Z' />
            <Path fill={`url(#${id}metal)`} d='M384 51h10v14h-10Z' />
            <Path fill='none' stroke='#B4B8F0' strokeOpacity={0.75} strokeWidth={0.7} d='M384 51h10v14h-10Z' />
            <Path
                fill={`url(#${id}base)`}
                d='M17 49h79l9 5v18H86l-40 33H17Zm13 24v19h9l24-19Zm98-22 9-7h110v23H128Zm3 17h116v7l-3 21-36 4-2-18h-54q-5-10-21-14m118-24h117l9 6v16l-9 6H249Zm143 4h76q6 0 6 6v8q0 6-6 6h-76Zm-182 53 32-4q1 23 9 42l-31 8q-9-23-10-46'
            />
            <G clipPath={`url(#${id}clip)`}>
                <Path
                    fill='#3A1FB8'
                    fillOpacity={0.36}
                    d='M-120 58q40-26 80 0t80 0 80 0 80 0 80 0 80 0 80 0 80 0v112h-640Z'
                />
                <Path
                    fill='none'
                    stroke='#FFFFFF'
                    strokeOpacity={0.7}
                    strokeWidth={0.9}
                    d='M-120 58q40-26 80 0t80 0 80 0 80 0 80 0 80 0 80 0 80 0'
                />
                <Path
                    fill='#7BF3FF'
                    fillOpacity={0.3}
                    d='M-93 80q40-26 80 0t80 0 80 0 80 0 80 0 80 0 80 0 80 0v90h-667Z'
                />
                <Path
                    fill='none'
                    stroke='#FFFFFF'
                    strokeOpacity={0.7}
                    strokeWidth={0.9}
                    d='M-93 80q40-26 80 0t80 0 80 0 80 0 80 0 80 0 80 0 80 0'
                />
                <Path
                    fill='#3A1FB8'
                    fillOpacity={0.36}
                    d='M-66 102q40-26 80 0t80 0 80 0 80 0 80 0 80 0 80 0 80 0v68h-694Z'
                />
                <Path
                    fill='none'
                    stroke='#FFFFFF'
                    strokeOpacity={0.7}
                    strokeWidth={0.9}
                    d='M-66 102q40-26 80 0t80 0 80 0 80 0 80 0 80 0 80 0 80 0'
                />
                <Path
                    fill='#7BF3FF'
                    fillOpacity={0.3}
                    d='M-39 124q40-26 80 0t80 0 80 0 80 0 80 0 80 0 80 0 80 0v46h-721Z'
                />
                <Path
                    fill='none'
                    stroke='#FFFFFF'
                    strokeOpacity={0.7}
                    strokeWidth={0.9}
                    d='M-39 124q40-26 80 0t80 0 80 0 80 0 80 0 80 0 80 0 80 0'
                />
                <Circle cx={0.04} cy={67.04} r={0.81} fill='#FFFFFF' fillOpacity={0.27} />
                <Circle cx={413.01} cy={61.28} r={1.02} fill='#FFFFFF' fillOpacity={0.51} />
                <Circle cx={226.69} cy={42.24} r={0.72} fill='#FFFFFF' fillOpacity={0.64} />
                <Circle cx={67.5} cy={57.04} r={1.09} fill='#FFFFFF' fillOpacity={0.7} />
                <Circle cx={183.67} cy={12.7} r={0.72} fill='#FFFFFF' fillOpacity={0.65} />
                <Circle cx={284.33} cy={83.17} r={0.98} fill='#FFFFFF' fillOpacity={0.38} />
                <Circle cx={147.76} cy={119.43} r={0.51} fill='#FFFFFF' fillOpacity={0.36} />
                <Circle cx={276.48} cy={106.96} r={0.51} fill='#FFFFFF' fillOpacity={0.46} />
                <Circle cx={425.75} cy={78.32} r={0.6} fill='#FFFFFF' fillOpacity={0.59} />
                <Circle cx={460.33} cy={48.08} r={1.4} fill='#FFFFFF' fillOpacity={0.26} />
                <Circle cx={344.37} cy={121.21} r={1.45} fill='#FFFFFF' fillOpacity={0.41} />
                <Circle cx={80.02} cy={119.93} r={1.45} fill='#FFFFFF' fillOpacity={0.65} />
                <Circle cx={479.91} cy={120.08} r={0.93} fill='#FFFFFF' fillOpacity={0.39} />
                <Circle cx={295.45} cy={3.6} r={1.45} fill='#FFFFFF' fillOpacity={0.71} />
                <Circle cx={168.81} cy={131.13} r={0.5} fill='#FFFFFF' fillOpacity={0.62} />
                <Circle cx={456.57} cy={82.46} r={1.18} fill='#FFFFFF' fillOpacity={0.53} />
                <Circle cx={409.47} cy={65.06} r={1.43} fill='#FFFFFF' fillOpacity={0.8} />
                <Circle cx={204.2} cy={121.69} r={1.01} fill='#FFFFFF' fillOpacity={0.37} />
                <Circle cx={22.99} cy={7.8} r={1.33} fill='#FFFFFF' fillOpacity={0.31} />
                <Circle cx={168.37} cy={82.64} r={0.88} fill='#FFFFFF' fillOpacity={0.51} />
                <Circle cx={50.88} cy={56.85} r={0.67} fill='#FFFFFF' fillOpacity={0.57} />
                <Circle cx={264.34} cy={138.75} r={0.6} fill='#FFFFFF' fillOpacity={0.79} />
                <Circle cx={477.14} cy={116.14} r={1.07} fill='#FFFFFF' fillOpacity={0.45} />
                <Circle cx={413.36} cy={96.9} r={1} fill='#FFFFFF' fillOpacity={0.42} />
                <Circle cx={255.79} cy={38.49} r={1.46} fill='#FFFFFF' fillOpacity={0.56} />
                <Circle cx={436.96} cy={22.06} r={0.66} fill='#FFFFFF' fillOpacity={0.78} />
                <Circle cx={331.64} cy={43.23} r={1.33} fill='#FFFFFF' fillOpacity={0.45} />
                <Circle cx={421.9} cy={72.49} r={1.01} fill='#FFFFFF' fillOpacity={0.38} />
                <Circle cx={48.2} cy={119.72} r={1.37} fill='#FFFFFF' fillOpacity={0.39} />
                <Circle cx={363.57} cy={51.04} r={1.36} fill='#FFFFFF' fillOpacity={0.49} />
                <Circle cx={0.43} cy={3.07} r={0.53} fill='#FFFFFF' fillOpacity={0.56} />
                <Circle cx={141.91} cy={121.2} r={0.82} fill='#FFFFFF' fillOpacity={0.6} />
                <Circle cx={475.13} cy={73.94} r={1.26} fill='#FFFFFF' fillOpacity={0.34} />
                <Circle cx={313.77} cy={74.22} r={0.74} fill='#FFFFFF' fillOpacity={0.4} />
                <Circle cx={238.63} cy={93.43} r={0.96} fill='#FFFFFF' fillOpacity={0.42} />
                <Circle cx={235.77} cy={76.42} r={0.62} fill='#FFFFFF' fillOpacity={0.6} />
                <Circle cx={391.85} cy={74.47} r={1.06} fill='#FFFFFF' fillOpacity={0.37} />
                <Circle cx={371.23} cy={56.05} r={0.6} fill='#FFFFFF' fillOpacity={0.56} />
                <Circle cx={185.44} cy={29.6} r={1.01} fill='#FFFFFF' fillOpacity={0.76} />
                <Circle cx={189.04} cy={24.57} r={1.34} fill='#FFFFFF' fillOpacity={0.71} />
                <Circle cx={348.6} cy={36.11} r={0.78} fill='#FFFFFF' fillOpacity={0.38} />
                <Circle cx={149.82} cy={137.76} r={1.19} fill='#FFFFFF' fillOpacity={0.56} />
                <Circle cx={202.73} cy={77.02} r={0.94} fill='#FFFFFF' fillOpacity={0.66} />
                <Circle cx={6.68} cy={117.63} r={1.28} fill='#FFFFFF' fillOpacity={0.26} />
                <Circle cx={376.14} cy={72.93} r={1.11} fill='#FFFFFF' fillOpacity={0.25} />
                <Circle cx={405.49} cy={146.3} r={1.4} fill='#FFFFFF' fillOpacity={0.39} />
                <Circle cx={80.69} cy={55.16} r={0.98} fill='#FFFFFF' fillOpacity={0.8} />
                <Circle cx={360.66} cy={70.42} r={0.68} fill='#FFFFFF' fillOpacity={0.56} />
                <Circle cx={290.08} cy={148.98} r={0.81} fill='#FFFFFF' fillOpacity={0.3} />
                <Circle cx={223.22} cy={144.02} r={1.33} fill='#FFFFFF' fillOpacity={0.29} />
                <Circle cx={277.82} cy={108.64} r={1.36} fill='#FFFFFF' fillOpacity={0.52} />
                <Circle cx={174.7} cy={27.37} r={1.41} fill='#FFFFFF' fillOpacity={0.61} />
                <Circle cx={66.13} cy={83.15} r={0.84} fill='#FFFFFF' fillOpacity={0.6} />
                <Circle cx={403.4} cy={4.08} r={1.06} fill='#FFFFFF' fillOpacity={0.73} />
                <Circle cx={387.8} cy={115.78} r={0.66} fill='#FFFFFF' fillOpacity={0.37} />
                <Circle cx={358.24} cy={116.23} r={0.6} fill='#FFFFFF' fillOpacity={0.64} />
                <Circle cx={406.87} cy={56.76} r={0.84} fill='#FFFFFF' fillOpacity={0.53} />
                <Circle cx={93.65} cy={12.45} r={1.02} fill='#FFFFFF' fillOpacity={0.68} />
                <Circle cx={472.05} cy={79.67} r={1.45} fill='#FFFFFF' fillOpacity={0.74} />
                <Circle cx={178.01} cy={135.94} r={0.97} fill='#FFFFFF' fillOpacity={0.61} />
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
                stroke='#B4B8F0'
                strokeOpacity={0.7}
                strokeWidth={1.3}
                d='m153 98 14 4m-16.6 2 14 4m-16.6 2 14 4m-16.6 2 14 4m-16.6 2 14 4'
            />
            <Path
                fill='#C8FCFF'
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
