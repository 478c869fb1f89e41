import { t } from 'i18next';

import { STANDARD_QUEUES } from 'Constants/stats';

import { formatAgent, formatQueue } from './game';
import { formatNumber, MISSING_VALUE } from './numbers';
import { formatDate } from './time';

/** @typedef {import('Api/schema').components['schemas']['MatchCard']} MatchCard */

const RESULT_COLORS = { win: 'success', loss: 'error', draw: 'textSecondary', incomplete: 'textMuted' };

export function formatMap(name) {
    return name || t('matches.unknownMap');
}

/** The game hides some names. The agent then stands for the player. */
export function formatParticipant({ game_name: gameName, agent_name: agentName }) {
    return gameName.trim() || formatAgent(agentName);
}

/** "24 / 14 / 6", or a dash for a match without figures. */
export function formatKillLine({ kills, deaths, assists }) {
    return kills === null ? MISSING_VALUE : [kills, deaths, assists].map((count) => formatNumber(count)).join(' / ');
}

/** "24 kills, 14 deaths, 6 assists", for screen readers. A duel has no `assists`. */
export function describeKillLine({ kills, deaths, assists }) {
    if (kills === null) {
        return '';
    }
    return [
        t('matches.killCount', { count: kills }),
        t('matches.deathCount', { count: deaths }),
        assists !== undefined && t('matches.assistCount', { count: assists })
    ]
        .filter(Boolean)
        .join(', ');
}

function formatScore(ownScore, opponentScore) {
    return `${ownScore}–${opponentScore}`;
}

/** The rounds won and lost among `rounds`: "7–5". */
export function formatRoundScore(rounds) {
    const wonCount = rounds.filter((round) => round.is_won).length;
    return formatScore(wonCount, rounds.length - wonCount);
}

/** "13–9", "3rd" for a placement, or a dash for an incomplete match. */
export function formatMatchScore(match) {
    if (match.result === 'placement') {
        return t('matches.placement', { count: match.placement, ordinal: true });
    }
    return match.team_score === null ? MISSING_VALUE : formatScore(match.team_score, match.opponent_score);
}

/** @returns {import('Assets/theme/colors').ThemeColor} */
export function getResultColor({ result, placement }) {
    return RESULT_COLORS[result] ?? (placement === 1 ? 'success' : 'link');
}

/** @param {MatchCard} match */
export function describeMatch(match) {
    const result = t(`matches.results.${match.result}`);
    return [
        formatMap(match.map_name),
        formatQueue(match.queue),
        match.result === 'incomplete' ? result : `${result} ${formatMatchScore(match)}`,
        match.is_surrendered && t('matches.surrendered'),
        formatAgent(match.agent_name),
        describeKillLine(match)
    ]
        .filter(Boolean)
        .join(', ');
}

/** Act names repeat across episodes, so the episode is added when `acts` holds another act of the same name. */
export function formatAct(act, acts) {
    if (!act.name) {
        return t('stats.unnamedAct', { date: formatDate(act.last_played_at) });
    }
    const isAmbiguous = acts.some((other) => other.act_id !== act.act_id && other.name === act.name);
    return isAmbiguous && act.episode_name ? `${act.episode_name} · ${act.name}` : act.name;
}

/**
 * Names the act that the stats cover.
 *
 * @param {import('Api/schema').components['schemas']['StatsRead']} stats
 */
export function formatStatsAct({ acts, act_id: actId }) {
    const act = acts.find((candidate) => candidate.act_id === actId);
    return act ? formatAct(act, acts) : t('stats.allActs');
}

/**
 * Names the matches behind the figures: "Competitive · 65 matches".
 *
 * @param {import('Api/schema').components['schemas']['StatsRead']} stats
 */
export function formatStatsBasis({ figures_queue: queue, match_count: count }) {
    return t('stats.basis', {
        count,
        queue: queue === STANDARD_QUEUES ? t('stats.standardQueues') : formatQueue(queue)
    });
}
