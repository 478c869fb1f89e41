"""The OAuth 2 authorization code flow with PKCE."""

import httpx

from offangle.core.clock import Clock
from offangle.provider.accounts import ProviderTokens
from offangle.provider.errors import (
    ConsentRejectedError,
    OperatorKeyRejectedError,
    ProviderError,
    TokenRejectedError,
)
from offangle.provider.http.client import ProviderClient, read_json
from offangle.provider.http.settings import ProviderSettings
from offangle.provider.parsers.account import parse_tokens
from offangle.provider.pkce import compute_code_challenge

# The `error` values of RFC 6749 section 5.2 and RFC 6750 section 3.1, by whose credentials are at fault.
GRANT_ERROR_CODES = ("invalid_grant", "invalid_token")
CLIENT_ERROR_CODES = ("invalid_client", "unauthorized_client")


def read_error_code(response: httpx.Response) -> object:
    try:
        body = response.json()
    except ValueError:
        return None
    return body.get("error") if isinstance(body, dict) else None


class OAuthClient:
    def __init__(self, settings: ProviderSettings, client: ProviderClient, clock: Clock) -> None:
        self._settings = settings
        self._client = client
        self._clock = clock

    def build_authorization_url(self, state: str, code_verifier: str, redirect_uri: str) -> str:
        parameters = {
            "response_type": "code",
            "client_id": self._settings.client_id,
            "redirect_uri": redirect_uri,
            "scope": self._settings.scopes,
            "state": state,
            "code_challenge": compute_code_challenge(code_verifier),
            "code_challenge_method": "S256",
        }
        return str(httpx.URL(self._settings.authorization_url).copy_merge_params(parameters))

    async def exchange_code(self, code: str, code_verifier: str, redirect_uri: str) -> ProviderTokens:
        form = {
            "grant_type": "authorization_code",
            "code": code,
            "code_verifier": code_verifier,
            "redirect_uri": redirect_uri,
        }
        return await self._request_tokens(form, ConsentRejectedError)

    async def refresh_tokens(self, refresh_token: str) -> ProviderTokens:
        return await self._request_tokens(
            {"grant_type": "refresh_token", "refresh_token": refresh_token}, TokenRejectedError
        )

    async def _request_tokens(self, form: dict[str, str], grant_error_class: type[ProviderError]) -> ProviderTokens:
        request = self._client.httpx_client.build_request("POST", self._settings.token_url, data=form)
        auth = httpx.BasicAuth(self._settings.client_id, self._settings.client_secret.get_secret_value())
        response = await self._client.send_request(request, auth)
        if response.is_client_error:
            error_code = read_error_code(response)
            if error_code in GRANT_ERROR_CODES:
                raise grant_error_class(f"the token endpoint answered with error={error_code}")
            if error_code in CLIENT_ERROR_CODES:
                raise OperatorKeyRejectedError(f"the token endpoint answered with error={error_code}")
        return parse_tokens(read_json(response), self._clock.now, form.get("refresh_token"))
