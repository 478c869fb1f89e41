const STARTED_AT = '2026-06-01T17:24:00Z';

export function buildFigures(overrides) {
    const figures = ['kda', 'headshot_percent', 'acs', 'win_percent', 'adr', 'kast_percent', 'first_bloods_per_match'];
    return { ...Object.fromEntries(figures.map((name) => [name, null])), ...overrides };
}

export function buildAct(overrides) {
    return {
        act_id: 'act-3',
        name: 'Act 3',
        episode_name: 'Episode 9',
        last_played_at: STARTED_AT,
        tier: 19,
        peak_tier: 21,
        ...overrides
    };
}

/** @returns {import('Api/schema').components['schemas']['StatsRead']} */
export function buildStats(overrides) {
    return {
        act_id: 'act-3',
        acts: [buildAct(), buildAct({ act_id: 'act-2', name: 'Act 2', tier: 16, peak_tier: 17 })],
        queues: [{ queue: 'competitive', listed_count: 1, wins: 1, losses: 0 }],
        rank: { tier: 19, peak_tier: 21, is_current: true },
        figures_queue: 'competitive',
        match_count: 1,
        figures: buildFigures({
            kda: 25,
            headshot_percent: 27.4,
            acs: 238,
            win_percent: 100,
            adr: 152,
            kast_percent: 72
        }),
        previous_act_id: 'act-2',
        changes: buildFigures(),
        acs_trend: [],
        rank_history: [],
        agents: [],
        maps: [],
        sides: [],
        ...overrides
    };
}

/** @returns {import('Api/schema').components['schemas']['MatchCard']} */
export function buildMatchCard(overrides) {
    return {
        queue: 'competitive',
        started_at: STARTED_AT,
        map_name: 'Ascent',
        map_image_url: '/ascent.webp',
        agent_name: 'Jett',
        agent_role: 'duelist',
        result: 'win',
        placement: null,
        team_score: 13,
        opponent_score: 9,
        is_surrendered: false,
        kills: 20,
        deaths: 0,
        assists: 5,
        acs: 286,
        headshot_percent: 31,
        ...overrides
    };
}

export function buildScoreboardRow(overrides) {
    return {
        game_name: 'Halcyon',
        agent_name: 'Jett',
        agent_role: 'duelist',
        is_self: true,
        is_own_team: true,
        placement: null,
        kills: 20,
        deaths: 0,
        assists: 5,
        acs: 286,
        headshot_percent: 31,
        ...overrides
    };
}

/** @returns {import('Api/schema').components['schemas']['MatchDetailRead']} */
export function buildMatchDetail(overrides) {
    return {
        card: buildMatchCard(),
        duration_seconds: 2000,
        is_round_based: true,
        scoreboard: [buildScoreboardRow()],
        rounds: [],
        duels: [],
        ...overrides
    };
}

/** @returns {import('Api/schema').components['schemas']['SyncRead']} */
export function buildSync(overrides) {
    return {
        status: 'idle',
        requested_at: STARTED_AT,
        stored_count: 1,
        processed_count: 0,
        total_count: 0,
        resume_at: null,
        ...overrides
    };
}
