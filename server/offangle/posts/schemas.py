from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from offangle.core.schemas import Schema, Text
from offangle.media.schemas import MediaKeys, MediaRead
from offangle.posts.models import HiddenReason
from offangle.stats.schemas import MatchCard, MatchShare
from offangle.users.schemas import AgentNames, UserSummary

MAX_POST_LENGTH = 2000
MAX_COMMENT_LENGTH = 500


class FeedFilter(StrEnum):
    LATEST = "latest"
    FOLLOWING = "following"


class PartySize(StrEnum):
    DUO = "duo"
    TRIO = "trio"
    FIVE = "five"


class PartyQueue(StrEnum):
    COMPETITIVE = "competitive"
    UNRATED = "unrated"
    SWIFTPLAY = "swiftplay"
    SPIKE_RUSH = "spikerush"
    PREMIER = "premier"
    TEAM_DEATHMATCH = "hurm"


class LfgCardCreate(Schema):
    looking_for: PartySize
    agents: AgentNames
    mode: PartyQueue


class LfgCardRead(Schema):
    """`rank_tier` and `country` are the author's at the time of publishing."""

    rank_tier: int
    country: str
    looking_for: PartySize
    agents: list[str]
    mode: PartyQueue


class PostCreate(Schema):
    client_id: UUID
    text: Annotated[Text, Field(max_length=MAX_POST_LENGTH)] = ""
    media_keys: MediaKeys = []
    lfg: LfgCardCreate | None = None
    match: MatchShare | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not (self.text or self.media_keys or self.lfg or self.match):
            raise ValueError("a post needs text, media_keys, lfg or match")
        return self


class PostRead(Schema):
    """Only its author receives a hidden post. It has a `hidden_reason` and no `media`."""

    id: UUID
    author: UserSummary
    text: str
    media: list[MediaRead]
    lfg: LfgCardRead | None
    match: MatchCard | None
    like_count: int
    comment_count: int
    is_liked: bool
    hidden_reason: HiddenReason | None
    created_at: datetime


class LikeRead(Schema):
    is_liked: bool
    like_count: int


class CommentCreate(Schema):
    client_id: UUID
    text: Annotated[Text, Field(min_length=1, max_length=MAX_COMMENT_LENGTH)]


class CommentRead(Schema):
    id: UUID
    post_id: UUID
    author: UserSummary
    text: str
    hidden_reason: HiddenReason | None
    created_at: datetime
