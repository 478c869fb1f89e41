"""The lease that lets one sync run at a time per account, and that expires when its job is lost."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.game_accounts.entitlements import can_call_provider
from offangle.game_accounts.models import GameAccount
from offangle.stats.models import SyncRun
from offangle.stats.schemas import SyncRead, SyncStatus
from offangle.stats.totals import count_stored_matches
from offangle.users.models import User

LEASE_DURATION = timedelta(minutes=2)


class RunSupersededError(Exception):
    """The run has ended, a newer run has replaced it, or its account was unlinked."""


async def claim_run(session: AsyncSession, *, account_id: UUID, now: datetime) -> UUID | None:
    """Return the id of a new run, or None when a run holds the lease or the account may not sync."""
    account_query = select(GameAccount.id).join(User).where(GameAccount.id == account_id, can_call_provider(now))
    if not await session.scalar(account_query.with_for_update(read=True, key_share=True, of=GameAccount)):
        return None
    values = {
        "run_id": uuid4(),
        "requested_at": now,
        "lease_expires_at": now + LEASE_DURATION,
        "resume_at": None,
        "has_failed": False,
        "processed_count": 0,
        "remaining_count": 0,
    }
    is_unleased = or_(SyncRun.lease_expires_at.is_(None), SyncRun.lease_expires_at <= now)
    statement = (
        insert(SyncRun)
        .values(account_id=account_id, **values)
        .on_conflict_do_update(constraint="pk_sync_runs", set_=values, where=is_unleased)
    )
    return (await session.scalars(statement.returning(SyncRun.run_id))).one_or_none()


async def update_run(session: AsyncSession, run: SyncRun, now: datetime, **values: Any) -> None:
    """Write `values` and extend the lease. Its row locks keep the account and the run until the transaction ends."""
    # The account is locked first, as an unlink does, so the two cannot deadlock.
    await session.execute(
        select(GameAccount.id).where(GameAccount.id == run.account_id).with_for_update(read=True, key_share=True)
    )
    statement = (
        update(SyncRun)
        .where(SyncRun.account_id == run.account_id, SyncRun.run_id == run.run_id)
        .where(SyncRun.lease_expires_at.is_not(None))
        .values({"lease_expires_at": now + LEASE_DURATION} | values)
    )
    if not await session.scalar(statement.returning(SyncRun.run_id)):
        raise RunSupersededError(f"run_id={run.run_id} no longer holds the lease")


def get_run_status(run: SyncRun, now: datetime) -> SyncStatus:
    if run.lease_expires_at is None:
        return "failed" if run.has_failed else "idle"
    if run.lease_expires_at <= now:
        return "failed"
    return "waiting" if run.resume_at else "syncing"


async def get_sync_status(session: AsyncSession, *, account_id: UUID, now: datetime) -> SyncRead:
    run = await session.get(SyncRun, account_id)
    # Counted after the run is read, so a finished run never comes with an earlier count.
    stored_count = await count_stored_matches(session, account_id)
    if run is None:
        return SyncRead(status="idle", stored_count=stored_count)
    return SyncRead(
        status=get_run_status(run, now),
        requested_at=run.requested_at,
        stored_count=stored_count,
        processed_count=run.processed_count,
        total_count=run.processed_count + run.remaining_count,
        resume_at=run.resume_at,
    )
