import pytest

from tests.conversations.support import create_group, open_direct_chat


@pytest.fixture
async def friend(create_player):
    return await create_player(handle="friend")


@pytest.fixture
async def teammate(create_player):
    return await create_player(handle="teammate")


@pytest.fixture
async def chat_id(player, friend):
    return await open_direct_chat(player, friend)


@pytest.fixture
async def group_id(player, friend, teammate):
    return await create_group(player, friend, teammate)
