from uuid import UUID

from fastapi import APIRouter

from offangle.auth.dependencies import CurrentUser
from offangle.core.dependencies import Context, DatabaseSession
from offangle.profiles import service
from offangle.profiles.schemas import PlayerProfileRead

router = APIRouter(tags=["profiles"])


@router.get("/users/{user_id}/profile")
async def get_player_profile(
    user_id: UUID, user: CurrentUser, session: DatabaseSession, context: Context
) -> PlayerProfileRead:
    return await service.get_player_profile(session, viewer_id=user.id, user_id=user_id, now=context.now)
