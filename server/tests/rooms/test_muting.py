from offangle.voice.interface import VoiceRelayError
from tests.realtime.support import open_socket
from tests.rooms.support import join_room, leave_room, mute_member
from tests.support import get_error


async def set_own_mute(app, player, room_id, is_self_muted=False, is_listen_only=False):
    async with open_socket(app, player) as socket:
        return await socket.request("mute", room_id=room_id, is_self_muted=is_self_muted, is_listen_only=is_listen_only)


async def test_self_mute_reaches_the_members_and_the_relay(app, owner, member, room_id, relay):
    async with open_socket(app, owner) as socket:
        await set_own_mute(app, member, room_id, is_self_muted=True)

        event = await socket.receive("mute")

    assert event["state"] == {"is_self_muted": True, "is_muted_by_owner": False, "is_listen_only": False}
    assert relay.calls == [("mute", room_id, member.id)]


async def test_listen_only_member_is_muted_on_the_relay(app, member, room_id, relay):
    await set_own_mute(app, member, room_id, is_listen_only=True)

    assert relay.calls == [("mute", room_id, member.id)]


async def test_member_cannot_undo_the_owners_mute(app, owner, member, room_id, relay):
    await mute_member(owner, room_id, member)

    await set_own_mute(app, member, room_id, is_self_muted=False)

    assert relay.calls[-1] == ("mute", room_id, member.id)


async def test_owners_mute_survives_rejoining(owner, member, room_id):
    await mute_member(owner, room_id, member)
    await leave_room(member, room_id)

    members = (await join_room(member, room_id)).json()["members"]

    assert {item["user"]["handle"]: item["is_muted_by_owner"] for item in members} == {"owner": False, "member": True}


async def test_owner_lifts_their_mute(owner, member, room_id, relay):
    await mute_member(owner, room_id, member)

    await mute_member(owner, room_id, member, is_muted=False)

    assert relay.calls[-1] == ("unmute", room_id, member.id)


async def test_owner_cannot_undo_a_self_mute(app, owner, member, room_id, relay):
    await set_own_mute(app, member, room_id, is_self_muted=True)

    await mute_member(owner, room_id, member, is_muted=False)

    assert relay.calls[-1] == ("mute", room_id, member.id)


async def test_only_the_owner_mutes_others(owner, member, room_id):
    assert get_error(await mute_member(member, room_id, owner)) == (403, "room_owner_required")


async def test_non_member_cannot_send_a_mute_state(app, player, room_id):
    assert (await set_own_mute(app, player, room_id))["code"] == "room_member_not_found"


async def test_mute_succeeds_while_the_relay_is_unreachable(owner, member, room_id, relay):
    async def raise_relay_error(*_, **__):
        raise VoiceRelayError

    relay.set_muted = raise_relay_error

    assert (await mute_member(owner, room_id, member)).status_code == 204
