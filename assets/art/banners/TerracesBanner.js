import { useId } from 'react';
import Svg, { Defs, RadialGradient, Stop, LinearGradient, Path, Circle } from 'react-native-svg';

export function TerracesBanner(props) {
    const id = useId();

    return (
        <Svg fillRule='evenodd' strokeLinecap='round' strokeLinejoin='round' viewBox='0 0 400 200' {...props}>
            <Defs>
                <RadialGradient id={`${id}glow`} cx={0.5} cy={0.5} r={0.5}>
                    <Stop offset={0} stopColor='#FFFFFF' stopOpacity={0.5} />
                    <Stop offset={1} stopColor='#FFFFFF' stopOpacity={0} />
                </RadialGradient>
                <LinearGradient id={`${id}sky`} x1={0} x2={0} y1={0} y2={1}>
                    <Stop offset={0} stopColor='#4A33B0' />
                    <Stop offset={0.5} stopColor='#E573A8' />
                    <Stop offset={1} stopColor='#FFC58F' />
                </LinearGradient>
            </Defs>
            <Path fill={`url(#${id}sky)`} d='M0 0h400v200H0Z' />
            <Circle cx={250} cy={104} r={100} fill={`url(#${id}glow)`} />
            <Circle cx={250} cy={104} r={38} fill='#FFF0D2' />
            <Path fill='none' stroke='#FFD6EA' strokeOpacity={0.35} strokeWidth={3.5} d='M84 70h66m-40 10h66' />
            <Path
                fill='#B05CAE'
                d='M0 130h30v-18h40v12h34v-24l18-14 18 14v28h60v-10h36v14h44v-24h36v14h44v-18h40v96H0Z'
            />
            <Path
                fill='#67389A'
                d='M296 200V72h-4l20-38 20 38h-4v52h24q0-26 22-26t22 26h4v76Zm10-96V86a6 6 0 0 1 12 0v18Z'
            />
            <Path
                fill='#4B2A88'
                d='M0 200V96l36-16 36 16v44h228v60Zm84 0v-38a12 12 0 0 1 24 0v38Zm36 0v-38a12 12 0 0 1 24 0v38Zm36 0v-38a12 12 0 0 1 24 0v38Zm36 0v-38a12 12 0 0 1 24 0v38Zm36 0v-38a12 12 0 0 1 24 0v38Zm36 0v-38a12 12 0 0 1 24 0v38Z'
            />
            <Path fill='#FFD27A' d='M16 128v-14a6 6 0 0 1 12 0v14Zm26 0v-14a6 6 0 0 1 12 0v14Z' />
            <Path fill='#22165A' d='M0 200v-32h50v10h40v10h220v-12h40v-12h50v36Z' />
        </Svg>
    );
}
