import asyncio
from datetime import timedelta

import pytest

from tests.conversations.support import create_block, create_group, open_direct_chat, send_text
from tests.support import get_error, record_statements


async def list_chats(player, **parameters):
    return (await player.client.get("/chats", params=parameters)).raise_for_status().json()["items"]


async def get_unread_count(player):
    return (await player.client.get("/chats/unread-count")).json()["unread_count"]


async def mark_read(player, conversation_id, sequence):
    return await player.client.put(f"/conversations/{conversation_id}/read-mark", json={"sequence": sequence})


async def test_simultaneous_invitations_open_one_direct_chat(player, friend):
    chat_ids = await asyncio.gather(*(open_direct_chat(*pair) for pair in [(player, friend), (friend, player)] * 4))

    assert len(set(chat_ids)) == 1


async def test_direct_chat_with_oneself_is_refused(player):
    response = await player.client.post("/direct-chats", json={"user_id": player.id})

    assert get_error(response) == (422, "cannot_invite_self")


async def test_blocked_user_cannot_open_a_direct_chat(context, player, friend):
    await create_block(context, player, friend)

    assert get_error(await friend.client.post("/direct-chats", json={"user_id": player.id})) == (403, "contact_blocked")


@pytest.mark.usefixtures("chat_id")
async def test_direct_chat_without_messages_is_not_listed(friend):
    assert await list_chats(friend) == []


async def test_silent_group_is_listed_first_for_a_new_member(context, clock, player, friend, teammate, chat_id):
    group_id = await create_group(friend, teammate)
    clock.advance(timedelta(minutes=1))
    await send_text(context, friend, chat_id, "hello")
    clock.advance(timedelta(minutes=1))

    await friend.client.post(f"/groups/{group_id}/members", json={"user_ids": [player.id]})

    assert [chat["id"] for chat in await list_chats(player)] == [group_id, chat_id]
    assert [chat["id"] for chat in await list_chats(friend)] == [chat_id, group_id]


async def test_chats_are_listed_by_last_message(context, clock, player, friend, chat_id, group_id):
    await send_text(context, friend, group_id, "older")
    clock.advance(timedelta(minutes=1))
    await send_text(context, friend, chat_id, "newer")

    first_page = (await player.client.get("/chats", params={"limit": 1})).json()
    chats = first_page["items"] + await list_chats(player, cursor=first_page["next_cursor"])

    assert [chat["last_message"]["body"] for chat in chats] == ["newer", "older"]
    assert [member["handle"] for member in chats[1]["other_members"]] == ["friend", "teammate"]


async def test_kind_filters_the_list(context, player, chat_id, group_id):
    await send_text(context, player, chat_id, "hello")

    assert [chat["id"] for chat in await list_chats(player, kind="group")] == [group_id]


async def test_unread_counts_leave_out_own_messages(context, player, friend, chat_id, group_id):
    for sender, conversation_id in [(friend, chat_id), (player, chat_id), (friend, group_id), (friend, group_id)]:
        await send_text(context, sender, conversation_id, "hello")

    assert {chat["kind"]: chat["unread_count"] for chat in await list_chats(player)} == {"direct": 1, "group": 2}
    assert await get_unread_count(player) == 3


async def test_read_mark_never_moves_backward(context, player, friend, chat_id):
    for _ in range(3):
        await send_text(context, friend, chat_id, "hello")

    await mark_read(player, chat_id, 2)
    await mark_read(player, chat_id, 1)

    assert await get_unread_count(player) == 1


async def test_read_mark_does_not_cover_future_messages(context, player, friend, chat_id):
    await mark_read(player, chat_id, 500)

    await send_text(context, friend, chat_id, "hello")

    assert await get_unread_count(player) == 1


async def test_non_member_cannot_mark_read(teammate, chat_id):
    assert get_error(await mark_read(teammate, chat_id, 1)) == (404, "conversation_not_found")


async def test_block_hides_the_direct_chat_and_group_previews(context, player, friend, chat_id, group_id):
    await send_text(context, friend, chat_id, "hello")
    await send_text(context, friend, group_id, "hello")

    await create_block(context, player, friend)

    assert [(chat["id"], chat["last_message"]) for chat in await list_chats(player)] == [(group_id, None)]
    assert await get_unread_count(player) == 0
    assert (await friend.client.get(f"/chats/{chat_id}")).json()["is_blocked"] is True


async def test_list_costs_a_fixed_number_of_statements(context, player, friend):
    for _ in range(6):
        await send_text(context, friend, await create_group(player, friend), "hello")

    with record_statements(context) as statements:
        await list_chats(player)

    assert len(statements) == 4


async def test_total_unread_count_stops_at_100(context, player, friend, chat_id, group_id):
    for conversation_id in [chat_id, group_id] * 51:
        await send_text(context, friend, conversation_id, "hello")

    assert await get_unread_count(player) == 100
