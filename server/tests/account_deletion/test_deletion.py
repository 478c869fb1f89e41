import asyncio

import pytest

from tests.account_deletion.support import delete_account
from tests.conversations.support import create_group, list_bodies, open_direct_chat, send_text
from tests.notifications.support import list_notifications
from tests.passkeys.support import register_passkey, sign_in
from tests.posts.support import create_comment, create_post, get_post
from tests.realtime.support import open_socket
from tests.rooms.support import create_room, get_room
from tests.support import get_error

NO_PROFILE = {"handle": None, "country": None, "region": None, "playstyle": None}


@pytest.fixture
async def friend(create_player):
    return await create_player()


@pytest.fixture
async def liked_post(player, friend):
    """A post of `friend` that both players have liked and commented on."""
    post = await create_post(friend)
    for reader in (player, friend):
        await reader.client.put(f"/posts/{post['id']}/like")
        await create_comment(reader, post)
    return post


@pytest.mark.parametrize("columns", [{}, {"is_banned": True}, NO_PROFILE], ids=["player", "banned", "no_profile"])
async def test_deletion_ends_the_session(create_player, columns):
    player = await create_player(**columns)

    await delete_account(player)

    assert (await player.client.get("/me")).status_code == 401


async def test_passkey_stops_signing_in(client, player):
    authenticator = await register_passkey(player)

    await delete_account(player)

    assert get_error(await sign_in(client, authenticator)) == (422, "passkey_unknown")


@pytest.mark.parametrize("request_count", [1, 3])
async def test_counters_are_corrected_once(player, friend, liked_post, request_count):
    responses = await asyncio.gather(*(player.client.delete("/me") for _ in range(request_count)))

    assert {response.status_code for response in responses} <= {204, 401}
    post = await get_post(friend, liked_post)
    assert (post["like_count"], post["comment_count"]) == (1, 1)


async def test_other_inboxes_lose_the_users_notifications(player, friend, liked_post):
    await delete_account(player)

    assert await list_notifications(friend) == []


async def test_group_keeps_only_the_other_members_messages(context, player, friend):
    conversation_id = await create_group(player, friend)
    await send_text(context, friend, conversation_id, "Anyone on?")
    await send_text(context, player, conversation_id, "Not tonight")

    await delete_account(player)

    assert await list_bodies(friend, conversation_id) == ["Anyone on?"]


async def test_chat_partner_is_told_to_resync(app, player, friend):
    await open_direct_chat(player, friend)
    async with open_socket(app, friend) as socket:
        await socket.drain("resync")

        await delete_account(player)

        assert len(await socket.drain("resync")) == 1


async def test_owned_room_closes_for_its_members(app, player, friend):
    room_id = await create_room(player, friend, type="text")
    async with open_socket(app, friend) as socket:
        await delete_account(player)

        assert (await socket.receive("room_closed"))["room_id"] == room_id


async def test_joined_room_loses_one_member(player, friend):
    room_id = await create_room(friend, player, type="text")

    await delete_account(player)

    assert (await get_room(friend, room_id))["member_count"] == 1


async def test_sockets_close_with_the_reauthenticate_code(app, player):
    async with open_socket(app, player) as socket:
        await delete_account(player)

        assert (await socket.receive("close"))["code"] == 4000
