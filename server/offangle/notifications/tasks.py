from uuid import UUID

from sqlalchemy import select

from offangle.core.context import AppContext
from offangle.core.jobs import Job
from offangle.notifications.devices import send_push
from offangle.notifications.interface import PushMessage
from offangle.notifications.models import Notification, NotificationType
from offangle.notifications.preferences import accepts_notification
from offangle.users.models import User

PUSH_TITLES = {
    NotificationType.LIKE: "{handle} liked your post",
    NotificationType.COMMENT: "{handle} commented on your post",
    NotificationType.FOLLOW: "{handle} followed you",
    NotificationType.CHAT_INVITATION: "{handle} invited you to chat",
    NotificationType.WISHLIST_ITEM: "A wishlist item is in your store",
}


async def push_notification(context: AppContext, notification_id: UUID) -> None:
    """Push an inbox entry, unless it was read or deleted while the job waited."""
    query = (
        select(Notification, User.handle)
        .outerjoin(User, User.id == Notification.actor_id)
        .where(Notification.id == notification_id, ~Notification.is_read)
    )
    async with context.create_session() as session:
        row = (await session.execute(query)).one_or_none()
    if row is None:
        return
    notification, handle = row
    title = PUSH_TITLES[notification.type].format(handle=handle)
    message = PushMessage(title=title, body=notification.excerpt, url=notification.url)
    is_accepted = accepts_notification(notification.type, notification.actor_id)
    await send_push(context, message, User.id == notification.recipient_id, is_accepted)


JOBS = [Job(push_notification)]
