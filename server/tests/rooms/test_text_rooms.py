from uuid import uuid4

import pytest

from tests.realtime.support import open_socket
from tests.rooms.support import create_room, get_room, join_room, leave_room, mute_member, remove_member
from tests.support import get_error, record_statements


@pytest.fixture
async def room(owner, member):
    return await get_room(owner, await create_room(owner, member, type="text", capacity=50))


async def request_message(socket, room):
    return await socket.request("message", conversation_id=room["conversation_id"], client_id=uuid4(), body="Rotate B")


async def send_message(app, sender, room):
    async with open_socket(app, sender) as socket:
        return await request_message(socket, room)


async def test_message_reaches_the_other_members(app, owner, member, room):
    async with open_socket(app, owner) as socket:
        await send_message(app, member, room)

        assert (await socket.receive("message"))["message"]["body"] == "Rotate B"


async def test_removed_member_can_neither_write_nor_read(app, owner, member, room):
    await remove_member(owner, room["id"], member)

    history = await member.client.get(f"/conversations/{room['conversation_id']}/messages")

    assert get_error(history) == (404, "conversation_not_found")
    assert (await send_message(app, member, room))["code"] == "conversation_not_found"


async def test_closed_room_takes_no_messages(app, owner, member, room):
    await leave_room(owner, room["id"])

    assert (await send_message(app, member, room))["code"] == "conversation_not_found"


async def test_muted_member_cannot_write_even_after_rejoining(app, owner, member, room):
    await mute_member(owner, room["id"], member)
    first_result = await send_message(app, member, room)
    await leave_room(member, room["id"])
    await join_room(member, room["id"])

    second_result = await send_message(app, member, room)

    assert (first_result["code"], second_result["code"]) == ("muted_by_owner", "muted_by_owner")


async def test_member_writes_again_after_the_mute_is_lifted(app, owner, member, room):
    await mute_member(owner, room["id"], member)
    await mute_member(owner, room["id"], member, is_muted=False)

    assert (await send_message(app, member, room))["type"] == "reply"


@pytest.mark.parametrize("added_member_count", [0, 20])
async def test_message_takes_one_statement_at_any_member_count(
    app, context, owner, room, create_player, added_member_count
):
    for _ in range(added_member_count):
        await join_room(await create_player(), room["id"])
    async with open_socket(app, owner) as socket:
        await socket.request("heartbeat")

        with record_statements(context) as statements:
            await request_message(socket, room)

    assert len(statements) == 1
