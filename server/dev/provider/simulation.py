"""Simulates who kills whom and who wins each round."""

from collections import Counter
from dataclasses import dataclass, field
from random import Random

from offangle.provider.parsers.rounds import OPPOSING_TEAMS, get_scheduled_attacker

TEAM_SIZE = 5
ASSIST_PROBABILITY = 0.36
ELIMINATION_PROBABILITY = 0.62
ROUND_WIN_PROBABILITY = 0.525
STANDARD_HALF_LENGTH = 12
SAMPLE_ROUND_COUNT = 20
SAMPLE_ASSIST_COUNT = 5
SAMPLE_LOST_ROUND_INDEXES = {2, 3, 6, 10, 12, 13, 17}


@dataclass(frozen=True)
class Participant:
    player_id: str
    game_name: str
    tag: str
    team_id: str
    agent_id: str
    # Relative weight of getting a kill. 1 is average.
    skill: float


@dataclass(frozen=True)
class Kill:
    killer: Participant
    victim: Participant
    assistant: Participant | None = None


@dataclass(frozen=True)
class SimulatedRound:
    winning_team_id: str
    result: str
    kills: list[Kill] = field(default_factory=list)


def simulate_kill(random: Random, killers: list[Participant], victims: list[Participant]) -> Kill:
    killer = random.choices(killers, [player.skill for player in killers])[0]
    opponents = [player for player in victims if player.team_id != killer.team_id]
    victim = random.choices(opponents, [1 / player.skill for player in opponents])[0]
    teammates = [player for player in killers if player.team_id == killer.team_id and player is not killer]
    is_assisted = teammates and random.random() < ASSIST_PROBABILITY
    return Kill(killer, victim, random.choice(teammates) if is_assisted else None)


def choose_objective_result(random: Random, is_attacker_win: bool) -> str:
    return "Bomb detonated" if is_attacker_win else random.choice(["Bomb defused"] * 3 + ["Round timer expired"])


def simulate_round(random: Random, players: list[Participant], winner: str, attacker: str) -> SimulatedRound:
    loser = OPPOSING_TEAMS[winner]
    is_elimination = random.random() < ELIMINATION_PROBABILITY
    victim_teams = [loser] * (TEAM_SIZE - 1 if is_elimination else 3) + [winner] * random.randint(1, TEAM_SIZE - 1)
    random.shuffle(victim_teams)
    if is_elimination:
        victim_teams.append(loser)

    alive = list(players)
    kills = []
    for team_id in victim_teams:
        kill = simulate_kill(random, [player for player in alive if player.team_id != team_id], alive)
        alive.remove(kill.victim)
        kills.append(kill)
    result = "Eliminated" if is_elimination else choose_objective_result(random, winner == attacker)
    return SimulatedRound(winner, result, kills)


def simulate_rounds(random: Random, players: list[Participant], half_length: int) -> list[SimulatedRound]:
    """Play until a team has won more than a half. A standard match must be won by two rounds."""
    own_team = players[0].team_id
    other_team = OPPOSING_TEAMS[own_team]
    min_lead = 2 if half_length == STANDARD_HALF_LENGTH else 1
    scores = Counter({own_team: 0, other_team: 0})
    rounds: list[SimulatedRound] = []
    while max(scores.values()) <= half_length or abs(scores[own_team] - scores[other_team]) < min_lead:
        winner = own_team if random.random() < ROUND_WIN_PROBABILITY else other_team
        rounds.append(simulate_round(random, players, winner, get_scheduled_attacker(len(rounds), half_length)))
        scores[winner] += 1
    return rounds


def simulate_respawn_round(random: Random, players: list[Participant], kill_limit: int) -> SimulatedRound:
    team_kills: Counter[str] = Counter()
    kills = []
    while True:
        kill = simulate_kill(random, players, players)
        kills.append(kill)
        team_kills[kill.killer.team_id] += 1
        if team_kills[kill.killer.team_id] == kill_limit:
            return SimulatedRound(kill.killer.team_id, "Eliminated", kills)


def script_sample_rounds(random: Random, players: list[Participant]) -> list[SimulatedRound]:
    """A 13-7 win in which `players[0]` has one kill a round, no death and five assists."""
    player, *teammates = players[:TEAM_SIZE]
    rounds = []
    for index in range(SAMPLE_ROUND_COUNT):
        is_won = index not in SAMPLE_LOST_ROUND_INDEXES
        is_elimination = is_won and index % 3 != 1
        allies = random.sample(teammates, len(teammates))
        opponents = random.sample(players[TEAM_SIZE:], TEAM_SIZE)
        kills = [
            Kill(player, opponents[0]),
            Kill(opponents[1], allies[0], opponents[2]),
            Kill(allies[1], opponents[1], player if index < SAMPLE_ASSIST_COUNT else allies[2]),
            Kill(opponents[2], allies[1]),
        ]
        if is_elimination:
            kills += [Kill(random.choice(allies[2:]), opponent) for opponent in opponents[2:]]
        elif not is_won:
            kills += [Kill(random.choice(opponents[2:]), ally) for ally in allies[2:]]
        winner = player.team_id if is_won else OPPOSING_TEAMS[player.team_id]
        objective_result = choose_objective_result(
            random, winner == get_scheduled_attacker(index, STANDARD_HALF_LENGTH)
        )
        rounds.append(SimulatedRound(winner, "Eliminated" if is_elimination else objective_result, kills))
    return rounds
