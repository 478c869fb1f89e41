from contextlib import suppress
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from offangle.auth.dependencies import CurrentUser
from offangle.core.dependencies import Context, DatabaseSession
from offangle.core.errors import RateLimitedError
from offangle.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from offangle.core.rate_limits import RateLimit
from offangle.game_accounts.dependencies import OwnAccount
from offangle.stats import matches, service, sync_runs
from offangle.stats.schemas import (
    MatchDetailRead,
    MatchRead,
    PlayerStatsRead,
    ProviderId,
    StatsFilter,
    StatsRead,
    SyncRead,
)
from offangle.stats.tasks import request_sync
from offangle.users.service import get_player

SYNCS_PER_ACCOUNT = RateLimit("syncs_per_account", "6/minute;90/hour")

router = APIRouter(tags=["stats"])


async def parse_stats_filter(act_id: ProviderId | None = None, queue: ProviderId | None = None) -> StatsFilter:
    return StatsFilter(act_id=act_id, queue=queue)


FilterParameters = Annotated[StatsFilter, Depends(parse_stats_filter)]


@router.get("/game-accounts/{account_id}/stats")
async def get_stats(account: OwnAccount, stats_filter: FilterParameters, session: DatabaseSession) -> StatsRead:
    """`act_id` is an act's id or "all", and defaults to the newest act. `queue` defaults to competitive."""
    return await service.get_stats(session, account=account, stats_filter=stats_filter)


@router.get("/game-accounts/{account_id}/matches")
async def list_matches(
    account: OwnAccount,
    stats_filter: FilterParameters,
    session: DatabaseSession,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[MatchRead]:
    """`act_id` is as for the stats. Without `queue`, the list holds the matches of every queue."""
    return await matches.list_matches(
        session, account_id=account.id, stats_filter=stats_filter, cursor=cursor, limit=limit
    )


@router.get("/game-accounts/{account_id}/matches/{match_id}")
async def get_match(account: OwnAccount, match_id: ProviderId, session: DatabaseSession) -> MatchDetailRead:
    return await matches.get_match_detail(session, account_id=account.id, match_id=match_id)


@router.get("/game-accounts/{account_id}/sync")
async def get_sync(account: OwnAccount, session: DatabaseSession, context: Context) -> SyncRead:
    return await sync_runs.get_sync_status(session, account_id=account.id, now=context.now)


@router.post("/game-accounts/{account_id}/sync", status_code=202)
async def start_sync(account: OwnAccount, session: DatabaseSession, context: Context) -> SyncRead:
    """Queue a sync if the account may have one now, and return the state of its newest sync either way."""
    await session.commit()
    with suppress(RateLimitedError):
        await context.rate_limiter.consume_limit(SYNCS_PER_ACCOUNT, account.id)
        await request_sync(context, account.id)
    return await sync_runs.get_sync_status(session, account_id=account.id, now=context.now)


@router.get("/users/{user_id}/stats")
async def get_player_stats(user_id: UUID, _viewer: CurrentUser, session: DatabaseSession) -> PlayerStatsRead:
    player = await get_player(session, user_id)
    return await service.get_player_stats(session, player.id)
