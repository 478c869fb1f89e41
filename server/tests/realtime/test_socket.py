from datetime import timedelta
from typing import Literal

import pytest
from sqlalchemy import delete, select

from dev.users import create_session_token
from offangle.auth.models import UserSession
from offangle.realtime.features import SocketFeature, SocketProtocol
from offangle.realtime.publishing import close_sockets, publish_event
from offangle.realtime.schemas import Event, Frame
from offangle.users.models import User
from tests.realtime.support import open_socket
from tests.support import Player

SAMPLE_EVENT = Event(type="sample")


class SampleFrame(Frame):
    type: Literal["sample"] = "sample"


async def get_close_code(socket):
    return (await socket.receive("close"))["code"]


async def test_unknown_token_closes_with_invalid_session(app):
    async with open_socket(app) as socket:
        socket.send("authenticate", token="unknown")

        assert await get_close_code(socket) == 4401


async def test_first_frame_must_authenticate(app):
    async with open_socket(app) as socket:
        socket.send("heartbeat")

        assert await get_close_code(socket) == 1008


async def test_socket_that_never_authenticates_is_closed(app, monkeypatch):
    monkeypatch.setattr("offangle.realtime.router.AUTHENTICATION_TIMEOUT_SECONDS", 0)

    async with open_socket(app) as socket:
        assert await get_close_code(socket) == 1013


async def test_event_reaches_every_socket_of_its_recipient_and_no_other(app, context, player, create_player):
    async with (
        open_socket(app, player) as phone,
        open_socket(app, player) as tablet,
        open_socket(app, await create_player()) as other,
    ):
        await publish_event(context, [player.user.id], SAMPLE_EVENT)

        assert [len(await socket.drain("sample")) for socket in (phone, tablet, other)] == [1, 1, 0]


@pytest.mark.parametrize("text", ["", "{", "[]", '{"type": "unknown"}', '{"type": "authenticate", "token": "a"}'])
async def test_malformed_frame_gets_an_error_and_keeps_the_socket_open(app, player, text):
    async with open_socket(app, player) as socket:
        socket.send_text(text)

        assert (await socket.receive("error"))["code"] == "invalid_frame"
        assert (await socket.request("heartbeat"))["type"] == "reply"


async def test_error_carries_the_request_id_of_an_invalid_frame(app, player):
    async with open_socket(app, player) as socket:
        socket.send("message", request_id=7)

        assert (await socket.receive("error"))["request_id"] == 7


async def test_oversized_frame_closes_the_socket(app, player):
    async with open_socket(app, player) as socket:
        socket.send_text("a" * 40_000)

        assert await get_close_code(socket) == 1009


async def test_too_frequent_frames_close_only_their_socket(app, player):
    async with open_socket(app, player) as flooding_socket, open_socket(app, player) as other_socket:
        for _ in range(201):
            flooding_socket.send("heartbeat")

        assert await get_close_code(flooding_socket) == 1008
        assert (await other_socket.request("heartbeat"))["type"] == "reply"


async def test_full_queue_closes_only_the_socket_that_stopped_reading(app, context, player):
    async with open_socket(app, player) as stalled_socket, open_socket(app, player) as other_socket:
        stalled_socket.is_reading.clear()
        for _ in range(300):
            await publish_event(context, [player.id], SAMPLE_EVENT)

        assert await get_close_code(stalled_socket) == 1013
        assert len(await other_socket.drain("sample")) == 300


async def test_oldest_socket_is_closed_past_the_limit_per_user(app, player, monkeypatch):
    monkeypatch.setattr("offangle.realtime.hub.MAX_SOCKETS_PER_USER", 1)

    async with open_socket(app, player) as oldest_socket, open_socket(app, player):
        assert await get_close_code(oldest_socket) == 1008


async def test_idle_socket_holds_no_database_connection(app, context, player):
    async with open_socket(app, player):
        assert context.engine.pool.checkedout() == 0


@pytest.mark.parametrize(("is_foreground", "expected_idle_minutes"), [(True, 0), (False, 2)])
async def test_heartbeat_records_activity_in_the_foreground(
    app, session, clock, player, is_foreground, expected_idle_minutes
):
    async with open_socket(app, player) as socket:
        clock.advance(timedelta(minutes=2))
        await socket.request("heartbeat", is_foreground=is_foreground)

    assert clock.now - await session.scalar(select(User.last_active_at)) == timedelta(minutes=expected_idle_minutes)


async def test_unanswered_pings_close_the_socket(app, player, monkeypatch):
    monkeypatch.setattr("offangle.realtime.router.PING_INTERVAL_SECONDS", 0.01)
    monkeypatch.setattr("offangle.realtime.router.HEARTBEAT_TIMEOUT_SECONDS", 0.05)

    async with open_socket(app, player) as socket:
        assert await get_close_code(socket) == 4408


async def test_heartbeat_closes_the_socket_of_a_revoked_session(app, session, clock, player):
    async with open_socket(app, player) as socket:
        await session.execute(delete(UserSession))
        await session.commit()
        clock.advance(timedelta(minutes=1))
        socket.send("heartbeat")

        assert await get_close_code(socket) == 4401


async def test_sign_out_closes_only_the_socket_of_that_session(app, context, player):
    other_device = Player(player.user, await create_session_token(context, player.user), player.client)
    async with open_socket(app, player) as socket, open_socket(app, other_device) as other_socket:
        await player.client.delete("/sessions/current")

        assert await get_close_code(socket) == 4000
        assert await other_socket.drain("close") == []


async def test_close_sockets_closes_every_socket_of_a_user(app, context, player):
    async with open_socket(app, player) as phone, open_socket(app, player) as tablet:
        await close_sockets(context, player.user.id)

        assert [await get_close_code(phone), await get_close_code(tablet)] == [4000, 4000]


async def test_feature_handlers_run_in_the_order_of_the_socket_life(app, player):
    calls = []

    def create_handler(name):
        async def append_call(*_arguments):
            calls.append(name)

        return append_call

    handlers = {name: create_handler(name) for name in ("on_connect", "on_heartbeat", "on_disconnect")}
    app.state.socket_protocol = SocketProtocol([SocketFeature({SampleFrame: create_handler("frame")}, **handlers)])

    async with open_socket(app, player) as socket:
        await socket.request("sample")
        await socket.request("heartbeat")

    assert calls == ["on_connect", "frame", "on_heartbeat", "on_disconnect"]


async def test_failing_handler_gives_an_error_without_its_details(app, player):
    async def raise_error(_connection, _frame):
        raise RuntimeError("internal detail")

    app.state.socket_protocol = SocketProtocol([SocketFeature({SampleFrame: raise_error})])

    async with open_socket(app, player) as socket:
        error = await socket.request("sample")

    assert (error["code"], error["detail"]) == ("internal_error", "the frame failed with an unexpected error")


async def test_frames_and_events_are_published_in_openapi(app):
    assert {"TextMessageFrame", "MessageEvent", "ErrorEvent"} <= set(app.openapi()["components"]["schemas"])
