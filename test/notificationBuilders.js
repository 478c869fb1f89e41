import { buildProfile } from './builders';

/** @returns {import('Api/schema').components['schemas']['NotificationRead']} */
export function buildNotification(overrides) {
    return {
        id: 'notification-1',
        type: 'like',
        actor: buildProfile({ id: 'user-2', handle: 'mossheal' }),
        url: 'offangle://posts/post-1',
        excerpt: 'Ace on Ascent',
        is_read: false,
        created_at: new Date().toISOString(),
        ...overrides
    };
}
