"""A parsed match. Player figures are counts, so they can be summed over matches before dividing."""

from datetime import datetime
from typing import Literal

from offangle.provider.content import AgentRole
from offangle.provider.record import Record

MatchResult = Literal["win", "loss", "draw", "placement", "incomplete"]
RoundEndType = Literal["elimination", "defuse", "detonate", "time_expired", "unknown"]
RoundHalf = Literal["first", "second", "overtime"]

COMPETITIVE_QUEUE = "competitive"
# The provider sends an empty queue id for a custom game.
CUSTOM_QUEUE = "custom"


class MatchReference(Record):
    match_id: str
    queue: str
    started_at: datetime


class SideStats(Record):
    """One player's counts on attack or on defense."""

    rounds_played: int = 0
    rounds_won: int = 0
    kills: int = 0
    deaths: int = 0


class PlayerStats(Record):
    kills: int
    deaths: int
    assists: int
    score: int
    # Hits and damage on opponents only.
    headshots: int
    bodyshots: int
    legshots: int
    damage: int
    # The remaining counts are 0 in respawn modes. Rounds awarded by a surrender are not played.
    rounds_played: int = 0
    # Rounds with a kill, an assist, survival or a traded death.
    kast_rounds: int = 0
    first_bloods: int = 0
    attack: SideStats = SideStats()
    defense: SideStats = SideStats()

    @property
    def hits(self) -> int:
        return self.headshots + self.bodyshots + self.legshots

    @property
    def acs(self) -> float | None:
        return self.score / self.rounds_played if self.rounds_played else None

    @property
    def headshot_percent(self) -> float | None:
        return 100 * self.headshots / self.hits if self.hits else None


class Duel(Record):
    opponent_id: str
    kills: int
    deaths: int


class MatchPlayer(Record):
    player_id: str
    # Either can be empty.
    game_name: str
    tag: str
    # "Red" or "Blue", or the player's own id in a free-for-all.
    team_id: str
    agent_id: str | None
    # None for an agent that the content does not list.
    agent_name: str | None
    agent_role: AgentRole | None
    # The tier at match time: 0 (unranked, and in every queue but competitive) or 3 to 27.
    tier: int
    result: MatchResult
    # From 1, when `result` is "placement". Tied players share it.
    placement: int | None
    # Rounds really won, or points in a respawn mode. With a placement, `opponent_score` is the best other team's.
    # Both are None in an incomplete match.
    team_score: int | None
    opponent_score: int | None
    # None when the record has no figures, as in an aborted match. Such a player has no scoreboard row.
    stats: PlayerStats | None
    # One per opponent, in the order of `Match.players`.
    duels: list[Duel]


class MatchRound(Record):
    # From 1.
    round_number: int
    winning_team_id: str
    end_type: RoundEndType
    half: RoundHalf
    # None in a mode whose sides are unknown.
    attacking_team_id: str | None


class Match(Record):
    match_id: str
    # An open set: "competitive", "unrated", "swiftplay", "deathmatch", "custom" and others.
    queue: str
    act_id: str
    map_id: str
    # None for a map that the content does not list.
    map_name: str | None
    # Absolute, or relative to the API.
    map_image_url: str | None
    started_at: datetime
    duration_seconds: int | None
    is_completed: bool
    is_surrendered: bool
    # False in respawn modes, which have no ACS and no rounds.
    is_round_based: bool
    # Without observers and coaches.
    players: list[MatchPlayer]
    # Only the rounds really played.
    rounds: list[MatchRound]

    def get_player(self, player_id: str) -> MatchPlayer | None:
        """Return None when `player_id` only observed or coached this match."""
        return next((player for player in self.players if player.player_id == player_id), None)
