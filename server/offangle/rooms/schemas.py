from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from offangle.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from offangle.core.schemas import Schema, Text
from offangle.realtime.schemas import Event, Frame
from offangle.rooms.models import CloseReason, RoomTopic, RoomType
from offangle.users.models import Region
from offangle.users.schemas import MAX_RANK_TIER, LanguageCode, RankTier, UserSummary

MAX_NAME_LENGTH = 40
MIN_CAPACITY = 2
MAX_CAPACITIES = {RoomType.VOICE: 10, RoomType.TEXT: 200}


def collapse_whitespace(name: str) -> str:
    if words := name.split():
        return " ".join(words)
    raise ValueError("name is blank")


class JoinRefusal(StrEnum):
    """Why a user cannot join. Each value is also the error code of the refused request."""

    CLOSED = "room_closed"
    BANNED = "banned"
    BLOCKED = "room_blocked"
    REMOVED = "room_removed"
    RANK_TOO_LOW = "room_rank_too_low"
    RANK_TOO_HIGH = "room_rank_too_high"
    FULL = "room_full"


class LeaveReason(StrEnum):
    LEFT = "left"
    REMOVED = "removed"
    EXPIRED = "expired"


class RoomFields(Schema):
    id: UUID
    type: RoomType
    topic: RoomTopic
    min_tier: RankTier
    max_tier: RankTier
    region: Region


class RoomJoin(Schema):
    # Without it, entering a second voice room is refused with `already_in_voice_room`.
    leaves_voice_room: bool = False


class RoomCreate(RoomFields, RoomJoin):
    name: Annotated[Text, Field(max_length=MAX_NAME_LENGTH), AfterValidator(collapse_whitespace)]
    language: LanguageCode
    capacity: Annotated[int, Field(ge=MIN_CAPACITY)]

    @model_validator(mode="after")
    def validate_limits(self) -> Self:
        if self.capacity > (maximum := MAX_CAPACITIES[self.type]):
            raise ValueError(f"capacity={self.capacity} exceeds the {self.type} room maximum of {maximum}")
        if self.min_tier > self.max_tier:
            raise ValueError(f"min_tier={self.min_tier} exceeds max_tier={self.max_tier}")
        return self


class RoomQuery(Schema):
    type: RoomType | None = None
    region: Region | None = None
    language: LanguageCode | None = None
    # Matches the rooms that admit at least one tier of this range.
    min_tier: RankTier = 0
    max_tier: RankTier = MAX_RANK_TIER
    cursor: Cursor = None
    limit: PageSize = DEFAULT_PAGE_SIZE


class MuteState(Schema):
    is_self_muted: bool
    is_muted_by_owner: bool
    is_listen_only: bool


class OwnerMuteWrite(Schema):
    is_muted: bool


class RoomMemberRead(MuteState):
    user: UserSummary


class RoomRead(RoomFields):
    owner_id: UUID
    conversation_id: UUID | None
    name: str
    language: str
    capacity: int
    created_at: datetime
    close_reason: CloseReason | None
    member_count: int
    member_previews: list[UserSummary]
    is_member: bool
    # Null for a member too.
    join_refusal: JoinRefusal | None
    # Voice rooms only: the relay mixes all voices, so the viewer would hear a user whom they blocked.
    has_blocked_member: bool


class RoomDetail(RoomRead):
    # In joining order.
    members: list[RoomMemberRead]


class RoomPage(Page[RoomRead]):
    total_count: int


class MuteFrame(Frame):
    """Sets the sender's own microphone state in a voice room."""

    type: Literal["mute"] = "mute"
    room_id: UUID
    is_self_muted: bool
    is_listen_only: bool


class JoinEvent(Event):
    type: Literal["join"] = "join"
    room_id: UUID
    member: RoomMemberRead


class LeaveEvent(Event):
    """Also sent to the user who is no longer a member."""

    type: Literal["leave"] = "leave"
    room_id: UUID
    user_id: UUID
    reason: LeaveReason


class MuteEvent(Event):
    type: Literal["mute"] = "mute"
    room_id: UUID
    user_id: UUID
    state: MuteState


class RoomClosedEvent(Event):
    type: Literal["room_closed"] = "room_closed"
    room_id: UUID
    reason: CloseReason
