from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.core.pagination import TIME_AND_ID_KEY, Page, decode_cursor, split_page
from offangle.posts.models import Post
from offangle.posts.visibility import is_visible_to
from offangle.profiles.schemas import FollowDirection, PlayerProfileRead
from offangle.relationships.models import Follow
from offangle.relationships.visibility import has_blocked
from offangle.users.models import User
from offangle.users.schemas import UserProfile
from offangle.users.serializers import PROFILE_COLUMNS, build_user_profile
from offangle.users.service import get_player


async def get_player_profile(
    session: AsyncSession, *, viewer_id: UUID, user_id: UUID, now: datetime
) -> PlayerProfileRead:
    player = await get_player(session, user_id)
    count = select(func.count())
    result = await session.execute(
        select(
            exists().where(Follow.follower_id == viewer_id, Follow.followed_id == user_id).label("is_followed"),
            has_blocked(viewer_id, user_id).label("is_blocked"),
            count.where(Follow.followed_id == user_id).label("follower_count"),
            count.where(Follow.follower_id == user_id).label("following_count"),
            count.where(Post.author_id == user_id, is_visible_to(Post, viewer_id, user_id)).label("post_count"),
        )
    )
    return PlayerProfileRead(user=build_user_profile(player, now), **result.one()._asdict())


async def list_follows(
    session: AsyncSession,
    *,
    viewer_id: UUID,
    user_id: UUID,
    direction: FollowDirection,
    cursor: str | None,
    limit: int,
    now: datetime,
) -> Page[UserProfile]:
    """List the followers of `user_id`, or the users that it follows, from the newest follow."""
    if direction is FollowDirection.FOLLOWERS:
        subject_id, listed_id = Follow.followed_id, Follow.follower_id
    else:
        subject_id, listed_id = Follow.follower_id, Follow.followed_id
    query = (
        select(*PROFILE_COLUMNS, Follow.created_at)
        .join_from(Follow, User, User.id == listed_id)
        .where(subject_id == user_id, ~has_blocked(viewer_id, listed_id))
        .order_by(Follow.created_at.desc(), listed_id.desc())
        .limit(limit + 1)
    )
    if cursor:
        query = query.where(tuple_(Follow.created_at, listed_id) < decode_cursor(cursor, TIME_AND_ID_KEY))
    rows, next_cursor = split_page((await session.execute(query)).all(), limit, lambda row: (row.created_at, row.id))
    return Page[UserProfile](items=[build_user_profile(row, now) for row in rows], next_cursor=next_cursor)
