import { GamepadIcon } from '@solar-icons/react-native/bold/gamepad';
import { View } from 'react-native';

import { LogoMark } from 'Assets/art/brand';
import { radii } from 'Assets/theme';
import { Card, Glow, Icon } from 'UI/Primitives';
import { LinkBadge } from 'UI/Widgets';
import { styles } from './styles';

export function LinkIllustration() {
    return (
        <View aria-hidden style={styles.illustration}>
            <Glow size={240} color='pink' opacity={0.28} />
            <Card radius={radii.sheet} style={[styles.tile, styles.logoTile]}>
                <LogoMark width={62} height={62} />
            </Card>
            <View style={[styles.dot, styles.outerDot]} />
            <View style={styles.dot} />
            <LinkBadge size={40} />
            <View style={[styles.dot, styles.cyanDot]} />
            <View style={[styles.dot, styles.cyanDot, styles.outerDot]} />
            <Card radius={radii.sheet} style={styles.tile}>
                <Icon icon={GamepadIcon} size={44} color='link' />
            </Card>
        </View>
    );
}
