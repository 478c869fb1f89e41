"""Per-player counts derived from the kill and damage events of a match."""

from collections import Counter, defaultdict

from offangle.provider.matches import Duel, MatchRound, PlayerStats, SideStats
from offangle.provider.parsers.raw_match import RawKill, RawRound, RawTotals

# A death is traded when a teammate kills the killer within this time.
TRADE_WINDOW_MILLIS = 5000
SPIKE_DAMAGE_TYPE = "Bomb"


def list_deaths(raw_round: RawRound) -> list[RawKill]:
    """Return the round's kill events in time order, without spike deaths, which the game does not count."""
    kills = [
        kill
        for player in raw_round.player_stats
        for kill in player.kills
        if kill.finishing_damage is None or kill.finishing_damage.damage_type != SPIKE_DAMAGE_TYPE
    ]
    return sorted(kills, key=lambda kill: kill.round_time_millis)


class EventTally:
    """Accumulates the rounds of one match."""

    def __init__(self, team_ids_by_player: dict[str, str]) -> None:
        self._team_ids = team_ids_by_player
        # Keyed by player id. The counter keys are field names of `PlayerStats` and `SideStats`.
        self._totals: defaultdict[str, Counter[str]] = defaultdict(Counter)
        self._attack: defaultdict[str, Counter[str]] = defaultdict(Counter)
        self._defense: defaultdict[str, Counter[str]] = defaultdict(Counter)
        # Keyed by (killer, victim).
        self._duel_kills: Counter[tuple[str, str]] = Counter()

    def add_combat(self, raw_round: RawRound) -> None:
        """Count hits, damage and duels, which every mode has."""
        for player in raw_round.player_stats:
            for entry in player.damage:
                if self._are_opponents(player.player_id, entry.receiver):
                    self._totals[player.player_id].update(
                        headshots=entry.headshots,
                        bodyshots=entry.bodyshots,
                        legshots=entry.legshots,
                        damage=entry.damage,
                    )
        self._duel_kills.update((kill.killer, kill.victim) for kill in self._filter_duels(list_deaths(raw_round)))

    def add_round(self, raw_round: RawRound, match_round: MatchRound) -> None:
        """Count the figures that only round-based modes have."""
        deaths = list_deaths(raw_round)
        duels = self._filter_duels(deaths)
        if duels:
            self._totals[duels[0].killer].update(first_bloods=1)
        kast_player_ids = self._find_kast_players(deaths, duels)
        for player_id, team_id in self._team_ids.items():
            self._totals[player_id].update(rounds_played=1, kast_rounds=int(player_id in kast_player_ids))
            if match_round.attacking_team_id is not None:
                side = self._attack if team_id == match_round.attacking_team_id else self._defense
                side[player_id].update(
                    rounds_played=1,
                    rounds_won=int(team_id == match_round.winning_team_id),
                    kills=sum(kill.killer == player_id for kill in duels),
                    deaths=sum(kill.victim == player_id for kill in deaths),
                )

    def build_stats(self, player_id: str, totals: RawTotals) -> PlayerStats:
        counts = self._totals[player_id]
        return PlayerStats(
            kills=totals.kills,
            deaths=totals.deaths,
            assists=totals.assists,
            score=totals.score,
            headshots=counts["headshots"],
            bodyshots=counts["bodyshots"],
            legshots=counts["legshots"],
            damage=counts["damage"],
            rounds_played=counts["rounds_played"],
            kast_rounds=counts["kast_rounds"],
            first_bloods=counts["first_bloods"],
            attack=SideStats(**self._attack[player_id]),
            defense=SideStats(**self._defense[player_id]),
        )

    def build_duels(self, player_id: str) -> list[Duel]:
        return [
            Duel(
                opponent_id=opponent_id,
                kills=self._duel_kills[player_id, opponent_id],
                deaths=self._duel_kills[opponent_id, player_id],
            )
            for opponent_id in self._team_ids
            if self._are_opponents(player_id, opponent_id)
        ]

    def _are_opponents(self, player_id: str, other_id: str) -> bool:
        team_ids = self._team_ids
        return player_id in team_ids and other_id in team_ids and team_ids[player_id] != team_ids[other_id]

    def _filter_duels(self, kills: list[RawKill]) -> list[RawKill]:
        return [kill for kill in kills if self._are_opponents(kill.killer, kill.victim)]

    def _find_kast_players(self, deaths: list[RawKill], duels: list[RawKill]) -> set[str]:
        # Revives are not recorded, so a player can die twice in a round and either death can be the traded one.
        survivors = self._team_ids.keys() - {kill.victim for kill in deaths}
        killers = {kill.killer for kill in duels}
        assistants = {assistant for kill in duels for assistant in kill.assistants}
        traded = {
            death.victim
            for death in duels
            for trade in duels
            if trade.victim == death.killer
            and 0 <= trade.round_time_millis - death.round_time_millis <= TRADE_WINDOW_MILLIS
        }
        return survivors | killers | assistants | traded
