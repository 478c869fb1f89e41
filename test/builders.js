/** @returns {import('Api/schema').components['schemas']['UserProfile']} Also a valid UserSummary. */
export function buildProfile(overrides) {
    return {
        id: 'user-1',
        handle: 'aim_lab7',
        avatar: 'visor',
        avatar_url: null,
        country: 'DE',
        rank_tier: 13,
        is_pro: false,
        region: 'EU',
        languages: ['en', 'de'],
        main_agents: ['Jett', 'Omen'],
        playstyle: 'entry',
        bio: '',
        banner: 'skyline',
        last_active_at: new Date().toISOString(),
        ...overrides
    };
}

/** @returns {import('Api/schema').components['schemas']['CurrentUserRead']} */
export function buildCurrentUser(overrides) {
    return {
        id: 'user-1',
        email: 'player@example.com',
        role: 'player',
        is_banned: false,
        is_pro: false,
        pro_until: null,
        is_listed_in_duo_search: true,
        profile: buildProfile(),
        ...overrides
    };
}

export function buildPage(items, nextCursor = null) {
    return { items, next_cursor: nextCursor };
}

export function buildServerConfig() {
    return {
        terms_url: 'https://example.com/terms',
        privacy_url: 'https://example.com/privacy',
        is_passkey_available: true,
        support_email: 'support@example.com',
        unofficial_notice:
            "Offangle is an unofficial app. It isn't endorsed by or affiliated with the game's publisher."
    };
}
