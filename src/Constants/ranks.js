export const UNRANKED_TIER = 0;
export const LOWEST_RANKED_TIER = 3;
export const HIGHEST_TIER = 27;

/**
 * A tier is the API's number (0 to 27), a rank is a group of tiers (Gold), and a division is a tier's position in its
 * rank (Gold 2).
 *
 * @typedef {object} Rank
 * @property {string} id
 * @property {number} minTier
 * @property {number} maxTier
 * @property {string} color The emblem's tint, for division pips and glows.
 */

/** @type {Rank[]} In ascending order. The game does not use tiers 1 and 2. */
export const RANKS = [
    { id: 'unranked', minTier: 0, maxTier: 0, color: '#9DA2C9' },
    { id: 'iron', minTier: 3, maxTier: 5, color: '#B2B6C7' },
    { id: 'bronze', minTier: 6, maxTier: 8, color: '#E6AC77' },
    { id: 'silver', minTier: 9, maxTier: 11, color: '#E2E7F0' },
    { id: 'gold', minTier: 12, maxTier: 14, color: '#FBDA81' },
    { id: 'platinum', minTier: 15, maxTier: 17, color: '#96E7F0' },
    { id: 'diamond', minTier: 18, maxTier: 20, color: '#E2BAFF' },
    { id: 'ascendant', minTier: 21, maxTier: 23, color: '#8DEFC3' },
    { id: 'immortal', minTier: 24, maxTier: 26, color: '#FF9BAE' },
    { id: 'radiant', minTier: 27, maxTier: 27, color: '#FFE9A8' }
];
