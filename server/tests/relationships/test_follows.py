import asyncio

from offangle.relationships import service
from tests.posts.support import create_block
from tests.support import get_error


async def get_follower_count(player):
    return (await player.client.get(f"/users/{player.id}/profile")).json()["follower_count"]


async def test_concurrent_mutual_follows_count_once_each(create_player, player):
    other = await create_player()

    await asyncio.gather(
        *(first.client.put(f"/users/{second.id}/follow") for first, second in [(player, other), (other, player)] * 3)
    )

    assert (await get_follower_count(player), await get_follower_count(other)) == (1, 1)


async def test_unfollow_removes_the_follower(create_player, player):
    other = await create_player()
    await player.client.put(f"/users/{other.id}/follow")

    await player.client.delete(f"/users/{other.id}/follow")

    assert await get_follower_count(other) == 0


async def test_user_cannot_follow_themselves(player):
    assert get_error(await player.client.put(f"/users/{player.id}/follow")) == (422, "cannot_follow_self")


async def test_block_refuses_follows_both_ways(session, create_player, player):
    blocked = await create_player()
    await create_block(session, player, blocked)

    assert get_error(await player.client.put(f"/users/{blocked.id}/follow")) == (403, "follow_blocked")
    assert get_error(await blocked.client.put(f"/users/{player.id}/follow")) == (403, "follow_blocked")


async def test_follow_past_the_limit_is_refused(monkeypatch, create_player, player):
    monkeypatch.setattr(service, "MAX_FOLLOWING_COUNT", 1)
    first, second = await create_player(), await create_player()
    await player.client.put(f"/users/{first.id}/follow")

    assert get_error(await player.client.put(f"/users/{second.id}/follow")) == (409, "follow_limit_reached")
