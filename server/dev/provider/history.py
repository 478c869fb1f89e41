"""Plans an account's match history and rank: when each match was played, in which queue, and at which tier."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any

from dev.provider.accounts import FakeAccount
from dev.provider.catalog import CURRENT_ACT_ID
from offangle.provider.matches import COMPETITIVE_QUEUE
from offangle.provider.parsers.tiers import HIGHEST_TIER, LOWEST_TIER, UNRANKED_TIER

NEWEST_MATCH_AGE = timedelta(hours=2)
MATCH_INTERVAL = timedelta(hours=17)
MAX_HISTORY_DURATION = timedelta(days=180)
# Equal parts of the history, newest first: the act, and the tier relative to the account's current one.
PERIODS = [
    *((CURRENT_ACT_ID, offset) for offset in (0, 1, 2, 1, 0, -1)),
    *(("act-2", offset) for offset in (-1, -2, -3)),
    *(("act-1", offset) for offset in (-4, -5, -6)),
]
MIN_PERIOD_MATCH_COUNT = 10
# Keyed by a match's number modulo the cycle length. The other matches are competitive.
QUEUE_CYCLE_LENGTH = 20
CASUAL_QUEUES = {4: "unrated", 7: "deathmatch", 11: "swiftplay", 14: "unrated", 18: "hurm"}


@dataclass(frozen=True)
class PlannedMatch:
    # 0 is the newest match at account creation. Older matches count up, and matches played since count down.
    number: int
    match_id: str
    queue: str
    act_id: str
    tier: int
    started_at: datetime


def get_match_id(account: FakeAccount, number: int) -> str:
    return f"{account.player_id}_{number}"


def get_match_number(match_id: str) -> int:
    return int(match_id.rpartition("_")[2])


def count_initial_matches(account: FakeAccount) -> int:
    return account.match_count if account.kind == "season" else 1


def plan_match(account: FakeAccount, number: int, played_times: list[datetime]) -> PlannedMatch:
    """`played_times` holds the start times of the matches played since account creation, oldest first."""
    match_id = get_match_id(account, number)
    if number < 0:
        started_at = played_times[-number - 1]
        return PlannedMatch(number, match_id, COMPETITIVE_QUEUE, CURRENT_ACT_ID, account.current_tier, started_at)

    match_count = count_initial_matches(account)
    act_id, tier_offset = PERIODS[number * len(PERIODS) // max(match_count, MIN_PERIOD_MATCH_COUNT * len(PERIODS))]
    tier = min(max(account.current_tier + tier_offset, LOWEST_TIER), HIGHEST_TIER)
    interval = min(MATCH_INTERVAL, MAX_HISTORY_DURATION / match_count)
    return PlannedMatch(
        number=number,
        match_id=match_id,
        queue=CASUAL_QUEUES.get(number % QUEUE_CYCLE_LENGTH, COMPETITIVE_QUEUE),
        act_id=act_id,
        tier=UNRANKED_TIER if account.current_tier == UNRANKED_TIER else tier,
        started_at=account.created_at - NEWEST_MATCH_AGE - number * interval,
    )


def plan_history(account: FakeAccount, played_times: list[datetime]) -> list[PlannedMatch]:
    """Return every match, newest first."""
    numbers = range(-len(played_times), count_initial_matches(account))
    return [plan_match(account, number, played_times) for number in numbers]


def convert_to_millis(time: datetime) -> int:
    return int(time.timestamp() * 1000)


def build_match_list(history: list[PlannedMatch]) -> dict[str, Any]:
    return {
        "history": [
            {"matchId": plan.match_id, "gameStartTimeMillis": convert_to_millis(plan.started_at), "queueId": plan.queue}
            for plan in history
        ]
    }


def build_rank(account: FakeAccount) -> dict[str, Any]:
    acts: dict[str, Any] = {CURRENT_ACT_ID: {"CompetitiveTier": account.current_tier, "WinsByTier": {}}}
    for plan in plan_history(account, []):
        act = acts.setdefault(plan.act_id, {"CompetitiveTier": plan.tier, "WinsByTier": {}})
        act["WinsByTier"][str(plan.tier)] = 1
    return {"QueueSkills": {"competitive": {"SeasonalInfoBySeasonID": acts}}}
