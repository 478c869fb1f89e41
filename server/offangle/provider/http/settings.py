import os
from string import Formatter
from typing import Annotated
from urllib.parse import urlsplit

from pydantic import AfterValidator, Field, SecretStr, model_validator
from pydantic_settings import SettingsConfigDict

from offangle.core.settings import EnvironmentSettings

ENVIRONMENT_PREFIX = "GAME_PROVIDER_"
LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "::1")


def require_url(*, required: tuple[str, ...] = (), optional: tuple[str, ...] = ()) -> AfterValidator:
    """Validate a URL template and its `{name}` placeholders."""

    def validate_url(url: str) -> str:
        names = {name for _, name, _, _ in Formatter().parse(url) if name is not None}
        if missing_names := set(required) - names:
            raise ValueError(f"the URL lacks the placeholders {sorted(missing_names)}")
        if unknown_names := names - {*required, *optional}:
            raise ValueError(f"the URL has the unknown placeholders {sorted(unknown_names)}")
        parts = urlsplit(url)
        allowed_schemes = ("https", "http") if parts.hostname in LOOPBACK_HOSTS else ("https",)
        if not parts.hostname or parts.scheme not in allowed_schemes:
            raise ValueError("the URL must start with https://, or with http:// for a loopback host")
        return url

    return AfterValidator(validate_url)


FixedUrl = Annotated[str, require_url()]
PlayerUrl = Annotated[str, require_url(optional=("shard", "player_id"))]
HeaderName = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]+$")]


class ProviderSettings(EnvironmentSettings):
    """The `GAME_PROVIDER_*` variables, described in docs/game-provider.md."""

    model_config = SettingsConfigDict(env_prefix=ENVIRONMENT_PREFIX, str_strip_whitespace=True)

    client_id: str
    client_secret: SecretStr
    scopes: str = "openid offline_access"
    authorization_url: FixedUrl
    token_url: FixedUrl

    api_key: SecretStr
    api_key_header: HeaderName
    account_url: FixedUrl
    shard_url: Annotated[str, require_url(required=("player_id",))]
    match_list_url: Annotated[str, require_url(required=("player_id",), optional=("shard",))]
    match_url: Annotated[str, require_url(required=("match_id",), optional=("shard",))]
    content_url: FixedUrl

    # The official API has neither endpoint, so both go to a second supplier, which never receives `api_key`.
    store_url: PlayerUrl | None = None
    rank_url: PlayerUrl | None = None
    store_api_key: SecretStr | None = None
    store_api_key_header: HeaderName | None = None

    catalog_skins_url: FixedUrl | None = None
    catalog_charms_url: FixedUrl | None = None
    catalog_sprays_url: FixedUrl | None = None
    catalog_cards_url: FixedUrl | None = None
    catalog_titles_url: FixedUrl | None = None
    catalog_bundles_url: FixedUrl | None = None
    catalog_content_tiers_url: FixedUrl | None = None
    catalog_maps_url: FixedUrl | None = None

    # The maximum stays below the lifetime of the token refresh lock.
    timeout_seconds: float = Field(default=10, gt=0, le=30)

    @property
    def api_key_headers(self) -> dict[str, str]:
        return {self.api_key_header: self.api_key.get_secret_value()}

    @property
    def store_api_key_headers(self) -> dict[str, str]:
        if self.store_api_key is None or self.store_api_key_header is None:
            return {}
        return {self.store_api_key_header: self.store_api_key.get_secret_value()}

    @model_validator(mode="after")
    def check_store_api_key(self) -> "ProviderSettings":
        if (self.store_api_key is None) != (self.store_api_key_header is None):
            raise ValueError("GAME_PROVIDER_STORE_API_KEY and GAME_PROVIDER_STORE_API_KEY_HEADER must be set together")
        return self


def load_provider_settings() -> ProviderSettings | None:
    """Return None when no `GAME_PROVIDER_*` variable is set. An incomplete set raises and names what is missing."""
    is_configured = any(os.environ.get(ENVIRONMENT_PREFIX + name.upper()) for name in ProviderSettings.model_fields)
    return ProviderSettings() if is_configured else None
