import { buildProfile } from './builders';

/** @returns {import('Api/schema').components['schemas']['PostRead']} A post by another user. */
export function buildPost(overrides) {
    return {
        id: 'post-1',
        author: buildProfile({ id: 'user-2', handle: 'kitsu_peek' }),
        text: 'Pushing for Plat tonight.',
        media: [],
        lfg: null,
        match: null,
        like_count: 18,
        comment_count: 0,
        is_liked: false,
        hidden_reason: null,
        created_at: new Date().toISOString(),
        ...overrides
    };
}

/** @returns {import('Api/schema').components['schemas']['CommentRead']} A comment by another user. */
export function buildComment(overrides) {
    return {
        id: 'comment-1',
        post_id: 'post-1',
        author: buildProfile({ id: 'user-3', handle: 'nightjar9' }),
        text: 'On in twenty.',
        hidden_reason: null,
        created_at: new Date().toISOString(),
        ...overrides
    };
}

/** @returns {import('Api/schema').components['schemas']['PlayerProfileRead']} The profile of another user. */
export function buildPlayerProfile(overrides) {
    return {
        user: buildProfile({ id: 'user-2', handle: 'kitsu_peek' }),
        is_followed: false,
        is_blocked: false,
        follower_count: 4,
        following_count: 9,
        post_count: 0,
        ...overrides
    };
}
