from contextlib import AsyncExitStack, aclosing

import pytest

from offangle.provider.http.provider import HttpGameProvider
from offangle.provider.http.settings import ProviderSettings
from tests.provider.mock_server import run_mock_provider


@pytest.fixture
async def mock():
    async with run_mock_provider() as mock:
        yield mock


@pytest.fixture
async def create_http_provider(mock, context, clock):
    """Returns a factory of providers that share Redis, as workers do. Its keyword arguments override settings."""
    async with AsyncExitStack() as stack:

        async def create_http_provider(**overrides):
            provider = HttpGameProvider(ProviderSettings(**mock.settings | overrides), context.redis, clock)
            return await stack.enter_async_context(aclosing(provider))

        yield create_http_provider


@pytest.fixture
async def http_provider(create_http_provider):
    return await create_http_provider()
