"""The production `GameProvider`. Every URL, key and header name comes from `ProviderSettings`."""

from http import HTTPStatus
from typing import Any

from redis.asyncio import Redis

from offangle.core.clock import Clock
from offangle.provider.accounts import ActRank, ConsentResult, PlayerCredentials, ProviderTokens
from offangle.provider.content import Content
from offangle.provider.errors import (
    ConsentRejectedError,
    MalformedRecordError,
    OperatorKeyRejectedError,
    StoreUnsupportedError,
    TokenRejectedError,
)
from offangle.provider.http.backoff import Backoff
from offangle.provider.http.catalog import HttpCatalog
from offangle.provider.http.client import ErrorsByStatus, ProviderClient, format_url
from offangle.provider.http.oauth import OAuthClient
from offangle.provider.http.settings import ProviderSettings
from offangle.provider.matches import Match, MatchReference
from offangle.provider.parsers.account import parse_identity, parse_player_id
from offangle.provider.parsers.match import parse_match, parse_match_list
from offangle.provider.parsers.rank import parse_ranks
from offangle.provider.parsers.storefront import parse_storefront
from offangle.provider.storefront import ItemCatalog, Storefront

STORE_ERRORS: ErrorsByStatus = {
    HTTPStatus.NOT_FOUND: StoreUnsupportedError,
    HTTPStatus.NOT_IMPLEMENTED: StoreUnsupportedError,
}


def build_bearer_headers(access_token: str) -> dict[str, str]:
    return {"Authorization": f"Bearer {access_token}"}


def has_unknown_content(match: Match) -> bool:
    return match.map_name is None or any(player.agent_id and not player.agent_name for player in match.players)


class HttpGameProvider:
    """Holds connection pools, so an instance belongs to one event loop."""

    def __init__(self, settings: ProviderSettings, redis: Redis, clock: Clock) -> None:
        self._settings = settings
        self._clock = clock
        self._client = ProviderClient(Backoff(redis, clock), settings.timeout_seconds)
        self._oauth = OAuthClient(settings, self._client, clock)
        self._catalog = HttpCatalog(settings, self._client, redis, clock)

    async def aclose(self) -> None:
        await self._client.httpx_client.aclose()

    async def start_consent(
        self, *, state: str, code_verifier: str, redirect_uri: str, login_hint: str | None = None
    ) -> str:
        # OpenID's `login_hint` is a sign-in name, not a player id, so it is not forwarded.
        return self._oauth.build_authorization_url(state, code_verifier, redirect_uri)

    async def complete_consent(self, *, code: str, code_verifier: str, redirect_uri: str) -> ConsentResult:
        tokens = await self._oauth.exchange_code(code, code_verifier, redirect_uri)
        try:
            account = await self._fetch_account(tokens.access_token)
        except TokenRejectedError as error:
            raise ConsentRejectedError("the account endpoint refused the new access_token") from error
        shard_url = format_url(self._settings.shard_url, player_id=parse_player_id(account))
        shard = await self._client.get_json(shard_url, self._settings.api_key_headers)
        return ConsentResult(identity=parse_identity(account, shard), tokens=tokens)

    async def refresh_access_token(self, refresh_token: str) -> ProviderTokens:
        return await self._oauth.refresh_tokens(refresh_token)

    async def get_store(self, credentials: PlayerCredentials) -> Storefront:
        if self._settings.store_url is None:
            raise StoreUnsupportedError("GAME_PROVIDER_STORE_URL is not set")
        record = await self._fetch_from_supplier(self._settings.store_url, credentials, STORE_ERRORS)
        # Durations count from this moment, and loading the catalog can take seconds.
        received_at = self._clock.now
        return parse_storefront(record, received_at, await self._catalog.get_item_catalog())

    async def get_rank(self, credentials: PlayerCredentials) -> list[ActRank]:
        if self._settings.rank_url is None:
            return []
        return parse_ranks(await self._fetch_from_supplier(self._settings.rank_url, credentials))

    async def list_matches(self, credentials: PlayerCredentials) -> list[MatchReference]:
        # The match endpoints take only the operator's key, so they cannot tell that a player withdrew consent.
        await self._fetch_account(credentials.access_token)
        url = format_url(self._settings.match_list_url, shard=credentials.shard, player_id=credentials.player_id)
        return parse_match_list(await self._client.get_json(url, self._settings.api_key_headers))

    async def get_match_detail(self, credentials: PlayerCredentials, match_id: str) -> Match:
        url = format_url(self._settings.match_url, shard=credentials.shard, match_id=match_id)
        record = await self._client.get_json(
            url, self._settings.api_key_headers, {HTTPStatus.NOT_FOUND: MalformedRecordError}
        )
        match = parse_match(record, await self._catalog.get_content())
        # A match is stored with its names, and the cached content can predate the patch that added an agent or a map.
        return parse_match(record, await self._catalog.refresh_content()) if has_unknown_content(match) else match

    async def get_content(self) -> Content:
        return await self._catalog.get_content()

    async def get_item_catalog(self) -> ItemCatalog:
        return await self._catalog.get_item_catalog()

    async def _fetch_account(self, access_token: str) -> Any:
        errors = {HTTPStatus.UNAUTHORIZED.value: TokenRejectedError}
        return await self._client.get_json(self._settings.account_url, build_bearer_headers(access_token), errors)

    async def _fetch_from_supplier(
        self, url_template: str, credentials: PlayerCredentials, errors: ErrorsByStatus | None = None
    ) -> Any:
        url = format_url(url_template, shard=credentials.shard, player_id=credentials.player_id)
        headers = self._settings.store_api_key_headers | build_bearer_headers(credentials.access_token)
        try:
            return await self._client.get_json(url, headers, errors)
        except OperatorKeyRejectedError:
            # A supplier's refusal can concern either credential. Only the token's issuer can declare it invalid.
            await self._fetch_account(credentials.access_token)
            raise
