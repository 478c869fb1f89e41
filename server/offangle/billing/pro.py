"""Adds and removes paid periods of Pro. The caller holds the user's row lock."""

from datetime import datetime, timedelta

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.billing.models import Product, Purchase, PurchaseStatus
from offangle.users.models import User

# The longest calendar month and year, so that Pro never ends before the store renews it.
PRO_DURATIONS = {Product.PRO_MONTH: timedelta(days=31), Product.PRO_YEAR: timedelta(days=366)}


def grant_pro(user: User, purchase: Purchase, now: datetime) -> None:
    starts_at = max(now, user.pro_until or now)
    user.pro_until = starts_at + PRO_DURATIONS[purchase.product]
    purchase.granted_from = starts_at
    purchase.granted_until = user.pro_until


async def revoke_pro(session: AsyncSession, user: User, purchase: Purchase, now: datetime) -> None:
    """Remove the unused part of the purchase's period. Later periods move forward and keep their length."""
    if not (purchase.granted_from and purchase.granted_until and user.pro_until) or purchase.granted_until <= now:
        return
    unused_duration = purchase.granted_until - max(now, purchase.granted_from)
    await session.execute(
        update(Purchase)
        .where(
            Purchase.user_id == user.id,
            Purchase.status == PurchaseStatus.PAID,
            Purchase.product.in_(PRO_DURATIONS),
            Purchase.granted_from >= purchase.granted_until,
        )
        .values(
            granted_from=Purchase.granted_from - unused_duration,
            granted_until=Purchase.granted_until - unused_duration,
        )
    )
    purchase.granted_until -= unused_duration
    user.pro_until -= unused_duration
