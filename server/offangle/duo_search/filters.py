from sqlalchemy import ColumnElement

from offangle.duo_search.party_rules import can_queue_together
from offangle.duo_search.schemas import PlayerFilters
from offangle.relationships.visibility import has_blocked
from offangle.users.models import User
from offangle.users.schemas import MAX_RANK_TIER


def list_matching_tiers(filters: PlayerFilters, viewer_tier: int) -> list[int]:
    tiers = range(filters.min_tier, filters.max_tier + 1)
    return [tier for tier in tiers if not filters.can_queue_with_me or can_queue_together(viewer_tier, tier)]


def build_conditions(filters: PlayerFilters, viewer: User) -> list[ColumnElement[bool]]:
    """Return the conditions on `User` for the players who match `filters` and whom `viewer` may see."""
    # Two NOT EXISTS conditions become anti-joins on the matches. `~has_block_between` would run for each scanned row.
    conditions = [User.id != viewer.id, ~has_blocked(viewer.id, User.id), ~has_blocked(User.id, viewer.id)]
    tiers = list_matching_tiers(filters, viewer.rank_tier)
    if len(tiers) <= MAX_RANK_TIER:
        conditions.append(User.rank_tier.in_(tiers))
    if filters.agent:
        conditions.append(User.main_agents.contains([filters.agent]))
    if filters.language:
        conditions.append(User.languages.contains([filters.language]))
    if filters.playstyle:
        conditions.append(User.playstyle == filters.playstyle)
    if filters.region:
        conditions.append(User.region == filters.region)
    return conditions
