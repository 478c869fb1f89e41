import { t } from 'i18next';

import { HIGHEST_TIER, RANKS, UNRANKED_TIER } from 'Constants/ranks';

/**
 * @param {number | null | undefined} tier
 * @returns {import('Constants/ranks').Rank} Unranked for a missing or unused tier.
 */
export function getRank(tier) {
    return RANKS.find((rank) => tier >= rank.minTier && tier <= rank.maxTier) ?? RANKS[0];
}

/** Returns 1 to 3, or null for Unranked and Radiant, which have no divisions. */
export function getDivision(tier) {
    const { minTier, maxTier } = getRank(tier);
    return minTier === maxTier ? null : tier - minTier + 1;
}

export function isRanked(tier) {
    return getRank(tier).minTier !== UNRANKED_TIER;
}

/** Formats the rank without its division: "Gold". */
export function formatRank(tier) {
    return t(`game.ranks.${getRank(tier).id}`);
}

/** Formats the rank with its division: "Gold 2", "Radiant", "Unranked". */
export function formatTier(tier) {
    const rank = formatRank(tier);
    const division = getDivision(tier);
    return division === null ? rank : t('game.rankWithDivision', { rank, division });
}

/** Formats an inclusive range by rank: "Platinum – Ascendant", "Gold", "Any rank". */
export function formatRankRange(minTier, maxTier) {
    if (minTier === UNRANKED_TIER && maxTier === HIGHEST_TIER) {
        return t('game.anyRank');
    }
    const min = formatRank(minTier);
    const max = formatRank(maxTier);
    return min === max ? min : t('game.rankRange', { min, max });
}
