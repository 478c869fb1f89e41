from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select, tuple_, update
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.core.errors import NotFoundError
from offangle.core.pagination import TIME_AND_ID_KEY, Page, decode_cursor, split_page
from offangle.notifications.models import Notification
from offangle.notifications.schemas import MAX_UNREAD_COUNT, NotificationRead
from offangle.relationships.visibility import has_blocked
from offangle.users.models import User
from offangle.users.serializers import build_user_summary

STORED_FIELDS = [name for name in NotificationRead.model_fields if name != "actor"]


def is_in_inbox(user_id: UUID) -> ColumnElement[bool]:
    return and_(Notification.recipient_id == user_id, ~has_blocked(user_id, Notification.actor_id))


def build_notification(notification: Notification, actor: User | None, now: datetime) -> NotificationRead:
    fields = {name: getattr(notification, name) for name in STORED_FIELDS}
    return NotificationRead(**fields, actor=build_user_summary(actor, now) if actor else None)


async def list_notifications(
    session: AsyncSession, *, user_id: UUID, cursor: str | None, limit: int, now: datetime
) -> Page[NotificationRead]:
    query = (
        select(Notification, User)
        .outerjoin(User, User.id == Notification.actor_id)
        .where(is_in_inbox(user_id))
        .order_by(Notification.created_at.desc(), Notification.id.desc())
        .limit(limit + 1)
    )
    if cursor:
        query = query.where(tuple_(Notification.created_at, Notification.id) < decode_cursor(cursor, TIME_AND_ID_KEY))
    notifications = [
        build_notification(notification, actor, now) for notification, actor in await session.execute(query)
    ]
    items, next_cursor = split_page(notifications, limit, lambda item: (item.created_at, item.id))
    return Page(items=list(items), next_cursor=next_cursor)


async def count_unread(session: AsyncSession, user_id: UUID) -> int:
    unread = select(Notification.id).where(is_in_inbox(user_id), ~Notification.is_read).limit(MAX_UNREAD_COUNT)
    return (await session.scalars(select(func.count()).select_from(unread.subquery()))).one()


async def mark_read(session: AsyncSession, *, user_id: UUID, notification_id: UUID) -> None:
    """Mark the notification with `notification_id` and all older ones as read."""
    created_at = await session.scalar(
        select(Notification.created_at).filter_by(id=notification_id, recipient_id=user_id)
    )
    if created_at is None:
        raise NotFoundError("notification_not_found", f"the inbox has no notification_id={notification_id}")
    await session.execute(
        update(Notification)
        .where(Notification.recipient_id == user_id, ~Notification.is_read, Notification.created_at <= created_at)
        .values(is_read=True)
    )
