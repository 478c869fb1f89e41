from uuid import UUID

import pytest
from sqlalchemy import delete

from offangle.posts import administration
from offangle.posts.models import HiddenReason
from offangle.users.models import User
from tests.media.support import upload_media
from tests.posts.support import create_comment, create_post, get_post, list_texts, send_comment
from tests.support import get_error


@pytest.fixture
async def media(author):
    return await upload_media(author)


@pytest.fixture
async def hidden_post(session, author, media):
    post = await create_post(author, media_keys=[media["key"]])
    await administration.hide_post(session, UUID(post["id"]), HiddenReason.UNDER_REVIEW)
    await session.commit()
    return post


async def hide_comment(session, comment):
    await administration.hide_comment(session, UUID(comment["id"]), HiddenReason.REMOVED_BY_MODERATOR)
    await session.commit()


async def test_hidden_post_is_absent_for_other_users(author, player, hidden_post):
    await player.client.put(f"/users/{author.id}/follow")

    assert await list_texts(player) == []
    assert await list_texts(player, feed="following") == []
    assert await list_texts(player, f"/users/{author.id}/posts") == []
    assert get_error(await player.client.get(f"/posts/{hidden_post['id']}/comments")) == (404, "post_not_found")


async def test_author_sees_a_hidden_post_with_its_reason_and_no_media(author, hidden_post):
    post = await get_post(author, hidden_post)

    assert (post["hidden_reason"], post["media"]) == ("under_review", [])


async def test_media_of_a_hidden_post_is_not_found(client, hidden_post, media):
    assert (await client.get(media["url"])).status_code == 404


async def test_hidden_post_accepts_no_comments(author, hidden_post):
    assert get_error(await send_comment(author, hidden_post)) == (403, "post_hidden")


async def test_restored_post_returns_with_its_media(session, client, player, hidden_post, media):
    await administration.restore_post(session, UUID(hidden_post["id"]))
    await session.commit()

    assert (await get_post(player, hidden_post))["media"] == [media]
    assert (await client.get(media["url"])).status_code == 200


async def test_hidden_comment_is_listed_only_for_its_author(session, author, player, post):
    await hide_comment(session, await create_comment(player, post))

    assert await list_texts(author, f"/posts/{post['id']}/comments") == []
    assert await list_texts(player, f"/posts/{post['id']}/comments") == ["Well played"]


async def test_comment_hidden_twice_and_deleted_leaves_the_count_once(session, player, post):
    await create_comment(player, post)
    comment = await create_comment(player, post)

    await hide_comment(session, comment)
    await hide_comment(session, comment)
    await player.client.delete(f"/comments/{comment['id']}")

    assert (await get_post(player, post))["comment_count"] == 1


async def test_comment_restored_twice_is_counted_once(session, player, post):
    comment = await create_comment(player, post)
    await hide_comment(session, comment)

    await administration.restore_comment(session, UUID(comment["id"]))
    await administration.restore_comment(session, UUID(comment["id"]))
    await session.commit()

    assert (await get_post(player, post))["comment_count"] == 1


async def test_counters_exclude_a_deleted_user(session, author, player, post):
    for user in (author, player):
        await user.client.put(f"/posts/{post['id']}/like")
        await create_comment(user, post)
    await create_comment(player, post)
    await hide_comment(session, await create_comment(player, post))

    await administration.subtract_user_from_counters(session, player.user.id)
    await session.execute(delete(User).where(User.id == player.user.id))
    await session.commit()

    post = await get_post(author, post)
    assert (post["like_count"], post["comment_count"]) == (1, 1)
