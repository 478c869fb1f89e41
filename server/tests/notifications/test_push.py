import asyncio

import pytest
from sqlalchemy import select

from offangle.notifications.models import DeviceToken
from tests.conversations.support import create_group, open_direct_chat, send_text
from tests.notifications.support import list_notifications, save_preference
from tests.support import get_error


async def register_device(player, token):
    return await player.client.put("/me/device-token", json={"token": token})


@pytest.fixture
def push_follow(notify, job_queue, context):
    async def push_follow(recipient):
        await notify(recipient)
        await job_queue.run_pending_jobs(context)

    return push_follow


@pytest.fixture
async def chat_id(player, actor, job_queue):
    chat_id = await open_direct_chat(actor, player)
    # Discards the invitation's push.
    job_queue.pending_jobs.clear()
    return chat_id


@pytest.fixture
def push_message(context, job_queue, actor, chat_id):
    async def push_message(text):
        await send_text(context, actor, chat_id, text)
        await job_queue.run_pending_jobs(context)

    return push_message


async def test_notification_is_pushed_with_its_target(player, actor, push_follow, push_sender):
    await register_device(player, "phone")

    await push_follow(player)

    [(token, message)] = push_sender.deliveries
    assert (token, message.title) == ("phone", "nova followed you")
    assert message.url == f"offangle://players/{actor.id}"


async def test_notification_read_before_the_job_is_not_pushed(player, notify, job_queue, context, push_sender):
    await register_device(player, "phone")
    await notify(player)
    [notification] = await list_notifications(player)
    await player.client.put("/notifications/read-mark", json={"notification_id": notification["id"]})

    await job_queue.run_pending_jobs(context)

    assert push_sender.tokens == []


async def test_signing_out_deletes_the_device_token(player, session):
    await register_device(player, "phone")

    (await player.client.delete("/sessions/current")).raise_for_status()

    assert (await session.scalars(select(DeviceToken))).all() == []


async def test_token_moves_to_the_user_who_registers_it(player, create_player, push_follow, push_sender):
    next_owner = await create_player()
    await register_device(player, "phone")
    await register_device(next_owner, "phone")

    await push_follow(player)
    assert push_sender.tokens == []

    await push_follow(next_owner)
    assert push_sender.tokens == ["phone"]


async def test_concurrent_registrations_leave_one_token_per_session(player, session):
    responses = await asyncio.gather(*(register_device(player, f"token{index}") for index in range(5)))

    assert {response.status_code for response in responses} == {204}
    assert len((await session.scalars(select(DeviceToken))).all()) == 1


async def test_unregistered_token_is_deleted(player, push_follow, push_sender, session):
    await register_device(player, "phone")
    push_sender.unregistered_tokens.add("phone")

    await push_follow(player)

    assert (await session.scalars(select(DeviceToken))).all() == []


@pytest.mark.parametrize("token", ["", "a\x00b", "x" * 1025])
async def test_malformed_token_is_refused(player, token):
    assert get_error(await register_device(player, token)) == (422, "invalid_request")


async def test_chat_message_is_pushed_to_everyone_but_its_sender(player, actor, chat_id, push_message, push_sender):
    await register_device(player, "recipient_phone")
    await register_device(actor, "sender_phone")

    await push_message("{handle} queue?")

    [(token, message)] = push_sender.deliveries
    assert (token, message.title, message.body) == ("recipient_phone", "nova", "{handle} queue?")
    assert message.url == f"offangle://chats/{chat_id}"


async def test_group_message_push_names_the_group(context, player, actor, job_queue, push_sender):
    group_id = await create_group(player, actor)
    await register_device(player, "phone")
    await send_text(context, actor, group_id, "queue?")

    await job_queue.run_pending_jobs(context)

    assert [message.title for _, message in push_sender.deliveries] == ["nova in Five-stack"]


async def test_message_read_before_the_job_is_not_pushed(context, player, actor, chat_id, job_queue, push_sender):
    await register_device(player, "phone")
    await send_text(context, actor, chat_id, "queue?")
    await player.client.put(f"/conversations/{chat_id}/read-mark", json={"sequence": 1})

    await job_queue.run_pending_jobs(context)

    assert push_sender.tokens == []


async def test_message_is_not_pushed_to_a_member_who_left(context, player, actor, job_queue, push_sender):
    group_id = await create_group(player, actor)
    await register_device(player, "phone")
    await send_text(context, actor, group_id, "queue?")
    await player.client.delete(f"/groups/{group_id}/members/me")

    await job_queue.run_pending_jobs(context)

    assert push_sender.tokens == []


async def test_chat_message_is_not_pushed_when_disabled(player, push_message, push_sender):
    await register_device(player, "phone")
    await save_preference(player, "message", is_enabled=False)

    await push_message("queue?")

    assert push_sender.tokens == []


async def test_no_job_is_queued_without_a_push_sender(player, notify, services, job_queue):
    services.push_sender = None

    await notify(player)

    assert job_queue.pending_jobs == []
