from datetime import UTC, datetime

import pytest

from offangle.provider.errors import MalformedRecordError
from offangle.provider.parsers.match import parse_match, parse_match_list
from tests.provider.records import (
    JETT_ID,
    build_damage,
    build_kill,
    build_match,
    build_player,
    build_round,
    build_team,
    convert_to_client_spelling,
)


def build_surrendered_match():
    """Red trails 1-3 when Blue surrenders."""
    return build_match(
        players=[build_player("red1", score=1000), build_player("blue1")],
        rounds=[build_round("Red"), *[build_round("Blue")] * 3, *[build_round("Red", result="Surrendered")] * 12],
        teams=[build_team("Red", won=True, rounds_won=13, points=1), build_team("Blue", won=False, rounds_won=3)],
    )


def build_deathmatch(points_by_player, **info):
    top_points = max(points_by_player.values())
    return build_match(
        players=[build_player(player_id, teamId=player_id, score=9000) for player_id in points_by_player],
        teams=[
            build_team(player_id, won=points == top_points, rounds_won=int(points == top_points), points=points)
            for player_id, points in points_by_player.items()
        ],
        **{"queueId": "deathmatch", **info},
    )


def test_match_has_its_map_queue_act_and_time():
    match = parse_match(build_match(seasonId="ACT-3"))

    assert (match.map_name, match.queue, match.act_id) == ("Ascent", "competitive", "act-3")
    assert (match.started_at, match.duration_seconds) == (datetime(2026, 1, 1, tzinfo=UTC), 1800)


def test_client_spelling_parses_like_the_official_one():
    record = build_match(
        rounds=[build_round(kills=[build_kill("red1", "blue1")], damage={"red1": [build_damage("blue1")]})]
    )

    assert parse_match(convert_to_client_spelling(record)) == parse_match(record)


def test_each_team_gets_its_own_result_and_score():
    match = parse_match(build_match(rounds=[build_round("Red"), build_round("Blue"), build_round("Red")]))

    outcomes = {player.team_id: (player.result, player.team_score, player.opponent_score) for player in match.players}
    assert outcomes == {"Red": ("win", 2, 1), "Blue": ("loss", 1, 2)}


def test_match_without_a_winner_is_a_draw():
    match = parse_match(build_match(rounds=[build_round("Red"), build_round("Blue")]))

    assert {player.result for player in match.players} == {"draw"}


def test_surrender_keeps_the_score_really_played():
    match = parse_match(build_surrendered_match())

    winner = match.get_player("red1")
    assert (match.is_surrendered, winner.result, winner.team_score, winner.opponent_score) == (True, "win", 1, 3)


def test_surrendered_rounds_are_not_listed():
    assert [match_round.round_number for match_round in parse_match(build_surrendered_match()).rounds] == [1, 2, 3, 4]


def test_acs_divides_by_rounds_really_played():
    assert parse_match(build_surrendered_match()).get_player("red1").stats.acs == 250


def test_deathmatch_gives_placements_that_tied_players_share():
    match = parse_match(build_deathmatch({"a": 19, "b": 40, "c": 19, "d": 0}))

    assert [player.placement for player in match.players] == [2, 1, 2, 4]
    assert {player.result for player in match.players} == {"placement"}


@pytest.mark.parametrize("queue_id", ["deathmatch", "", "a_future_queue"])
def test_respawn_mode_has_no_acs_or_rounds(queue_id):
    match = parse_match(build_deathmatch({"a": 40, "b": 12}, queueId=queue_id))

    assert (match.is_round_based, match.rounds, match.get_player("a").stats.acs) == (False, [], None)


def test_team_respawn_mode_scores_points():
    teams = [
        build_team("Red", won=True, rounds_won=1, points=100),
        build_team("Blue", won=False, rounds_won=0, points=91),
    ]

    player = parse_match(build_match(queueId="hurm", teams=teams)).get_player("blue1")

    assert (player.result, player.team_score, player.opponent_score) == ("loss", 91, 100)


def test_aborted_match_is_incomplete_and_has_no_figures():
    record = build_match(players=[build_player("red1", stats=None)], isCompleted=False, gameLengthMillis=None)

    match = parse_match({**record, "teams": None, "roundResults": None})

    player = match.get_player("red1")
    assert (match.is_completed, match.rounds, match.duration_seconds) == (False, [], None)
    assert (player.result, player.stats, player.team_score) == ("incomplete", None, None)


