from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from offangle.core.database import Base


class NotificationType(StrEnum):
    LIKE = "like"
    COMMENT = "comment"
    FOLLOW = "follow"
    CHAT_INVITATION = "chat_invitation"
    WISHLIST_ITEM = "wishlist_item"
    # Push only: the chat list has its own unread counts.
    MESSAGE = "message"


TARGET_URLS = {
    NotificationType.LIKE: "offangle://posts/{post_id}",
    NotificationType.COMMENT: "offangle://posts/{post_id}",
    NotificationType.FOLLOW: "offangle://players/{actor_id}",
    NotificationType.CHAT_INVITATION: "offangle://chats/{conversation_id}",
    NotificationType.WISHLIST_ITEM: "offangle://store",
}


class Notification(Base):
    """An inbox entry. The foreign keys delete it with its actor or its target."""

    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("recipient_id", "deduplication_key"),
        Index(None, "recipient_id", "created_at", "id"),
        Index("ix_notifications_unread", "recipient_id", postgresql_where=text("NOT is_read")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=text("gen_random_uuid()"))
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    type: Mapped[NotificationType]
    deduplication_key: Mapped[str]
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    post_id: Mapped[UUID | None] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"), index=True)
    comment_id: Mapped[UUID | None] = mapped_column(ForeignKey("comments.id", ondelete="CASCADE"), index=True)
    conversation_id: Mapped[UUID | None] = mapped_column(ForeignKey("conversations.id", ondelete="CASCADE"), index=True)
    # The start of the post's or comment's text, the group's name or the item's name.
    excerpt: Mapped[str]
    # The query string of `url`, without the question mark.
    url_query: Mapped[str] = mapped_column(server_default="")
    is_read: Mapped[bool] = mapped_column(server_default=text("false"))
    created_at: Mapped[datetime]

    @property
    def url(self) -> str:
        url = TARGET_URLS[self.type].format(
            post_id=self.post_id, actor_id=self.actor_id, conversation_id=self.conversation_id
        )
        return f"{url}?{self.url_query}" if self.url_query else url


class NotificationOptOut(Base):
    """Turns off both the inbox entries and the push messages of one type."""

    __tablename__ = "notification_opt_outs"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    type: Mapped[NotificationType] = mapped_column(primary_key=True)


class DeviceToken(Base):
    """The push address of one signed-in device. Signing out deletes it with the session."""

    __tablename__ = "device_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    session_token_hash: Mapped[str] = mapped_column(ForeignKey("sessions.token_hash", ondelete="CASCADE"), unique=True)
