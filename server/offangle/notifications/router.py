from fastapi import APIRouter

from offangle.auth.dependencies import CurrentUser, SessionToken
from offangle.auth.sessions import hash_token
from offangle.core.dependencies import Context, DatabaseSession
from offangle.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from offangle.notifications import devices, inbox, preferences
from offangle.notifications.models import NotificationType
from offangle.notifications.schemas import (
    DeviceTokenWrite,
    NotificationPreferenceRead,
    NotificationPreferenceWrite,
    NotificationRead,
    NotificationReadMarkWrite,
    NotificationsChangedEvent,
    UnreadNotificationsRead,
)
from offangle.realtime.publishing import publish_event

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    user: CurrentUser,
    session: DatabaseSession,
    context: Context,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[NotificationRead]:
    return await inbox.list_notifications(session, user_id=user.id, cursor=cursor, limit=limit, now=context.now)


@router.get("/notifications/unread-count")
async def count_unread_notifications(user: CurrentUser, session: DatabaseSession) -> UnreadNotificationsRead:
    return UnreadNotificationsRead(unread_count=await inbox.count_unread(session, user.id))


@router.put("/notifications/read-mark", status_code=204)
async def mark_notifications_read(
    body: NotificationReadMarkWrite, user: CurrentUser, session: DatabaseSession, context: Context
) -> None:
    await inbox.mark_read(session, user_id=user.id, notification_id=body.notification_id)
    await session.commit()
    await publish_event(context, [user.id], NotificationsChangedEvent())


@router.get("/me/notification-preferences")
async def list_notification_preferences(
    user: CurrentUser, session: DatabaseSession
) -> list[NotificationPreferenceRead]:
    return await preferences.list_preferences(session, user.id)


@router.put("/me/notification-preferences/{notification_type}", status_code=204)
async def save_notification_preference(
    notification_type: NotificationType, body: NotificationPreferenceWrite, user: CurrentUser, session: DatabaseSession
) -> None:
    await preferences.save_preference(
        session, user_id=user.id, notification_type=notification_type, is_enabled=body.is_enabled
    )
    await session.commit()


@router.put("/me/device-token", status_code=204)
async def register_device_token(
    body: DeviceTokenWrite, _user: CurrentUser, session_token: SessionToken, session: DatabaseSession
) -> None:
    await devices.register_device(session, session_token_hash=hash_token(session_token), token=body.token)
    await session.commit()
