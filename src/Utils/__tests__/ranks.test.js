import { formatRankRange, formatTier } from '../ranks';

describe('formatTier', () => {
    it.each([
        [3, 'Iron 1'],
        [13, 'Gold 2'],
        [23, 'Ascendant 3'],
        [27, 'Radiant']
    ])('formats tier %p as %p', (tier, expected) => {
        expect(formatTier(tier)).toBe(expected);
    });

    it.each([0, 1, 2, 28, null, undefined])('reads tier %p as unranked', (tier) => {
        expect(formatTier(tier)).toBe('Unranked');
    });
});

describe('formatRankRange', () => {
    it.each([
        [15, 23, 'Platinum – Ascendant'],
        [12, 14, 'Gold'],
        [3, 27, 'Iron – Radiant'],
        [0, 27, 'Any rank']
    ])('formats tiers %p to %p as %p', (minTier, maxTier, expected) => {
        expect(formatRankRange(minTier, maxTier)).toBe(expected);
    });
});
