from typing import Protocol

from offangle.provider.accounts import ActRank, ConsentResult, PlayerCredentials, ProviderTokens
from offangle.provider.content import Content
from offangle.provider.matches import Match, MatchReference
from offangle.provider.storefront import ItemCatalog, Storefront


class GameProvider(Protocol):
    """The source of game data.

    Any call can raise `OperatorKeyRejectedError`, `RateLimitedError`, `ProviderUnavailableError` or
    `MalformedRecordError`. A call that takes `credentials` can also raise `TokenRejectedError`: refresh once and retry.
    """

    async def start_consent(
        self, *, state: str, code_verifier: str, redirect_uri: str, login_hint: str | None = None
    ) -> str:
        """Return the absolute URL of the consent page.

        The page redirects to `redirect_uri` with `state` and either `code` or `error=access_denied`. The caller
        generates `state` and `code_verifier` (`secrets.token_urlsafe(64)`) and keeps both on the server; only the S256
        challenge enters the URL. `login_hint` is the `player_id` of the account to reconnect. The player can still
        choose another account.
        """
        ...

    async def complete_consent(self, *, code: str, code_verifier: str, redirect_uri: str) -> ConsentResult:
        """Exchange the single-use `code`, or raise `ConsentRejectedError`."""
        ...

    async def refresh_access_token(self, refresh_token: str) -> ProviderTokens:
        """Spend `refresh_token`, or raise `TokenRejectedError`. Run one refresh at a time per account."""
        ...

    async def get_store(self, credentials: PlayerCredentials) -> Storefront:
        """Return the offers with their catalog names and images, or raise `StoreUnsupportedError`."""
        ...

    async def get_rank(self, credentials: PlayerCredentials) -> list[ActRank]:
        """Return one rank per act.

        The list is empty when the provider has no rank endpoint, as in the official API. For an act that is not
        listed, use `MatchPlayer.tier` of its competitive matches.
        """
        ...

    async def list_matches(self, credentials: PlayerCredentials) -> list[MatchReference]:
        """Return the recent matches, newest first. The access token is always checked, so withdrawn consent shows."""
        ...

    async def get_match_detail(self, credentials: PlayerCredentials, match_id: str) -> Match: ...

    async def get_content(self) -> Content:
        """Return acts, agents and maps. They are cached, and an outage yields the last copy or the built-in names."""
        ...

    async def get_item_catalog(self) -> ItemCatalog:
        """Return the store items and bundles. They are cached, and an outage yields the last copy or fewer items."""
        ...
