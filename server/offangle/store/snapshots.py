"""The cache of storefronts. A caller claims a fetch, commits, and then runs `fetch_store`."""

import asyncio
from datetime import datetime, timedelta

import structlog
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.core.context import AppContext
from offangle.core.errors import NotFoundError, RateLimitedError
from offangle.game_accounts.models import GameAccount
from offangle.game_accounts.provider_calls import AccountExpiredError, call_provider
from offangle.provider import errors as provider_errors
from offangle.provider.storefront import Storefront
from offangle.store import history
from offangle.store.models import StoreFailure, StoreSnapshot
from offangle.store.sections import list_sections

MANUAL_REFRESH_INTERVAL = timedelta(seconds=60)
FETCH_TIMEOUT = timedelta(seconds=25)
FETCH_LEASE = FETCH_TIMEOUT + timedelta(seconds=5)
RETRY_INTERVAL = timedelta(seconds=30)
UNSUPPORTED_RETRY_INTERVAL = timedelta(hours=1)

logger = structlog.get_logger()


def is_fetching(snapshot: StoreSnapshot, now: datetime) -> bool:
    return snapshot.fetch_deadline is not None and snapshot.fetch_deadline > now


def is_fetch_due(snapshot: StoreSnapshot | None, now: datetime) -> bool:
    return snapshot is None or (snapshot.next_fetch_at <= now and not is_fetching(snapshot, now))


async def lock_snapshot(session: AsyncSession, account: GameAccount, now: datetime) -> StoreSnapshot:
    """Take the account's row lock and return its current snapshot, which is created if missing."""
    lock = select(GameAccount.id).where(GameAccount.id == account.id).with_for_update(key_share=True)
    if await session.scalar(lock) is None:
        raise NotFoundError("game_account_not_found", f"account_id={account.id} was unlinked")
    snapshot = await session.get(StoreSnapshot, account.id, populate_existing=True)
    if snapshot is None:
        snapshot = StoreSnapshot(game_account_id=account.id, next_fetch_at=now)
        session.add(snapshot)
    return snapshot


def claim_due_fetch(snapshot: StoreSnapshot, now: datetime) -> bool:
    """Return whether the caller must run `fetch_store`. `snapshot` must be locked."""
    if not is_fetch_due(snapshot, now):
        return False
    snapshot.fetch_deadline = now + FETCH_LEASE
    return True


def claim_manual_fetch(snapshot: StoreSnapshot, now: datetime) -> bool:
    """Like `claim_due_fetch`, but also before the expiry, and at most once per `MANUAL_REFRESH_INTERVAL`."""
    if snapshot.next_manual_refresh_at and snapshot.next_manual_refresh_at > now:
        raise RateLimitedError(
            "store_refresh_too_soon",
            f"a store can be refreshed once every {MANUAL_REFRESH_INTERVAL.total_seconds():.0f} seconds",
            (snapshot.next_manual_refresh_at - now).total_seconds(),
        )
    snapshot.next_manual_refresh_at = now + MANUAL_REFRESH_INTERVAL
    snapshot.next_fetch_at = now
    return claim_due_fetch(snapshot, now)


async def fetch_store(context: AppContext, account: GameAccount) -> None:
    """Run a claimed fetch and store its result. A failure keeps the stored storefront."""
    result: Storefront | Exception
    try:
        async with asyncio.timeout(FETCH_TIMEOUT.total_seconds()):
            result = await call_provider(
                context, account, lambda provider, credentials: provider.get_store(credentials)
            )
    except (provider_errors.ProviderError, AccountExpiredError, TimeoutError) as error:
        logger.info("store_fetch_failed", account_id=str(account.id), error=repr(error))
        result = error

    async with context.create_session.begin() as session:
        now = context.now
        try:
            snapshot = await lock_snapshot(session, account, now)
        except NotFoundError:
            return
        snapshot.fetch_deadline = None
        if isinstance(result, Storefront):
            await save_storefront(session, snapshot, result, now)
        else:
            save_failure(snapshot, result, now)


async def save_storefront(
    session: AsyncSession, snapshot: StoreSnapshot, storefront: Storefront, now: datetime
) -> None:
    earliest_expiry = min(section.expires_at for _, section in list_sections(storefront))
    snapshot.storefront = storefront.model_dump(mode="json")
    snapshot.fetched_at = now
    snapshot.failure = None
    # Just after a reset, the provider can still answer with the rotation that has ended.
    snapshot.next_fetch_at = earliest_expiry if earliest_expiry > now else now + RETRY_INTERVAL
    await history.record_rotations(session, snapshot.game_account_id, storefront, now)
    await history.record_appearances(session, snapshot.game_account_id, storefront, now)


def save_failure(snapshot: StoreSnapshot, error: Exception, now: datetime) -> None:
    match error:
        case AccountExpiredError():
            # The fetch stays due, so that it runs as soon as the account is reconnected.
            failure, retry_interval = None, timedelta()
        case provider_errors.StoreUnsupportedError():
            failure, retry_interval = StoreFailure.UNSUPPORTED, UNSUPPORTED_RETRY_INTERVAL
        case provider_errors.RateLimitedError():
            failure = StoreFailure.PROVIDER_FAILED
            retry_interval = max(RETRY_INTERVAL, timedelta(seconds=error.retry_after_seconds))
        case _:
            failure, retry_interval = StoreFailure.PROVIDER_FAILED, RETRY_INTERVAL
    snapshot.failure = failure
    snapshot.next_fetch_at = now + retry_interval
