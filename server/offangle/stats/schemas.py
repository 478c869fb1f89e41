from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from offangle.core.schemas import Schema, Text
from offangle.provider.content import AgentRole
from offangle.provider.matches import MatchResult, RoundEndType, RoundHalf

MAX_ID_LENGTH = 128

ProviderId = Annotated[Text, Field(max_length=MAX_ID_LENGTH)]
Side = Literal["attack", "defense"]
SyncStatus = Literal["idle", "syncing", "waiting", "failed"]


class StatsFilter(Schema):
    act_id: str | None
    queue: str | None


class MatchCard(Schema):
    """One player's own line in a match. It names no player, so it is safe to publish."""

    queue: str
    started_at: datetime
    map_name: str | None
    map_image_url: str | None
    agent_name: str | None
    agent_role: AgentRole | None
    result: MatchResult
    placement: int | None
    team_score: int | None
    opponent_score: int | None
    is_surrendered: bool
    kills: int | None
    deaths: int | None
    assists: int | None
    acs: float | None
    headshot_percent: float | None


class MatchShare(Schema):
    account_id: UUID
    match_id: ProviderId


class MatchRead(MatchCard):
    match_id: str


class MatchParticipant(Schema):
    game_name: str = Field(description="Empty when the game hides it.")
    agent_name: str | None
    agent_role: AgentRole | None


class ScoreboardRow(MatchParticipant):
    is_self: bool
    is_own_team: bool
    placement: int | None
    kills: int
    deaths: int
    assists: int
    acs: float | None
    headshot_percent: float | None


class RoundRead(Schema):
    round_number: int
    is_won: bool
    end_type: RoundEndType
    half: RoundHalf
    side: Side | None


class DuelRead(MatchParticipant):
    kills: int
    deaths: int


class MatchContents(Schema):
    duration_seconds: int | None
    is_round_based: bool
    scoreboard: list[ScoreboardRow] = Field(description="Best player first.")
    rounds: list[RoundRead]
    duels: list[DuelRead] = Field(description="Best matchup first.")


class MatchDetailRead(MatchContents):
    card: MatchCard


class Figures(Schema):
    """A figure is null when no match contributes to it."""

    kda: float | None = None
    headshot_percent: float | None = None
    acs: float | None = None
    win_percent: float | None = None
    adr: float | None = None
    kast_percent: float | None = None
    first_bloods_per_match: float | None = None


class BreakdownRow(Schema):
    id: str
    name: str | None
    agent_role: AgentRole | None
    map_image_url: str | None
    match_count: int
    figures: Figures


class SideRead(Schema):
    side: Side
    rounds_played: int
    rounds_won: int
    kills: int
    deaths: int


class ActRead(Schema):
    act_id: str
    name: str | None
    episode_name: str | None
    last_played_at: datetime
    tier: int
    peak_tier: int


class QueueRead(Schema):
    queue: str
    listed_count: int
    wins: int
    losses: int


class AcsPoint(Schema):
    started_at: datetime
    acs: float


class TierPoint(Schema):
    started_at: datetime
    tier: int


class RankRead(Schema):
    tier: int
    peak_tier: int
    is_current: bool = Field(description="False when `tier` is the final tier of a past act.")


class StatsRead(Schema):
    act_id: str
    acts: list[ActRead] = Field(description="The acts with a stored match, newest first.")
    queues: list[QueueRead] = Field(description="The queues played in the act, most played first.")
    rank: RankRead
    figures_queue: str = Field(description='The queue behind the figures, or "standard" for all round-based queues.')
    match_count: int
    figures: Figures
    previous_act_id: str | None
    changes: Figures = Field(description="`figures` minus those of the previous act.")
    acs_trend: list[AcsPoint] = Field(description="Oldest first.")
    rank_history: list[TierPoint] = Field(description="Oldest first.")
    agents: list[BreakdownRow]
    maps: list[BreakdownRow]
    sides: list[SideRead]


class PlayerStatsRead(Schema):
    is_linked: bool
    tier: int = 0
    peak_tier: int = 0
    kda: float | None = None
    headshot_percent: float | None = None
    acs: float | None = None


class SyncRead(Schema):
    status: SyncStatus
    requested_at: datetime | None = None
    stored_count: int = Field(description="All stored matches of the account. A change means that lists are outdated.")
    processed_count: int = 0
    total_count: int = 0
    resume_at: datetime | None = Field(default=None, description='When a sync with status "waiting" continues.')
