from uuid import UUID

from fastapi import APIRouter

from offangle.auth.dependencies import CurrentUser, UnbannedUser
from offangle.core.dependencies import Context, DatabaseSession
from offangle.core.rate_limits import RateLimit
from offangle.notifications.models import NotificationType
from offangle.notifications.service import create_notifications, deliver_notifications
from offangle.relationships import service

FOLLOW_LIMIT = RateLimit("follows", "30/minute;400/day")

router = APIRouter(tags=["relationships"])


@router.put("/users/{user_id}/follow", status_code=204)
async def follow_user(user_id: UUID, user: UnbannedUser, session: DatabaseSession, context: Context) -> None:
    await context.rate_limiter.consume_limit(FOLLOW_LIMIT, user.id)
    await service.follow_user(session, follower=user, followed_id=user_id)
    notifications = await create_notifications(
        session, NotificationType.FOLLOW, recipient_ids=[user_id], actor_id=user.id, now=context.now
    )
    await session.commit()
    await deliver_notifications(context, notifications)


@router.delete("/users/{user_id}/follow", status_code=204)
async def unfollow_user(user_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await service.unfollow_user(session, follower_id=user.id, followed_id=user_id)
    await session.commit()
