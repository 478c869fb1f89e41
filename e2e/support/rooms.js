import { randomUUID } from 'node:crypto';

const ROOM_FIELDS = {
    name: 'Retake lab',
    type: 'voice',
    topic: 'strats',
    min_tier: 0,
    max_tier: 27,
    region: 'EU',
    language: 'en',
    capacity: 5
};

/** Returns the id of a new room, with `owner` as its member. */
export async function createRoom(owner, fields) {
    const id = randomUUID();
    await owner.api.post('/rooms', { data: { id, ...ROOM_FIELDS, ...fields } });
    return id;
}

export async function joinRoom(player, roomId) {
    await player.api.put(`/rooms/${roomId}/members/me`, { data: {} });
}
