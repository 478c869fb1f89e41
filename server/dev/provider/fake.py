"""A `GameProvider` that builds wire-format records and runs them through the production parsers."""

import secrets
from datetime import datetime, timedelta
from pathlib import Path
from typing import Any

from httpx import URL
from pydantic import BaseModel, Field, ValidationError
from redis.asyncio import Redis

from dev.provider.accounts import FakeAccount
from dev.provider.catalog import CONTENT, ITEM_CATALOG
from dev.provider.history import build_match_list, build_rank, get_match_number, plan_history, plan_match
from dev.provider.matches import build_match
from dev.provider.recordings import Recordings
from dev.provider.storefronts import build_night_market, build_storefront
from dev.provider.switches import KEY_PREFIX, Switches
from offangle.core.clock import Clock
from offangle.provider.accounts import ActRank, ConsentResult, PlayerCredentials, ProviderTokens
from offangle.provider.content import Content
from offangle.provider.errors import (
    ConsentRejectedError,
    ProviderTimeoutError,
    StoreUnsupportedError,
    TokenRejectedError,
)
from offangle.provider.matches import Match, MatchReference
from offangle.provider.parsers.match import parse_match, parse_match_list
from offangle.provider.parsers.rank import parse_ranks
from offangle.provider.parsers.storefront import parse_storefront
from offangle.provider.pkce import compute_code_challenge
from offangle.provider.storefront import ItemCatalog, Storefront

CONSENT_PATH = "/dev/provider/consent"
ACCESS_TOKEN_LIFETIME = timedelta(hours=1)
CODE_LIFETIME = timedelta(minutes=10)
ACCOUNTS_KEY = f"{KEY_PREFIX}:accounts"
SPENT_TOKENS_KEY = f"{KEY_PREFIX}:spent_refresh_tokens"


class ConsentRequest(BaseModel):
    """The query of the consent page."""

    state: str
    code_challenge: str
    redirect_uri: str
    login_hint: str | None = None

    def build_redirect_url(self, **parameters: str) -> str:
        return str(URL(self.redirect_uri).copy_merge_params({**parameters, "state": self.state}))


class Grant(BaseModel):
    request: ConsentRequest
    account: FakeAccount


class TokenClaims(BaseModel):
    """A token is this JSON. It carries the account, so seeded links outlive the data in Redis."""

    account: FakeAccount
    expires_at: datetime | None = None
    nonce: str = Field(default_factory=lambda: secrets.token_hex(8))


