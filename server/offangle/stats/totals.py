"""Adds a match to `StatTotal` rows, and divides those sums into figures."""

from itertools import product
from typing import Any
from uuid import UUID

from sqlalchemy import Integer, func, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.provider.matches import CUSTOM_QUEUE, Match, MatchPlayer
from offangle.stats.models import ALL_ACTS, STANDARD_QUEUES, Dimension, StatTotal
from offangle.stats.schemas import Figures, SideRead

COUNT_COLUMNS = [column.name for column in StatTotal.__table__.columns if isinstance(column.type, Integer)]
LABEL_COLUMNS = ["subject_name", "agent_role", "map_image_url"]


def build_upsert() -> Insert:
    statement = insert(StatTotal)
    stored, added = statement.table.columns, statement.excluded
    return statement.on_conflict_do_update(
        constraint="pk_stat_totals",
        set_={name: stored[name] + added[name] for name in COUNT_COLUMNS}
        | {name: func.coalesce(added[name], stored[name]) for name in LABEL_COLUMNS},
    )


UPSERT_TOTAL = build_upsert()


def is_standard_match(match: Match) -> bool:
    return match.is_round_based and match.queue != CUSTOM_QUEUE


def count_match(match: Match, player: MatchPlayer) -> dict[str, int]:
    counts = dict.fromkeys(COUNT_COLUMNS, 0) | {"listed_count": 1}
    stats = player.stats
    if not match.is_completed or stats is None:
        return counts
    counts.update(
        match_count=1,
        wins=int(player.result == "win"),
        losses=int(player.result == "loss"),
        draws=int(player.result == "draw"),
        hits=stats.hits,
        **stats.model_dump(include={"kills", "deaths", "assists", "headshots"}),
    )
    if match.is_round_based:
        counts.update(stats.model_dump(include={"rounds_played", "score", "damage", "kast_rounds", "first_bloods"}))
        counts.update({f"attack_{name}": value for name, value in stats.attack})
        counts.update({f"defense_{name}": value for name, value in stats.defense})
    return counts


async def add_to_totals(session: AsyncSession, *, account_id: UUID, match: Match, player: MatchPlayer) -> None:
    subjects: list[dict[str, Any]] = [
        {"dimension": Dimension.OVERALL, "subject_id": ""},
        {
            "dimension": Dimension.AGENT,
            "subject_id": player.agent_id or "",
            "subject_name": player.agent_name,
            "agent_role": player.agent_role,
        },
        {
            "dimension": Dimension.MAP,
            "subject_id": match.map_id,
            "subject_name": match.map_name,
            "map_image_url": match.map_image_url,
        },
    ]
    queues = [match.queue, STANDARD_QUEUES] if is_standard_match(match) else [match.queue]
    shared_values = {"account_id": account_id} | dict.fromkeys(LABEL_COLUMNS) | count_match(match, player)
    rows = [
        shared_values | subject | {"act_id": act_id, "queue": queue}
        for act_id, queue, subject in product([match.act_id, ALL_ACTS], queues, subjects)
    ]
    connection = await session.connection()
    await connection.execute(UPSERT_TOTAL, rows)


async def count_stored_matches(session: AsyncSession, account_id: UUID) -> int:
    query = (
        select(func.sum(StatTotal.listed_count))
        .where(StatTotal.account_id == account_id, StatTotal.act_id == ALL_ACTS)
        .where(StatTotal.dimension == Dimension.OVERALL, StatTotal.queue != STANDARD_QUEUES)
    )
    return await session.scalar(query) or 0


def divide_counts(numerator: int, denominator: int) -> float | None:
    return numerator / denominator if denominator else None


def compute_figures(total: StatTotal | None) -> Figures:
    if total is None or total.match_count == 0:
        return Figures()
    return Figures(
        kda=(total.kills + total.assists) / max(total.deaths, 1),
        headshot_percent=divide_counts(100 * total.headshots, total.hits),
        acs=divide_counts(total.score, total.rounds_played),
        win_percent=divide_counts(100 * total.wins, total.wins + total.losses + total.draws),
        adr=divide_counts(total.damage, total.rounds_played),
        kast_percent=divide_counts(100 * total.kast_rounds, total.rounds_played),
        first_bloods_per_match=total.first_bloods / total.match_count if total.rounds_played else None,
    )


def compute_changes(figures: Figures, previous_figures: Figures) -> Figures:
    previous_values = dict(previous_figures)
    return Figures(
        **{
            name: value - previous_values[name]
            for name, value in figures
            if value is not None and previous_values[name] is not None
        }
    )


def build_sides(total: StatTotal | None) -> list[SideRead]:
    count_names = [name for name in SideRead.model_fields if name != "side"]
    return [
        SideRead(side=side, **{name: getattr(total, f"{side}_{name}") for name in count_names})
        for side in ("attack", "defense")
        if total and getattr(total, f"{side}_rounds_played")
    ]
