"""Stores and reads an account's matches."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Text, any_, literal, select, tuple_, union_all
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import undefer

from offangle.core.errors import NotFoundError
from offangle.core.pagination import CursorTime, Page, decode_cursor, split_page
from offangle.provider.content import Content
from offangle.provider.matches import Match, MatchPlayer
from offangle.stats.acts import add_match_to_act, get_default_act_id, list_acts
from offangle.stats.match_contents import build_match_contents
from offangle.stats.models import ALL_ACTS, STANDARD_QUEUES, SkippedMatch, StoredMatch
from offangle.stats.schemas import MatchCard, MatchDetailRead, MatchRead, ProviderId, StatsFilter
from offangle.stats.totals import add_to_totals, is_standard_match

CURSOR_KEY: TypeAdapter[tuple[datetime, str]] = TypeAdapter(tuple[CursorTime, ProviderId])
NEWEST_FIRST = (StoredMatch.started_at.desc(), StoredMatch.match_id.desc())
LIST_COLUMNS = [getattr(StoredMatch, name) for name in MatchRead.model_fields]

MATCH_FIELDS = {"match_id", "act_id", "queue", "started_at", "map_name", "map_image_url", "is_surrendered"}
PLAYER_FIELDS = {"agent_name", "agent_role", "tier", "result", "placement", "team_score", "opponent_score"}
STATS_FIELDS = ["kills", "deaths", "assists", "acs", "headshot_percent"]


async def save_match(
    session: AsyncSession, *, account_id: UUID, match: Match, player: MatchPlayer, content: Content
) -> None:
    """Store the match and add it to the totals. A match that is already stored changes nothing."""
    values = {
        **match.model_dump(include=MATCH_FIELDS),
        **player.model_dump(include=PLAYER_FIELDS),
        **{name: getattr(player.stats, name) if player.stats else None for name in STATS_FIELDS},
        "account_id": account_id,
        "is_standard": is_standard_match(match),
        "contents": build_match_contents(match, player).model_dump(mode="json"),
    }
    statement = insert(StoredMatch).values(values).on_conflict_do_nothing().returning(StoredMatch.match_id)
    if await session.scalar(statement) is not None:
        await add_match_to_act(session, account_id=account_id, match=match, player=player, content=content)
        await add_to_totals(session, account_id=account_id, match=match, player=player)


async def skip_match(session: AsyncSession, *, account_id: UUID, match_id: str, retry_at: datetime) -> None:
    await session.merge(SkippedMatch(account_id=account_id, match_id=match_id, retry_at=retry_at))


async def list_unknown_match_ids(
    session: AsyncSession, *, account_id: UUID, match_ids: Sequence[str], now: datetime
) -> list[str]:
    """Return those of `match_ids` that are neither stored nor recently skipped, in the same order."""
    stored = select(StoredMatch.match_id).where(
        StoredMatch.account_id == account_id, StoredMatch.match_id == any_(literal(match_ids, ARRAY(Text)))
    )
    skipped = select(SkippedMatch.match_id).where(SkippedMatch.account_id == account_id, SkippedMatch.retry_at > now)
    known_ids = set(await session.scalars(union_all(stored, skipped)))
    return [match_id for match_id in match_ids if match_id not in known_ids]


def build_match_conditions(account_id: UUID, act_id: str, queue: str | None) -> list[ColumnElement[bool]]:
    conditions = [StoredMatch.account_id == account_id]
    if act_id != ALL_ACTS:
        conditions.append(StoredMatch.act_id == act_id)
    if queue == STANDARD_QUEUES:
        conditions.append(StoredMatch.is_standard.is_(True))
    elif queue:
        conditions.append(StoredMatch.queue == queue)
    return conditions


async def list_matches(
    session: AsyncSession, *, account_id: UUID, stats_filter: StatsFilter, cursor: str | None, limit: int
) -> Page[MatchRead]:
    act_id = stats_filter.act_id or get_default_act_id(await list_acts(session, account_id))
    query = select(*LIST_COLUMNS).where(*build_match_conditions(account_id, act_id, stats_filter.queue))
    if cursor:
        query = query.where(tuple_(StoredMatch.started_at, StoredMatch.match_id) < decode_cursor(cursor, CURSOR_KEY))
    rows = (await session.execute(query.order_by(*NEWEST_FIRST).limit(limit + 1))).all()
    page_rows, next_cursor = split_page(rows, limit, lambda row: (row.started_at, row.match_id))
    return Page(items=[MatchRead.model_validate(row) for row in page_rows], next_cursor=next_cursor)


async def get_match_detail(session: AsyncSession, *, account_id: UUID, match_id: str) -> MatchDetailRead:
    match = await session.get(
        StoredMatch, {"account_id": account_id, "match_id": match_id}, options=[undefer(StoredMatch.contents)]
    )
    if match is None:
        raise NotFoundError("match_not_found", f"the account has no match with match_id={match_id!r}")
    return MatchDetailRead(card=MatchCard.model_validate(match), **match.contents)
