"""Builds match records in the official wire format. A match number always yields the same match."""

from collections import Counter, defaultdict
from random import Random
from typing import Any

from dev.provider.accounts import FakeAccount
from dev.provider.catalog import CONTENT
from dev.provider.history import PlannedMatch, convert_to_millis
from dev.provider.simulation import (
    TEAM_SIZE,
    Kill,
    Participant,
    SimulatedRound,
    script_sample_rounds,
    simulate_respawn_round,
    simulate_rounds,
)
from offangle.provider.matches import COMPETITIVE_QUEUE
from offangle.provider.parsers.match import SURRENDERED_ROUND_RESULT
from offangle.provider.parsers.rounds import HALF_LENGTHS_BY_QUEUE, OPPOSING_TEAMS

# Chosen so that the newest match of a season is a win and the act's record is positive.
RANDOM_SEED = 9
AGENT_IDS = {agent.name: agent.id for agent in CONTENT.agents}
MAP_IDS = {game_map.name: game_map.id for game_map in CONTENT.maps}
OWN_AGENT_CYCLE = ["Jett", "Sova", "Omen", "Jett", "Raze", "Jett", "Killjoy", "Omen", "Jett"]
MAP_CYCLE = ["Ascent", "Icebox", "Bind", "Split", "Haven", "Abyss", "Lotus", "Pearl", "Ascent", "Bind", "Split"]
TEAM_DEATHMATCH_MAP = "Kasbah"
OTHER_PLAYER_NAMES = [
    *("dartwise", "hazecall", "Wirecut", "wallflwr", "Duskfang", "boomcrate", "nightjar9", "Oxalis", "camshy"),
    *("eco frag", "새벽별", "Zugzwang", "tap tap tap", "Комета", "SixteenCharName1", "mistwalker", "ナギ", "lowsens"),
]
KILL_LIMITS = {"deathmatch": 40, "hurm": 100}
DEATHMATCH_PLAYER_COUNT = 12
SURRENDER_INTERVAL = 25
ROUNDS_BEFORE_SURRENDER = 9
ROUNDS_TO_WIN = 13
KILL_SCORE = 100
ASSIST_SCORE = 25
HEADSHOT_KILL_PROBABILITY = 0.8
ROUND_DURATION_MILLIS = 100_000
RESPAWN_DURATION_MILLIS = 540_000


def create_participants(random: Random, account: FakeAccount, plan: PlannedMatch) -> list[Participant]:
    """Return the account's player, then the teammates, then the opponents."""
    is_free_for_all = plan.queue == "deathmatch"
    other_count = (DEATHMATCH_PLAYER_COUNT if is_free_for_all else 2 * TEAM_SIZE) - 1
    own_team = random.choice(list(OPPOSING_TEAMS))
    own_agent = OWN_AGENT_CYCLE[plan.number % len(OWN_AGENT_CYCLE)]
    agents = [own_agent, *random.sample([name for name in AGENT_IDS if name != own_agent], other_count)]
    identities = [
        (account.player_id, account.game_name, account.tag),
        *(
            (f"other-{OTHER_PLAYER_NAMES.index(name)}", name, f"{random.randrange(10_000):04}")
            for name in random.sample(OTHER_PLAYER_NAMES, other_count)
        ),
    ]
    participants = []
    for index, (player_id, game_name, tag) in enumerate(identities):
        team_id = own_team if index < TEAM_SIZE else OPPOSING_TEAMS[own_team]
        skill = random.uniform(1.0, 1.35) if index == 0 else random.uniform(0.75, 1.2)
        agent_id = AGENT_IDS[agents[index]]
        participants.append(
            Participant(player_id, game_name, tag, player_id if is_free_for_all else team_id, agent_id, skill)
        )
    return participants


def play_match(
    random: Random, account: FakeAccount, plan: PlannedMatch, players: list[Participant]
) -> list[SimulatedRound]:
    if account.kind == "sample" and plan.number == 0:
        return script_sample_rounds(random, players)
    if plan.queue in KILL_LIMITS:
        return [simulate_respawn_round(random, players, KILL_LIMITS[plan.queue])]
    rounds = simulate_rounds(random, players, HALF_LENGTHS_BY_QUEUE[plan.queue])
    if plan.number > 0 and plan.number % SURRENDER_INTERVAL == 0:
        rounds = rounds[:ROUNDS_BEFORE_SURRENDER]
        leader, won_count = Counter(played.winning_team_id for played in rounds).most_common(1)[0]
        rounds += [SimulatedRound(leader, SURRENDERED_ROUND_RESULT)] * (ROUNDS_TO_WIN - won_count)
    return rounds


