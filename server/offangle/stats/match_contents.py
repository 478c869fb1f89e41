"""Projects a provider's match onto one player's view. The result holds no player id."""

from offangle.provider.matches import Match, MatchPlayer, MatchRound
from offangle.stats.schemas import DuelRead, MatchContents, RoundRead, ScoreboardRow, Side


def build_match_contents(match: Match, player: MatchPlayer) -> MatchContents:
    return MatchContents(
        duration_seconds=match.duration_seconds,
        is_round_based=match.is_round_based,
        scoreboard=build_scoreboard(match, player),
        rounds=[build_round(match_round, player) for match_round in match.rounds],
        duels=build_duels(match, player),
    )


def build_scoreboard(match: Match, player: MatchPlayer) -> list[ScoreboardRow]:
    rows = [
        ScoreboardRow(
            game_name=participant.game_name,
            agent_name=participant.agent_name,
            agent_role=participant.agent_role,
            is_self=participant.player_id == player.player_id,
            is_own_team=participant.team_id == player.team_id,
            placement=participant.placement,
            kills=stats.kills,
            deaths=stats.deaths,
            assists=stats.assists,
            acs=stats.acs,
            headshot_percent=stats.headshot_percent,
        )
        for participant in match.players
        if (stats := participant.stats)
    ]
    return sorted(rows, key=lambda row: (row.placement or 0, -(row.acs or 0), -row.kills, row.deaths))


def build_round(match_round: MatchRound, player: MatchPlayer) -> RoundRead:
    side: Side = "attack" if match_round.attacking_team_id == player.team_id else "defense"
    return RoundRead(
        round_number=match_round.round_number,
        is_won=match_round.winning_team_id == player.team_id,
        end_type=match_round.end_type,
        half=match_round.half,
        side=side if match_round.attacking_team_id else None,
    )


def build_duels(match: Match, player: MatchPlayer) -> list[DuelRead]:
    duels = [
        DuelRead(
            game_name=opponent.game_name,
            agent_name=opponent.agent_name,
            agent_role=opponent.agent_role,
            kills=duel.kills,
            deaths=duel.deaths,
        )
        for duel in player.duels
        if (opponent := match.get_player(duel.opponent_id))
    ]
    return sorted(duels, key=lambda duel: (duel.deaths - duel.kills, -duel.kills))
