from datetime import UTC, datetime

import pytest

from tests.store.support import RecordingProvider, link_account
from tests.support import FakeClock


@pytest.fixture
def clock():
    """Twelve hours before a daily reset."""
    clock = FakeClock()
    clock.now = datetime(2027, 1, 10, 12, tzinfo=UTC)
    return clock


@pytest.fixture
def provider(context, clock):
    context.services.game_provider = RecordingProvider(context.redis, clock)
    return context.services.game_provider


@pytest.fixture
async def account(context, provider, player):
    return await link_account(context, player, kind="season")
