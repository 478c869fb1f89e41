import { useId } from 'react';
import Svg, { Defs, RadialGradient, Stop, LinearGradient, Path, Circle } from 'react-native-svg';

export function GlacierBanner(props) {
    const id = useId();

    return (
        <Svg fillRule='evenodd' strokeLinecap='round' strokeLinejoin='round' viewBox='0 0 400 200' {...props}>
            <Defs>
                <RadialGradient id={`${id}glow`} cx={0.5} cy={0.5} r={0.5}>
                    <Stop offset={0} stopColor='#FFFFFF' stopOpacity={0.5} />
                    <Stop offset={1} stopColor='#FFFFFF' stopOpacity={0} />
                </RadialGradient>
                <LinearGradient id={`${id}sky`} x1={0} x2={0} y1={0} y2={1}>
                    <Stop offset={0} stopColor='#123A8C' />
                    <Stop offset={0.5} stopColor='#3F9BDD' />
                    <Stop offset={1} stopColor='#C8F5FF' />
                </LinearGradient>
            </Defs>
            <Path fill={`url(#${id}sky)`} d='M0 0h400v200H0Z' />
            <Circle cx={0.1} cy={5.44} r={0.92} fill='#FFFFFF' fillOpacity={0.37} />
            <Circle cx={206.31} cy={55.14} r={0.96} fill='#FFFFFF' fillOpacity={0.27} />
            <Circle cx={23.28} cy={68.28} r={1.39} fill='#FFFFFF' fillOpacity={0.31} />
            <Circle cx={303.97} cy={5.02} r={1.16} fill='#FFFFFF' fillOpacity={0.48} />
            <Circle cx={322.25} cy={16.71} r={1.39} fill='#FFFFFF' fillOpacity={0.29} />
            <Circle cx={376.83} cy={20.3} r={0.76} fill='#FFFFFF' fillOpacity={0.71} />
            <Circle cx={92.47} cy={23.44} r={1.35} fill='#FFFFFF' fillOpacity={0.4} />
            <Circle cx={358.39} cy={51.58} r={0.72} fill='#FFFFFF' fillOpacity={0.6} />
            <Circle cx={54.42} cy={33} r={1.32} fill='#FFFFFF' fillOpacity={0.35} />
            <Circle cx={244.72} cy={31.41} r={1.22} fill='#FFFFFF' fillOpacity={0.43} />
            <Circle cx={263.28} cy={32.13} r={0.9} fill='#FFFFFF' fillOpacity={0.44} />
            <Circle cx={78.83} cy={17.73} r={1.08} fill='#FFFFFF' fillOpacity={0.48} />
            <Circle cx={181.6} cy={37.01} r={1.26} fill='#FFFFFF' fillOpacity={0.7} />
            <Circle cx={148.4} cy={36.55} r={0.64} fill='#FFFFFF' fillOpacity={0.34} />
            <Circle cx={32.82} cy={57.91} r={0.69} fill='#FFFFFF' fillOpacity={0.73} />
            <Circle cx={17.7} cy={44.81} r={0.51} fill='#FFFFFF' fillOpacity={0.74} />
            <Circle cx={234.36} cy={21.93} r={0.75} fill='#FFFFFF' fillOpacity={0.7} />
            <Circle cx={152.28} cy={20.04} r={1.02} fill='#FFFFFF' fillOpacity={0.75} />
            <Circle cx={235.81} cy={22.98} r={0.92} fill='#FFFFFF' fillOpacity={0.47} />
            <Circle cx={68.15} cy={38.68} r={1.11} fill='#FFFFFF' fillOpacity={0.73} />
            <Circle cx={264.93} cy={62.04} r={0.99} fill='#FFFFFF' fillOpacity={0.44} />
            <Circle cx={366.26} cy={36.11} r={1.32} fill='#FFFFFF' fillOpacity={0.52} />
            <Circle cx={393.28} cy={38.2} r={0.73} fill='#FFFFFF' fillOpacity={0.52} />
            <Circle cx={352.59} cy={63.8} r={0.82} fill='#FFFFFF' fillOpacity={0.37} />
            <Circle cx={310} cy={52} r={60} fill={`url(#${id}glow)`} />
            <Circle cx={310} cy={52} r={16} fill='#F2FDFF' />
            <Path fill='#E2F6FF' d='m0 140 70-80 50 52 70-72 80 86 60-38 70 48v64H0Z' />
            <Path fill='#79B9EE' d='m70 60 50 52-24 38-18-46Zm120-20 80 86-34 34-36-60Zm140 48 70 48v34l-58-42Z' />
            <Path fill='#4A8AD6' d='M0 150q120-22 220 0t180-4v54H0Z' />
            <Path
                fill='none'
                stroke='#15306E'
                strokeWidth={4}
                d='M262 180V84m-30 8h124m-94-20 78 20m-78-8V72l-26 20m100 0v28'
            />
            <Path fill='#FF9A5C' d='M316 120h42v18h-42Z' />
            <Path fill='#1E4596' d='M120 156h72v28h-72Zm150 0h72v28h-72Z' />
            <Path fill='#E8705C' d='M194 156h62v28h-62Z' />
            <Path fill='#2A62BE' d='M156 128h72v27h-72Z' />
            <Path
                fill='none'
                stroke='#0E2058'
                strokeOpacity={0.45}
                strokeWidth={1.5}
                d='M163 133v17m-36 11v18m150-18v18m-106-46v17m-36 11v18m150-18v18m-106-46v17m-36 11v18m150-18v18m-106-46v17m-36 11v18m150-18v18m-106-46v17m-36 11v18m150-18v18m-106-46v17m-36 11v18m150-18v18m-106-46v17m-36 11v18m150-18v18m-106-46v17m-36 11v18m150-18v18'
            />
            <Path fill='#0E2058' d='M0 200v-24l60 6h340v18Z' />
        </Svg>
    );
}
