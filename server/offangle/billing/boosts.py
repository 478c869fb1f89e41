"""The 24-hour cap and the cooldown. A caller that writes holds the user's row lock."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from math import ceil
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.auth.dependencies import require_unbanned
from offangle.billing.boost_models import Boost
from offangle.billing.models import Purchase
from offangle.billing.schemas import BoostState, BoostStatusRead
from offangle.core.errors import ConflictError
from offangle.users.models import User

HOUR = timedelta(hours=1)
BOOST_DURATION = timedelta(hours=24)
BOOST_COOLDOWN = timedelta(hours=24)


async def list_current_boosts(session: AsyncSession, user_id: UUID, now: datetime) -> Sequence[Boost]:
    """Return the boosts that are in their cooldown, active or scheduled, ordered by `ends_at`."""
    query = select(Boost).where(Boost.user_id == user_id, Boost.ends_at > now - BOOST_COOLDOWN).order_by(Boost.ends_at)
    return (await session.scalars(query)).all()


async def get_boost_status(session: AsyncSession, user_id: UUID, now: datetime) -> BoostStatusRead:
    boosts = await list_current_boosts(session, user_id, now)
    active_boosts = [boost for boost in boosts if boost.starts_at <= now < boost.ends_at]
    scheduled_boosts = [boost for boost in boosts if boost.starts_at > now]
    if active_boosts:
        ends_at = active_boosts[-1].ends_at
        gained_hours = 0 if scheduled_boosts else (now + BOOST_DURATION - ends_at) // HOUR
        return BoostStatusRead(state=BoostState.ACTIVE, state_ends_at=ends_at, gained_hours=gained_hours)
    if scheduled_boosts:
        return BoostStatusRead(state=BoostState.SCHEDULED, state_ends_at=scheduled_boosts[0].starts_at, gained_hours=0)
    if boosts:
        cooldown_ends_at = boosts[-1].ends_at + BOOST_COOLDOWN
        return BoostStatusRead(state=BoostState.COOLDOWN, state_ends_at=cooldown_ends_at, gained_hours=0)
    return BoostStatusRead(state=BoostState.AVAILABLE, state_ends_at=None, gained_hours=BOOST_DURATION // HOUR)


async def require_useful_boost(session: AsyncSession, user: User, now: datetime) -> None:
    """Refuse a checkout that would take the user's money without raising them in Find Duo."""
    require_unbanned(user)
    if not user.is_listed_in_duo_search:
        raise ConflictError("boost_requires_listing", "a user with is_listed_in_duo_search=false cannot be boosted")
    status = await get_boost_status(session, user.id, now)
    if status.gained_hours > 0:
        return
    if status.state is BoostState.COOLDOWN and status.state_ends_at:
        remaining_seconds = ceil((status.state_ends_at - now).total_seconds())
        error = ConflictError("boost_cooldown", f"the cooldown ends in remaining_seconds={remaining_seconds}")
        error.headers["Retry-After"] = str(remaining_seconds)
        raise error
    raise ConflictError(
        "boost_at_maximum", f"a purchase would add less than an hour to a boost in state={status.state}"
    )


async def grant_boost(session: AsyncSession, user: User, purchase: Purchase, now: datetime) -> None:
    boosts = await list_current_boosts(session, user.id, now)
    if not boosts:
        starts_at = chain_started_at = now
    elif boosts[-1].starts_at <= now < boosts[-1].ends_at:
        starts_at, chain_started_at = now, boosts[-1].chain_started_at
    else:
        starts_at = chain_started_at = boosts[-1].ends_at + BOOST_COOLDOWN
    purchase.granted_from = starts_at
    purchase.granted_until = starts_at + BOOST_DURATION
    session.add(
        Boost(
            user_id=user.id,
            purchase_id=purchase.id,
            starts_at=starts_at,
            ends_at=purchase.granted_until,
            chain_started_at=chain_started_at,
        )
    )


async def revoke_boost(session: AsyncSession, purchase: Purchase, now: datetime) -> None:
    """End the purchase's boost. One that has run keeps its row, so a refund does not skip the cooldown."""
    boost = await session.scalar(select(Boost).where(Boost.purchase_id == purchase.id))
    if boost is None or boost.ends_at <= now:
        return
    purchase.granted_until = max(now, boost.starts_at)
    if boost.starts_at < now:
        boost.ends_at = now
    else:
        await session.delete(boost)
