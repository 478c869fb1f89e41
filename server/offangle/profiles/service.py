from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.posts.models import Post
from offangle.posts.visibility import is_visible_to
from offangle.profiles.schemas import PlayerProfileRead
from offangle.relationships.models import Follow
from offangle.relationships.visibility import has_blocked
from offangle.users.serializers import build_user_profile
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
            count.where(Post.author_id == user_id, is_visible_to(Post, viewer_id)).label("post_count"),
        )
    )
    return PlayerProfileRead(user=build_user_profile(player, now), **result.one()._asdict())
