"""Makes the server notice a forced reset of the fake provider's store without waiting for midnight."""

from sqlalchemy import update

from offangle.core.context import AppContext
from offangle.store.models import StoreSnapshot
from offangle.wishlist.models import WishlistSchedule
from offangle.wishlist.tasks import enqueue_wishlist_checks


async def expire_store_snapshots(context: AppContext) -> None:
    """Make every store fetch and wishlist check due, and queue the job that Celery beat runs each minute."""
    async with context.create_session.begin() as session:
        await session.execute(update(StoreSnapshot).values(next_fetch_at=context.now))
        await session.execute(update(WishlistSchedule).values(next_check_at=context.now))
    await context.services.job_queue.enqueue_job(enqueue_wishlist_checks)
