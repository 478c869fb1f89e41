import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_FONT_SCALE } from 'Assets/theme';
import { IconButton } from 'UI/Components';
import { Gradient, Text, Touchable } from 'UI/Primitives';
import { CallStatus, getMuteButtonProps } from 'UI/Widgets';

import { STRIP_HEIGHT, styles } from './styles';

function getSummaryKey({ status, isListenOnly, isSelfMuted }) {
    if (status !== 'connected') {
        return `voice.status.${status}`;
    }
    if (isListenOnly) {
        return 'voice.member.listenOnly';
    }
    return isSelfMuted ? 'voice.member.muted' : 'voice.member.microphoneOn';
}

/**
 * @param {object} props
 * @param {ReturnType<typeof import('Queries/call').useCall>} props.callState
 * @param {number} props.topInset The status bar's height, in points.
 */
export function CallStrip({ callState, topInset }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { room, status, isSelfMuted } = callState;
    const summary = t(getSummaryKey(callState));

    return (
        <View style={[styles.strip, { height: topInset + STRIP_HEIGHT, paddingTop: topInset }]}>
            <Gradient gradient='accentCard' />
            <Touchable
                role='button'
                hasScale={false}
                aria-label={t('voice.returnToRoom', { name: room.name, summary })}
                // `navigate` would replace a text room, which has the same route name.
                onPress={() => navigation.push('Room', { roomId: room.id })}
                style={styles.roomButton}
            >
                <Text
                    variant='label'
                    numberOfLines={1}
                    maxFontSizeMultiplier={MAX_FONT_SCALE.heading}
                    style={styles.name}
                >
                    {room.name}
                </Text>
                <CallStatus status={status} text={summary} />
            </Touchable>
            <IconButton {...getMuteButtonProps(callState)} color={isSelfMuted ? 'error' : 'cyan'} iconSize={20} />
        </View>
    );
}
