"""No route waits for the provider. A fetch runs after the response, whose `is_fetching` tells the app to ask again."""

from fastapi import APIRouter, BackgroundTasks

from offangle.auth.dependencies import CurrentUser
from offangle.core.dependencies import Context, DatabaseSession
from offangle.core.errors import ForbiddenError
from offangle.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from offangle.game_accounts.dependencies import OwnAccount
from offangle.game_accounts.entitlements import is_read_only
from offangle.game_accounts.models import TokenStatus
from offangle.game_accounts.provider_calls import AccountExpiredError
from offangle.store import history, snapshots
from offangle.store.models import StoreSnapshot
from offangle.store.schemas import StoreRead, StoreRotationRead
from offangle.store.serializers import build_store

router = APIRouter(prefix="/game-accounts/{account_id}/store", tags=["store"])


@router.get("")
async def get_store(
    account: OwnAccount, user: CurrentUser, session: DatabaseSession, context: Context, tasks: BackgroundTasks
) -> StoreRead:
    now = context.now
    snapshot = await session.get(StoreSnapshot, account.id)
    can_fetch = account.token_status is TokenStatus.VALID and not is_read_only(account, user, now)
    if can_fetch and snapshots.is_fetch_due(snapshot, now):
        snapshot = await snapshots.lock_snapshot(session, account, now)
        if snapshots.claim_due_fetch(snapshot, now):
            tasks.add_task(snapshots.fetch_store, context, account)
        await session.commit()
    return build_store(account, snapshot, now)


@router.post("/refreshes", status_code=202)
async def refresh_store(
    account: OwnAccount, user: CurrentUser, session: DatabaseSession, context: Context, tasks: BackgroundTasks
) -> StoreRead:
    now = context.now
    if is_read_only(account, user, now):
        raise ForbiddenError("store_read_only", "without Pro, only the primary account's store can be refreshed")
    if account.token_status is TokenStatus.EXPIRED:
        raise AccountExpiredError
    snapshot = await snapshots.lock_snapshot(session, account, now)
    if snapshots.claim_manual_fetch(snapshot, now):
        tasks.add_task(snapshots.fetch_store, context, account)
    await session.commit()
    return build_store(account, snapshot, now)


@router.get("/rotations")
async def list_store_rotations(
    account: OwnAccount, session: DatabaseSession, cursor: Cursor = None, limit: PageSize = DEFAULT_PAGE_SIZE
) -> Page[StoreRotationRead]:
    """Past and current daily offers and night markets, newest first."""
    return await history.list_history(session, account.id, cursor=cursor, limit=limit)
