from functools import partial
from uuid import UUID, uuid4

import pytest

from offangle.voice.interface import AudioActivity
from offangle.voice.janus import load_voice_relay
from offangle.voice.tasks import close_orphaned_relay_rooms
from tests.realtime.support import open_socket
from tests.rooms.support import create_room, join_room, leave_room, mute_member, remove_member
from tests.voice.support import SDP_OFFER, send_offer


async def test_member_receives_the_relays_answer_and_is_unmuted(socket, relay, room_id, member):
    reply = await send_offer(socket, room_id)

    assert reply["result"] == {"type": "audio_answer", "sdp": "v=0 answer"}
    assert relay.get_participant(room_id, member).is_muted is False


async def test_offer_of_a_non_member_is_refused(socket, owner):
    reply = await send_offer(socket, await create_room(owner))

    assert reply["code"] == "voice_membership_required"


async def test_offer_for_a_text_room_is_refused(socket, owner, member):
    reply = await send_offer(socket, await create_room(owner, member, type="text"))

    assert reply["code"] == "voice_membership_required"


@pytest.mark.parametrize(
    "sdp",
    ["", SDP_OFFER + "a=x\r\n" * 2000, SDP_OFFER + "m=video 9 UDP/TLS/RTP/SAVPF 96\r\n", SDP_OFFER + "\x00"],
    ids=["empty", "too_long", "video", "nul"],
)
async def test_invalid_offer_is_refused(socket, room_id, sdp):
    assert (await send_offer(socket, room_id, sdp))["code"] == "invalid_frame"


async def test_candidates_do_not_reach_the_relay(socket, relay, room_id, member):
    await send_offer(socket, room_id, SDP_OFFER + "a=candidate:1 1 udp 1 127.0.0.1 9 typ host\r\n")

    assert relay.get_participant(room_id, member).sdp_offer == SDP_OFFER


async def test_31st_offer_in_a_minute_is_refused(socket, room_id):
    replies = [await send_offer(socket, room_id) for _ in range(31)]

    assert [reply.get("code") for reply in replies[-2:]] == [None, "rate_limited"]


async def test_audio_is_unavailable_without_a_relay(socket, services, room_id):
    services.voice_relay = None

    assert (await send_offer(socket, room_id))["code"] == "audio_unavailable"


async def test_audio_is_unavailable_while_the_relay_is_unreachable(socket, relay, room_id):
    relay.is_reachable = False

    assert (await send_offer(socket, room_id))["code"] == "audio_unavailable"


async def test_owners_mute_survives_rejoining_unmuting_and_a_new_offer(socket, relay, room_id, owner, member):
    await mute_member(owner, room_id, member)
    await leave_room(member, room_id)
    await join_room(member, room_id)

    await send_offer(socket, room_id)
    await socket.request("mute", room_id=room_id, is_self_muted=False, is_listen_only=False)

    assert relay.get_participant(room_id, member).is_muted is True


async def test_removed_member_cannot_offer_again(socket, relay, room_id, owner, member):
    await send_offer(socket, room_id)
    await remove_member(owner, room_id, member)

    reply = await send_offer(socket, room_id)

    assert reply["code"] == "voice_membership_required"
    assert relay.participants == {}


async def test_mute_during_an_offer_applies(socket, relay, room_id, owner, member):
    relay.before_join = partial(mute_member, owner, room_id, member)

    await send_offer(socket, room_id)

    assert relay.get_participant(room_id, member).is_muted is True


async def test_removal_during_an_offer_applies(socket, relay, room_id, owner, member):
    relay.before_join = partial(remove_member, owner, room_id, member)

    await send_offer(socket, room_id)

    assert relay.participants == {}


async def test_heartbeat_repeats_a_mute_that_the_relay_missed(socket, relay, room_id, owner, member):
    await send_offer(socket, room_id)
    relay.is_reachable = False
    await mute_member(owner, room_id, member)
    relay.is_reachable = True

    await socket.request("heartbeat")

    assert relay.get_participant(room_id, member).is_muted is True


async def test_removed_member_receives_a_hangup(socket, room_id, owner, member):
    await send_offer(socket, room_id)

    await remove_member(owner, room_id, member)

    assert await socket.receive("audio_hangup") == {"type": "audio_hangup", "room_id": room_id, "is_replaced": False}


async def test_second_device_replaces_the_first(app, socket, room_id, member):
    await send_offer(socket, room_id)

    async with open_socket(app, member) as second_socket:
        await send_offer(second_socket, room_id)

        assert (await socket.receive("audio_hangup"))["is_replaced"] is True


async def test_second_offer_on_one_socket_sends_no_hangup(socket, room_id):
    await send_offer(socket, room_id)
    await send_offer(socket, room_id)

    assert await socket.drain("audio_hangup") == []


async def test_audio_activity_is_forwarded(socket, relay, room_id, owner, member):
    await send_offer(socket, room_id)

    relay.get_participant(room_id, member).activity_updates.put_nowait(AudioActivity({owner.user.id}, {owner.user.id}))

    assert await socket.receive("audio_activity") == {
        "type": "audio_activity",
        "room_id": room_id,
        "connected_ids": [owner.id],
        "speaker_ids": [owner.id],
    }


async def test_closing_the_socket_disconnects_the_participant(app, relay, room_id, member):
    async with open_socket(app, member) as socket:
        assert (await send_offer(socket, room_id))["type"] == "reply"

    assert relay.participants == {}


async def test_job_closes_relay_rooms_without_an_open_room(context, relay, room_id):
    relay.room_ids = {UUID(room_id), uuid4()}

    await close_orphaned_relay_rooms(context)

    assert relay.room_ids == {UUID(room_id)}


def test_janus_url_without_a_secret_is_refused(monkeypatch):
    monkeypatch.setenv("JANUS_URL", "ws://127.0.0.1:8188")
    monkeypatch.delenv("JANUS_API_SECRET", raising=False)

    with pytest.raises(ValueError, match="JANUS_URL and JANUS_API_SECRET must be set together"):
        load_voice_relay()
