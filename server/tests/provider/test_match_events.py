import pytest

from offangle.provider.matches import Duel, SideStats
from offangle.provider.parsers.match import parse_match
from tests.provider.records import build_damage, build_kill, build_match, build_player, build_round


def parse_player(player_id, *rounds):
    return parse_match(build_match(rounds=list(rounds))).get_player(player_id)


def test_kills_deaths_and_assists_come_from_the_totals():
    players = [build_player("red1", kills=20, deaths=0, assists=5), build_player("blue1")]

    stats = parse_match(build_match(players=players)).get_player("red1").stats

    assert (stats.kills, stats.deaths, stats.assists) == (20, 0, 5)


def test_duels_list_every_opponent():
    player = parse_player(
        "red1", build_round(kills=[build_kill("red1", "blue1")]), build_round(kills=[build_kill("blue1", "red1")])
    )

    assert player.duels == [Duel(opponent_id="blue1", kills=1, deaths=1), Duel(opponent_id="blue2", kills=0, deaths=0)]


def test_top_level_kills_are_not_counted_again():
    kill = build_kill("red1", "blue1")

    match = parse_match({**build_match(rounds=[build_round(kills=[kill])]), "kills": [kill]})

    assert match.get_player("red1").duels[0].kills == 1


def test_spike_death_is_neither_a_kill_nor_a_death():
    stats = parse_player("red1", build_round(kills=[build_kill("red1", "red1", damage_type="Bomb")])).stats

    assert (stats.attack.kills, stats.attack.deaths, stats.first_bloods) == (0, 0, 0)


def test_assist_on_a_spike_death_does_not_count_toward_kast():
    kills = [build_kill("blue1", "red1"), build_kill("blue2", "blue2", damage_type="Bomb", assistants=["red1"])]

    assert parse_player("red1", build_round(kills=kills)).stats.kast_rounds == 0


def test_ability_self_kill_is_a_death_but_no_duel():
    player = parse_player("red1", build_round(kills=[build_kill("red1", "red1", damage_type="Ability")]))

    assert (player.stats.attack.kills, player.stats.attack.deaths) == (0, 1)
    assert sum(duel.deaths for duel in player.duels) == 0


def test_revived_player_can_die_twice_in_a_round():
    kills = [build_kill("blue1", "red1", seconds=10), build_kill("blue1", "red1", seconds=40)]

    player = parse_player("red1", build_round(kills=kills))

    assert (player.duels[0].deaths, player.stats.attack.deaths) == (2, 2)


def test_first_blood_is_the_earliest_kill_of_an_opponent():
    kills = [
        build_kill("blue1", "red1", seconds=30),
        build_kill("blue2", "blue1", seconds=5, damage_type=""),
        build_kill("red2", "blue2", seconds=20),
    ]

    match = parse_match(build_match(rounds=[build_round(kills=kills)]))

    assert [player.player_id for player in match.players if player.stats.first_bloods] == ["red2"]


def test_hits_and_damage_count_on_opponents_only():
    damage = [
        build_damage("blue1", damage=504, headshots=1, bodyshots=2, legshots=1),
        build_damage("red2", damage=30, headshots=3),
        build_damage("red1", damage=999),
    ]

    stats = parse_player("red1", build_round(damage={"red1": damage})).stats

    assert (stats.hits, stats.headshot_percent, stats.damage) == (4, 25, 504)


def test_headshot_percent_is_null_without_hits():
    assert parse_player("red1", build_round()).stats.headshot_percent is None


def test_afk_round_counts_as_played():
    afk_round = build_round(playerStats=[{"subject": "red1", "wasAfk": True, "kills": [], "damage": None}])

    assert parse_player("red1", build_round(), afk_round).stats.rounds_played == 2


@pytest.mark.parametrize(
    ("kills", "expected"),
    [
        pytest.param([], 1, id="survival"),
        pytest.param([build_kill("blue1", "red1")], 0, id="death"),
        pytest.param([build_kill("red1", "blue2", seconds=5), build_kill("blue1", "red1")], 1, id="kill"),
        pytest.param([build_kill("red2", "blue2", assistants=["red1"]), build_kill("blue1", "red1")], 1, id="assist"),
        pytest.param([build_kill("blue1", "red1"), build_kill("red2", "blue1", seconds=15)], 1, id="trade"),
        pytest.param([build_kill("blue1", "red1"), build_kill("red2", "blue1", seconds=15.1)], 0, id="late trade"),
        pytest.param([build_kill("blue1", "red1"), build_kill("red2", "blue2", seconds=11)], 0, id="other victim"),
    ],
)
def test_kast_counts_a_kill_assist_survival_or_trade(kills, expected):
    assert parse_player("red1", build_round(kills=kills)).stats.kast_rounds == expected


def test_counts_split_by_side():
    first_half = [build_round("Red", kills=[build_kill("red1", "blue1")])] * 12

    stats = parse_player("red1", *first_half, build_round("Blue", kills=[build_kill("blue1", "red1")])).stats

    assert stats.attack == SideStats(rounds_played=12, rounds_won=12, kills=12, deaths=0)
    assert stats.defense == SideStats(rounds_played=1, rounds_won=0, kills=0, deaths=1)
