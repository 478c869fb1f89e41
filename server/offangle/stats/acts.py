"""An account's acts and the rank that it held in each."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import case, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.provider.accounts import ActRank
from offangle.provider.content import Content
from offangle.provider.matches import COMPETITIVE_QUEUE, Match, MatchPlayer
from offangle.stats.models import ALL_ACTS, AccountAct


async def list_acts(session: AsyncSession, account_id: UUID) -> Sequence[AccountAct]:
    """Return the acts with a match, newest first, and then those without one."""
    query = select(AccountAct).where(AccountAct.account_id == account_id)
    return (await session.scalars(query.order_by(AccountAct.last_played_at.desc().nulls_last()))).all()


def get_default_act_id(acts: Sequence[AccountAct]) -> str:
    return acts[0].act_id if acts and acts[0].last_played_at else ALL_ACTS


def get_current_tier(acts: Sequence[AccountAct], content: Content) -> int:
    """Return the provider's tier for the running act or, without one, the last known tier."""
    active_act_ids = {act.id for act in content.acts if act.is_active}
    reported_tiers = (act.tier for act in acts if act.act_id in active_act_ids and act.reported_tier is not None)
    last_known_tier = next((act.tier for act in acts if act.match_tier_at or (act.last_played_at and act.tier)), 0)
    return next(reported_tiers, last_known_tier)


async def add_match_to_act(
    session: AsyncSession, *, account_id: UUID, match: Match, player: MatchPlayer, content: Content
) -> None:
    if not match.act_id:
        return
    act = content.acts_by_id.get(match.act_id)
    has_tier = match.queue == COMPETITIVE_QUEUE and match.is_completed
    statement = insert(AccountAct).values(
        account_id=account_id,
        act_id=match.act_id,
        name=act.name if act else None,
        episode_name=act.episode_name if act else None,
        last_played_at=match.started_at,
        match_tier=player.tier if has_tier else 0,
        match_tier_at=match.started_at if has_tier else None,
        peak_tier=player.tier if has_tier else 0,
    )
    added = statement.excluded
    # GREATEST ignores nulls.
    newest_tier_at = func.greatest(AccountAct.match_tier_at, added.match_tier_at)
    await session.execute(
        statement.on_conflict_do_update(
            constraint="pk_account_acts",
            set_={
                "name": func.coalesce(added.name, AccountAct.name),
                "episode_name": func.coalesce(added.episode_name, AccountAct.episode_name),
                "last_played_at": func.greatest(AccountAct.last_played_at, added.last_played_at),
                "match_tier": case(
                    (added.match_tier_at == newest_tier_at, added.match_tier), else_=AccountAct.match_tier
                ),
                "match_tier_at": newest_tier_at,
                "peak_tier": func.greatest(AccountAct.peak_tier, added.peak_tier),
            },
        )
    )


async def fill_act_names(session: AsyncSession, *, account_id: UUID, content: Content) -> None:
    """Name the acts that were stored while the content was unavailable or did not list them yet."""
    for stored_act in await list_acts(session, account_id):
        if stored_act.name is None and (act := content.acts_by_id.get(stored_act.act_id)):
            stored_act.name = act.name
            stored_act.episode_name = act.episode_name


async def save_reported_ranks(session: AsyncSession, *, account_id: UUID, ranks: Sequence[ActRank]) -> None:
    if not ranks:
        return
    statement = insert(AccountAct)
    added = statement.excluded
    await session.execute(
        statement.on_conflict_do_update(
            constraint="pk_account_acts",
            set_={
                "reported_tier": added.reported_tier,
                "peak_tier": func.greatest(AccountAct.peak_tier, added.peak_tier),
            },
        ),
        [
            {
                "account_id": account_id,
                "act_id": rank.act_id,
                "reported_tier": rank.current_tier,
                "peak_tier": rank.peak_tier,
            }
            for rank in ranks
        ],
    )
