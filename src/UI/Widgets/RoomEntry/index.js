import { t } from 'i18next';
import { useState } from 'react';

import { useCurrentUser } from 'Queries/currentUser';
import { useJoinedVoiceRoom, useJoinRoom } from 'Queries/rooms';
import { ConfirmSheet } from 'UI/Components';

import { useErrorToast } from '../ErrorToast';

/** Returns what entering another voice room would do to the user's current one, or null without one. */
export function useVoiceSwitchWarning() {
    const room = useJoinedVoiceRoom();
    const userId = useCurrentUser().id;
    if (!room) {
        return null;
    }
    return t(`rooms.confirmEntry.${room.owner_id === userId ? 'closesRoom' : 'leavesRoom'}`, { name: room.name });
}

/**
 * Joins a room, after a confirmation if that ends another call or the room has a member whom the user blocked.
 *
 * @param {{ onJoined?: (room: import('Queries/rooms').RoomDetail) => void }} [options]
 * @returns `requestJoin(room)`, `joiningRoomId`, and the `confirmationSheet` to render.
 */
export function useRoomEntry({ onJoined } = {}) {
    const joining = useJoinRoom();
    const showError = useErrorToast();
    const switchWarning = useVoiceSwitchWarning();
    const [confirmation, setConfirmation] = useState(null);

    function joinRoom(variables) {
        setConfirmation(null);
        joining.mutate(variables, { onSuccess: (room) => onJoined?.(room), onError: showError });
    }

    function requestJoin(room) {
        const leavesVoiceRoom = room.type === 'voice' && switchWarning !== null;
        const variables = { roomId: room.id, leavesVoiceRoom };
        const warnings = [
            room.has_blocked_member && t('rooms.confirmEntry.blockedMember'),
            leavesVoiceRoom && switchWarning
        ].filter(Boolean);
        if (warnings.length > 0) {
            setConfirmation({ name: room.name, message: warnings.join('\n\n'), variables });
        } else {
            joinRoom(variables);
        }
    }

    const confirmationSheet = confirmation && (
        <ConfirmSheet
            isOpen
            onClose={() => setConfirmation(null)}
            title={t('rooms.confirmEntry.title', { name: confirmation.name })}
            message={confirmation.message}
            confirmLabel={t('rooms.join')}
            onConfirm={() => joinRoom(confirmation.variables)}
        />
    );

    return { requestJoin, joiningRoomId: joining.isPending ? joining.variables.roomId : null, confirmationSheet };
}
