"""Sends requests to the provider and turns transport failures, 429 and 5xx into provider errors."""

import asyncio
from collections.abc import Mapping
from http import HTTPStatus
from http.cookiejar import CookieJar, DefaultCookiePolicy
from typing import Any
from urllib.parse import quote

import httpx

from offangle.provider.errors import (
    MalformedRecordError,
    OperatorKeyRejectedError,
    ProviderError,
    ProviderTimeoutError,
    ProviderUnavailableError,
)
from offangle.provider.http.backoff import Backoff

ErrorsByStatus = Mapping[int, type[ProviderError]]

DEFAULT_ERRORS: ErrorsByStatus = {
    HTTPStatus.UNAUTHORIZED: OperatorKeyRejectedError,
    HTTPStatus.FORBIDDEN: OperatorKeyRejectedError,
}


def format_url(template: str, **values: str) -> str:
    return template.format_map({name: quote(value, safe="") for name, value in values.items()})


def read_json(response: httpx.Response, errors: ErrorsByStatus | None = None) -> Any:
    """Return the body of a 200 response. `errors` adds to and overrides `DEFAULT_ERRORS`."""
    host = response.request.url.host
    if response.status_code != HTTPStatus.OK:
        error_class = {**DEFAULT_ERRORS, **(errors or {})}.get(response.status_code, ProviderUnavailableError)
        raise error_class(f"host={host} answered with status={response.status_code}")
    try:
        return response.json()
    except ValueError:
        raise MalformedRecordError(f"host={host} answered with a body that is not JSON") from None


class ProviderClient:
    def __init__(self, backoff: Backoff, timeout_seconds: float) -> None:
        self._backoff = backoff
        self._timeout_seconds = timeout_seconds
        # One client serves every player, so it must keep no cookies. `send` applies the timeout.
        cookies = CookieJar(DefaultCookiePolicy(allowed_domains=[]))
        self.httpx_client = httpx.AsyncClient(cookies=cookies, timeout=None, headers={"Accept": "application/json"})

    async def send_request(self, request: httpx.Request, auth: httpx.Auth | None = None) -> httpx.Response:
        host = request.url.netloc.decode()
        await self._backoff.check_host(host)
        try:
            # httpx's own timeouts apply to each read, so they would not stop a slowly sent body.
            async with asyncio.timeout(self._timeout_seconds):
                response = await self.httpx_client.send(request, auth=auth)
        except TimeoutError:
            raise ProviderTimeoutError(f"host={host} exceeded timeout_seconds={self._timeout_seconds}") from None
        except httpx.HTTPError as error:
            raise ProviderUnavailableError(f"the request to host={host} failed: {type(error).__name__}") from None
        if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
            await self._backoff.suspend_host(host, response.headers.get("Retry-After"))
        return response

    async def get_json(
        self, url: str, headers: Mapping[str, str] | None = None, errors: ErrorsByStatus | None = None
    ) -> Any:
        return read_json(await self.send_request(self.httpx_client.build_request("GET", url, headers=headers)), errors)
