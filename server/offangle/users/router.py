from fastapi import APIRouter

from offangle.auth.dependencies import SignedInUser, require_unbanned
from offangle.core.dependencies import Context, DatabaseSession
from offangle.users import service
from offangle.users.schemas import CurrentUserRead, Handle, HandleAvailabilityRead, ProfileWrite
from offangle.users.serializers import build_current_user

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_current_user(user: SignedInUser, context: Context) -> CurrentUserRead:
    return build_current_user(user, context.now)


@router.put("/me/profile")
async def save_profile(
    body: ProfileWrite, user: SignedInUser, session: DatabaseSession, context: Context
) -> CurrentUserRead:
    require_unbanned(user)
    await service.save_profile(session, user=user, profile=body)
    await session.commit()
    return build_current_user(user, context.now)


@router.get("/handles/{handle}")
async def get_handle_availability(
    handle: Handle, user: SignedInUser, session: DatabaseSession
) -> HandleAvailabilityRead:
    return HandleAvailabilityRead(is_available=await service.is_handle_available(session, user=user, handle=handle))
