from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from offangle.conversations.models import MessageKind
from offangle.core.pagination import Page
from offangle.core.schemas import Schema, Text
from offangle.realtime.schemas import Event, Frame
from offangle.users.schemas import UserProfile, UserSummary, remove_duplicates

MAX_MESSAGE_LENGTH = 1000
MAX_GROUP_NAME_LENGTH = 40
MAX_GROUP_SIZE = 10
MAX_SEQUENCE = 2**31 - 1

ChatKind = Literal["direct", "group"]
SequenceNumber = Annotated[int, Field(ge=0, le=MAX_SEQUENCE)]
GroupName = Annotated[Text, Field(min_length=1, max_length=MAX_GROUP_NAME_LENGTH)]
InviteeIds = Annotated[
    list[UUID], Field(min_length=1, max_length=MAX_GROUP_SIZE - 1), AfterValidator(remove_duplicates)
]


class MessageRead(Schema):
    id: UUID
    client_id: UUID
    conversation_id: UUID
    sequence: int
    sender: UserSummary
    kind: MessageKind
    body: str
    created_at: datetime


class MessagePage(Page[MessageRead]):
    last_sequence: int = Field(
        description="The conversation's newest sequence number. Hidden and blocked messages leave gaps below it."
    )


class ChatRead(Schema):
    id: UUID
    kind: ChatKind
    name: str | None
    other_members: list[UserProfile]
    last_message: MessageRead | None
    unread_count: int
    is_blocked: bool = Field(description="True for a direct chat in which either member has blocked the other.")
    updated_at: datetime


class UnreadMessageCountRead(Schema):
    unread_count: int


class DirectChatCreate(Schema):
    user_id: UUID


class GroupCreate(Schema):
    id: UUID
    name: GroupName
    user_ids: InviteeIds


class GroupUpdate(Schema):
    name: GroupName


class GroupMembersCreate(Schema):
    user_ids: InviteeIds


class ReadMarkWrite(Schema):
    sequence: SequenceNumber


class TextMessageFrame(Frame):
    """Sending a `client_id` again stores nothing and answers with the first message."""

    type: Literal["message"] = "message"
    conversation_id: UUID
    client_id: UUID
    body: Annotated[Text, Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)]


class GameNameMessageFrame(Frame):
    """A message whose body is the name and tag of the sender's primary game account."""

    type: Literal["game_name_message"] = "game_name_message"
    conversation_id: UUID
    client_id: UUID


class MessageEvent(Event):
    """Events can arrive twice or out of order. `message.sequence` gives the order and shows gaps."""

    type: Literal["message"] = "message"
    message: MessageRead
    is_chat: bool = Field(description="False in a room, whose messages affect neither the chat list nor its badge.")


class MessageHiddenEvent(Event):
    type: Literal["message_hidden"] = "message_hidden"
    conversation_id: UUID
    message_id: UUID


class ChatChangedEvent(Event):
    """The name, the members or the user's read mark changed."""

    type: Literal["chat_changed"] = "chat_changed"
    conversation_id: UUID
