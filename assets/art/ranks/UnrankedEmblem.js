import Svg, { Circle, Path } from 'react-native-svg';

export function UnrankedEmblem(props) {
    return (
        <Svg strokeLinecap='round' strokeLinejoin='round' viewBox='0 0 72 72' {...props}>
            <Circle cx={36} cy={36} r={19} fill='#9DA2C9' fillOpacity={0.16} />
            <Circle cx={36} cy={36} r={25} fill='none' stroke='#9DA2C9' strokeDasharray='11 8.63' strokeWidth={3} />
            <Path fill='none' stroke='#C9CCEB' strokeWidth={3.2} d='M30 31q0-6 6-6t6 6q0 3-3 5t-3 4' />
            <Circle cx={36} cy={47} r={2.1} fill='#C9CCEB' />
        </Svg>
    );
}
