from contextlib import suppress
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import or_, select

from offangle.core.context import AppContext
from offangle.core.jobs import Job
from offangle.game_accounts.entitlements import can_call_provider
from offangle.game_accounts.models import GameAccount
from offangle.game_accounts.provider_calls import AccountExpiredError
from offangle.provider.errors import ProviderError, RateLimitedError
from offangle.stats.models import SyncRun
from offangle.stats.sync import AccountSync
from offangle.stats.sync_runs import LEASE_DURATION, RunSupersededError, claim_run, update_run
from offangle.users.models import User

ACTIVE_USER_WINDOW = timedelta(days=7)
PERIODIC_SYNC_INTERVAL = timedelta(hours=3)
# With one sweep a minute, this bounds the share of the provider's rate limit that background syncs use.
MAX_ACCOUNTS_PER_SWEEP = 100

logger = structlog.get_logger()


async def request_sync(context: AppContext, account_id: UUID) -> None:
    """Queue a sync, unless one is running or the account is expired or read-only."""
    async with context.create_session.begin() as session:
        run_id = await claim_run(session, account_id=account_id, now=context.now)
    if run_id:
        await context.services.job_queue.enqueue_job(sync_game_account, account_id, run_id)


async def sync_game_account(context: AppContext, account_id: UUID, run_id: UUID) -> None:
    async with context.create_session() as session:
        account = await session.get(GameAccount, account_id)
        run = await session.get(SyncRun, account_id)
    if not account or not run or run.run_id != run_id or run.lease_expires_at is None:
        return
    if run.resume_at and run.resume_at > context.now:
        return
    with suppress(RunSupersededError):
        await execute_run(context, account, run)


async def execute_run(context: AppContext, account: GameAccount, run: SyncRun) -> None:
    has_failed = False
    try:
        await AccountSync(context, account, run).fetch_all()
    except RateLimitedError as error:
        await postpone_run(context, run, error.retry_after_seconds)
        return
    except AccountExpiredError:
        # The account's token status reports this, so the run itself has not failed.
        logger.info("game_account_expired", account_id=str(account.id))
    except ProviderError as error:
        logger.warning("sync_failed", account_id=str(account.id), error=repr(error))
        has_failed = True
    async with context.create_session.begin() as session:
        await update_run(session, run, context.now, lease_expires_at=None, resume_at=None, has_failed=has_failed)


async def postpone_run(context: AppContext, run: SyncRun, delay_seconds: int) -> None:
    """Keep the lease through the delay, so that no refresh calls the provider before its Retry-After."""
    resume_at = context.now + timedelta(seconds=delay_seconds)
    async with context.create_session.begin() as session:
        await update_run(session, run, context.now, resume_at=resume_at, lease_expires_at=resume_at + LEASE_DURATION)
    await context.services.job_queue.enqueue_job(
        sync_game_account, run.account_id, run.run_id, delay_seconds=delay_seconds
    )


async def sync_active_accounts(context: AppContext) -> None:
    """Sync the accounts of recently active users that are due, and restart syncs whose job was lost."""
    if context.services.game_provider is None:
        return
    now = context.now
    is_due = or_(
        SyncRun.requested_at.is_(None),
        SyncRun.requested_at <= now - PERIODIC_SYNC_INTERVAL,
        SyncRun.lease_expires_at <= now,
    )
    query = (
        select(GameAccount.id)
        .join(User)
        .outerjoin(SyncRun)
        .where(can_call_provider(now), User.last_active_at > now - ACTIVE_USER_WINDOW, is_due)
        .order_by(SyncRun.requested_at.asc().nulls_first())
        .limit(MAX_ACCOUNTS_PER_SWEEP)
    )
    async with context.create_session() as session:
        account_ids = (await session.scalars(query)).all()
    for account_id in account_ids:
        await request_sync(context, account_id)


JOBS = [Job(sync_game_account), Job(sync_active_accounts, interval=timedelta(minutes=1))]
