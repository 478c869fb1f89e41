import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.posts.support import create_block, create_comment, get_post, list_all_pages, list_texts, send_comment
from tests.support import get_error, record_statements


async def test_comment_pages_run_from_newest_to_oldest(clock, player, post):
    for text in "123":
        clock.advance(timedelta(seconds=1))
        await create_comment(player, post, text=text)

    assert await list_all_pages(player, f"/posts/{post['id']}/comments", limit=2) == [["3", "2"], ["1"]]


async def test_retried_comment_appears_once(player, post):
    client_id = str(uuid4())

    await asyncio.gather(*(create_comment(player, post, client_id=client_id) for _ in range(5)))

    assert await list_texts(player, f"/posts/{post['id']}/comments") == ["Well played"]
    assert (await get_post(player, post))["comment_count"] == 1


@pytest.mark.parametrize("text", ["  ", "a" * 501], ids=["blank", "too long"])
async def test_invalid_comment_is_refused(player, post, text):
    assert get_error(await send_comment(player, post, text=text)) == (422, "invalid_request")


async def test_concurrent_deletes_of_a_comment_subtract_once(player, post):
    await create_comment(player, post)
    comment = await create_comment(player, post)

    await asyncio.gather(*(player.client.delete(f"/comments/{comment['id']}") for _ in range(4)))

    assert (await get_post(player, post))["comment_count"] == 1


async def test_only_the_author_deletes_a_comment(author, player, post):
    comment = await create_comment(player, post)

    assert get_error(await author.client.delete(f"/comments/{comment['id']}")) == (403, "not_author")


async def test_block_hides_comments_from_the_blocker(session, author, player, post):
    await create_comment(player, post)

    await create_block(session, author, player)

    assert await list_texts(author, f"/posts/{post['id']}/comments") == []


async def test_comment_page_takes_three_statements(context, create_player, player, post):
    for _ in range(4):
        await create_comment(await create_player(), post)

    with record_statements(context) as statements:
        texts = await list_texts(player, f"/posts/{post['id']}/comments")

    assert (len(texts), len(statements)) == (4, 3)
