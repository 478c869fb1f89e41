import pytest

from tests.posts.support import create_post


@pytest.fixture
async def author(create_player):
    return await create_player(handle="kitsu_peek")


@pytest.fixture
async def post(author):
    return await create_post(author)
