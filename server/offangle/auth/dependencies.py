"""The access levels that a route can require, from the widest to the narrowest."""

from typing import Annotated

from fastapi import Depends, Request

from offangle.auth.sessions import HashedTokenStrategy, bearer_transport, fastapi_users, get_strategy
from offangle.core.dependencies import get_context
from offangle.core.errors import ForbiddenError
from offangle.core.rate_limits import RateLimit
from offangle.users.models import Role, User

WRITE_LIMIT = RateLimit("write_requests", "240/minute")

SessionStrategy = Annotated[HashedTokenStrategy, Depends(get_strategy)]
SessionToken = Annotated[str, Depends(bearer_transport.scheme)]


def require_unbanned(user: User) -> None:
    if user.is_banned:
        raise ForbiddenError("banned", "a banned user cannot make social writes")


async def get_signed_in_user(request: Request, user: Annotated[User, Depends(fastapi_users.current_user())]) -> User:
    if request.method != "GET":
        context = await get_context(request)
        await context.rate_limiter.consume_limit(WRITE_LIMIT, user.id)
    return user


SignedInUser = Annotated[User, Depends(get_signed_in_user)]


async def get_user_with_profile(user: SignedInUser) -> User:
    if user.handle is None:
        raise ForbiddenError("profile_required", "create a profile with PUT /me/profile first")
    return user


CurrentUser = Annotated[User, Depends(get_user_with_profile)]


async def get_unbanned_user(user: CurrentUser) -> User:
    require_unbanned(user)
    return user


UnbannedUser = Annotated[User, Depends(get_unbanned_user)]


async def get_moderator(user: UnbannedUser) -> User:
    if user.role is not Role.MODERATOR:
        raise ForbiddenError("moderator_required", f"role={user.role} cannot use moderation routes")
    return user


Moderator = Annotated[User, Depends(get_moderator)]
