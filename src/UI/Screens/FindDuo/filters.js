import { HIGHEST_TIER, UNRANKED_TIER } from 'Constants/ranks';

/** @type {import('Queries/players').PlayerFilters} */
export const DEFAULT_FILTERS = {
    min_tier: UNRANKED_TIER,
    max_tier: HIGHEST_TIER,
    can_queue_with_me: false,
    agent: null,
    playstyle: null,
    region: null,
    language: null
};

// The query parameters that each section of the filter sheet edits.
const SECTION_PARAMETERS = {
    rank: ['min_tier', 'max_tier'],
    queue: ['can_queue_with_me'],
    agent: ['agent'],
    playstyle: ['playstyle'],
    region: ['region'],
    language: ['language']
};

export const SECTION_NAMES = Object.keys(SECTION_PARAMETERS);

export function isSectionActive(filters, sectionName) {
    return SECTION_PARAMETERS[sectionName].some((name) => filters[name] !== DEFAULT_FILTERS[name]);
}

export function countActiveSections(filters, sectionNames = SECTION_NAMES) {
    return sectionNames.filter((sectionName) => isSectionActive(filters, sectionName)).length;
}

export function resetSections(filters, sectionNames) {
    const names = sectionNames.flatMap((sectionName) => SECTION_PARAMETERS[sectionName]);
    return { ...filters, ...Object.fromEntries(names.map((name) => [name, DEFAULT_FILTERS[name]])) };
}

/** Returns the i18next options for a `PlayerCountRead`, whose count is a lower bound when it `has_more`. */
export function buildCountOptions({ count, has_more: hasMore }) {
    return { count, context: hasMore ? 'atLeast' : undefined };
}
