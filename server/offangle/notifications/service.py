"""What other features call: `create_notifications` in their transaction, `deliver_notifications` after the commit."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.core.context import AppContext
from offangle.notifications.excerpts import build_excerpt
from offangle.notifications.models import Notification, NotificationType
from offangle.notifications.preferences import accepts_notification
from offangle.notifications.schemas import NotificationsChangedEvent
from offangle.notifications.tasks import push_notification
from offangle.realtime.publishing import publish_event
from offangle.users.models import User


async def create_notifications(
    session: AsyncSession,
    notification_type: NotificationType,
    *,
    recipient_ids: Collection[UUID],
    now: datetime,
    actor_id: UUID | None = None,
    post_id: UUID | None = None,
    comment_id: UUID | None = None,
    conversation_id: UUID | None = None,
    text: str = "",
    url_query: str = "",
    occurrence_key: str = "",
) -> Sequence[Notification]:
    """Insert a notification for each recipient who accepts it and does not have it yet, and return the new rows.

    Two notifications are the same when their type, actor, target ids and `occurrence_key` are equal.
    """
    references = {
        "actor_id": actor_id,
        "post_id": post_id,
        "comment_id": comment_id,
        "conversation_id": conversation_id,
    }
    key_parts = [notification_type, *references.values(), occurrence_key]
    values = {
        **references,
        "type": notification_type,
        "deduplication_key": ":".join(str(part) for part in key_parts if part),
        "excerpt": build_excerpt(text),
        "url_query": url_query,
        "created_at": now,
    }
    rows = (
        select(User.id, *(literal(value, getattr(Notification, name).type) for name, value in values.items()))
        .where(User.id.in_(recipient_ids), accepts_notification(notification_type, actor_id))
        # Skips a recipient who is being deleted. Waiting for that lock could deadlock with the caller's row locks.
        .with_for_update(read=True, key_share=True, skip_locked=True)
    )
    statement = insert(Notification).from_select(["recipient_id", *values], rows).on_conflict_do_nothing()
    return (await session.scalars(statement.returning(Notification))).all()


async def deliver_notifications(context: AppContext, notifications: Sequence[Notification]) -> None:
    """Update the recipients' open apps and queue the push messages."""
    recipient_ids = [notification.recipient_id for notification in notifications]
    await publish_event(context, recipient_ids, NotificationsChangedEvent())
    if context.services.push_sender:
        for notification in notifications:
            await context.services.job_queue.enqueue_job(push_notification, notification.id)


async def delete_notifications(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    """Delete the notifications of a target that still exists but that its recipients can no longer open."""
    await session.execute(delete(Notification).where(*conditions))
