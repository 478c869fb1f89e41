from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from offangle.core.database import Base


class ConversationKind(StrEnum):
    DIRECT = "direct"
    GROUP = "group"
    ROOM = "room"


class MessageKind(StrEnum):
    TEXT = "text"
    GAME_NAME = "game_name"


class Conversation(Base):
    """The message log of a chat (direct or group) or of a room."""

    __tablename__ = "conversations"
    __table_args__ = (
        UniqueConstraint("first_user_id", "second_user_id"),
        CheckConstraint("first_user_id < second_user_id", name="users_are_sorted"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    kind: Mapped[ConversationKind]
    # Groups only.
    name: Mapped[str | None]
    # Direct chats only: two users have one, and it is deleted with either of them.
    first_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    second_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Incremented under the row lock, so messages commit in sequence order.
    last_sequence: Mapped[int] = mapped_column(server_default="0")
    # The time of the last message, or of the creation.
    updated_at: Mapped[datetime]


class ConversationMember(Base):
    __tablename__ = "conversation_members"

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True)
    joined_at: Mapped[datetime]
    # Messages up to this sequence number were sent to a group before the member was added, and stay private.
    joined_after_sequence: Mapped[int] = mapped_column(server_default="0")
    last_read_sequence: Mapped[int] = mapped_column(server_default="0")
    # Set by the owner of a room. A muted member reads but cannot send.
    is_muted: Mapped[bool] = mapped_column(server_default=text("false"))


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (UniqueConstraint("conversation_id", "sequence"), UniqueConstraint("sender_id", "client_id"))

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id", ondelete="CASCADE"))
    sequence: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    client_id: Mapped[UUID]
    kind: Mapped[MessageKind]
    body: Mapped[str]
    is_hidden: Mapped[bool] = mapped_column(server_default=text("false"))
    created_at: Mapped[datetime]
