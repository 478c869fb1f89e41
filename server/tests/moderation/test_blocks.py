"""The block routes, and one test for each path that a block must reach."""

import asyncio
from datetime import timedelta
from uuid import uuid4

from tests.conversations.support import (
    create_group,
    list_bodies,
    open_direct_chat,
    post_group,
    request_message,
    send_text,
)
from tests.moderation.support import block_player, list_duo_handles
from tests.posts.support import create_comment, create_post, list_all_pages, list_texts, send_comment
from tests.realtime.support import open_socket
from tests.rooms.support import create_room, join_room, list_room_names
from tests.support import get_error


async def get_follow_counts(player):
    profile = (await player.client.get(f"/users/{player.id}/profile")).json()
    return profile["follower_count"], profile["following_count"]


async def test_blocks_are_paged_from_the_newest(clock, create_player, player):
    for handle in ["first", "second", "third"]:
        clock.advance(timedelta(seconds=1))
        await block_player(player, await create_player(handle=handle))

    pages = await list_all_pages(player, "/me/blocks", "user", limit=2)

    assert [[user["handle"] for user in page] for page in pages] == [["third", "second"], ["first"]]


async def test_blocked_user_can_neither_list_nor_remove_the_block(player, author):
    await block_player(player, author)

    await author.client.delete(f"/users/{player.id}/block")

    assert (await author.client.get("/me/blocks")).json()["items"] == []
    assert len((await player.client.get("/me/blocks")).json()["items"]) == 1


async def test_caller_cannot_be_blocked(player):
    assert get_error(await player.client.put(f"/users/{player.id}/block")) == (422, "cannot_block_self")


async def test_unknown_user_cannot_be_blocked(player):
    assert get_error(await player.client.put(f"/users/{uuid4()}/block")) == (404, "user_not_found")


async def test_block_removes_follows_both_ways(player, author):
    (await player.client.put(f"/users/{author.id}/follow")).raise_for_status()
    (await author.client.put(f"/users/{player.id}/follow")).raise_for_status()

    await block_player(player, author)

    assert await get_follow_counts(player) == (0, 0)


async def test_concurrent_follow_does_not_outlive_the_block(player, author):
    await asyncio.gather(author.client.put(f"/users/{player.id}/follow"), block_player(player, author))

    assert await get_follow_counts(player) == (0, 0)


async def test_block_hides_posts_in_the_feed_on_the_profile_and_by_link(player, author):
    post = await create_post(author)

    await block_player(player, author)

    assert await list_texts(player) == []
    assert await list_texts(player, f"/users/{author.id}/posts") == []
    assert get_error(await player.client.get(f"/posts/{post['id']}")) == (404, "post_not_found")


async def test_unblock_shows_posts_again(player, author):
    await create_post(author)
    await block_player(player, author)

    await player.client.delete(f"/users/{author.id}/block")

    assert await list_texts(player) == ["Nice round"]


async def test_block_hides_comments(player, author):
    post = await create_post(player)
    await create_comment(author, post)

    await block_player(player, author)

    assert await list_texts(player, f"/posts/{post['id']}/comments") == []


async def test_block_hides_earlier_and_later_notifications(player, author):
    post = await create_post(player)
    await create_comment(author, post)

    await block_player(player, author)
    await send_comment(author, post)

    assert (await player.client.get("/notifications")).json()["items"] == []


async def test_block_hides_both_players_in_duo_search(player, author):
    await block_player(player, author)

    assert (await list_duo_handles(player), await list_duo_handles(author)) == ([], [])


async def test_block_refuses_a_direct_message_on_an_open_socket(app, player, author):
    chat_id = await open_direct_chat(author, player)

    async with open_socket(app, author) as socket:
        await block_player(player, author)

        assert (await request_message(socket, chat_id))["code"] == "contact_blocked"


async def test_block_hides_group_messages_in_history_and_on_an_open_socket(app, context, player, author, moderator):
    group_id = await create_group(moderator, player, author)
    await send_text(context, author, group_id, "earlier")

    async with open_socket(app, player) as socket:
        await block_player(player, author)
        await send_text(context, author, group_id, "later")

        assert await socket.drain("message") == []
    assert await list_bodies(player, group_id) == []


async def test_block_refuses_a_group_invitation(player, author, moderator):
    await block_player(player, author)

    assert get_error(await post_group(author, player, moderator)) == (403, "contact_blocked")


async def test_block_removes_the_user_from_the_blockers_live_call(services, player, author):
    room_id = await create_room(player, author)

    await block_player(player, author)

    assert ("remove", room_id, author.id) in services.voice_relay.calls


async def test_block_bars_the_blockers_room(player, author):
    room_id = await create_room(player)

    await block_player(player, author)

    assert await list_room_names(author) == []
    assert get_error(await join_room(author, room_id)) == (403, "room_blocked")
