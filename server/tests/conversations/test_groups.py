import asyncio
from uuid import uuid4

from sqlalchemy import delete, func, select

from offangle.conversations.chats import leave_all_chats
from offangle.conversations.models import Conversation
from offangle.users.models import User
from tests.conversations.support import create_block, create_group, list_bodies, post_group, send_text
from tests.realtime.support import open_socket
from tests.support import get_error


async def add_member(inviter, group_id, invitee):
    return await inviter.client.post(f"/groups/{group_id}/members", json={"user_ids": [invitee.id]})


async def leave_group(member, group_id):
    return await member.client.delete(f"/groups/{group_id}/members/me")


async def test_new_group_is_announced_to_its_members(app, player, friend):
    async with open_socket(app, friend) as socket:
        group_id = await create_group(player, friend)

        assert (await socket.receive("chat_changed"))["conversation_id"] == group_id


async def test_retried_creation_makes_one_group(player, friend):
    group_id = str(uuid4())

    responses = [await post_group(player, friend, id=group_id) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 201]
    assert len((await player.client.get("/chats")).json()["items"]) == 1


async def test_creating_a_group_with_an_existing_id_does_not_join_it(player, teammate, chat_id):
    assert get_error(await post_group(teammate, player, id=chat_id)) == (404, "conversation_not_found")


async def test_unknown_invitee_is_refused(player):
    assert get_error(await post_group(player, user_ids=[str(uuid4())])) == (404, "user_not_found")


async def test_block_refuses_group_invitations_both_ways(context, player, friend, teammate):
    group_id = await create_group(player, teammate)
    await create_block(context, player, friend)

    assert get_error(await post_group(friend, player)) == (403, "contact_blocked")
    assert get_error(await add_member(player, group_id, friend)) == (403, "contact_blocked")


async def test_any_member_can_rename(player, friend, group_id):
    await friend.client.patch(f"/groups/{group_id}", json={"name": " Ночной стак "})

    assert (await player.client.get(f"/chats/{group_id}")).json()["name"] == "Ночной стак"


async def test_non_member_cannot_change_a_group(create_player, group_id):
    outsider = await create_player()

    responses = [
        await outsider.client.patch(f"/groups/{group_id}", json={"name": "Mine"}),
        await add_member(outsider, group_id, outsider),
        await leave_group(outsider, group_id),
    ]

    assert set(map(get_error, responses)) == {(404, "conversation_not_found")}


async def test_direct_chat_takes_no_third_member(player, teammate, chat_id):
    assert get_error(await add_member(player, chat_id, teammate)) == (409, "not_a_group")


async def test_added_member_sees_only_later_messages(context, create_player, player, group_id):
    newcomer = await create_player()
    await send_text(context, player, group_id, "before")

    await add_member(player, group_id, newcomer)
    await send_text(context, player, group_id, "after")

    assert await list_bodies(newcomer, group_id) == ["after"]


async def test_simultaneous_additions_stop_at_ten_members(create_player, player):
    invitees = [await create_player() for _ in range(13)]
    group_id = await create_group(player, *invitees[:8])

    responses = await asyncio.gather(*(add_member(player, group_id, invitee) for invitee in invitees[8:]))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409]


async def test_member_who_left_can_no_longer_read(friend, group_id):
    await leave_group(friend, group_id)

    assert (await friend.client.get(f"/conversations/{group_id}/messages")).status_code == 404


async def test_last_member_to_leave_deletes_the_group(session, player, friend, teammate, group_id):
    await asyncio.gather(*(leave_group(member, group_id) for member in (player, friend, teammate)))

    assert await session.scalar(select(func.count()).select_from(Conversation)) == 0


async def test_deleting_a_user_keeps_only_groups_with_other_members(
    session, player, friend, teammate, chat_id, group_id
):
    await leave_group(friend, await create_group(player, friend))

    contact_ids = await leave_all_chats(session, player.user.id)
    await session.execute(delete(User).where(User.id == player.user.id))

    assert contact_ids == {friend.user.id, teammate.user.id}
    assert [str(conversation_id) for conversation_id in await session.scalars(select(Conversation.id))] == [group_id]
