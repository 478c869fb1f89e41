from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.core.errors import ConflictError, ForbiddenError, InvalidInputError
from offangle.relationships.models import Follow
from offangle.relationships.visibility import has_block_between
from offangle.users.models import User
from offangle.users.service import get_player

# Bounds the cost of the Following feed, which reads one index entry per followed user.
MAX_FOLLOWING_COUNT = 2000


async def lock_user_pair(session: AsyncSession, first_id: UUID, second_id: UUID) -> None:
    """Serialize follows and blocks between two users until the transaction ends. Id order prevents a deadlock."""
    await session.execute(
        select(User.id).where(User.id.in_([first_id, second_id])).order_by(User.id).with_for_update(key_share=True)
    )


async def follow_user(session: AsyncSession, *, follower: User, followed_id: UUID) -> None:
    if followed_id == follower.id:
        raise InvalidInputError("cannot_follow_self", f"user_id={followed_id} is the caller")
    await lock_user_pair(session, follower.id, followed_id)
    await get_player(session, followed_id)
    if await session.scalar(select(has_block_between(follower.id, followed_id))):
        raise ForbiddenError("follow_blocked", f"a block exists between the caller and user_id={followed_id}")
    other_follows = select(func.count()).where(Follow.follower_id == follower.id, Follow.followed_id != followed_id)
    if (await session.scalars(other_follows)).one() >= MAX_FOLLOWING_COUNT:
        raise ConflictError("follow_limit_reached", f"a user can follow at most {MAX_FOLLOWING_COUNT} users")
    await session.execute(
        insert(Follow).values(follower_id=follower.id, followed_id=followed_id).on_conflict_do_nothing()
    )


async def unfollow_user(session: AsyncSession, *, follower_id: UUID, followed_id: UUID) -> None:
    await session.execute(delete(Follow).where(Follow.follower_id == follower_id, Follow.followed_id == followed_id))
