from uuid import uuid4

from sqlalchemy import select

from offangle.conversations.tasks import push_chat_message
from offangle.notifications.models import Notification
from tests.conversations.support import open_direct_chat, request_message
from tests.realtime.support import open_socket


async def list_invitations(session, player):
    query = select(Notification.excerpt).where(Notification.recipient_id == player.user.id)
    return (await session.scalars(query)).all()


async def test_only_the_first_opening_of_a_direct_chat_is_an_invitation(session, player, friend):
    await open_direct_chat(player, friend)
    await open_direct_chat(friend, player)

    assert [await list_invitations(session, member) for member in (player, friend)] == [[], [""]]


async def test_group_invitation_lasts_until_the_member_leaves(session, friend, teammate, group_id):
    await friend.client.delete(f"/groups/{group_id}/members/me")

    assert [await list_invitations(session, member) for member in (friend, teammate)] == [[], ["Five-stack"]]


async def test_retried_message_is_pushed_once(app, services, job_queue, player, chat_id):
    services.push_sender = object()
    client_id = uuid4()

    async with open_socket(app, player) as socket:
        await request_message(socket, chat_id, client_id=client_id)
        await request_message(socket, chat_id, client_id=client_id)

    assert [function for function, _ in job_queue.pending_jobs] == [push_chat_message]
