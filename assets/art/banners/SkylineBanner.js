import { useId } from 'react';
import Svg, { Defs, RadialGradient, Stop, LinearGradient, Path, Circle } from 'react-native-svg';

export function SkylineBanner(props) {
    const id = useId();

    return (
        <Svg fillRule='evenodd' strokeLinecap='round' strokeLinejoin='round' viewBox='0 0 400 200' {...props}>
            <Defs>
                <RadialGradient id={`${id}glow`} cx={0.5} cy={0.5} r={0.5}>
                    <Stop offset={0} stopColor='#FFFFFF' stopOpacity={0.5} />
                    <Stop offset={1} stopColor='#FFFFFF' stopOpacity={0} />
                </RadialGradient>
                <LinearGradient id={`${id}sky`} x1={0} x2={0} y1={0} y2={1}>
                    <Stop offset={0} stopColor='#10125A' />
                    <Stop offset={0.5} stopColor='#3F3BC0' />
                    <Stop offset={1} stopColor='#43D6D0' />
                </LinearGradient>
            </Defs>
            <Path fill={`url(#${id}sky)`} d='M0 0h400v200H0Z' />
            <Circle cx={0.03} cy={4.71} r={0.54} fill='#FFFFFF' fillOpacity={0.62} />
            <Circle cx={104.86} cy={67.65} r={0.88} fill='#FFFFFF' fillOpacity={0.49} />
            <Circle cx={173.75} cy={42.98} r={0.57} fill='#FFFFFF' fillOpacity={0.34} />
            <Circle cx={259.09} cy={24.89} r={0.93} fill='#FFFFFF' fillOpacity={0.38} />
            <Circle cx={147.68} cy={5.54} r={0.57} fill='#FFFFFF' fillOpacity={0.54} />
            <Circle cx={135.96} cy={44.48} r={1.21} fill='#FFFFFF' fillOpacity={0.49} />
            <Circle cx={307.73} cy={19.39} r={1.24} fill='#FFFFFF' fillOpacity={0.38} />
            <Circle cx={131.2} cy={54.86} r={0.78} fill='#FFFFFF' fillOpacity={0.3} />
            <Circle cx={39.85} cy={34.17} r={1.39} fill='#FFFFFF' fillOpacity={0.59} />
            <Circle cx={24.44} cy={4.62} r={1.43} fill='#FFFFFF' fillOpacity={0.76} />
            <Circle cx={390.52} cy={77.44} r={1.28} fill='#FFFFFF' fillOpacity={0.26} />
            <Circle cx={84.86} cy={52.33} r={0.55} fill='#FFFFFF' fillOpacity={0.29} />
            <Circle cx={72.67} cy={44.22} r={0.63} fill='#FFFFFF' fillOpacity={0.7} />
            <Circle cx={360.88} cy={17.93} r={1.37} fill='#FFFFFF' fillOpacity={0.43} />
            <Circle cx={356.86} cy={16.31} r={0.77} fill='#FFFFFF' fillOpacity={0.52} />
            <Circle cx={94.89} cy={3.26} r={0.63} fill='#FFFFFF' fillOpacity={0.55} />
            <Circle cx={357.25} cy={85.66} r={0.63} fill='#FFFFFF' fillOpacity={0.65} />
            <Circle cx={232.85} cy={53.1} r={0.51} fill='#FFFFFF' fillOpacity={0.29} />
            <Circle cx={86.66} cy={27.95} r={0.74} fill='#FFFFFF' fillOpacity={0.64} />
            <Circle cx={211.14} cy={36.06} r={0.59} fill='#FFFFFF' fillOpacity={0.34} />
            <Circle cx={249.02} cy={0.26} r={0.63} fill='#FFFFFF' fillOpacity={0.53} />
            <Circle cx={378.39} cy={3.27} r={1.39} fill='#FFFFFF' fillOpacity={0.69} />
            <Circle cx={398.27} cy={9.77} r={1.37} fill='#FFFFFF' fillOpacity={0.5} />
            <Circle cx={323.25} cy={9.56} r={1.23} fill='#FFFFFF' fillOpacity={0.67} />
            <Circle cx={118.66} cy={65.89} r={0.65} fill='#FFFFFF' fillOpacity={0.43} />
            <Circle cx={119.37} cy={66.9} r={0.8} fill='#FFFFFF' fillOpacity={0.48} />
            <Circle cx={91.9} cy={51.59} r={0.92} fill='#FFFFFF' fillOpacity={0.4} />
            <Circle cx={110.24} cy={88.91} r={1.14} fill='#FFFFFF' fillOpacity={0.79} />
            <Circle cx={174.67} cy={11.33} r={1.5} fill='#FFFFFF' fillOpacity={0.65} />
            <Circle cx={111.26} cy={63.18} r={1.22} fill='#FFFFFF' fillOpacity={0.27} />
            <Circle cx={291.17} cy={17.7} r={0.52} fill='#FFFFFF' fillOpacity={0.42} />
            <Circle cx={86} cy={61.07} r={1} fill='#FFFFFF' fillOpacity={0.76} />
            <Circle cx={178.87} cy={48.63} r={0.6} fill='#FFFFFF' fillOpacity={0.37} />
            <Circle cx={81.07} cy={40.57} r={0.59} fill='#FFFFFF' fillOpacity={0.31} />
            <Circle cx={399.17} cy={16.22} r={1.2} fill='#FFFFFF' fillOpacity={0.67} />
            <Circle cx={288.35} cy={57.89} r={0.95} fill='#FFFFFF' fillOpacity={0.35} />
            <Circle cx={210} cy={84} r={96} fill={`url(#${id}glow)`} />
            <Circle cx={210} cy={84} r={44} fill='none' stroke='#FFB3EC' strokeOpacity={1} strokeWidth={5} />
            <Path fill='#2E3AA6' d='M0 123h34v77H0Z' />
            <Path
                fill='#FFB3EC'
                fillOpacity={0.5}
                d='M15 131h5v3h-5Zm9 0h5v3h-5Zm0 12h5v3h-5Zm-9 24h5v3h-5Zm9 0h5v3h-5Z'
            />
            <Path fill='#2E3AA6' d='M40 70h34v130H40Z' />
            <Path
                fill='#8CF7FF'
                fillOpacity={0.5}
                d='M55 78h5v3h-5Zm-9 12h5v3h-5Zm18 0h5v3h-5Zm-18 12h5v3h-5Zm9 0h5v3h-5Zm9 0h5v3h-5Zm-18 12h5v3h-5Zm9 0h5v3h-5Z'
            />
            <Path fill='#2E3AA6' d='M80 70h34v130H80Z' />
            <Path
                fill='#FFB3EC'
                fillOpacity={0.5}
                d='M95 78h5v3h-5Zm9 0h5v3h-5Zm-9 12h5v3h-5Zm0 12h5v3h-5Zm0 12h5v3h-5Zm9 0h5v3h-5Z'
            />
            <Path fill='#2E3AA6' d='M120 69h34v131h-34Z' />
            <Path
                fill='#8CF7FF'
                fillOpacity={0.5}
                d='M135 77h5v3h-5Zm-9 12h5v3h-5Zm9 0h5v3h-5Zm9 0h5v3h-5Zm-18 12h5v3h-5Zm9 0h5v3h-5Z'
            />
            <Path fill='#2E3AA6' d='M160 109h34v91h-34Z' />
            <Path
                fill='#FFB3EC'
                fillOpacity={0.5}
                d='M184 117h5v3h-5Zm-9 12h5v3h-5Zm-9 12h5v3h-5Zm9 0h5v3h-5Zm9 12h5v3h-5Z'
            />
            <Path fill='#2E3AA6' d='M200 89h34v111h-34Z' />
            <Path
                fill='#8CF7FF'
                fillOpacity={0.5}
                d='M215 97h5v3h-5Zm0 12h5v3h-5Zm0 12h5v3h-5Zm9 0h5v3h-5Zm-9 12h5v3h-5Z'
            />
            <Path fill='#2E3AA6' d='M240 79h34v121h-34Z' />
            <Path fill='#FFB3EC' fillOpacity={0.5} d='M264 87h5v3h-5Zm0 12h5v3h-5Zm0 12h5v3h-5Zm0 12h5v3h-5Z' />
            <Path fill='#2E3AA6' d='M280 91h34v109h-34Z' />
            <Path fill='#8CF7FF' fillOpacity={0.5} d='M304 99h5v3h-5Zm-18 36h5v3h-5Zm9 0h5v3h-5Zm9 0h5v3h-5Z' />
            <Path fill='#2E3AA6' d='M320 79h34v121h-34Z' />
            <Path
                fill='#FFB3EC'
                fillOpacity={0.5}
                d='M326 87h5v3h-5Zm9 0h5v3h-5Zm9 0h5v3h-5Zm-18 12h5v3h-5Zm9 0h5v3h-5Zm9 0h5v3h-5Zm-18 12h5v3h-5Zm9 12h5v3h-5Z'
            />
            <Path fill='#2E3AA6' d='M360 110h34v90h-34Z' />
            <Path fill='#8CF7FF' fillOpacity={0.5} d='M366 118h5v3h-5Zm9 36h5v3h-5Z' />
            <Path fill='#161A66' d='m202 200 5-140 3-40 3 40 5 140Zm-8-124h32l-6 12h-20Z' />
            <Path fill='#12154F' d='M0 117h44v83H0Z' />
            <Path
                fill='#FFB3EC'
                fillOpacity={0.95}
                d='M15 125h5v3h-5Zm9 0h5v3h-5ZM6 137h5v3H6Zm9 0h5v3h-5Zm-9 12h5v3H6Zm9 0h5v3h-5Zm-9 12h5v3H6Zm9 0h5v3h-5Zm9 0h5v3h-5Z'
            />
            <Path fill='#12154F' d='M50 126h44v74H50Z' />
            <Path
                fill='#8CF7FF'
                fillOpacity={0.95}
                d='M56 134h5v3h-5Zm18 12h5v3h-5Zm0 12h5v3h-5Zm-18 12h5v3h-5Zm9 0h5v3h-5Z'
            />
            <Path fill='#12154F' d='M100 141h44v59h-44Z' />
            <Path
                fill='#FFB3EC'
                fillOpacity={0.95}
                d='M115 149h5v3h-5Zm9 0h5v3h-5Zm-18 12h5v3h-5Zm9 0h5v3h-5Zm9 12h5v3h-5Z'
            />
            <Path fill='#12154F' d='M150 151h44v49h-44Z' />
            <Path
                fill='#8CF7FF'
                fillOpacity={0.95}
                d='M156 159h5v3h-5Zm0 12h5v3h-5Zm18 0h5v3h-5Zm-18 12h5v3h-5Zm18 0h5v3h-5Z'
            />
            <Path fill='#12154F' d='M200 124h44v76h-44Z' />
            <Path fill='#FFB3EC' fillOpacity={0.95} d='M224 144h5v3h-5Zm-18 12h5v3h-5Zm9 0h5v3h-5Zm-9 12h5v3h-5Z' />
            <Path fill='#12154F' d='M250 143h44v57h-44Z' />
            <Path
                fill='#8CF7FF'
                fillOpacity={0.95}
                d='M256 151h5v3h-5Zm9 0h5v3h-5Zm0 12h5v3h-5Zm9 0h5v3h-5Zm0 12h5v3h-5Zm-9 12h5v3h-5Z'
            />
            <Path fill='#12154F' d='M300 157h44v43h-44Z' />
            <Path fill='#FFB3EC' fillOpacity={0.95} d='M324 177h5v3h-5Zm-18 24h5v3h-5Zm9 0h5v3h-5Z' />
            <Path fill='#12154F' d='M350 113h44v87h-44Z' />
            <Path fill='#8CF7FF' fillOpacity={0.95} d='M356 133h5v3h-5Zm9 0h5v3h-5Zm9 0h5v3h-5Z' />
            <Path fill='none' stroke='#0A0B34' strokeWidth={9} d='m0 176 400-16' />
            <Path fill='none' stroke='#FF8AD8' strokeWidth={1.6} d='m0 171 400-16' />
        </Svg>
    );
}
