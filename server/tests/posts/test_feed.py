from datetime import timedelta

import pytest

from tests.posts.support import create_block, create_media_key, create_post, get_post, list_all_pages, list_texts
from tests.support import get_error, record_statements


@pytest.fixture
def publish_in_order(clock):
    async def publish_in_order(*authors_and_texts):
        for author, text in authors_and_texts:
            clock.advance(timedelta(seconds=1))
            await create_post(author, text=text)

    return publish_in_order


async def test_feed_pages_run_from_newest_to_oldest(author, player, publish_in_order):
    await publish_in_order((author, "1"), (player, "2"), (author, "3"))

    assert await list_all_pages(player, limit=2) == [["3", "2"], ["1"]]


@pytest.mark.parametrize("feed", ["latest", "following"])
async def test_posts_with_equal_times_each_appear_once(author, player, feed):
    await player.client.put(f"/users/{author.id}/follow")
    for text in "abcde":
        await create_post(author, text=text)

    pages = await list_all_pages(player, feed=feed, limit=2)

    assert sorted(text for page in pages for text in page) == ["a", "b", "c", "d", "e"]


async def test_following_feed_merges_only_followed_authors(create_player, player, publish_in_order):
    first, second, third, fourth, unfollowed_player = [await create_player() for _ in range(5)]
    for followed in (first, second, third, fourth):
        await player.client.put(f"/users/{followed.id}/follow")
    await publish_in_order(
        (first, "1"), (second, "2"), (unfollowed_player, "x"), (third, "3"), (fourth, "4"), (first, "5"), (first, "6")
    )

    assert await list_all_pages(player, feed="following", limit=2) == [["6", "5"], ["4", "3"], ["2", "1"]]


async def test_user_posts_list_one_author(author, player, publish_in_order):
    await publish_in_order((author, "1"), (player, "2"), (author, "3"))

    assert await list_texts(player, f"/users/{author.id}/posts") == ["3", "1"]


async def test_block_hides_posts_from_the_blocker(session, author, player, post):
    await create_block(session, player, author)

    assert await list_texts(player) == []
    assert await list_texts(player, f"/users/{author.id}/posts") == []
    assert get_error(await player.client.get(f"/posts/{post['id']}")) == (404, "post_not_found")


@pytest.mark.parametrize("feed", ["latest", "following"])
async def test_feed_page_takes_two_statements(context, create_player, player, feed):
    for _ in range(3):
        author = await create_player()
        await player.client.put(f"/users/{author.id}/follow")
        await create_post(author, media_keys=[await create_media_key(context, author)])

    with record_statements(context) as statements:
        texts = await list_texts(player, feed=feed)

    assert (len(texts), len(statements)) == (3, 2)


async def test_malformed_cursor_is_refused(player):
    assert get_error(await player.client.get("/posts", params={"cursor": "0"})) == (422, "invalid_cursor")


async def test_author_is_pro_until_the_subscription_ends(create_player, clock, player):
    post = await create_post(await create_player(pro_until=clock.now + timedelta(hours=1)))

    clock.advance(timedelta(hours=1))

    assert (post["author"]["is_pro"], (await get_post(player, post))["author"]["is_pro"]) == (True, False)
