from datetime import timedelta

import pytest

from dev.provider.fake import FakeGameProvider


@pytest.fixture(autouse=True)
def provider(context, clock):
    context.services.game_provider = FakeGameProvider(context.redis, clock)
    return context.services.game_provider


@pytest.fixture
async def pro_player(create_player, clock):
    return await create_player(pro_until=clock.now + timedelta(days=1))
