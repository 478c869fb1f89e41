from datetime import datetime
from typing import Annotated, TypeVar
from uuid import UUID

import pycountry
from pydantic import AfterValidator, Field, StringConstraints

from offangle.core.schemas import Schema, Text
from offangle.provider.content import AGENT_NAMES
from offangle.users.models import AvatarPreset, BannerPreset, Playstyle, Region, Role

MAX_BIO_LENGTH = 300
MAX_LANGUAGE_COUNT = 5
MAX_AGENT_COUNT = 3
MAX_RANK_TIER = 27

# XK (Kosovo) is a user-assigned ISO 3166 code, which pycountry omits.
COUNTRY_CODES = frozenset({country.alpha_2 for country in pycountry.countries} | {"XK"})
LANGUAGE_CODES = frozenset(language.alpha_2 for language in pycountry.languages if hasattr(language, "alpha_2"))

Item = TypeVar("Item")


def require_member(allowed_values: frozenset[str], description: str) -> AfterValidator:
    def validate_value(value: str) -> str:
        if value not in allowed_values:
            raise ValueError(f"{value[:40]!r} is not {description}")
        return value

    return AfterValidator(validate_value)


def remove_duplicates(items: list[Item]) -> list[Item]:
    return list(dict.fromkeys(items))


Handle = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[A-Za-z0-9_]{3,20}$")]
CountryCode = Annotated[str, require_member(COUNTRY_CODES, "an ISO 3166-1 alpha-2 country code")]
LanguageCode = Annotated[str, require_member(LANGUAGE_CODES, "an ISO 639-1 language code")]
AgentName = Annotated[str, require_member(AGENT_NAMES, "an agent name")]
AgentNames = Annotated[list[AgentName], Field(max_length=MAX_AGENT_COUNT), AfterValidator(remove_duplicates)]
RankTier = Annotated[int, Field(ge=0, le=MAX_RANK_TIER)]


class ProfileWrite(Schema):
    handle: Handle
    country: CountryCode
    region: Region
    languages: Annotated[
        list[LanguageCode], Field(min_length=1, max_length=MAX_LANGUAGE_COUNT), AfterValidator(remove_duplicates)
    ]
    main_agents: AgentNames
    playstyle: Playstyle
    bio: Annotated[Text, Field(max_length=MAX_BIO_LENGTH)] = ""
    avatar: AvatarPreset = AvatarPreset.VISOR
    banner: BannerPreset = BannerPreset.SKYLINE


class UserSummary(Schema):
    id: UUID
    handle: str
    avatar: AvatarPreset
    avatar_url: str | None
    country: str
    rank_tier: int
    is_pro: bool


class UserProfile(UserSummary):
    region: Region
    languages: list[str]
    main_agents: list[str]
    playstyle: Playstyle
    bio: str
    banner: BannerPreset
    last_active_at: datetime


class CurrentUserRead(Schema):
    id: UUID
    email: str
    role: Role
    is_banned: bool
    is_pro: bool
    pro_until: datetime | None
    is_listed_in_duo_search: bool
    profile: UserProfile | None


class HandleAvailabilityRead(Schema):
    is_available: bool
