import Svg, { Path } from 'react-native-svg';

export function SkullIcon({ size, color, ...svgProps }) {
    return (
        <Svg width={size} height={size} viewBox='0 0 24 24' {...svgProps}>
            <Path
                d='M12 2C7 2 3 5.7 3 10.5c0 2.8 1.4 5.1 3.5 6.6v2.4A2.5 2.5 0 0 0 9 22h.5v-2.3a.75.75 0 0 1 1.5 0V22h2v-2.3a.75.75 0 0 1 1.5 0V22h.5a2.5 2.5 0 0 0 2.5-2.5v-2.4c2.1-1.5 3.5-3.8 3.5-6.6C21 5.7 17 2 12 2ZM8.4 9a2.1 2.1 0 1 0 0 4.2 2.1 2.1 0 0 0 0-4.2Zm7.2 0a2.1 2.1 0 1 0 0 4.2 2.1 2.1 0 0 0 0-4.2ZM12 13.6l-1.3 2.4h2.6Z'
                fill={color}
                fillRule='evenodd'
            />
        </Svg>
    );
}