class FakeGameProvider:
    def __init__(
        self, redis: Redis, clock: Clock, api_url: str = "http://testserver", recordings_directory: Path | None = None
    ) -> None:
        self._redis = redis
        self._clock = clock
        self._api_url = api_url
        self.switches = Switches(redis, clock)
        self.recordings = Recordings(recordings_directory)

    def create_account(self, **options: Any) -> FakeAccount:
        """Return a new account. `options` are the fields of `AccountOptions`."""
        return FakeAccount(**{"created_at": self._clock.now, **options})

    async def find_account(self, player_id: str) -> FakeAccount | None:
        document = await self._redis.hget(ACCOUNTS_KEY, player_id)  # type: ignore[misc]
        return FakeAccount.model_validate_json(document) if document else None

    async def issue_tokens(self, account: FakeAccount) -> ConsentResult:
        """Return what a completed consent for `account` returns."""
        await self._redis.hset(ACCOUNTS_KEY, account.player_id, account.model_dump_json())  # type: ignore[misc]
        expires_at = self._clock.now + ACCESS_TOKEN_LIFETIME
        tokens = ProviderTokens(
            access_token=TokenClaims(account=account, expires_at=expires_at).model_dump_json(),
            refresh_token=TokenClaims(account=account).model_dump_json(),
            expires_at=expires_at,
        )
        return ConsentResult(identity=account.identity, tokens=tokens)

    async def issue_code(self, request: ConsentRequest, account: FakeAccount) -> str:
        code = secrets.token_urlsafe()
        grant = Grant(request=request, account=account)
        await self._redis.set(f"{KEY_PREFIX}:code:{code}", grant.model_dump_json(), ex=CODE_LIFETIME)
        return code

    async def approve_consent(self, consent_url: str, account: FakeAccount) -> dict[str, str]:
        """Do what Allow does on the page at `consent_url`, and return the `code` and `state` of its redirect."""
        request = ConsentRequest.model_validate(dict(URL(consent_url).params))
        return {"code": await self.issue_code(request, account), "state": request.state}

    async def start_consent(
        self, *, state: str, code_verifier: str, redirect_uri: str, login_hint: str | None = None
    ) -> str:
        request = ConsentRequest(
            state=state,
            code_challenge=compute_code_challenge(code_verifier),
            redirect_uri=redirect_uri,
            login_hint=login_hint,
        )
        return str(URL(self._api_url + CONSENT_PATH, params=request.model_dump(exclude_none=True)))

    async def complete_consent(self, *, code: str, code_verifier: str, redirect_uri: str) -> ConsentResult:
        document = await self._redis.getdel(f"{KEY_PREFIX}:code:{code}")
        if document is None:
            raise ConsentRejectedError("code is unknown, used or expired")
        grant = Grant.model_validate_json(document)
        if grant.request.code_challenge != compute_code_challenge(code_verifier):
            raise ConsentRejectedError("code_verifier does not match the code_challenge")
        if grant.request.redirect_uri != redirect_uri:
            raise ConsentRejectedError("redirect_uri differs from the one in the consent request")
        await self.switches.set_enabled("token_rejected", False, grant.account.player_id)
        await self._apply_failure_switches(grant.account)
        return await self.issue_tokens(grant.account)

    async def refresh_access_token(self, refresh_token: str) -> ProviderTokens:
        claims = await self._verify_token(refresh_token)
        if not await self._redis.sadd(SPENT_TOKENS_KEY, claims.nonce):  # type: ignore[misc]
            raise TokenRejectedError("refresh_token was already used")
        return (await self.issue_tokens(claims.account)).tokens

    async def get_store(self, credentials: PlayerCredentials) -> Storefront:
        account = await self._authenticate(credentials)
        if await self.switches.is_enabled("store_unavailable", account.player_id):
            raise StoreUnsupportedError("the store_unavailable switch is on")
        now = self._clock.now
        if account.storefront_file:
            record = self.recordings.read_storefront(account.storefront_file)
        else:
            reset_count = await self.switches.count_resets(account)
            record = build_storefront(account, now, reset_count, await self.switches.get_featured_item_id(account))
        if await self.switches.is_enabled("night_market", account.player_id):
            record.setdefault("BonusStore", build_night_market(account, now))
        return parse_storefront(record, now, ITEM_CATALOG)

    async def get_rank(self, credentials: PlayerCredentials) -> list[ActRank]:
        account = await self._authenticate(credentials)
        return [] if account.kind == "recording" else parse_ranks(build_rank(account))

    async def list_matches(self, credentials: PlayerCredentials) -> list[MatchReference]:
        account = await self._authenticate(credentials)
        if account.kind == "recording":
            match = parse_match(self.recordings.read_match(account))
            return [MatchReference(match_id=match.match_id, queue=match.queue, started_at=match.started_at)]
        return parse_match_list(build_match_list(plan_history(account, await self.switches.list_played_times(account))))

    async def get_match_detail(self, credentials: PlayerCredentials, match_id: str) -> Match:
        account = await self._authenticate(credentials)
        if account.kind == "recording":
            return parse_match(self.recordings.read_match(account), CONTENT)
        plan = plan_match(account, get_match_number(match_id), await self.switches.list_played_times(account))
        return parse_match(build_match(account, plan), CONTENT)

    async def get_content(self) -> Content:
        return CONTENT

    async def get_item_catalog(self) -> ItemCatalog:
        return ITEM_CATALOG

    async def _authenticate(self, credentials: PlayerCredentials) -> FakeAccount:
        return (await self._verify_token(credentials.access_token)).account

    async def _verify_token(self, token: str) -> TokenClaims:
        try:
            claims = TokenClaims.model_validate_json(token)
        except ValidationError:
            raise TokenRejectedError("the token was not issued by the fake provider") from None
        await self._apply_failure_switches(claims.account)
        if claims.expires_at is not None and claims.expires_at <= self._clock.now:
            raise TokenRejectedError("access_token has expired")
        return claims

    async def _apply_failure_switches(self, account: FakeAccount) -> None:
        if await self.switches.is_enabled("timeout", account.player_id):
            raise ProviderTimeoutError("the timeout switch is on")
        if await self.switches.is_enabled("token_rejected", account.player_id):
            raise TokenRejectedError("the token_rejected switch is on")
