"""Print the parser's result for a recorded match, match list or storefront as JSON."""

import argparse
import json
from datetime import UTC, datetime
from pathlib import Path
from typing import Any

from offangle.provider.errors import MalformedRecordError
from offangle.provider.matches import Match
from offangle.provider.parsers.match import parse_match, parse_match_list
from offangle.provider.parsers.storefront import parse_storefront
from offangle.provider.storefront import ItemCatalog

DECIMAL_PLACES = 4


def round_figure(value: float | None) -> float | None:
    return None if value is None else round(value, DECIMAL_PLACES)


def serialize_match(match: Match) -> dict[str, Any]:
    """Flatten each scoreboard row and add its derived figures."""
    players = [
        {
            **player.model_dump(mode="json", exclude={"stats"}),
            **player.stats.model_dump(mode="json"),
            "acs": round_figure(player.stats.acs),
            "headshot_percent": round_figure(player.stats.headshot_percent),
        }
        for player in match.players
        if player.stats
    ]
    rounds = [
        {**match_round.model_dump(mode="json"), "winner": match_round.winning_team_id} for match_round in match.rounds
    ]
    return {**match.model_dump(mode="json"), "players": players, "rounds": rounds}


def parse_recording(record: Any) -> Any:
    keys = record.keys() if isinstance(record, dict) else set()
    if "matchInfo" in keys:
        return serialize_match(parse_match(record))
    if "history" in keys:
        return [reference.model_dump(mode="json") for reference in parse_match_list(record)]
    if "SkinsPanelLayout" in keys:
        return parse_storefront(record, datetime.now(UTC), ItemCatalog()).model_dump(mode="json")
    raise MalformedRecordError("expected an object with a matchInfo, history or SkinsPanelLayout key")


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev.print_recording", description=__doc__)
    parser.add_argument("file", type=Path, help="a JSON response of the game data provider")
    path = parser.parse_args().file
    try:
        result = parse_recording(json.loads(path.read_bytes()))
    except (OSError, ValueError, MalformedRecordError) as error:
        parser.exit(1, f"{path}: {error}\n")
    print(json.dumps(result, indent=2, ensure_ascii=False))


if __name__ == "__main__":
    main()
