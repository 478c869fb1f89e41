"""Reads an account's stats. No query here touches more rows as matches accumulate."""

from collections.abc import Sequence
from itertools import pairwise
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.game_accounts.models import GameAccount
from offangle.game_accounts.service import find_primary_account
from offangle.provider.matches import COMPETITIVE_QUEUE
from offangle.stats.acts import get_default_act_id, list_acts
from offangle.stats.matches import NEWEST_FIRST, build_match_conditions
from offangle.stats.models import ALL_ACTS, STANDARD_QUEUES, AccountAct, Dimension, StatTotal, StoredMatch
from offangle.stats.schemas import (
    AcsPoint,
    ActRead,
    BreakdownRow,
    PlayerStatsRead,
    QueueRead,
    RankRead,
    StatsFilter,
    StatsRead,
    TierPoint,
)
from offangle.stats.totals import build_sides, compute_changes, compute_figures

TREND_MATCH_COUNT = 12
RANK_HISTORY_MATCH_COUNT = 40


async def get_stats(session: AsyncSession, *, account: GameAccount, stats_filter: StatsFilter) -> StatsRead:
    acts = await list_acts(session, account.id)
    played_acts = [act for act in acts if act.last_played_at]
    act_id = stats_filter.act_id or get_default_act_id(acts)
    previous_act_id = next((older.act_id for newer, older in pairwise(played_acts) if newer.act_id == act_id), None)

    totals = await get_totals_by_queue(session, account.id, act_id)
    previous_totals = await get_totals_by_queue(session, account.id, previous_act_id) if previous_act_id else {}
    queue = stats_filter.queue or get_default_queue(totals)
    total = totals.get(queue)
    figures = compute_figures(total)
    breakdown = await list_breakdown_totals(session, account.id, act_id, queue)

    return StatsRead(
        act_id=act_id,
        acts=[ActRead.model_validate(act) for act in played_acts],
        queues=[QueueRead.model_validate(row) for row in totals.values() if row.queue != STANDARD_QUEUES],
        rank=build_rank(account, acts, act_id),
        figures_queue=queue,
        match_count=total.match_count if total else 0,
        figures=figures,
        previous_act_id=previous_act_id,
        changes=compute_changes(figures, compute_figures(previous_totals.get(queue))),
        acs_trend=await list_acs_points(session, account.id, act_id, queue) if figures.acs is not None else [],
        rank_history=await list_tier_points(session, account.id, act_id),
        agents=[build_breakdown_row(row) for row in breakdown if row.dimension is Dimension.AGENT],
        maps=[build_breakdown_row(row) for row in breakdown if row.dimension is Dimension.MAP],
        sides=build_sides(total),
    )


async def get_player_stats(session: AsyncSession, user_id: UUID) -> PlayerStatsRead:
    """Return the public part: the primary account's rank, all-time peak and default figures."""
    account = await find_primary_account(session, user_id)
    if account is None:
        return PlayerStatsRead(is_linked=False)
    acts = await list_acts(session, account.id)
    totals = await get_totals_by_queue(session, account.id, get_default_act_id(acts))
    figures = compute_figures(totals.get(get_default_queue(totals)))
    rank = build_rank(account, acts, ALL_ACTS)
    return PlayerStatsRead(
        is_linked=True,
        tier=rank.tier,
        peak_tier=rank.peak_tier,
        kda=figures.kda,
        headshot_percent=figures.headshot_percent,
        acs=figures.acs,
    )


def get_default_queue(totals_by_queue: dict[str, StatTotal]) -> str:
    competitive_total = totals_by_queue.get(COMPETITIVE_QUEUE)
    return COMPETITIVE_QUEUE if competitive_total and competitive_total.match_count else STANDARD_QUEUES


def build_rank(account: GameAccount, acts: Sequence[AccountAct], act_id: str) -> RankRead:
    selected_acts = [act for act in acts if act_id in (ALL_ACTS, act.act_id)]
    is_current = act_id in (ALL_ACTS, get_default_act_id(acts))
    tier = account.rank_tier if is_current else max((act.tier for act in selected_acts), default=0)
    return RankRead(tier=tier, peak_tier=max([tier, *(act.peak_tier for act in selected_acts)]), is_current=is_current)


def build_breakdown_row(total: StatTotal) -> BreakdownRow:
    return BreakdownRow(
        id=total.subject_id,
        name=total.subject_name,
        agent_role=total.agent_role,
        map_image_url=total.map_image_url,
        match_count=total.match_count,
        figures=compute_figures(total),
    )


async def get_totals_by_queue(session: AsyncSession, account_id: UUID, act_id: str) -> dict[str, StatTotal]:
    query = (
        select(StatTotal)
        .where(StatTotal.account_id == account_id, StatTotal.act_id == act_id, StatTotal.dimension == Dimension.OVERALL)
        .order_by(StatTotal.listed_count.desc(), StatTotal.queue)
    )
    return {total.queue: total for total in await session.scalars(query)}


async def list_breakdown_totals(session: AsyncSession, account_id: UUID, act_id: str, queue: str) -> list[StatTotal]:
    query = (
        select(StatTotal)
        .where(StatTotal.account_id == account_id, StatTotal.act_id == act_id, StatTotal.queue == queue)
        .where(StatTotal.dimension.in_([Dimension.AGENT, Dimension.MAP]), StatTotal.match_count > 0)
        .order_by(StatTotal.match_count.desc(), StatTotal.subject_name)
    )
    return list(await session.scalars(query))


async def list_acs_points(session: AsyncSession, account_id: UUID, act_id: str, queue: str) -> list[AcsPoint]:
    query = (
        select(StoredMatch.started_at, StoredMatch.acs)
        .where(*build_match_conditions(account_id, act_id, queue))
        .where(StoredMatch.acs.is_not(None), StoredMatch.result != "incomplete")
        .order_by(*NEWEST_FIRST)
        .limit(TREND_MATCH_COUNT)
    )
    return [AcsPoint.model_validate(row) for row in reversed((await session.execute(query)).all())]


async def list_tier_points(session: AsyncSession, account_id: UUID, act_id: str) -> list[TierPoint]:
    query = (
        select(StoredMatch.started_at, StoredMatch.tier)
        .where(*build_match_conditions(account_id, act_id, COMPETITIVE_QUEUE))
        .order_by(*NEWEST_FIRST)
        .limit(RANK_HISTORY_MATCH_COUNT)
    )
    return [TierPoint.model_validate(row) for row in reversed((await session.execute(query)).all()) if row.tier]
