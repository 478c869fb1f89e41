import asyncio
from collections import Counter
from uuid import uuid4

import pytest

from tests.realtime.support import open_socket
from tests.rooms.support import create_room, get_room, join_room, leave_room, list_member_handles, post_room
from tests.support import get_error


async def test_members_receive_a_join_event(app, owner, member):
    room_id = await create_room(owner)
    async with open_socket(app, owner) as socket:
        await join_room(member, room_id)

        event = await socket.receive("join")

    assert (event["room_id"], event["member"]["user"]["handle"]) == (room_id, "member")


async def test_repeated_join_of_a_full_room_succeeds_for_a_member(owner, member):
    room_id = await create_room(owner, member, capacity=2)

    response = await join_room(member, room_id)

    assert (response.status_code, response.json()["member_count"]) == (200, 2)


@pytest.mark.parametrize(
    ("tier", "code"), [(0, "room_rank_too_low"), (17, "room_rank_too_low"), (21, "room_rank_too_high")]
)
async def test_rank_outside_the_range_is_refused(owner, create_player, tier, code):
    room_id = await create_room(owner, min_tier=18, max_tier=20)

    assert get_error(await join_room(await create_player(rank_tier=tier), room_id)) == (403, code)


@pytest.mark.parametrize(("min_tier", "tier"), [(18, 18), (18, 20), (0, 0)])
async def test_rank_range_includes_its_bounds(owner, create_player, min_tier, tier):
    room_id = await create_room(owner, min_tier=min_tier, max_tier=20)

    assert (await join_room(await create_player(rank_tier=tier), room_id)).status_code == 200


async def test_twenty_simultaneous_joins_for_the_last_seat_admit_one(owner, member, create_player):
    room_id = await create_room(owner, member, capacity=3)
    players = [await create_player() for _ in range(20)]

    responses = await asyncio.gather(*(join_room(player, room_id) for player in players))

    assert Counter(response.json().get("code") for response in responses) == {None: 1, "room_full": 19}
    assert (await get_room(owner, room_id))["member_count"] == 3


async def test_user_blocked_by_the_owner_is_refused(owner, player, room_id, create_block):
    await create_block(owner, player)

    assert get_error(await join_room(player, room_id)) == (403, "room_blocked")


async def test_banned_user_is_refused(room_id, create_player):
    assert get_error(await join_room(await create_player(is_banned=True), room_id)) == (403, "banned")


async def test_closed_room_is_refused(owner, player, room_id):
    await leave_room(owner, room_id)

    assert get_error(await join_room(player, room_id)) == (409, "room_closed")


async def test_unknown_room_is_not_found(player):
    assert get_error(await join_room(player, uuid4())) == (404, "room_not_found")


async def test_second_voice_room_is_refused(member, player, room_id):
    assert get_error(await join_room(member, await create_room(player))) == (409, "already_in_voice_room")
    assert get_error(await post_room(member)) == (409, "already_in_voice_room")


async def test_text_room_can_be_joined_during_a_call(member, player, room_id):
    await create_room(player, member, type="text")

    assert await list_member_handles(member, room_id) == ["member", "owner"]


async def test_switching_voice_rooms_leaves_the_first(member, player, room_id, relay):
    response = await join_room(member, await create_room(player), leaves_voice_room=True)

    assert response.json()["is_member"] is True
    assert await list_member_handles(member, room_id) == ["owner"]
    assert relay.calls == [("remove", room_id, member.id)]


async def test_refused_switch_keeps_the_first_voice_room(member, player, room_id):
    response = await join_room(member, await create_room(player, max_tier=5), leaves_voice_room=True)

    assert response.status_code == 403
    assert await list_member_handles(member, room_id) == ["member", "owner"]


async def test_simultaneous_joins_of_voice_rooms_admit_the_user_to_one(player, create_player):
    room_ids = [await create_room(await create_player()) for _ in range(4)]

    responses = await asyncio.gather(*(join_room(player, room_id) for room_id in room_ids))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
