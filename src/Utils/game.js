import { t } from 'i18next';

import { AGENTS } from 'Constants/agents';
import { CUSTOM_QUEUE } from 'Constants/queues';

const ROLES_BY_AGENT = new Map(AGENTS.map(({ name, role }) => [name, role]));

/** @returns {import('Constants/agents').AgentRole | null} Null for an agent that this version does not know. */
export function getAgentRole(name) {
    return ROLES_BY_AGENT.get(name) ?? null;
}

export function formatAgent(name) {
    return name || t('game.unknownAgent');
}

export function formatPlaystyle(playstyle) {
    return t(`game.playstyles.${playstyle}`);
}

/** Spells out a region code: "EU" gives "Europe". */
export function formatRegion(region) {
    return t(`game.regions.${region}`);
}

/** Formats a queue id: "hurm" gives "Team Deathmatch", and an unknown id gives "Other mode". */
export function formatQueue(queueId) {
    return t([`game.queues.${queueId === CUSTOM_QUEUE ? 'custom' : queueId}`, 'game.unknownQueue']);
}
