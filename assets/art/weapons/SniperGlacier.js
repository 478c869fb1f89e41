import { useId } from 'react';
import Svg, { Defs, LinearGradient, Stop, ClipPath, Path, G, Circle } from 'react-native-svg';

export function SniperGlacier(props) {
    const id = useId();

    return (
        <Svg fillRule='evenodd' strokeLinecap='round' strokeLinejoin='round' viewBox='0 14 480 124' {...props}>
            <Defs>
                <LinearGradient id={`${id}base`} x1={20} x2={460} y1={30} y2={120} gradientUnits='userSpaceOnUse'>
                    <Stop offset={0} stopColor='#F2FBFF' />
                    <Stop offset={0.33} stopColor='#A6E4FF' />
                    <Stop offset={0.67} stopColor='#E6F6FF' />
                    <Stop offset={1} stopColor='#6FBDF7' />
                </LinearGradient>
                <LinearGradient id={`${id}metal`} x1={0} x2={0} y1={0} y2={1}>
                    <Stop offset={0} stopColor='#B9D3F2' />
                    <Stop offset={0.45} stopColor='#5675AE' />
                    <Stop offset={1} stopColor='#30457C' />
                </LinearGradient>
                <LinearGradient id={`${id}shade`} x1={0} x2={0} y1={0} y2={1}>
                    <Stop offset={0} stopColor='#FFFFFF' stopOpacity={0.5} />
                    <Stop offset={0.16} stopColor='#FFFFFF' stopOpacity={0.06} />
                    <Stop offset={0.55} stopColor='#0A0B24' stopOpacity={0} />
                    <Stop offset={1} stopColor='#0A0B24' stopOpacity={0.42} />
                </LinearGradient>
                <ClipPath id={`${id}clip`}>
                    <Path
                        d='M16 70h80l6 5h28l8-4h112l6-13h84l10 6v20l-10 7H240l-6 6h-71l-12 32h-25l-7-12H72l-10 8H16Zm90 17h28q6 0 4 6l-5 12h-20q-10 0-12-8-1-10 5-10m-74 5v16h22l20-16Zm98-60h22l10 5h64l20-9h30v26h-30l-20-7h-64l-10 5h-22Z'
                        clipRule='evenodd'
                    />
                </ClipPath>
            </Defs>
            <Path
                fill='none'
                stroke='#B9D3F2'
                strokeOpacity={0.7}
                strokeWidth={3.8}
                d='M160 104q3 7 11 7h13q7 0 8-7v-8m-18 0q-2 6 4 10'
            />
            <Path fill='none' stroke='#5675AE' strokeWidth={2.6} d='M160 104q3 7 11 7h13q7 0 8-7v-8m-18 0q-2 6 4 10' />
            <Path fill={`url(#${id}metal)`} d='m250 61 196 2v6l-196 2Z' />
            <Path fill='none' stroke='#B9D3F2' strokeOpacity={0.75} strokeWidth={0.7} d='m250 61 196 2v6l-196 2Z' />
            <Path fill={`url(#${id}metal)`} d='M140 58h112v14H140Z' />
            <Path fill='none' stroke='#B9D3F2' strokeOpacity={0.75} strokeWidth={0.7} d='M140 58h112v14H140Z' />
            <Path fill={`url(#${id}metal)`} d='M442 59h30l4 3v8l-4 3h-30Z' />
            <Path fill='none' stroke='#B9D3F2' strokeOpacity={0.75} strokeWidth={0.7} d='M442 59h30l4 3v8l-4 3h-30Z' />
            <Path fill={`url(#${id}metal)`} d='M168 46h10v13h-10Z' />
            <Path fill='none' stroke='#B9D3F2' strokeOpacity={0.75} strokeWidth={0.7} d='M168 46h10v13h-10Z' />
            <Path fill={`url(#${id}metal)`} d='M212 46h10v13h-10Z' />
            <Path fill='none' stroke='#B9D3F2' strokeOpacity={0.75} strokeWidth={0.7} d='M212 46h10v13h-10Z' />
            <Path fill={`url(#${id}metal)`} d='M188 25h14v13h-14Z' />
            <Path fill='none' stroke='#B9D3F2' strokeOpacity={0.75} strokeWidth={0.7} d='M188 25h14v13h-14Z' />
            <Path fill={`url(#${id}metal)`} d='M120 31h10v22h-10Z' />
            <Path fill='none' stroke='#B9D3F2' strokeOpacity={0.75} strokeWidth={0.7} d='M120 31h10v22h-10Z' />
            <Path fill={`url(#${id}metal)`} d='M276 26h10l4 30h-14Z' />
            <Path fill='none' stroke='#B9D3F2' strokeOpacity={0.75} strokeWidth={0.7} d='M276 26h10l4 30h-14Z' />
            <Path fill={`url(#${id}metal)`} d='M198 94h32l-2 20-28 3Z' />
            <Path fill='none' stroke='#B9D3F2' strokeOpacity={0.75} strokeWidth={0.7} d='M198 94h32l-2 20-28 3Z' />
            <Path fill={`url(#${id}metal)`} d='M7 72q0-4 4-4h5v58h-5q-4 0-4-4Z' />
            <Path
                fill='none'
                stroke='#B9D3F2'
                strokeOpacity={0.75}
                strokeWidth={0.7}
                d='M7 72q0-4 4-4h5v58h-5q-4 0-4-4Z'
            />
            <Path fill={`url(#${id}metal)`} d='M44 60h46l6 10H40Z' />
            <Path fill='none' stroke='#B9D3F2' strokeOpacity={0.75} strokeWidth={0.7} d='M44 60h46l6 10H40Z' />
            <Path fill={`url(#${id}metal)`} d='M330 80h74v4h-74Z' />
            <Path fill='none' stroke='#B9D3F2' strokeOpacity={0.75} strokeWidth={0.7} d='M330 80h74v4h-74Z' />
            <Path fill={`url(#${id}metal)`} d='M400 78h12v8h-12Z' />
            <Path fill='none' stroke='#B9D3F2' strokeOpacity={0.75} strokeWidth={0.7} d='M400 78h12v8h-12Z' />
            <Path fill={`url(#${id}metal)`} d='M128 61h14v7h-14Z' />
            <Path fill='none' stroke='#B9D3F2' strokeOpacity={0.75} strokeWidth={0.7} d='M128 61h14v7h-14Z' />
            <Path
                fill={`url(#${id}base)`}
                d='M16 70h80l6 5h28l8-4h112l6-13h84l10 6v20l-10 7H240l-6 6h-71l-12 32h-25l-7-12H72l-10 8H16Zm90 17h28q6 0 4 6l-5 12h-20q-10 0-12-8-1-10 5-10m-74 5v16h22l20-16Zm98-60h22l10 5h64l20-9h30v26h-30l-20-7h-64l-10 5h-22Z'
            />
            <G clipPath={`url(#${id}clip)`}>
                <Path fill='#FFFFFF' fillOpacity={0.16} d='M-30 14h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.26} d='M-4 14h26L9 42Z' />
                <Path fill='#FFFFFF' fillOpacity={0.53} d='M22 14h26L35 42Z' />
                <Path fill='#2278E0' fillOpacity={0.24} d='M48 14h26L61 42Z' />
                <Path fill='#FFFFFF' fillOpacity={0.59} d='M74 14h26L87 42Z' />
                <Path fill='#2278E0' fillOpacity={0.6} d='M100 14h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.43} d='M126 14h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.49} d='M152 14h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.4} d='M178 14h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.17} d='M204 14h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.54} d='M230 14h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.42} d='M256 14h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.39} d='M282 14h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.28} d='M308 14h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.6} d='M334 14h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.44} d='M360 14h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.43} d='M386 14h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.24} d='M412 14h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.22} d='M438 14h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.17} d='M464 14h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.43} d='M490 14h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.1} d='M-17 42H9L-4 70Z' />
                <Path fill='#FFFFFF' fillOpacity={0.4} d='M9 42h26L22 70Z' />
                <Path fill='#2278E0' fillOpacity={0.16} d='M35 42h26L48 70Z' />
                <Path fill='#2278E0' fillOpacity={0.4} d='M61 42h26L74 70Z' />
                <Path fill='#FFFFFF' fillOpacity={0.49} d='M87 42h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.18} d='M113 42h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.51} d='M139 42h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.16} d='M165 42h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.43} d='M191 42h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.52} d='M217 42h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.38} d='M243 42h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.12} d='M269 42h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.59} d='M295 42h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.44} d='M321 42h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.39} d='M347 42h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.28} d='M373 42h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.48} d='M399 42h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.53} d='M425 42h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.25} d='M451 42h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.43} d='M477 42h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.11} d='M503 42h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.34} d='M-30 70h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.53} d='M-4 70h26L9 98Z' />
                <Path fill='#2278E0' fillOpacity={0.31} d='M22 70h26L35 98Z' />
                <Path fill='#2278E0' fillOpacity={0.39} d='M48 70h26L61 98Z' />
                <Path fill='#FFFFFF' fillOpacity={0.36} d='M74 70h26L87 98Z' />
                <Path fill='#2278E0' fillOpacity={0.17} d='M100 70h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.5} d='M126 70h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.59} d='M152 70h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.11} d='M178 70h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.47} d='M204 70h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.11} d='M230 70h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.37} d='M256 70h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.29} d='M282 70h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.41} d='M308 70h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.39} d='M334 70h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.52} d='M360 70h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.29} d='M386 70h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.12} d='M412 70h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.17} d='M438 70h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.55} d='M464 70h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.43} d='M490 70h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.34} d='M-17 98H9l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.33} d='M9 98h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.2} d='M35 98h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.33} d='M61 98h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.53} d='M87 98h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.28} d='M113 98h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.15} d='M139 98h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.38} d='M165 98h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.3} d='M191 98h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.34} d='M217 98h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.35} d='M243 98h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.41} d='M269 98h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.1} d='M295 98h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.29} d='M321 98h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.33} d='M347 98h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.17} d='M373 98h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.52} d='M399 98h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.44} d='M425 98h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.43} d='M451 98h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.31} d='M477 98h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.57} d='M503 98h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.4} d='M-30 126h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.2} d='M-4 126h26L9 154Z' />
                <Path fill='#FFFFFF' fillOpacity={0.34} d='M22 126h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.17} d='M48 126h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.3} d='M74 126h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.13} d='M100 126h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.51} d='M126 126h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.47} d='M152 126h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.39} d='M178 126h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.59} d='M204 126h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.24} d='M230 126h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.58} d='M256 126h26l-13 28ZM282 126h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.4} d='M308 126h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.46} d='M334 126h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.35} d='M360 126h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.13} d='M386 126h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.34} d='M412 126h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.24} d='M438 126h26l-13 28Z' />
                <Path fill='#FFFFFF' fillOpacity={0.41} d='M464 126h26l-13 28Z' />
                <Path fill='#2278E0' fillOpacity={0.54} d='M490 126h26l-13 28Z' />
                <Path
                    fill='none'
                    stroke='#FFFFFF'
                    strokeOpacity={0.3}
                    strokeWidth={3}
                    d='M16 70h80l6 5h28l8-4h112l6-13h84l10 6v20l-10 7H240l-6 6h-71l-12 32h-25l-7-12H72l-10 8H16Zm90 17h28q6 0 4 6l-5 12h-20q-10 0-12-8-1-10 5-10m-74 5v16h22l20-16Zm98-60h22l10 5h64l20-9h30v26h-30l-20-7h-64l-10 5h-22Z'
                />
            </G>
            <Path
                fill={`url(#${id}shade)`}
                d='M16 70h80l6 5h28l8-4h112l6-13h84l10 6v20l-10 7H240l-6 6h-71l-12 32h-25l-7-12H72l-10 8H16Zm90 17h28q6 0 4 6l-5 12h-20q-10 0-12-8-1-10 5-10m-74 5v16h22l20-16Z'
            />
            <Path
                fill='none'
                stroke='#0A0B24'
                strokeOpacity={0.75}
                strokeWidth={0.9}
                d='M16 70h80l6 5h28l8-4h112l6-13h84l10 6v20l-10 7H240l-6 6h-71l-12 32h-25l-7-12H72l-10 8H16Zm90 17h28q6 0 4 6l-5 12h-20q-10 0-12-8-1-10 5-10m-74 5v16h22l20-16Z'
            />
            <Path fill={`url(#${id}shade)`} d='M130 32h22l10 5h64l20-9h30v26h-30l-20-7h-64l-10 5h-22Z' />
            <Path
                fill='none'
                stroke='#0A0B24'
                strokeOpacity={0.75}
                strokeWidth={0.9}
                d='M130 32h22l10 5h64l20-9h30v26h-30l-20-7h-64l-10 5h-22Z'
            />
            <Path
                fill='none'
                stroke='#0A0B24'
                strokeOpacity={0.5}
                strokeWidth={1.1}
                d='M140 77h209M246 29v24m-94-20v18m206 15h74m-226 34v12m8-12v11m8-11v10'
            />
            <Path
                fill='#14152F'
                fillOpacity={0.92}
                d='M271 65h10l-3 5h-10Zm15 0h10l-3 5h-10Zm15 0h10l-3 5h-10Zm15 0h10l-3 5h-10Zm15 0h10l-3 5h-10Zm117-3h4v8h-4Zm8 0h4v8h-4Zm8 0h4v8h-4Zm-274-1h38v6h-38Zm-21-25h8v12h-8Zm44 0h8v12h-8Z'
            />
            <Path fill='none' stroke='#B9D3F2' strokeOpacity={0.7} strokeWidth={1.3} d='M191 27v6m4-6v6m4-6v6' />
            <Path fill='#19E0FF' d='M168 83h166l-3 3H165Zm96-55h3v26h-3Zm22 2 3 22h-3ZM24 78h64l3 3H24Z' />
            <Circle cx={195} cy={42} r={2.5} fill='#14152F' fillOpacity={0.85} />
            <Circle cx={195} cy={42} r={1.1} fill='#D9DCF5' />
            <Circle cx={152} cy={86} r={2.5} fill='#14152F' fillOpacity={0.85} />
            <Circle cx={152} cy={86} r={1.1} fill='#D9DCF5' />
            <Circle cx={244} cy={74} r={2.5} fill='#14152F' fillOpacity={0.85} />
            <Circle cx={244} cy={74} r={1.1} fill='#D9DCF5' />
            <Circle cx={90} cy={106} r={2.5} fill='#14152F' fillOpacity={0.85} />
            <Circle cx={90} cy={106} r={1.1} fill='#D9DCF5' />
            <Path fill='none' stroke='#20233F' strokeWidth={4} d='m156 64-6 14' />
            <Circle cx={149} cy={80} r={4.5} fill='#20233F' />
            <Circle cx={148} cy={79} r={1.5} fill='#8E94BE' />
        </Svg>
    );
}
