from sqlalchemy import func, select

from offangle.conversations.models import Conversation
from offangle.rooms import administration
from tests.realtime.support import open_socket
from tests.rooms.support import create_room, get_room, join_room, leave_room, list_member_handles, remove_member
from tests.support import get_error


async def test_leaving_notifies_the_members_and_the_relay(app, owner, member, room_id, relay):
    async with open_socket(app, owner) as socket:
        await leave_room(member, room_id)

        event = await socket.receive("leave")

    assert event == {"type": "leave", "room_id": room_id, "user_id": member.id, "reason": "left"}
    assert relay.calls == [("remove", room_id, member.id)]


async def test_owners_leave_closes_the_room(app, owner, member, room_id, relay):
    async with open_socket(app, member) as socket:
        await leave_room(owner, room_id)

        event = await socket.receive("room_closed")

    assert event == {"type": "room_closed", "room_id": room_id, "reason": "owner_left"}
    assert await list_member_handles(member, room_id) == []
    assert relay.calls == [("close", room_id)]


async def test_leave_by_a_non_member_changes_nothing(player, room_id):
    assert (await leave_room(player, room_id)).status_code == 204
    assert await list_member_handles(player, room_id) == ["member", "owner"]


async def test_removed_member_is_notified_and_disconnected_from_the_relay(app, owner, member, room_id, relay):
    async with open_socket(app, member) as socket:
        await remove_member(owner, room_id, member)

        event = await socket.receive("leave")

    assert event["reason"] == "removed"
    assert relay.calls == [("remove", room_id, member.id)]


async def test_removed_member_cannot_rejoin_even_after_leaving_first(owner, member, room_id):
    await leave_room(member, room_id)
    await remove_member(owner, room_id, member)

    assert get_error(await join_room(member, room_id)) == (403, "room_removed")


async def test_only_the_owner_removes_members(owner, member, room_id):
    assert get_error(await remove_member(member, room_id, owner)) == (403, "room_owner_required")


async def test_owner_cannot_remove_themselves(owner, room_id):
    assert get_error(await remove_member(owner, room_id, owner)) == (422, "target_is_owner")


async def test_moderation_closes_a_room(context, member, room_id):
    await administration.close_room(context, room_id)

    assert (await get_room(member, room_id))["close_reason"] == "moderation"


async def test_ban_ends_memberships_and_closes_owned_rooms(context, owner, member, room_id, relay):
    owned_room_id = await create_room(member, owner, type="text")

    await administration.remove_from_all_rooms(context, member.user.id)

    assert await list_member_handles(owner, room_id) == ["owner"]
    assert (await get_room(owner, owned_room_id))["close_reason"] == "moderation"
    assert relay.calls == [("remove", room_id, member.id)]


async def test_block_removes_the_user_from_the_blockers_rooms_only(context, owner, member, player, room_id):
    other_room_id = await create_room(player, owner, member, type="text")

    await administration.remove_blocked_member(context, blocker_id=owner.user.id, blocked_id=member.user.id)

    assert await list_member_handles(owner, room_id) == ["owner"]
    assert (await get_room(owner, other_room_id))["member_count"] == 3


async def test_account_deletion_deletes_owned_rooms_with_their_conversations(context, session, owner, member):
    room_id = await create_room(owner, member, type="text")

    await administration.delete_user_rooms(context, owner.user.id)

    assert get_error(await member.client.get(f"/rooms/{room_id}")) == (404, "room_not_found")
    assert await session.scalar(select(func.count()).select_from(Conversation)) == 0
