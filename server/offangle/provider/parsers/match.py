"""Parsers for a match and a match list, in the official and client spellings."""

from typing import Any, NamedTuple

from offangle.provider.content import BUILT_IN_CONTENT, Content
from offangle.provider.errors import MalformedRecordError
from offangle.provider.matches import CUSTOM_QUEUE, Match, MatchPlayer, MatchReference, MatchResult
from offangle.provider.parsers.match_events import EventTally
from offangle.provider.parsers.raw_match import RawMatch, RawPlayer
from offangle.provider.parsers.rounds import get_half_length, parse_round
from offangle.provider.parsers.tiers import normalize_tier
from offangle.provider.parsers.validation import (
    CamelCaseModel,
    Id,
    Text,
    TimestampMillis,
    parse_timestamp,
    validate_entries,
    validate_record,
)

RESPAWN_QUEUES = frozenset({"deathmatch", "hurm", "ggteam", "snowball"})
OBSERVER_TEAM_ID = "Neutral"
# A surrender pads the match with empty rounds of this result until the winner has 13.
SURRENDERED_ROUND_RESULT = "Surrendered"


class RawMatchList(CamelCaseModel):
    history: list[Any] | None


class RawMatchListEntry(CamelCaseModel):
    match_id: Id
    game_start_time_millis: TimestampMillis
    queue_id: Text = ""


class Outcome(NamedTuple):
    result: MatchResult
    team_score: int | None = None
    opponent_score: int | None = None
    placement: int | None = None


def parse_match_list(record: Any) -> list[MatchReference]:
    """Return the valid entries, newest first."""
    entries = validate_entries(RawMatchListEntry, validate_record(RawMatchList, record).history or [])
    references = {
        entry.match_id: MatchReference(
            match_id=entry.match_id,
            queue=entry.queue_id or CUSTOM_QUEUE,
            started_at=parse_timestamp(entry.game_start_time_millis),
        )
        for entry in entries
    }
    return sorted(references.values(), key=lambda reference: reference.started_at, reverse=True)


def parse_match(record: Any, content: Content = BUILT_IN_CONTENT) -> Match:
    """Parse a decoded JSON match, or raise `MalformedRecordError`. `content` names its agents and map."""
    raw = validate_record(RawMatch, record)
    info = raw.match_info
    raw_players = [player for player in raw.players if not player.is_observer and player.team_id != OBSERVER_TEAM_ID]
    tally = EventTally({player.player_id: player.team_id for player in raw_players})
    played_rounds = [raw_round for raw_round in raw.round_results if raw_round.round_result != SURRENDERED_ROUND_RESULT]
    is_round_based = not is_respawn_mode(raw)
    half_length = get_half_length(info)

    rounds = []
    for raw_round in sorted(played_rounds, key=lambda raw_round: raw_round.round_num):
        tally.add_combat(raw_round)
        if is_round_based:
            match_round = parse_round(raw_round, half_length)
            tally.add_round(raw_round, match_round)
            rounds.append(match_round)

    game_map = content.maps_by_id.get(info.map_id)
    return Match(
        match_id=info.match_id,
        queue=info.queue_id or CUSTOM_QUEUE,
        act_id=info.season_id.lower(),
        map_id=info.map_id,
        map_name=game_map.name if game_map else None,
        map_image_url=game_map.image_url if game_map else None,
        started_at=parse_timestamp(info.game_start_millis),
        duration_seconds=None if info.game_length_millis is None else info.game_length_millis // 1000,
        is_completed=is_completed(raw),
        # A draw by vote has no winner, so it is not a surrender even when padded.
        is_surrendered=len(played_rounds) < len(raw.round_results) and any(team.won for team in raw.teams),
        is_round_based=is_round_based,
        players=[parse_player(player, raw, tally, content) for player in raw_players],
        rounds=rounds,
    )


def is_completed(raw: RawMatch) -> bool:
    return raw.match_info.is_completed and bool(raw.teams)


def is_respawn_mode(raw: RawMatch) -> bool:
    """A respawn mode records one round and keeps its score in `numPoints`, which identifies custom and new ones."""
    scores_points = len(raw.round_results) == 1 and any(team.num_points > team.rounds_won for team in raw.teams)
    return raw.match_info.queue_id in RESPAWN_QUEUES or scores_points


def get_outcome(player: RawPlayer, raw: RawMatch) -> Outcome:
    if not is_completed(raw):
        return Outcome("incomplete")
    team = next((team for team in raw.teams if team.team_id == player.team_id), None)
    if team is None:
        raise MalformedRecordError(f"match_id={raw.match_info.match_id} has a player whose teamId is not in teams")
    other_teams = [other for other in raw.teams if other is not team]
    # `roundsWon` includes rounds awarded by a surrender, while `numPoints` is the score really played.
    opponent_score = max((other.num_points for other in other_teams), default=0)

    if len(other_teams) > 1 or player.team_id == player.player_id:
        placement = 1 + sum((other.won, other.num_points) > (team.won, team.num_points) for other in other_teams)
        return Outcome("placement", team.num_points, opponent_score, placement)
    if team.won:
        return Outcome("win", team.num_points, opponent_score)
    return Outcome("loss" if any(other.won for other in other_teams) else "draw", team.num_points, opponent_score)


def parse_player(player: RawPlayer, raw: RawMatch, tally: EventTally, content: Content) -> MatchPlayer:
    agent_id = player.character_id.lower()
    agent = content.agents_by_id.get(agent_id)
    outcome = get_outcome(player, raw)
    return MatchPlayer(
        player_id=player.player_id,
        game_name=player.game_name,
        tag=player.tag_line,
        team_id=player.team_id,
        agent_id=agent_id or None,
        agent_name=agent.name if agent else None,
        agent_role=agent.role if agent else None,
        tier=normalize_tier(player.competitive_tier, parse_timestamp(raw.match_info.game_start_millis)),
        result=outcome.result,
        placement=outcome.placement,
        team_score=outcome.team_score,
        opponent_score=outcome.opponent_score,
        stats=tally.build_stats(player.player_id, player.stats) if player.stats else None,
        duels=tally.build_duels(player.player_id) if player.stats else [],
    )