@pytest.mark.parametrize("fields", [{"isObserver": True}, {"teamId": "Neutral"}])
def test_observer_has_no_row(fields):
    observer = build_player("observer", characterId=None, stats=None, **fields)

    match = parse_match(build_match(players=[build_player("red1"), observer, build_player("blue1")]))

    assert [player.player_id for player in match.players] == ["red1", "blue1"]


def test_empty_queue_id_is_a_custom_game():
    assert parse_match(build_match(queueId="")).queue == "custom"


@pytest.mark.parametrize(("name", "expected"), [("", ""), (None, ""), ("새벽 별", "새벽 별"), ("a\x00b", "ab")])
def test_name_is_kept_as_storable_text(name, expected):
    assert parse_match(build_match(players=[build_player("red1", gameName=name)])).players[0].game_name == expected


def test_uppercase_agent_id_finds_the_agent():
    player = parse_match(build_match(players=[build_player("red1", characterId=JETT_ID.upper())])).players[0]

    assert (player.agent_name, player.agent_role) == ("Jett", "duelist")


def test_unknown_agent_and_map_keep_their_ids():
    match = parse_match(build_match(players=[build_player("red1", characterId="new-agent")], mapId="/Game/Maps/New"))

    assert (match.map_id, match.map_name) == ("/Game/Maps/New", None)
    assert (match.players[0].agent_id, match.players[0].agent_name) == ("new-agent", None)


@pytest.mark.parametrize(("tier", "expected"), [(None, 0), (1, 0), (2, 0), (3, 3), (21, 21), (27, 27), (28, 0)])
def test_unused_tiers_read_as_unranked(tier, expected):
    assert parse_match(build_match(players=[build_player("red1", competitiveTier=tier)])).players[0].tier == expected


@pytest.mark.parametrize(("tier", "expected"), [(20, 20), (21, 24), (24, 27)])
def test_top_tiers_before_ascendant_move_up_by_three(tier, expected):
    april_2022_millis = 1_648_944_000_000
    record = build_match(players=[build_player("red1", competitiveTier=tier)], gameStartMillis=april_2022_millis)

    assert parse_match(record).players[0].tier == expected


@pytest.mark.parametrize(
    ("result", "expected"),
    [
        ("Eliminated", "elimination"),
        ("Bomb defused", "defuse"),
        ("Bomb detonated", "detonate"),
        ("Round timer expired", "time_expired"),
        ("A future result", "unknown"),
    ],
)
def test_end_type_comes_from_the_round_result(result, expected):
    match = parse_match(build_match(rounds=[build_round(result=result, roundResultCode="")]))

    assert match.rounds[0].end_type == expected


def test_sides_swap_after_twelve_rounds_and_alternate_in_overtime():
    rounds = parse_match(build_match(rounds=[build_round()] * 27)).rounds

    assert [(rounds[index].half, rounds[index].attacking_team_id) for index in (11, 12, 23, 24, 25, 26)] == [
        ("first", "Red"),
        ("second", "Blue"),
        ("second", "Blue"),
        ("overtime", "Red"),
        ("overtime", "Blue"),
        ("overtime", "Red"),
    ]


@pytest.mark.parametrize(("queue_id", "expected"), [("swiftplay", 4), ("spikerush", 3)])
def test_short_modes_swap_sides_earlier(queue_id, expected):
    rounds = parse_match(build_match(queueId=queue_id, rounds=[build_round()] * 6)).rounds

    assert sum(match_round.half == "first" for match_round in rounds) == expected


def test_recorded_role_overrides_the_scheduled_side():
    match = parse_match(build_match(rounds=[build_round("Red", winningTeamRole="Defender")]))

    assert match.rounds[0].attacking_team_id == "Blue"


def test_unknown_mode_has_no_sides():
    assert parse_match(build_match(queueId="new", gameMode="/Game/New")).rounds[0].attacking_team_id is None


@pytest.mark.parametrize(
    "record",
    [
        None,
        [],
        {"matchInfo": {}},
        build_match(gameStartMillis=10**20),
        build_match(players=[build_player("red1", kills=2**31)]),
        build_match(players=[build_player("red1", teamId="Green")]),
    ],
)
def test_malformed_match_is_refused(record):
    with pytest.raises(MalformedRecordError):
        parse_match(record)


def test_match_list_is_newest_first_without_malformed_entries():
    history = [
        {"matchId": "older", "gameStartTimeMillis": 1000, "queueId": "unrated"},
        {"matchId": None},
        {"matchId": "newer", "gameStartTimeMillis": 2000, "queueId": ""},
    ]

    references = parse_match_list({"history": history})

    assert [(reference.match_id, reference.queue) for reference in references] == [
        ("newer", "custom"),
        ("older", "unrated"),
    ]
