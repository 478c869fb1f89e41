from uuid import uuid4

import pytest

from offangle.conversations.messages import get_visible_message, hide_message, publish_message_hidden
from offangle.core.errors import NotFoundError
from tests.conversations.support import create_block, list_bodies, send_text
from tests.realtime.support import open_socket
from tests.support import get_error


async def test_history_is_paged_newest_first(context, player, chat_id):
    for body in ("1", "2", "3"):
        await send_text(context, player, chat_id, body)

    first_page = (await player.client.get(f"/conversations/{chat_id}/messages", params={"limit": 2})).json()

    assert [message["body"] for message in first_page["items"]] == ["3", "2"]
    assert await list_bodies(player, chat_id, cursor=first_page["next_cursor"]) == ["1"]


async def test_after_sequence_returns_only_missed_messages(context, player, chat_id):
    for body in ("1", "2", "3"):
        await send_text(context, player, chat_id, body)

    assert await list_bodies(player, chat_id, after_sequence=1) == ["3", "2"]


async def test_non_member_gets_the_same_error_as_for_a_missing_conversation(teammate, chat_id):
    for conversation_id in (chat_id, uuid4()):
        response = await teammate.client.get(f"/conversations/{conversation_id}/messages")

        assert get_error(response) == (404, "conversation_not_found")


async def test_blocked_sender_is_hidden_but_counted_in_last_sequence(context, player, friend, teammate, group_id):
    await send_text(context, teammate, group_id, "visible")
    await send_text(context, friend, group_id, "blocked")
    await create_block(context, player, friend)

    page = (await player.client.get(f"/conversations/{group_id}/messages")).json()

    assert ([message["body"] for message in page["items"]], page["last_sequence"]) == (["visible"], 2)


async def test_hidden_message_leaves_history_and_open_screens(app, context, session, player, friend, chat_id):
    message = await send_text(context, friend, chat_id, "insult")
    async with open_socket(app, player) as socket:
        await hide_message(session, message.id)
        await session.commit()
        await publish_message_hidden(session, context, message.id)

        assert (await socket.receive("message_hidden"))["message_id"] == str(message.id)
    assert await list_bodies(player, chat_id) == []


async def test_message_is_not_visible_to_a_non_member(context, session, player, teammate, chat_id):
    message = await send_text(context, player, chat_id, "private")

    with pytest.raises(NotFoundError):
        await get_visible_message(session, message_id=message.id, member_id=teammate.user.id)
