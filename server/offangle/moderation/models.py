from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from offangle.core.database import Base


class TargetType(StrEnum):
    POST = "post"
    COMMENT = "comment"
    MESSAGE = "message"
    ROOM = "room"
    USER = "user"


class ReportReason(StrEnum):
    HARASSMENT = "harassment"
    HATE = "hate"
    SEXUAL_CONTENT = "sexual_content"
    SPAM = "spam"
    CHEATING = "cheating"
    OTHER = "other"


class Resolution(StrEnum):
    HIDDEN = "hidden"
    BANNED = "banned"
    DISMISSED = "dismissed"


class ModerationCase(Base):
    """The reports of one target that one decision resolves. A later report of that target opens a new case."""

    __tablename__ = "moderation_cases"
    __table_args__ = (
        CheckConstraint("target_id = coalesce(post_id, comment_id, message_id, room_id, author_id)", name="has_target"),
        CheckConstraint("(resolution IS NULL) = (resolved_at IS NULL)", name="resolution_has_time"),
        Index(
            "uq_moderation_cases_open_target",
            "target_id",
            "target_type",
            unique=True,
            postgresql_where=text("resolved_at IS NULL"),
        ),
        Index("ix_moderation_cases_open", "created_at", "id", postgresql_where=text("resolved_at IS NULL")),
        Index(None, "resolved_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    target_type: Mapped[TargetType]
    target_id: Mapped[UUID] = mapped_column(index=True)
    # The content's author, the room's owner or the reported user.
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # At most one is set. It repeats `target_id` as a foreign key, so that the case is deleted with its target.
    post_id: Mapped[UUID | None] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"), index=True)
    comment_id: Mapped[UUID | None] = mapped_column(ForeignKey("comments.id", ondelete="CASCADE"), index=True)
    message_id: Mapped[UUID | None] = mapped_column(ForeignKey("messages.id", ondelete="CASCADE"), index=True)
    room_id: Mapped[UUID | None] = mapped_column(ForeignKey("rooms.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime]
    resolution: Mapped[Resolution | None]
    resolved_at: Mapped[datetime | None]
    moderator_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)


IS_OPEN = ModerationCase.resolved_at.is_(None)


class Report(Base):
    __tablename__ = "reports"

    case_id: Mapped[UUID] = mapped_column(ForeignKey("moderation_cases.id", ondelete="CASCADE"), primary_key=True)
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True)
    reason: Mapped[ReportReason]
    note: Mapped[str]
    created_at: Mapped[datetime]
