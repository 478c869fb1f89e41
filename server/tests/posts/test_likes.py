import asyncio

from tests.posts.support import get_post
from tests.support import get_error


async def test_like_is_shown_only_to_the_user_who_liked(author, player, post):
    await player.client.put(f"/posts/{post['id']}/like")

    assert (await get_post(player, post))["is_liked"] is True
    assert (await get_post(author, post))["is_liked"] is False


async def test_concurrent_and_repeated_likes_keep_the_count_exact(create_player, author, post):
    players = [await create_player() for _ in range(12)]

    await asyncio.gather(*(player.client.put(f"/posts/{post['id']}/like") for player in players * 3))

    assert (await get_post(author, post))["like_count"] == 12


async def test_concurrent_unlikes_subtract_once(author, player, post):
    path = f"/posts/{post['id']}/like"
    await author.client.put(path)
    await player.client.put(path)

    responses = await asyncio.gather(*(player.client.delete(path) for _ in range(5)))

    assert [response.json() for response in responses] == [{"is_liked": False, "like_count": 1}] * 5


async def test_like_of_a_deleted_post_is_not_found(author, player, post):
    await author.client.delete(f"/posts/{post['id']}")

    assert get_error(await player.client.put(f"/posts/{post['id']}/like")) == (404, "post_not_found")
