import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from 'Api/ApiContext';

import { usePagedQuery } from './pagedQuery';

/** @typedef {import('Api/schema').components['schemas']['RoomDetail']} RoomDetail */

export const ROOMS_KEY = ['rooms'];
export const OWN_ROOMS_KEY = [...ROOMS_KEY, 'own'];
// Only members receive a room's events, so a screen that shows other rooms polls.
const POLL_INTERVAL_MS = 10000;

export function getRoomKey(roomId) {
    return [...ROOMS_KEY, 'detail', roomId];
}

function buildRoomParams(roomId, userId) {
    return { path: { room_id: roomId, user_id: userId } };
}

/**
 * @param {import('Api/schema').operations['list_rooms']['parameters']['query']} filters
 * @param {{ isVisible: boolean }} options The list loads and polls only while it is visible.
 */
export function useRooms(filters, { isVisible }) {
    const api = useApi();
    return usePagedQuery({
        queryKey: [...ROOMS_KEY, 'list', filters],
        fetchPage: (cursor) => api.get('/rooms', { params: { query: { ...filters, cursor } } }),
        enabled: isVisible,
        staleTime: 0,
        refetchInterval: POLL_INTERVAL_MS
    });
}

/** @returns {import('Utils/rooms').Room[]} The open rooms that the user is in or owns. */
export function useOwnRooms({ isPolling = false } = {}) {
    const api = useApi();
    const query = useQuery({
        queryKey: OWN_ROOMS_KEY,
        queryFn: async () => (await api.get('/me/rooms')).items,
        refetchInterval: ({ state }) => isPolling && state.data?.length > 0 && POLL_INTERVAL_MS
    });
    return query.data ?? [];
}

/** @returns `query`, and `room`, which is undefined while loading and for a deleted room. */
export function useRoom(roomId, { isPolling = false } = {}) {
    const api = useApi();
    const query = useQuery({
        queryKey: getRoomKey(roomId),
        queryFn: () => api.get('/rooms/{room_id}', { params: buildRoomParams(roomId) }),
        enabled: roomId !== undefined,
        staleTime: 0,
        refetchInterval: ({ state: { data } }) =>
            isPolling && data?.is_member === false && !data.close_reason && POLL_INTERVAL_MS
    });
    return { query, room: query.error?.status === 404 ? undefined : query.data };
}

/** @returns {RoomDetail | null} */
export function useJoinedVoiceRoom() {
    const { room } = useRoom(useOwnRooms().find(({ type, is_member }) => type === 'voice' && is_member)?.id);
    return room?.is_member ? room : null;
}

/** A refusal refetches too, because it means that the room on screen is out of date. */
function useRoomMutation(options) {
    const queryClient = useQueryClient();
    return useMutation({
        ...options,
        onSettled() {
            queryClient.invalidateQueries({ queryKey: ROOMS_KEY });
        }
    });
}

/** A mutation whose response is a room that the user has entered. */
function useEntryMutation(mutationFn) {
    const queryClient = useQueryClient();
    return useRoomMutation({
        mutationFn,
        onSuccess(room) {
            queryClient.setQueryData(getRoomKey(room.id), room);
            queryClient.setQueryData(OWN_ROOMS_KEY, (rooms = []) => [
                room,
                ...rooms.filter(({ id }) => id !== room.id)
            ]);
        }
    });
}

export function useCreateRoom() {
    const api = useApi();
    return useEntryMutation((body) => api.post('/rooms', { body }));
}

export function useJoinRoom() {
    const api = useApi();
    return useEntryMutation(({ roomId, leavesVoiceRoom = false }) =>
        api.put('/rooms/{room_id}/members/me', {
            params: buildRoomParams(roomId),
            body: { leaves_voice_room: leavesVoiceRoom }
        })
    );
}

/** Its variable is the room's id. The owner's request closes the room. */
export function useLeaveRoom() {
    const api = useApi();
    const queryClient = useQueryClient();
    return useRoomMutation({
        mutationFn: (roomId) => api.delete('/rooms/{room_id}/members/me', { params: buildRoomParams(roomId) }),
        // A call ends with the cached membership, so the microphone closes even if the request fails.
        async onMutate(roomId) {
            await queryClient.cancelQueries({ queryKey: ROOMS_KEY });
            queryClient.setQueryData(getRoomKey(roomId), (room) => room && { ...room, is_member: false });
            queryClient.setQueryData(OWN_ROOMS_KEY, (rooms) => rooms?.filter(({ id }) => id !== roomId));
        }
    });
}

/** Its variable is the member's user id. */
export function useRemoveMember(roomId) {
    const api = useApi();
    return useRoomMutation({
        mutationFn: (userId) =>
            api.delete('/rooms/{room_id}/members/{user_id}', { params: buildRoomParams(roomId, userId) })
    });
}

export function useMuteMember(roomId) {
    const api = useApi();
    return useRoomMutation({
        mutationFn: ({ userId, isMuted }) =>
            api.put('/rooms/{room_id}/members/{user_id}/mute', {
                params: buildRoomParams(roomId, userId),
                body: { is_muted: isMuted }
            })
    });
}
