"""A player's identity, tokens and rank at the provider."""

from datetime import datetime

from pydantic import Field

from offangle.provider.record import Record


class ProviderTokens(Record):
    access_token: str = Field(repr=False)
    # Refresh tokens rotate: each one works once, so persist this value before the next call.
    refresh_token: str = Field(repr=False)
    # None when the provider does not state the lifetime of the access token.
    expires_at: datetime | None = None


class PlayerIdentity(Record):
    # Opaque, up to 128 characters. Equals `MatchPlayer.player_id` in this player's matches.
    player_id: str
    # Either can be empty.
    game_name: str
    tag: str
    # Lowercase: ap, br, eu, kr, latam or na.
    shard: str


class ConsentResult(Record):
    identity: PlayerIdentity
    tokens: ProviderTokens


class PlayerCredentials(Record):
    """What a call on behalf of one linked account needs."""

    player_id: str
    shard: str
    access_token: str = Field(repr=False)


class ActRank(Record):
    act_id: str
    # 0 is unranked; 3 to 27 are Iron 1 to Radiant.
    current_tier: int
    peak_tier: int
