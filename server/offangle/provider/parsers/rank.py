"""The parser for the client's rank record. The official API has no equivalent."""

from typing import Any

from pydantic import Field

from offangle.provider.accounts import ActRank
from offangle.provider.parsers.tiers import normalize_tier
from offangle.provider.parsers.validation import ContentId, PascalCaseModel, validate_record


class RawActInfo(PascalCaseModel):
    competitive_tier: int
    wins_by_tier: dict[int, int] | None = None


class RawQueueSkill(PascalCaseModel):
    acts: dict[ContentId, RawActInfo] | None = Field(default=None, alias="SeasonalInfoBySeasonID")


class RawQueueSkills(PascalCaseModel):
    competitive: RawQueueSkill | None = Field(default=None, alias="competitive")


class RawRank(PascalCaseModel):
    queue_skills: RawQueueSkills | None


def parse_ranks(record: Any) -> list[ActRank]:
    skills = validate_record(RawRank, record).queue_skills
    if not (skills and skills.competitive and skills.competitive.acts):
        return []
    return [
        ActRank(
            act_id=act_id,
            current_tier=normalize_tier(act.competitive_tier),
            peak_tier=max(normalize_tier(tier) for tier in [act.competitive_tier, *(act.wins_by_tier or {})]),
        )
        for act_id, act in skills.competitive.acts.items()
    ]
