"""The match wire format, in its official and client spellings. Unknown fields are ignored."""

from pydantic import AliasChoices, Field

from offangle.provider.parsers.validation import CamelCaseModel, Count, Id, NullableList, Text, TimestampMillis

PLAYER_ID_ALIASES = AliasChoices("puuid", "subject")
MAX_DURATION_MILLIS = 7 * 24 * 60 * 60 * 1000


class RawMatchInfo(CamelCaseModel):
    match_id: Id
    map_id: Text
    queue_id: Text = Field(validation_alias=AliasChoices("queueId", "queueID"))
    game_mode: Text = ""
    season_id: Text = ""
    game_start_millis: TimestampMillis
    game_length_millis: int | None = Field(default=None, ge=0, le=MAX_DURATION_MILLIS)
    is_completed: bool


class RawTotals(CamelCaseModel):
    score: Count
    kills: Count
    deaths: Count
    assists: Count


class RawPlayer(CamelCaseModel):
    player_id: Id = Field(validation_alias=PLAYER_ID_ALIASES)
    game_name: Text = ""
    tag_line: Text = ""
    team_id: Id
    character_id: Text = ""
    competitive_tier: int | None = None
    is_observer: bool | None = None
    stats: RawTotals | None = None


class RawTeam(CamelCaseModel):
    team_id: Id
    won: bool
    rounds_won: Count
    num_points: Count


class RawFinishingDamage(CamelCaseModel):
    damage_type: Text = ""


class RawKill(CamelCaseModel):
    killer: Text = ""
    victim: Id
    assistants: NullableList[Text]
    round_time_millis: int = Field(validation_alias=AliasChoices("timeSinceRoundStartMillis", "roundTime"))
    finishing_damage: RawFinishingDamage | None = None


class RawDamage(CamelCaseModel):
    receiver: Text
    damage: Count
    headshots: Count
    bodyshots: Count
    legshots: Count


class RawRoundPlayer(CamelCaseModel):
    player_id: Id = Field(validation_alias=PLAYER_ID_ALIASES)
    kills: NullableList[RawKill]
    damage: NullableList[RawDamage]


class RawRound(CamelCaseModel):
    round_num: Count
    round_result: Text = ""
    winning_team: Text = ""
    winning_team_role: Text = ""
    player_stats: NullableList[RawRoundPlayer]


class RawMatch(CamelCaseModel):
    # The client format repeats every kill in a top-level `kills` list, which is left unread so none counts twice.
    match_info: RawMatchInfo
    players: list[RawPlayer]
    teams: NullableList[RawTeam]
    round_results: NullableList[RawRound]
