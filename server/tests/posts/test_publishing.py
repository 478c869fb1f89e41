import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import update

from offangle.media.models import Media
from offangle.users.models import User
from tests.posts.support import create_media_key, create_post, get_post, list_texts, send_post
from tests.support import get_error

LFG = {"looking_for": "duo", "agents": ["Sova"], "mode": "competitive"}


async def test_published_post_appears_in_the_feed_with_its_author(author, player):
    await create_post(author, text="  Hold the off-angle <b>once</b>.  ")

    [post] = (await player.client.get("/posts")).json()["items"]

    assert (post["author"]["handle"], post["text"]) == ("kitsu_peek", "Hold the off-angle <b>once</b>.")


async def test_retried_post_with_media_appears_once(context, author):
    fields = {"client_id": str(uuid4()), "media_keys": [await create_media_key(context, author)]}

    posts = await asyncio.gather(*(create_post(author, **fields) for _ in range(5)))

    assert len({post["id"] for post in posts}) == 1
    assert await list_texts(author) == ["Nice round"]


async def test_two_authors_can_use_the_same_client_id(author, player):
    client_id = str(uuid4())
    await create_post(author, client_id=client_id, text="First")

    post = await create_post(player, client_id=client_id, text="Second")

    assert post["text"] == "Second"


async def test_lfg_card_takes_rank_and_country_from_the_profile(create_player):
    author = await create_player(rank_tier=13, country="DE")

    post = await create_post(author, text="", lfg={**LFG, "rank_tier": 27, "country": "US"})

    assert post["lfg"] == {**LFG, "rank_tier": 13, "country": "DE"}


async def test_lfg_card_keeps_its_rank_after_the_author_ranks_up(create_player, session):
    author = await create_player(rank_tier=13)
    post = await create_post(author, lfg=LFG)

    await session.execute(update(User).values(rank_tier=15))
    await session.commit()

    post = await get_post(author, post)
    assert (post["lfg"]["rank_tier"], post["author"]["rank_tier"]) == (13, 15)


async def test_length_limit_counts_code_points(author):
    post = await create_post(author, text="🎯" * 2000)

    assert len(post["text"]) == 2000


@pytest.mark.parametrize(
    "fields",
    [{"text": " \n"}, {"text": "a" * 2001}, {"text": "a\x00"}, {"lfg": {**LFG, "agents": ["Nobody"]}}],
    ids=["blank", "too long", "NUL", "unknown agent"],
)
async def test_invalid_post_is_refused(author, fields):
    assert get_error(await send_post(author, **fields)) == (422, "invalid_request")


async def test_post_cannot_use_the_upload_of_another_user(context, author, player):
    response = await send_post(player, media_keys=[await create_media_key(context, author)])

    assert get_error(response) == (422, "media_unavailable")
    assert await list_texts(player) == []


async def test_banned_user_cannot_post(create_player):
    assert get_error(await send_post(await create_player(is_banned=True))) == (403, "banned")


async def test_eleventh_post_in_a_minute_is_rate_limited(author):
    for _ in range(10):
        await create_post(author)

    assert get_error(await send_post(author)) == (429, "rate_limited")


async def test_deleting_a_post_releases_its_media(context, session, author):
    key = await create_media_key(context, author)
    post = await create_post(author, media_keys=[key])

    await author.client.delete(f"/posts/{post['id']}")

    assert get_error(await author.client.get(f"/posts/{post['id']}")) == (404, "post_not_found")
    assert (await session.get(Media, key)).state == "released"


async def test_only_the_author_deletes_a_post(post, player):
    assert get_error(await player.client.delete(f"/posts/{post['id']}")) == (403, "not_author")
