"""The accounts of the fake provider. All of an account's data derives from its `FakeAccount`."""

import secrets
from datetime import datetime
from typing import Literal
from uuid import uuid4

from pydantic import BaseModel, Field

from offangle.provider.accounts import PlayerIdentity
from offangle.provider.parsers.tiers import HIGHEST_TIER

AccountKind = Literal["sample", "season", "recording"]

GOLD_2_TIER = 13
DIAMOND_2_TIER = 19
DEFAULT_TIERS: dict[AccountKind, int] = {"sample": GOLD_2_TIER, "season": DIAMOND_2_TIER, "recording": 0}
SEASON_MATCH_COUNT = 120
MAX_MATCH_COUNT = 10_000


class AccountOptions(BaseModel):
    """`sample` has four daily offers and one 20/0/5 match, `season` a full history, and `recording` a recorded file."""

    kind: AccountKind = "sample"
    game_name: str = "Halcyon"
    tag: str = Field(default_factory=lambda: f"{secrets.randbelow(10_000):04}")
    shard: str = "eu"
    # None is Gold 2 for `sample` and Diamond 2 for `season`.
    tier: int | None = Field(default=None, ge=0, le=HIGHEST_TIER)
    # Applies to `season`.
    match_count: int = Field(default=SEASON_MATCH_COUNT, ge=0, le=MAX_MATCH_COUNT)
    # These apply to `recording`: file names under RECORDINGS_DIRECTORY, and a player id in `match_file`.
    match_file: str | None = None
    recorded_player_id: str | None = None
    storefront_file: str | None = None


class FakeAccount(AccountOptions):
    player_id: str = Field(default_factory=lambda: str(uuid4()))
    created_at: datetime

    @property
    def current_tier(self) -> int:
        return DEFAULT_TIERS[self.kind] if self.tier is None else self.tier

    @property
    def identity(self) -> PlayerIdentity:
        return PlayerIdentity(player_id=self.player_id, game_name=self.game_name, tag=self.tag, shard=self.shard)
