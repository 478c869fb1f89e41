"""The client against a real Janus process. Run by `npm run test:voice`, in its network namespace."""

import asyncio
import json
import os
import signal
from contextlib import suppress
from pathlib import Path
from uuid import uuid4

import pytest
from websockets.asyncio.client import connect

from offangle.voice import janus_session
from offangle.voice.interface import InvalidOfferError, VoiceRelayError
from offangle.voice.janus import JanusRelay
from offangle.voice.janus_session import get_plugin_data, open_janus_session
from tests.support import find_free_port
from tests.voice.support import SDP_OFFER

START_SCRIPT = Path(__file__).parents[3] / "dev/startJanus.sh"
URL = "ws://127.0.0.1:8188"
API_SECRET = "development-only-janus-secret"
TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.05
ROOM_ID, USER_ID = uuid4(), uuid4()

relay = JanusRelay(URL, API_SECRET)


async def wait_until(condition):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            with suppress(VoiceRelayError):
                if await condition():
                    return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def wait_for_end(participant):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        async for _ in participant.watch_activity():
            pass


async def list_mute_flags():
    async with open_janus_session(URL, API_SECRET) as session:
        reply = await session.request_plugin({"request": "listparticipants", "room": str(ROOM_ID)})
    return [participant["muted"] for participant in get_plugin_data(reply)["participants"]]


async def has_no_rooms():
    return await relay.list_room_ids() == set()


async def has_no_participants():
    return await list_mute_flags() == []


async def wait_until_idle_session_expires():
    async with asyncio.timeout(TIMEOUT_SECONDS), connect(URL, subprotocols=["janus-protocol"], proxy=None) as websocket:
        await websocket.send(json.dumps({"janus": "create", "transaction": "1", "apisecret": API_SECRET}))
        assert [json.loads(await websocket.recv())["janus"] for _ in range(2)] == ["success", "timeout"]


@pytest.fixture(autouse=True)
async def janus(request):
    arguments = getattr(request, "param", [])
    process = await asyncio.create_subprocess_exec(START_SCRIPT, "--ice-enforce-list", "127.0.0.1", *arguments)
    try:
        await wait_until(has_no_rooms)
        yield process
    finally:
        with suppress(ProcessLookupError):
            process.kill()
        await process.wait()


async def test_participant_joins_muted_with_an_opus_answer():
    async with relay.join_room(ROOM_ID, USER_ID, SDP_OFFER) as participant:
        assert "opus/48000" in participant.sdp_answer
        assert await list_mute_flags() == [True]


async def test_another_client_can_unmute_the_participant():
    async with relay.join_room(ROOM_ID, USER_ID, SDP_OFFER):
        await JanusRelay(URL, API_SECRET).set_muted(ROOM_ID, USER_ID, is_muted=False)

        assert await list_mute_flags() == [False]


async def test_exiting_the_context_frees_the_participant():
    async with relay.join_room(ROOM_ID, USER_ID, SDP_OFFER):
        pass

    await wait_until(has_no_participants)


async def test_activity_follows_another_participants_connection():
    other_id = uuid4()
    async with asyncio.timeout(TIMEOUT_SECONDS), relay.join_room(ROOM_ID, USER_ID, SDP_OFFER) as participant:
        async with relay.join_room(ROOM_ID, other_id, SDP_OFFER):
            pass

        updates = participant.watch_activity()
        connected_ids = [(await anext(updates)).connected_ids for _ in range(3)]

    assert connected_ids == [{USER_ID}, {USER_ID, other_id}, {USER_ID}]


async def test_second_join_replaces_the_first():
    async with relay.join_room(ROOM_ID, USER_ID, SDP_OFFER) as first, relay.join_room(ROOM_ID, USER_ID, SDP_OFFER):
        await wait_for_end(first)

        assert first.is_removed is True
        assert await list_mute_flags() == [True]


async def test_closing_the_room_ends_its_participants():
    async with relay.join_room(ROOM_ID, USER_ID, SDP_OFFER) as participant:
        assert await relay.list_room_ids() == {ROOM_ID}

        await relay.close_room(ROOM_ID)

        await wait_for_end(participant)
        assert await relay.list_room_ids() == set()


async def test_commands_for_an_unknown_room_do_nothing():
    await relay.set_muted(ROOM_ID, USER_ID, is_muted=True)
    await relay.remove_participant(ROOM_ID, USER_ID)
    await relay.close_room(ROOM_ID)

    assert await relay.list_room_ids() == set()


async def test_malformed_offer_is_refused():
    with pytest.raises(InvalidOfferError):
        async with relay.join_room(ROOM_ID, USER_ID, "m=audio\r\n"):
            pass


@pytest.mark.parametrize("janus", [["--session-timeout", "2"]], indirect=True)
async def test_keepalives_outlast_the_session_timeout(monkeypatch):
    monkeypatch.setattr(janus_session, "KEEPALIVE_INTERVAL_SECONDS", POLL_INTERVAL_SECONDS)
    async with relay.join_room(ROOM_ID, USER_ID, SDP_OFFER):
        await wait_until_idle_session_expires()

        assert await list_mute_flags() == [True]


async def test_crash_of_janus_ends_the_participant(janus):
    async with relay.join_room(ROOM_ID, USER_ID, SDP_OFFER) as participant:
        janus.kill()

        await wait_for_end(participant)
        assert participant.is_removed is False


async def test_request_to_a_frozen_janus_times_out(janus):
    async with open_janus_session(URL, API_SECRET) as session:
        janus.send_signal(signal.SIGSTOP)
        # The signal stops the threads asynchronously, so one of them could still answer.
        await asyncio.to_thread(os.waitid, os.P_PID, janus.pid, os.WSTOPPED | os.WNOWAIT)

        with pytest.raises(VoiceRelayError, match="TimeoutError"):
            await session.request_plugin({"request": "list"})


async def test_wrong_secret_is_refused():
    with pytest.raises(VoiceRelayError, match="code=403"):
        await JanusRelay(URL, "wrong").list_room_ids()


async def test_closed_port_is_reported():
    with pytest.raises(VoiceRelayError, match="cannot connect to JANUS_URL"):
        await JanusRelay(f"ws://127.0.0.1:{find_free_port()}", API_SECRET).list_room_ids()
