import { MenuDotsIcon } from '@solar-icons/react-native/bold/menu-dots';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useCall, useStartCall } from 'Queries/call';
import { useCurrentUser } from 'Queries/currentUser';
import { IconButton, ScreenHeader } from 'UI/Components';

import { CallStatus, formatCallSummary } from '../CallStatus';
import { RoomMemberSheet } from '../RoomMemberSheet';
import { CallControls } from './CallControls';
import { CallNotice, getNoticeName } from './CallNotice';
import { OpenSlotsTile, ParticipantTile } from './ParticipantTile';
import { styles } from './styles';

function getVoiceState(member, { connectedIds, speakerIds }) {
    if (connectedIds !== null && !connectedIds.includes(member.user.id)) {
        return 'disconnected';
    }
    if (member.is_listen_only) {
        return 'listenOnly';
    }
    if (member.is_muted_by_owner) {
        return 'mutedByOwner';
    }
    if (member.is_self_muted) {
        return 'muted';
    }
    return speakerIds.includes(member.user.id) ? 'speaking' : 'microphoneOn';
}

/**
 * The content of the Room screen for a member of a voice room. Showing it starts the call.
 *
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['RoomDetail']} props.room
 * @param {() => void} props.onLeave
 * @param {() => void} props.onOpenMenu
 * @param {import('react').ReactNode} [props.children] Shown above the participants.
 */
export function VoiceRoomView({ room, onLeave, onOpenMenu, children }) {
    const { t } = useTranslation();
    const userId = useCurrentUser().id;
    const callState = useCall();
    const [selectedUserId, setSelectedUserId] = useState(null);
    useStartCall(room.id);

    const { call, status, isSelfMuted, isListenOnly } = callState;
    // The user's own tile follows the microphone without waiting for the server.
    const ownState = status === 'replaced' ? null : { is_self_muted: isSelfMuted, is_listen_only: isListenOnly };
    const openSlotCount = room.capacity - room.members.length;
    const noticeName = getNoticeName(callState);
    // Keeps three rows on screen under a notice.
    const tileSize = noticeName ? 'compact' : 'regular';

    function renderMember(member) {
        const { user } = member;
        const isCurrentUser = user.id === userId;
        return (
            <View key={user.id} style={styles.cell}>
                <ParticipantTile
                    user={user}
                    voiceState={getVoiceState(isCurrentUser ? { ...member, ...ownState } : member, callState)}
                    isOwner={user.id === room.owner_id}
                    isCurrentUser={isCurrentUser}
                    size={tileSize}
                    onSelect={setSelectedUserId}
                />
            </View>
        );
    }

    return (
        <>
            <ScreenHeader
                backButton='minimize'
                title={room.name}
                trailing={
                    <IconButton
                        icon={MenuDotsIcon}
                        label={t('voice.menu')}
                        color='textSecondary'
                        onPress={() => onOpenMenu()}
                        style={styles.menuButton}
                    />
                }
            >
                <CallStatus status={status} text={formatCallSummary(status, room)} />
            </ScreenHeader>
            <ScrollView indicatorStyle='white' contentContainerStyle={styles.content}>
                {children}
                {noticeName ? <CallNotice name={noticeName} onReconnect={call?.reconnect} /> : null}
                {room.has_blocked_member ? <CallNotice name='blockedMember' /> : null}
                <View style={styles.grid}>
                    {room.members.map(renderMember)}
                    {openSlotCount > 0 && room.members.length % 2 === 1 ? (
                        <View style={styles.cell}>
                            <OpenSlotsTile count={openSlotCount} size={tileSize} />
                        </View>
                    ) : null}
                </View>
            </ScrollView>
            <CallControls callState={callState} onLeave={onLeave} />
            <RoomMemberSheet
                room={room}
                member={room.members.find((member) => member.user.id === selectedUserId) ?? null}
                onClose={() => setSelectedUserId(null)}
            />
        </>
    );
}
