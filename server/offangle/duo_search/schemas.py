from typing import Annotated, Self

from pydantic import AfterValidator, Field, model_validator

from offangle.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from offangle.core.schemas import Schema, Text
from offangle.users.models import Playstyle, Region
from offangle.users.schemas import MAX_RANK_TIER, AgentName, LanguageCode, RankTier, UserProfile

MAX_HANDLE_QUERY_LENGTH = 100
MAX_MATCH_COUNT = 200


def normalize_handle_prefix(text: str) -> str:
    return text.removeprefix("@").lower()


HandlePrefix = Annotated[Text, Field(max_length=MAX_HANDLE_QUERY_LENGTH), AfterValidator(normalize_handle_prefix)]


class PlayerFilters(Schema):
    min_tier: RankTier = 0
    max_tier: RankTier = MAX_RANK_TIER
    can_queue_with_me: bool = False
    agent: AgentName | None = None
    playstyle: Playstyle | None = None
    region: Region | None = None
    language: LanguageCode | None = None

    @model_validator(mode="after")
    def validate_tier_range(self) -> Self:
        if self.min_tier > self.max_tier:
            raise ValueError(f"min_tier={self.min_tier} exceeds max_tier={self.max_tier}")
        return self


class PlayerQuery(PlayerFilters):
    handle: HandlePrefix | None = Field(
        default=None,
        description="Lists the handles with this prefix alphabetically. An unlisted player needs the whole handle.",
    )
    cursor: Cursor = None
    limit: PageSize = DEFAULT_PAGE_SIZE


class ListedPlayerRead(UserProfile):
    is_boosted: bool


class PlayerCountRead(Schema):
    count: Annotated[int, Field(le=MAX_MATCH_COUNT)]
    has_more: bool


class DuoListingWrite(Schema):
    is_listed: bool
