"""The game's rank limits for a party of two in the competitive queue."""

UNRANKED_TIERS = range(3)
# By the highest tier of Bronze, Silver and Gold: the highest tier that a teammate may have.
TIER_CEILINGS = {8: 11, 11: 14, 14: 17}
UNRANKED_CEILING = 14
MAX_TIER_GAP_ABOVE_GOLD = 3


def get_tier_ceiling(lowest_tier: int) -> int:
    if lowest_tier in UNRANKED_TIERS:
        return UNRANKED_CEILING
    for highest_tier, ceiling in TIER_CEILINGS.items():
        if lowest_tier <= highest_tier:
            return ceiling
    return lowest_tier + MAX_TIER_GAP_ABOVE_GOLD


def can_queue_together(first_tier: int, second_tier: int) -> bool:
    return max(first_tier, second_tier) <= get_tier_ceiling(min(first_tier, second_tier))
