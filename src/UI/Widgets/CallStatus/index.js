import { MicrophoneIcon } from '@solar-icons/react-native/outline/microphone';
import i18next from 'i18next';
import { View } from 'react-native';

import { MicrophoneOffIcon } from 'Assets/icons';
import { colors, MAX_FONT_SCALE } from 'Assets/theme';
import { Text } from 'UI/Primitives';

import { styles } from './styles';

const DOT_COLORS = {
    connected: colors.success,
    connecting: colors.warning,
    reconnecting: colors.warning,
    unavailable: colors.error,
    replaced: colors.textMuted,
    idle: colors.textMuted
};

/** Returns a line such as "Connected · 6 of 8". */
export function formatCallSummary(status, room) {
    return i18next.t('voice.summary', {
        status: i18next.t(`voice.status.${status}`),
        count: room.members.length,
        capacity: room.capacity
    });
}

/**
 * Returns the props that the mute button has in the room and in the call bar.
 *
 * @param {ReturnType<typeof import('Queries/call').useCall>} callState
 */
export function getMuteButtonProps({ call, status, isListenOnly, isMutedByOwner, isSelfMuted }) {
    if (isListenOnly || isMutedByOwner || status === 'replaced') {
        return { label: i18next.t('voice.microphoneOff'), icon: MicrophoneOffIcon, disabled: true };
    }
    return {
        label: i18next.t(isSelfMuted ? 'voice.unmute' : 'voice.mute'),
        icon: isSelfMuted ? MicrophoneOffIcon : MicrophoneIcon,
        disabled: call === null,
        onPress: () => call.setSelfMuted(!isSelfMuted)
    };
}

/**
 * A line of text after a dot in the color of the call's status.
 *
 * @param {object} props
 * @param {keyof typeof DOT_COLORS} props.status
 * @param {string} props.text
 */
export function CallStatus({ status, text }) {
    return (
        <View style={styles.row}>
            <View style={[styles.dot, { backgroundColor: DOT_COLORS[status] }]} />
            <Text
                variant='small'
                color='textSecondary'
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE.heading}
                style={styles.text}
            >
                {text}
            </Text>
        </View>
    );
}
