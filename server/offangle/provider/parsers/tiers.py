from datetime import UTC, datetime

UNRANKED_TIER = 0
LOWEST_TIER = 3
HIGHEST_TIER = 27
# Ascendant took tiers 21 to 23 and moved Immortal and Radiant up by 3.
ASCENDANT_INTRODUCED_AT = datetime(2022, 6, 22, tzinfo=UTC)
ASCENDANT_FIRST_TIER = 21
ASCENDANT_TIER_COUNT = 3


def normalize_tier(tier: int | None, played_at: datetime | None = None) -> int:
    """Return `tier` on today's scale. Unused and unknown tiers read as unranked."""
    if tier is None:
        return UNRANKED_TIER
    if played_at is not None and played_at < ASCENDANT_INTRODUCED_AT and tier >= ASCENDANT_FIRST_TIER:
        tier += ASCENDANT_TIER_COUNT
    return tier if LOWEST_TIER <= tier <= HIGHEST_TIER else UNRANKED_TIER
