import { buildProfile } from './builders';

export const ROOM_OWNER = buildProfile({ id: 'user-2', handle: 'smokebreak' });

/** @returns {import('Api/schema').components['schemas']['RoomMemberRead']} */
export function buildRoomMember(user, overrides) {
    return { user, is_self_muted: false, is_muted_by_owner: false, is_listen_only: false, ...overrides };
}

/** @returns {import('Api/schema').components['schemas']['RoomDetail']} Also a valid RoomRead. */
export function buildRoom({ members = [buildRoomMember(ROOM_OWNER)], ...overrides } = {}) {
    return {
        id: 'room-1',
        owner_id: ROOM_OWNER.id,
        conversation_id: null,
        name: 'Retake lab',
        type: 'voice',
        topic: 'strats',
        min_tier: 0,
        max_tier: 27,
        region: 'EU',
        language: 'en',
        capacity: 5,
        created_at: '2027-01-10T20:00:00Z',
        close_reason: null,
        member_count: members.length,
        member_previews: members.map((member) => member.user),
        is_member: false,
        join_refusal: null,
        has_blocked_member: false,
        members,
        ...overrides
    };
}

/** @returns {import('Api/schema').components['schemas']['RoomPage']} */
export function buildRoomPage(items) {
    return { items, next_cursor: null, total_count: items.length };
}

/** @returns {import('Api/schema').components['schemas']['AudioActivityEvent']} */
export function buildActivityEvent(overrides) {
    return {
        type: 'audio_activity',
        room_id: 'room-1',
        connected_ids: ['user-1', 'user-2'],
        speaker_ids: [],
        ...overrides
    };
}
