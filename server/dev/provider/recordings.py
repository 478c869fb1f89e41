"""Reads recorded provider responses from `matches/` and `storefronts/` of RECORDINGS_DIRECTORY."""

import json
from pathlib import Path
from typing import Any

from dev.provider.accounts import FakeAccount
from dev.provider.history import get_match_id
from offangle.provider.errors import MalformedRecordError
from offangle.provider.matches import MatchPlayer
from offangle.provider.parsers.match import parse_match


class Recordings:
    def __init__(self, directory: Path | None) -> None:
        self._directory = directory

    def list_storefront_files(self) -> list[str]:
        return list(self._find_files("storefronts"))

    def list_players(self) -> dict[str, list[MatchPlayer]]:
        """Return the players of each match file. A file that does not parse has none."""
        players: dict[str, list[MatchPlayer]] = {}
        for name, path in self._find_files("matches").items():
            try:
                players[name] = parse_match(json.loads(path.read_bytes())).players
            except (ValueError, MalformedRecordError):
                players[name] = []
        return players

    def read_match(self, account: FakeAccount) -> Any:
        """Return the account's match under its own ids, so several users can link the same recorded player."""
        text = self._read_file("matches", account.match_file)
        record = json.loads(text.replace(json.dumps(account.recorded_player_id), json.dumps(account.player_id)))
        record["matchInfo"]["matchId"] = get_match_id(account, 0)
        return record

    def read_storefront(self, name: str) -> Any:
        return json.loads(self._read_file("storefronts", name))

    def _find_files(self, subdirectory: str) -> dict[str, Path]:
        paths = (self._directory / subdirectory).glob("*.json") if self._directory else []
        return {path.name: path for path in sorted(paths)}

    def _read_file(self, subdirectory: str, name: str | None) -> str:
        path = self._find_files(subdirectory).get(name or "")
        if path is None:
            raise MalformedRecordError(f"{subdirectory}/{name} is not in RECORDINGS_DIRECTORY={self._directory}")
        return path.read_text(encoding="utf-8-sig")
