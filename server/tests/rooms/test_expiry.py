from datetime import timedelta

import pytest

from offangle.rooms.tasks import close_empty_rooms, delete_closed_rooms, expire_room_members
from tests.realtime.support import open_socket
from tests.rooms.support import create_room, get_room, join_room, leave_room, list_member_handles


@pytest.fixture
def run_jobs_after(context, clock):
    async def run_jobs_after(**duration):
        clock.advance(timedelta(**duration))
        for job in (expire_room_members, close_empty_rooms, delete_closed_rooms):
            await job(context)

    return run_jobs_after


async def connect_and_drop(app, player):
    async with open_socket(app, player) as socket:
        await socket.request("heartbeat")


async def is_member(player, room_id):
    return (await get_room(player, room_id))["is_member"]


@pytest.mark.parametrize(("seconds", "expected"), [(59, True), (60, False)])
async def test_dropped_connection_keeps_its_membership_for_60_seconds(
    app, member, room_id, run_jobs_after, seconds, expected
):
    await connect_and_drop(app, member)

    await run_jobs_after(seconds=seconds)

    assert await is_member(member, room_id) is expected


async def test_expiry_notifies_the_members_and_the_relay(app, owner, member, room_id, relay, run_jobs_after):
    await connect_and_drop(app, member)
    async with open_socket(app, owner) as socket:
        await run_jobs_after(seconds=60)

        event = await socket.receive("leave")

    assert (event["user_id"], event["reason"]) == (member.id, "expired")
    assert relay.calls == [("remove", room_id, member.id)]


async def test_reconnecting_within_the_grace_period_keeps_the_membership(app, member, room_id, run_jobs_after):
    await connect_and_drop(app, member)
    await run_jobs_after(seconds=50)

    async with open_socket(app, member) as socket:
        # Answered only after the connect handlers have run, and unlike a heartbeat it renews nothing.
        await socket.request("unknown")
        await run_jobs_after(seconds=50)

        assert await is_member(member, room_id) is True


async def test_second_device_keeps_the_membership_after_the_first_drops(app, member, room_id, run_jobs_after):
    async with open_socket(app, member) as second_socket:
        await connect_and_drop(app, member)
        for _ in range(6):
            await run_jobs_after(seconds=20)
            await second_socket.request("heartbeat")

        assert await is_member(member, room_id) is True


async def test_membership_expires_when_no_disconnect_handler_runs(app, member, room_id, run_jobs_after):
    async with open_socket(app, member) as socket:
        await socket.request("heartbeat")

        await run_jobs_after(seconds=80)

        assert await list_member_handles(member, room_id) == []


async def test_owner_rejoins_after_their_membership_expired(owner, room_id, run_jobs_after):
    await run_jobs_after(seconds=80)

    assert (await join_room(owner, room_id)).json()["is_member"] is True


@pytest.mark.parametrize(("seconds", "expected_reason"), [(599, None), (600, "empty")])
async def test_room_closes_after_10_empty_minutes(owner, room_id, run_jobs_after, seconds, expected_reason):
    await run_jobs_after(seconds=80)

    await run_jobs_after(seconds=seconds)

    assert (await get_room(owner, room_id))["close_reason"] == expected_reason


async def test_visit_restarts_the_empty_period(member, room_id, run_jobs_after):
    await run_jobs_after(seconds=80)
    await run_jobs_after(minutes=9)
    await join_room(member, room_id)
    await leave_room(member, room_id)

    await run_jobs_after(minutes=9)

    assert (await get_room(member, room_id))["close_reason"] is None


async def test_occupied_room_stays_open(app, clock, member, room_id, run_jobs_after):
    clock.advance(timedelta(hours=1))
    await connect_and_drop(app, member)
    await run_jobs_after(seconds=0)
    clock.advance(timedelta(hours=1))
    await connect_and_drop(app, member)

    await run_jobs_after(seconds=0)

    assert (await get_room(member, room_id))["close_reason"] is None


@pytest.mark.parametrize(("days", "expected_status"), [(29, 200), (30, 404)])
async def test_closed_room_is_deleted_after_30_days(owner, run_jobs_after, days, expected_status):
    room_id = await create_room(owner, type="text")
    await leave_room(owner, room_id)

    await run_jobs_after(days=days)

    assert (await owner.client.get(f"/rooms/{room_id}")).status_code == expected_status
