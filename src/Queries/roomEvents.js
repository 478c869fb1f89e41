import { useQueryClient } from '@tanstack/react-query';

import { useSocketEvent, useSocketResync } from 'Api/SocketContext';

import { useCurrentUser } from './currentUser';
import { getRoomKey, OWN_ROOMS_KEY, ROOMS_KEY } from './rooms';

function buildMemberFields(members) {
    return { members, member_count: members.length };
}

function listOtherMembers(room, userId) {
    return room.members.filter((member) => member.user.id !== userId);
}

/** Keeps the rooms that the user is in current. Mount it once. */
export function useRoomEvents() {
    const queryClient = useQueryClient();
    const ownId = useCurrentUser().id;

    function updateRoom(roomId, getChanges) {
        const queryKey = getRoomKey(roomId);
        queryClient.setQueryData(queryKey, (room) => room && { ...room, ...getChanges(room) });
        // A response in flight may predate the event.
        if (queryClient.isFetching({ queryKey }) > 0) {
            queryClient.invalidateQueries({ queryKey });
        }
    }

    function updateMembers(roomId, getMembers) {
        updateRoom(roomId, (room) => buildMemberFields(getMembers(room)));
        // Events are the same for every member, so they cannot carry `has_blocked_member`.
        if (queryClient.getQueryData(getRoomKey(roomId))?.type === 'voice') {
            queryClient.invalidateQueries({ queryKey: getRoomKey(roomId) });
        }
    }

    function refetchRooms() {
        queryClient.invalidateQueries({ queryKey: ROOMS_KEY });
    }

    useSocketEvent('join', ({ room_id: roomId, member }) => {
        if (member.user.id === ownId) {
            refetchRooms();
            return;
        }
        updateMembers(roomId, (room) => [...listOtherMembers(room, member.user.id), member]);
    });
    useSocketEvent('leave', ({ room_id: roomId, user_id: userId, reason }) => {
        updateMembers(roomId, (room) => listOtherMembers(room, userId));
        if (userId === ownId) {
            updateRoom(roomId, () => ({
                is_member: false,
                join_refusal: reason === 'removed' ? 'room_removed' : null
            }));
            refetchRooms();
        }
    });
    useSocketEvent('mute', ({ room_id: roomId, user_id: userId, state }) => {
        updateRoom(roomId, (room) => ({
            members: room.members.map((member) => (member.user.id === userId ? { ...member, ...state } : member))
        }));
    });
    useSocketEvent('room_closed', ({ room_id: roomId, reason }) => {
        updateRoom(roomId, () => ({
            ...buildMemberFields([]),
            is_member: false,
            join_refusal: 'room_closed',
            close_reason: reason
        }));
        queryClient.setQueryData(OWN_ROOMS_KEY, (rooms) => rooms?.filter(({ id }) => id !== roomId));
        refetchRooms();
    });
    useSocketResync(refetchRooms);
}
