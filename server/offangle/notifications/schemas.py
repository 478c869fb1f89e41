from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from offangle.core.schemas import Schema
from offangle.notifications.models import NotificationType
from offangle.realtime.schemas import Event
from offangle.users.schemas import UserSummary

MAX_DEVICE_TOKEN_LENGTH = 1024
MAX_UNREAD_COUNT = 100


class NotificationRead(Schema):
    id: UUID
    type: NotificationType
    actor: UserSummary | None
    url: Annotated[str, Field(description="The `offangle://` link that a tap opens.")]
    excerpt: str
    is_read: bool
    created_at: datetime


class UnreadNotificationsRead(Schema):
    unread_count: Annotated[int, Field(le=MAX_UNREAD_COUNT, description="Counting stops at the maximum.")]


class NotificationReadMarkWrite(Schema):
    notification_id: Annotated[UUID, Field(description="This notification and all older ones become read.")]


class NotificationPreferenceWrite(Schema):
    is_enabled: bool


class NotificationPreferenceRead(NotificationPreferenceWrite):
    type: NotificationType


class DeviceTokenWrite(Schema):
    token: Annotated[str, Field(max_length=MAX_DEVICE_TOKEN_LENGTH, pattern=r"^[!-~]+$")]


class NotificationsChangedEvent(Event):
    """The inbox or its unread count changed."""

    type: Literal["notifications_changed"] = "notifications_changed"
