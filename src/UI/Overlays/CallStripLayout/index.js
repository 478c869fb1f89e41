import { useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCall } from 'Queries/call';

import { CallStrip } from './CallStrip';
import { STRIP_HEIGHT, styles } from './styles';

/**
 * Wraps a stack screen, and shows the call above it unless the screen has call controls of its own.
 * The strip enlarges the top inset instead of moving the screen, so keyboard offsets stay valid.
 *
 * @param {object} props
 * @param {import('@react-navigation/native').Route<string>} props.route
 * @param {import('react').ReactNode} props.children
 */
export function CallStripLayout({ route, children }) {
    const insets = useSafeAreaInsets();
    const callState = useCall();
    const { room, call, status } = callState;
    const hasAudio = room !== null && call !== null && status !== 'replaced';
    const hasControls = route.name === 'Home' || (route.name === 'Room' && route.params.roomId === room?.id);
    const isShown = hasAudio && !hasControls;
    const screenInsets = useMemo(
        () => (isShown ? { ...insets, top: insets.top + STRIP_HEIGHT } : insets),
        [insets, isShown]
    );

    return (
        <View style={styles.layout}>
            <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
            {isShown ? <CallStrip callState={callState} topInset={insets.top} /> : null}
        </View>
    );
}
