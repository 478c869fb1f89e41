from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, exists, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.notifications.models import NotificationOptOut, NotificationType
from offangle.notifications.schemas import NotificationPreferenceRead
from offangle.relationships.visibility import has_blocked
from offangle.users.models import User


def accepts_notification(notification_type: NotificationType, actor_id: UUID | None) -> ColumnElement[bool]:
    """True for a `User` who has `notification_type` turned on, and neither is nor has blocked `actor_id`."""
    has_opted_out = exists().where(NotificationOptOut.user_id == User.id, NotificationOptOut.type == notification_type)
    accepts_actor = and_(User.id != actor_id, ~has_blocked(User.id, actor_id)) if actor_id else true()
    return and_(~has_opted_out, accepts_actor)


async def list_preferences(session: AsyncSession, user_id: UUID) -> list[NotificationPreferenceRead]:
    disabled_types = set(await session.scalars(select(NotificationOptOut.type).filter_by(user_id=user_id)))
    return [
        NotificationPreferenceRead(type=notification_type, is_enabled=notification_type not in disabled_types)
        for notification_type in NotificationType
    ]


async def save_preference(
    session: AsyncSession, *, user_id: UUID, notification_type: NotificationType, is_enabled: bool
) -> None:
    key = {"user_id": user_id, "type": notification_type}
    if is_enabled:
        await session.execute(delete(NotificationOptOut).filter_by(**key))
    else:
        await session.execute(insert(NotificationOptOut).values(key).on_conflict_do_nothing())
