import pytest

from offangle.moderation.__main__ import run_action
from tests.conversations.support import open_direct_chat, request_message
from tests.moderation.support import (
    ban_player,
    create_reports,
    list_cases,
    list_duo_handles,
    resolve_only_case,
    send_resolution,
)
from tests.posts.support import create_post, list_texts, send_post
from tests.realtime.support import open_socket
from tests.rooms.support import create_room, get_room, list_member_handles
from tests.support import get_error


async def test_ban_hides_the_reported_post_and_refuses_the_next(author, player, moderator):
    await create_reports([player], "post", (await create_post(author))["id"])

    await resolve_only_case(moderator, "banned")

    assert await list_texts(player) == []
    assert get_error(await send_post(author)) == (403, "banned")


async def test_ban_removes_the_player_from_duo_search(author, player, moderator):
    await ban_player(moderator, author)

    assert await list_duo_handles(player) == ["moderator"]


async def test_ban_closes_the_players_room(author, player, moderator):
    room_id = await create_room(author, player)

    await ban_player(moderator, author)

    assert (await get_room(player, room_id))["close_reason"] == "moderation"


async def test_ban_removes_the_player_from_a_live_call(services, author, moderator):
    room_id = await create_room(moderator, author)

    await ban_player(moderator, author)

    assert await list_member_handles(moderator, room_id) == ["moderator"]
    assert ("remove", room_id, author.id) in services.voice_relay.calls


async def test_ban_makes_an_open_socket_authenticate_again(app, author, moderator):
    async with open_socket(app, author) as socket:
        await ban_player(moderator, author)

        assert (await socket.receive("close"))["code"] == 4000


async def test_ban_refuses_messages_on_a_new_socket(app, author, player, moderator):
    chat_id = await open_direct_chat(author, player)
    await ban_player(moderator, author)

    async with open_socket(app, author) as socket:
        assert (await request_message(socket, chat_id))["code"] == "banned"


async def test_moderator_cannot_be_banned(create_player, player, moderator):
    await create_reports([player], "user", (await create_player(role="moderator")).id)
    [case] = await list_cases(moderator)

    assert get_error(await send_resolution(moderator, case, "banned")) == (403, "cannot_ban_moderator")


async def test_command_lifts_a_ban(settings, author, moderator):
    await ban_player(moderator, author)

    await run_action(settings, "lift-ban", "@Author")

    assert (await send_post(author)).status_code == 201


async def test_command_grants_the_role_by_email_address(settings, author):
    output = await run_action(settings, "grant-moderator", " Author@Example.com")

    assert output == "handle=author role=moderator is_banned=False"
    assert await list_cases(author) == []


async def test_command_revokes_the_role(settings, moderator):
    await run_action(settings, "revoke-moderator", "moderator")

    assert get_error(await moderator.client.get("/moderation-cases")) == (403, "moderator_required")


async def test_command_names_an_unknown_user(settings, author):
    with pytest.raises(LookupError, match="no user has the handle or email address 'nobody'"):
        await run_action(settings, "lift-ban", "nobody")
