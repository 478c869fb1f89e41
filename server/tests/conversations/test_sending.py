import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import update

from offangle.conversations import membership
from offangle.core.rate_limits import RateLimit
from offangle.game_accounts.models import GameAccount, TokenStatus
from offangle.users.models import User
from tests.conversations.support import create_block, list_bodies, request_message, send_text
from tests.realtime.support import open_socket
from tests.support import record_statements


async def create_room_conversation(context, members):
    async with context.create_session.begin() as session:
        conversation = await membership.create_room_conversation(session, context.now)
        user_ids = [member.user.id for member in members]
        await membership.add_members(session, conversation_id=conversation.id, user_ids=user_ids, now=context.now)
    return conversation.id


async def test_message_reaches_the_other_member_live(app, player, friend, chat_id):
    async with open_socket(app, friend) as sender, open_socket(app, player) as recipient:
        await request_message(sender, chat_id, "  push B  ")

        message = (await recipient.receive("message"))["message"]

    assert (message["body"], message["sequence"], message["sender"]["handle"]) == ("push B", 1, "friend")


async def test_retry_with_the_same_client_id_stores_one_message(app, context, player, chat_id):
    client_id = uuid4()
    async with open_socket(app, player) as socket:
        first_reply = await request_message(socket, chat_id, client_id=client_id)
        second_reply = await request_message(socket, chat_id, client_id=client_id)

    assert second_reply["result"] == first_reply["result"]
    assert (await send_text(context, player, chat_id, "next")).sequence == 2


async def test_client_id_of_another_conversation_is_refused(app, player, chat_id, group_id):
    client_id = uuid4()
    async with open_socket(app, player) as socket:
        await request_message(socket, chat_id, client_id=client_id)

        assert (await request_message(socket, group_id, client_id=client_id))["code"] == "client_id_taken"


async def test_concurrent_messages_get_consecutive_sequence_numbers(context, player, friend, chat_id):
    messages = await asyncio.gather(*(send_text(context, sender, chat_id, "go") for sender in [player, friend] * 10))

    assert sorted(message.sequence for message in messages) == list(range(1, 21))


@pytest.mark.parametrize("body", ["", "   ", "a" * 1001, "nul\x00"], ids=["empty", "blank", "too long", "NUL"])
async def test_invalid_body_is_refused(app, player, chat_id, body):
    async with open_socket(app, player) as socket:
        assert (await request_message(socket, chat_id, body))["code"] == "invalid_frame"


async def test_length_limit_counts_code_points(app, player, chat_id):
    async with open_socket(app, player) as socket:
        await request_message(socket, chat_id, "🎯" * 1000)

    assert await list_bodies(player, chat_id) == ["🎯" * 1000]


async def test_non_member_cannot_send(app, teammate, chat_id):
    async with open_socket(app, teammate) as socket:
        assert (await request_message(socket, chat_id))["code"] == "conversation_not_found"


async def test_non_member_receives_no_event(app, context, player, teammate, chat_id):
    async with open_socket(app, teammate) as socket:
        await send_text(context, player, chat_id, "private")

        assert await socket.drain("message") == []


async def test_ban_applies_to_an_open_socket(app, session, player, chat_id):
    async with open_socket(app, player) as socket:
        await session.execute(update(User).where(User.id == player.user.id).values(is_banned=True))
        await session.commit()

        assert (await request_message(socket, chat_id))["code"] == "banned"


@pytest.mark.parametrize("is_sender_the_blocker", [True, False])
async def test_block_refuses_direct_messages_both_ways(app, context, player, friend, chat_id, is_sender_the_blocker):
    await create_block(context, player, friend)

    async with open_socket(app, player if is_sender_the_blocker else friend) as socket:
        assert (await request_message(socket, chat_id))["code"] == "contact_blocked"


async def test_group_message_skips_only_the_member_who_blocked_its_sender(
    app, context, player, friend, teammate, group_id
):
    await create_block(context, player, friend)
    async with open_socket(app, player) as blocker, open_socket(app, teammate) as other_member:
        await send_text(context, friend, group_id, "hello")

        assert len(await blocker.drain("message")) == 0
        assert len(await other_member.drain("message")) == 1


async def test_message_over_the_rate_limit_is_refused(app, player, chat_id, monkeypatch):
    monkeypatch.setattr("offangle.conversations.socket.MESSAGE_LIMIT", RateLimit("messages", "2/hour"))
    async with open_socket(app, player) as socket:
        answers = [await request_message(socket, chat_id) for _ in range(3)]

    assert [answer.get("code") for answer in answers] == [None, None, "rate_limited"]


async def test_game_name_message_is_filled_from_the_primary_account(app, context, session, player, chat_id):
    account = GameAccount(
        user_id=player.user.id,
        player_id="player-1",
        game_name="Aim Lab",
        tag="EUW",
        shard="eu",
        linked_at=context.now,
        is_primary=True,
        token_status=TokenStatus.VALID,
        encrypted_access_token="",
        encrypted_refresh_token="",
    )
    session.add(account)
    await session.commit()

    async with open_socket(app, player) as socket:
        reply = await socket.request("game_name_message", conversation_id=chat_id, client_id=uuid4(), body="Other#1")

    assert (reply["result"]["message"]["kind"], reply["result"]["message"]["body"]) == ("game_name", "Aim Lab#EUW")


async def test_game_name_message_needs_a_linked_account(app, player, chat_id):
    async with open_socket(app, player) as socket:
        answer = await socket.request("game_name_message", conversation_id=chat_id, client_id=uuid4())

    assert answer["code"] == "game_name_unavailable"


async def test_muted_member_cannot_send(app, context, session, player):
    conversation_id = await create_room_conversation(context, [player])
    await membership.set_member_muted(session, conversation_id=conversation_id, user_id=player.user.id, is_muted=True)
    await session.commit()

    async with open_socket(app, player) as socket:
        assert (await request_message(socket, conversation_id))["code"] == "muted_by_owner"


async def test_room_message_costs_one_statement(context, create_player):
    members = [await create_player() for _ in range(12)]
    conversation_id = await create_room_conversation(context, members)

    with record_statements(context) as statements:
        await send_text(context, members[0], conversation_id, "hello")

    assert len(statements) == 1


async def test_room_message_stays_out_of_the_chat_list_and_its_badge(context, player, friend):
    conversation_id = await create_room_conversation(context, [player, friend])

    await send_text(context, friend, conversation_id, "hello")

    assert await list_bodies(player, conversation_id) == ["hello"]
    assert (await player.client.get("/chats")).json()["items"] == []
    assert (await player.client.get("/chats/unread-count")).json() == {"unread_count": 0}
