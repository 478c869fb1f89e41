import { buildProfile } from './builders';

/** @returns {import('Api/schema').components['schemas']['CaseRead']} An open case about a post. */
export function buildCase(overrides) {
    return {
        id: 'case-1',
        target_type: 'post',
        author: buildProfile({ id: 'user-2', handle: 'kitsu_peek' }),
        is_author_banned: false,
        content: { text: 'Accounts for sale', is_hidden: true, media: [], lfg: null, match: null },
        reasons: [{ reason: 'spam', report_count: 3 }],
        latest_notes: [],
        created_at: new Date().toISOString(),
        resolution: null,
        resolved_at: null,
        moderator: null,
        ...overrides
    };
}
