from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.core.errors import ConflictError, NotFoundError
from offangle.users.models import User
from offangle.users.schemas import ProfileWrite

ACTIVITY_RESOLUTION = timedelta(minutes=1)


async def get_or_create_user(session: AsyncSession, email: str) -> User:
    await session.execute(insert(User).values(email=email).on_conflict_do_nothing(index_elements=[User.email]))
    return (await session.scalars(select(User).where(User.email == email))).one()


async def get_player(session: AsyncSession, user_id: UUID) -> User:
    """Return the user with `user_id`, who must have a profile."""
    user = await session.get(User, user_id)
    if user is None or user.handle is None:
        raise NotFoundError("user_not_found", f"no profile has user_id={user_id}")
    return user


async def lock_user(session: AsyncSession, user: User) -> None:
    """Reload `user` under a row lock, which serializes a per-user rule until the transaction ends."""
    # FOR NO KEY UPDATE does not block inserts of rows that reference the user.
    await session.refresh(user, with_for_update={"key_share": True})


async def is_handle_available(session: AsyncSession, *, user: User, handle: str) -> bool:
    is_taken = await session.scalar(
        select(exists().where(func.lower(User.handle) == handle.lower(), User.id != user.id))
    )
    return not is_taken


async def save_profile(session: AsyncSession, *, user: User, profile: ProfileWrite) -> None:
    for field_name, value in profile:
        setattr(user, field_name, value)
    try:
        await session.flush()
    except IntegrityError as error:
        raise ConflictError("handle_taken", f"handle={profile.handle!r} belongs to another user") from error


async def record_activity(session: AsyncSession, *, user_id: UUID, now: datetime) -> None:
    await session.execute(
        update(User)
        .where(User.id == user_id, User.last_active_at < now - ACTIVITY_RESOLUTION)
        .values(last_active_at=now)
    )
