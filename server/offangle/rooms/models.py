from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, SmallInteger, text
from sqlalchemy.orm import Mapped, mapped_column

from offangle.core.database import Base
from offangle.users.models import Region


class RoomType(StrEnum):
    VOICE = "voice"
    TEXT = "text"


class RoomTopic(StrEnum):
    STRATS = "strats"
    MAPS = "maps"
    AGENTS = "agents"
    ESPORTS = "esports"
    GENERAL = "general"


class CloseReason(StrEnum):
    OWNER_LEFT = "owner_left"
    EMPTY = "empty"
    MODERATION = "moderation"


class Room(Base):
    """Every change to a room's members, except a renewal of `expires_at`, holds this row's lock."""

    __tablename__ = "rooms"
    __table_args__ = (
        CheckConstraint("min_tier <= max_tier", name="tiers_are_sorted"),
        Index("ix_rooms_open", "created_at", "id", postgresql_where=text("closed_at IS NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Text rooms only.
    conversation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), unique=True
    )
    name: Mapped[str]
    type: Mapped[RoomType]
    topic: Mapped[RoomTopic]
    min_tier: Mapped[int] = mapped_column(SmallInteger)
    max_tier: Mapped[int] = mapped_column(SmallInteger)
    region: Mapped[Region]
    language: Mapped[str]
    capacity: Mapped[int] = mapped_column(SmallInteger)
    created_at: Mapped[datetime]
    # When a membership last ended, or the creation time. A room without members has been empty since then.
    last_departure_at: Mapped[datetime]
    closed_at: Mapped[datetime | None] = mapped_column(index=True)
    close_reason: Mapped[CloseReason | None]


class RoomMember(Base):
    __tablename__ = "room_members"
    __table_args__ = (
        Index("uq_room_members_one_voice_room", "user_id", unique=True, postgresql_where=text("is_voice")),
    )

    room_id: Mapped[UUID] = mapped_column(ForeignKey("rooms.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True)
    # A copy of the room's type, for the unique index.
    is_voice: Mapped[bool]
    joined_at: Mapped[datetime]
    # Renewed by socket heartbeats. Not indexed, so that a renewal rewrites no index entry.
    expires_at: Mapped[datetime]
    is_self_muted: Mapped[bool] = mapped_column(default=False)
    is_muted_by_owner: Mapped[bool] = mapped_column(default=False)
    is_listen_only: Mapped[bool] = mapped_column(default=False)

    @property
    def is_silenced(self) -> bool:
        return self.is_self_muted or self.is_muted_by_owner or self.is_listen_only


class RoomRestriction(Base):
    """The owner's decisions about a user. They outlive the membership, so that rejoining undoes neither."""

    __tablename__ = "room_restrictions"

    room_id: Mapped[UUID] = mapped_column(ForeignKey("rooms.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True)
    is_removed: Mapped[bool] = mapped_column(default=False)
    is_muted: Mapped[bool] = mapped_column(default=False)
