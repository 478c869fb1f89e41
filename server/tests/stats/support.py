from datetime import UTC, datetime, timedelta

from dev.provider.fake import FakeGameProvider
from offangle.provider.matches import Duel, Match, MatchPlayer, MatchReference, PlayerStats

NEWEST_START = datetime(2026, 12, 1, tzinfo=UTC)
# Replaced by the player id of the account that fetches the match.
OWN_ID = "own"


def build_stats(**fields):
    counts = {"kills": 10, "deaths": 10, "assists": 0, "score": 4000, "damage": 3000, "rounds_played": 20}
    return PlayerStats(**counts | {"headshots": 10, "bodyshots": 30, "legshots": 0} | fields)


def build_player(**fields):
    defaults = {
        "player_id": OWN_ID,
        "game_name": "Halcyon",
        "tag": "0707",
        "team_id": "Red",
        "agent_id": "jett",
        "agent_name": "Jett",
        "agent_role": "duelist",
        "tier": 13,
        "result": "win",
        "placement": None,
        "team_score": 13,
        "opponent_score": 7,
        "stats": build_stats(),
        "duels": [Duel(opponent_id="opponent", kills=4, deaths=1)],
    }
    return MatchPlayer(**defaults | fields)


def build_match(own_player=None, **fields):
    opponent = build_player(player_id="opponent", game_name="eco frag", team_id="Blue", result="loss", duels=[])
    defaults = {
        "match_id": "",
        "queue": "competitive",
        "act_id": "act-3",
        "map_id": "ascent",
        "map_name": "Ascent",
        "map_image_url": None,
        "started_at": NEWEST_START,
        "duration_seconds": 2000,
        "is_completed": True,
        "is_surrendered": False,
        "is_round_based": True,
        "players": [own_player or build_player(), opponent],
        "rounds": [],
    }
    return Match(**defaults | fields)


class ScriptedProvider(FakeGameProvider):
    """Serves the matches that a test sets, and checks tokens as the fake does."""

    def __init__(self, redis, clock):
        super().__init__(redis, clock)
        self.matches = {}
        self.ranks = []
        self.errors_by_match_id = {}
        self.fetched_match_ids = []

    def set_matches(self, matches):
        """A match without an id becomes `match-<index>`, one hour older for each index."""
        numbered_matches = (
            match
            if match.match_id
            else match.model_copy(
                update={"match_id": f"match-{index}", "started_at": NEWEST_START - timedelta(hours=index)}
            )
            for index, match in enumerate(matches)
        )
        self.matches = {match.match_id: match for match in numbered_matches}

    async def get_rank(self, credentials):
        return self.ranks

    async def list_matches(self, credentials):
        await super().list_matches(credentials)
        return [MatchReference.model_validate(match, from_attributes=True) for match in self.matches.values()]

    async def get_match_detail(self, credentials, match_id):
        self.fetched_match_ids.append(match_id)
        if match_id in self.errors_by_match_id:
            raise self.errors_by_match_id[match_id]
        document = self.matches[match_id].model_dump_json()
        return Match.model_validate_json(document.replace(f'"{OWN_ID}"', f'"{credentials.player_id}"'))
