"""Parsers for the account, active shard and OAuth token responses."""

from datetime import datetime, timedelta
from typing import Any

from pydantic import BaseModel, Field

from offangle.provider.accounts import PlayerIdentity, ProviderTokens
from offangle.provider.errors import MalformedRecordError
from offangle.provider.parsers.validation import CamelCaseModel, Id, Text, validate_record

MAX_TOKEN_LIFETIME_SECONDS = 10 * 366 * 24 * 60 * 60


class RawAccount(CamelCaseModel):
    puuid: Id
    game_name: Text = ""
    tag_line: Text = ""


class RawActiveShard(CamelCaseModel):
    # The shard becomes part of a host name, so it can hold only letters and digits.
    active_shard: str = Field(pattern=r"^[A-Za-z0-9]{1,16}$")


class RawTokens(BaseModel):
    # It is sent in a header, which takes only printable ASCII.
    access_token: str = Field(pattern=r"^[!-~]+$")
    refresh_token: str | None = None
    expires_in: int | None = Field(default=None, ge=0, le=MAX_TOKEN_LIFETIME_SECONDS)


def parse_player_id(account_record: Any) -> str:
    return validate_record(RawAccount, account_record).puuid


def parse_identity(account_record: Any, shard_record: Any) -> PlayerIdentity:
    account = validate_record(RawAccount, account_record)
    shard = validate_record(RawActiveShard, shard_record).active_shard.lower()
    return PlayerIdentity(player_id=account.puuid, game_name=account.game_name, tag=account.tag_line, shard=shard)


def parse_tokens(record: Any, received_at: datetime, previous_refresh_token: str | None) -> ProviderTokens:
    """A provider that does not rotate refresh tokens omits the field, and `previous_refresh_token` stays valid."""
    raw = validate_record(RawTokens, record)
    refresh_token = raw.refresh_token or previous_refresh_token
    if refresh_token is None:
        raise MalformedRecordError("the token response has no refresh_token; GAME_PROVIDER_SCOPES needs offline access")
    expires_at = None if raw.expires_in is None else received_at + timedelta(seconds=raw.expires_in)
    return ProviderTokens(access_token=raw.access_token, refresh_token=refresh_token, expires_at=expires_at)
