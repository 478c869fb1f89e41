import { useNavigation } from '@react-navigation/native';
import { Logout2Icon } from '@solar-icons/react-native/outline/logout-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_FONT_SCALE, radii } from 'Assets/theme';
import { useCall } from 'Queries/call';
import { IconButton } from 'UI/Components';
import { Gradient, Text, Touchable } from 'UI/Primitives';
import { Avatar, CallStatus, formatCallSummary, getMuteButtonProps, useRoomExit } from 'UI/Widgets';

import { styles } from './styles';
import { useCallEndToast } from './useCallEndToast';

function findSpeaker(room, speakerIds) {
    return room.members.find(
        (member) => speakerIds.includes(member.user.id) && !member.is_self_muted && !member.is_muted_by_owner
    )?.user;
}

/** Shown above the tab bar while the user is a member of a voice room. */
export function CallBar() {
    const callState = useCall();
    return callState.room ? <Bar callState={callState} /> : null;
}

function Bar({ callState }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { room, call, speakerIds, isSelfMuted } = callState;
    const { requestLeave, confirmationSheet } = useRoomExit(room);
    useCallEndToast(room);

    const status = call ? callState.status : 'idle';
    const summary = formatCallSummary(status, room);
    const speaker = findSpeaker(room, speakerIds);

    return (
        <View style={styles.bar}>
            <Gradient gradient='accentCard' border='accentBorder' radius={radii.card} />
            <Touchable
                role='button'
                hasScale={false}
                aria-label={t('voice.returnToRoom', { name: room.name, summary })}
                onPress={() => navigation.navigate('Room', { roomId: room.id })}
                style={styles.roomButton}
            >
                <View style={[styles.avatarRing, speaker && styles.speakingRing]}>
                    <Avatar user={speaker ?? room.members[0]?.user} size={32} isRound />
                </View>
                <View style={styles.texts}>
                    <Text variant='label' numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE.heading}>
                        {room.name}
                    </Text>
                    <CallStatus
                        status={status}
                        text={speaker ? t('voice.speakingNow', { handle: speaker.handle }) : summary}
                    />
                </View>
            </Touchable>
            {call ? (
                <IconButton
                    {...getMuteButtonProps(callState)}
                    variant='tonal'
                    color={isSelfMuted ? 'error' : 'textPrimary'}
                    iconSize={22}
                />
            ) : null}
            <IconButton
                icon={Logout2Icon}
                label={t('voice.leaveRoom')}
                color='error'
                iconSize={22}
                onPress={() => requestLeave()}
                style={styles.leaveButton}
            />
            {confirmationSheet}
        </View>
    );
}
