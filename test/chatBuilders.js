import { buildProfile } from './builders';

export const FRIEND = buildProfile({ id: 'user-2', handle: 'smokebreak' });

/** @returns {import('Api/schema').components['schemas']['MessageRead']} */
export function buildMessage(sequence, overrides) {
    return {
        id: `message-${sequence}`,
        client_id: `client-${sequence}`,
        conversation_id: 'chat-1',
        sequence,
        sender: FRIEND,
        kind: 'text',
        body: `Message ${sequence}`,
        created_at: '2027-01-10T20:00:00Z',
        ...overrides
    };
}

/** @returns {import('Api/schema').components['schemas']['MessagePage']} `items` are newest first. */
export function buildMessagePage(items, overrides) {
    return { items, next_cursor: null, last_sequence: items[0]?.sequence ?? 0, ...overrides };
}

export function buildMessageEvent(message) {
    return { type: 'message', message, is_chat: true };
}

/** @returns {import('Api/schema').components['schemas']['ChatRead']} */
export function buildChat(overrides) {
    return {
        id: 'chat-1',
        kind: 'direct',
        name: null,
        other_members: [FRIEND],
        last_message: null,
        unread_count: 0,
        is_blocked: false,
        updated_at: '2027-01-10T20:00:00Z',
        ...overrides
    };
}

export function buildGroup(overrides) {
    return buildChat({ id: 'group-1', kind: 'group', name: 'Five-stack', ...overrides });
}
