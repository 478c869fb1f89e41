from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select, update

from offangle.core.context import AppContext
from offangle.core.errors import NotFoundError, UnavailableError
from offangle.core.jobs import Job
from offangle.game_accounts.entitlements import can_call_provider
from offangle.game_accounts.models import GameAccount
from offangle.notifications.service import deliver_notifications
from offangle.store import snapshots
from offangle.store.models import StoreSnapshot
from offangle.users.models import User
from offangle.wishlist import service
from offangle.wishlist.alerts import create_alerts
from offangle.wishlist.catalog import get_catalog
from offangle.wishlist.models import WishlistSchedule

# All stores reset at the same time, so each user's check follows at its own offset within this window.
CHECK_WINDOW = timedelta(minutes=30)
# A check that was queued but has not finished by then is queued again.
CHECK_LEASE = timedelta(minutes=30)
# Bounds how long a newly linked or reconnected account waits for its first check.
MAX_CHECK_INTERVAL = timedelta(hours=6)
MAX_CHECKS_PER_RUN = 2000


def get_check_offset(user_id: UUID) -> timedelta:
    return timedelta(seconds=user_id.int % int(CHECK_WINDOW.total_seconds()))


def compute_next_check_time(user_id: UUID, next_fetch_at: datetime | None, now: datetime) -> datetime:
    latest_time = now + MAX_CHECK_INTERVAL
    return max(min(next_fetch_at or latest_time, latest_time), now) + get_check_offset(user_id)


async def enqueue_wishlist_checks(context: AppContext) -> None:
    due_schedule_ids = (
        select(WishlistSchedule.id)
        .where(WishlistSchedule.next_check_at <= context.now)
        .order_by(WishlistSchedule.next_check_at)
        .limit(MAX_CHECKS_PER_RUN)
        .with_for_update(skip_locked=True)
    )
    async with context.create_session.begin() as session:
        schedule_ids = await session.scalars(
            update(WishlistSchedule)
            .where(WishlistSchedule.id.in_(due_schedule_ids))
            .values(next_check_at=context.now + CHECK_LEASE)
            .returning(WishlistSchedule.id)
        )
    for schedule_id in schedule_ids:
        await context.services.job_queue.enqueue_job(check_wishlist, schedule_id)


async def fetch_store_if_due(context: AppContext, account: GameAccount) -> None:
    async with context.create_session.begin() as session:
        try:
            snapshot = await snapshots.lock_snapshot(session, account, context.now)
        except NotFoundError:
            return
        is_claimed = snapshots.claim_due_fetch(snapshot, context.now)
    if is_claimed:
        await snapshots.fetch_store(context, account)


async def resolve_unnamed_items(context: AppContext, user_id: UUID) -> None:
    """Update the wishlist items that were added from an offer before the catalog listed them."""
    async with context.create_session() as session:
        item_ids = [item.id for item in await service.list_items(session, user_id) if item.name is None]
    if not item_ids:
        return
    try:
        items_by_id = (await get_catalog(context)).items_by_id
    except UnavailableError:
        return
    async with context.create_session.begin() as session:
        for item_id in item_ids:
            if item_id in items_by_id:
                await service.replace_item(session, user_id=user_id, item=items_by_id[item_id])


async def check_wishlist(context: AppContext, schedule_id: UUID) -> None:
    """Bring the user's stores up to date, notify the user of wishlist items in them, and schedule the next check."""
    async with context.create_session() as session:
        user_id = await session.scalar(select(WishlistSchedule.user_id).filter_by(id=schedule_id))
        if user_id is None:
            return
        query = select(GameAccount).join(User).where(User.id == user_id, can_call_provider(context.now))
        accounts = (await session.scalars(query)).all()
    await resolve_unnamed_items(context, user_id)
    for account in accounts:
        await fetch_store_if_due(context, account)

    async with context.create_session.begin() as session:
        # Read before the offers, so that a fetch which ends in between makes the next check early instead of late.
        next_fetch_at = await session.scalar(
            select(func.min(StoreSnapshot.next_fetch_at)).where(
                StoreSnapshot.game_account_id.in_([account.id for account in accounts])
            )
        )
        notifications = []
        for account in accounts:
            notifications += await create_alerts(
                session, account, has_other_accounts=len(accounts) > 1, now=context.now
            )
        await session.execute(
            update(WishlistSchedule)
            .filter_by(id=schedule_id)
            .values(next_check_at=compute_next_check_time(user_id, next_fetch_at, context.now))
        )
    if notifications:
        await deliver_notifications(context, notifications)


JOBS = [Job(enqueue_wishlist_checks, interval=timedelta(minutes=1)), Job(check_wishlist)]
