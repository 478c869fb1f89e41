from uuid import UUID

from fastapi import APIRouter

from offangle.auth.dependencies import CurrentUser
from offangle.core.dependencies import Context, DatabaseSession
from offangle.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from offangle.profiles import service
from offangle.profiles.schemas import FollowDirection, PlayerProfileRead
from offangle.users.schemas import UserProfile

router = APIRouter(tags=["profiles"])


@router.get("/users/{user_id}/profile")
async def get_player_profile(
    user_id: UUID, user: CurrentUser, session: DatabaseSession, context: Context
) -> PlayerProfileRead:
    return await service.get_player_profile(session, viewer_id=user.id, user_id=user_id, now=context.now)


@router.get("/users/{user_id}/follows")
async def list_follows(
    user_id: UUID,
    direction: FollowDirection,
    user: CurrentUser,
    session: DatabaseSession,
    context: Context,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[UserProfile]:
    return await service.list_follows(
        session, viewer_id=user.id, user_id=user_id, direction=direction, cursor=cursor, limit=limit, now=context.now
    )