def build_damage(random: Random, victim: Participant, *, is_lethal: bool) -> dict[str, Any]:
    headshots = int(is_lethal and random.random() < HEADSHOT_KILL_PROBABILITY)
    return {
        "receiver": victim.player_id,
        "damage": random.randint(120, 190) if is_lethal else random.randint(30, 110),
        "headshots": headshots,
        "bodyshots": random.randint(0, 2) if headshots else random.randint(2, 3),
        "legshots": int(random.random() < 0.15),
    }


def build_round(random: Random, index: int, played: SimulatedRound, *, has_damage: bool) -> dict[str, Any]:
    events: defaultdict[str, dict[str, list[Any]]] = defaultdict(lambda: {"kills": [], "damage": []})
    time_millis = 10_000
    for kill in played.kills:
        time_millis += random.randint(800, 13_000)
        events[kill.killer.player_id]["kills"].append(
            {
                "killer": kill.killer.player_id,
                "victim": kill.victim.player_id,
                "assistants": [kill.assistant.player_id] if kill.assistant else [],
                "timeSinceRoundStartMillis": time_millis,
                "finishingDamage": {"damageType": "Weapon"},
            }
        )
        if has_damage:
            events[kill.killer.player_id]["damage"].append(build_damage(random, kill.victim, is_lethal=True))
        if has_damage and kill.assistant:
            events[kill.assistant.player_id]["damage"].append(build_damage(random, kill.victim, is_lethal=False))
    return {
        "roundNum": index,
        "roundResult": played.result,
        "winningTeam": played.winning_team_id,
        "playerStats": [{"puuid": player_id, **entry} for player_id, entry in events.items()],
    }


def build_player(player: Participant, tier: int, kills: list[Kill], damage: int) -> dict[str, Any]:
    kill_count = sum(kill.killer is player for kill in kills)
    assist_count = sum(kill.assistant is player for kill in kills)
    return {
        "puuid": player.player_id,
        "gameName": player.game_name,
        "tagLine": player.tag,
        "teamId": player.team_id,
        "characterId": player.agent_id,
        "competitiveTier": tier,
        "stats": {
            "score": damage + KILL_SCORE * kill_count + ASSIST_SCORE * assist_count,
            "kills": kill_count,
            "deaths": sum(kill.victim is player for kill in kills),
            "assists": assist_count,
        },
    }


def build_teams(players: list[Participant], rounds: list[SimulatedRound], *, is_respawn: bool) -> list[dict[str, Any]]:
    rounds_won = Counter(played.winning_team_id for played in rounds)
    if is_respawn:
        points = Counter(kill.killer.team_id for kill in rounds[0].kills)
    else:
        points = Counter(played.winning_team_id for played in rounds if played.result != SURRENDERED_ROUND_RESULT)
    winner = rounds[-1].winning_team_id
    return [
        {"teamId": team_id, "won": team_id == winner, "roundsWon": rounds_won[team_id], "numPoints": points[team_id]}
        for team_id in dict.fromkeys(player.team_id for player in players)
    ]


def build_match(account: FakeAccount, plan: PlannedMatch) -> dict[str, Any]:
    random = Random(f"{RANDOM_SEED}:{account.current_tier}:{plan.number}")
    players = create_participants(random, account, plan)
    rounds = play_match(random, account, plan, players)
    is_respawn = plan.queue in KILL_LIMITS
    round_results = [
        build_round(random, index, played, has_damage=plan.queue != "deathmatch") for index, played in enumerate(rounds)
    ]
    damage: Counter[str] = Counter()
    for round_result in round_results:
        for entry in round_result["playerStats"]:
            damage[entry["puuid"]] += sum(hit["damage"] for hit in entry["damage"])
    kills = [kill for played in rounds for kill in played.kills]
    tier = plan.tier if plan.queue == COMPETITIVE_QUEUE else 0
    played_count = sum(played.result != SURRENDERED_ROUND_RESULT for played in rounds)
    return {
        "matchInfo": {
            "matchId": plan.match_id,
            "mapId": MAP_IDS[TEAM_DEATHMATCH_MAP if plan.queue == "hurm" else MAP_CYCLE[plan.number % len(MAP_CYCLE)]],
            "queueId": plan.queue,
            "seasonId": plan.act_id,
            "gameStartMillis": convert_to_millis(plan.started_at),
            "gameLengthMillis": RESPAWN_DURATION_MILLIS if is_respawn else played_count * ROUND_DURATION_MILLIS,
            "isCompleted": True,
        },
        "players": [build_player(player, tier, kills, damage[player.player_id]) for player in players],
        "teams": build_teams(players, rounds, is_respawn=is_respawn),
        "roundResults": round_results,
    }
