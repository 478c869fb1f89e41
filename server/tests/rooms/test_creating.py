import asyncio
from uuid import uuid4

import pytest

from tests.rooms.support import ROOM_FIELDS, get_room, list_room_names, list_rooms, post_room
from tests.support import get_error


async def test_new_room_has_every_field_and_its_owner_as_a_member(owner):
    room = (await post_room(owner)).json()

    assert {name: room[name] for name in ROOM_FIELDS} == ROOM_FIELDS
    assert (room["owner_id"], room["is_member"], room["member_count"]) == (owner.id, True, 1)


async def test_name_is_stored_on_one_line(owner):
    assert (await post_room(owner, name="  今夜\n <b>lab</b> ")).json()["name"] == "今夜 <b>lab</b>"


@pytest.mark.parametrize(
    "fields", [{"capacity": 2}, {"capacity": 10}, {"type": "text", "capacity": 200}, {"name": "🎯" * 40}]
)
async def test_values_at_a_limit_are_accepted(owner, fields):
    assert (await post_room(owner, **fields)).status_code == 201


@pytest.mark.parametrize(
    "fields",
    [
        {"capacity": 1},
        {"capacity": 11},
        {"type": "text", "capacity": 201},
        {"name": " "},
        {"name": "a" * 41},
        {"name": "a\x00"},
        {"min_tier": 20, "max_tier": 18},
        {"max_tier": 28},
        {"language": "xx"},
    ],
)
async def test_values_past_a_limit_are_refused(owner, fields):
    assert get_error(await post_room(owner, **fields)) == (422, "invalid_request")


async def test_range_without_the_owners_rank_is_refused(owner):
    assert get_error(await post_room(owner, min_tier=21)) == (422, "room_excludes_owner")


async def test_banned_user_cannot_create_a_room(create_player):
    assert get_error(await post_room(await create_player(is_banned=True))) == (403, "banned")


async def test_simultaneous_retries_create_one_room(owner):
    room_id = str(uuid4())

    responses = await asyncio.gather(*(post_room(owner, id=room_id) for _ in range(3)))

    assert [response.status_code for response in responses] == [201, 201, 201]
    assert (await list_rooms(owner))["total_count"] == 1


async def test_id_of_another_users_room_is_refused(player, room_id):
    assert get_error(await post_room(player, id=room_id)) == (409, "id_taken")


async def test_sixth_open_room_of_one_owner_is_refused(owner):
    for _ in range(5):
        await post_room(owner, type="text")

    assert get_error(await post_room(owner, type="text")) == (409, "too_many_rooms")
    assert (await list_rooms(owner))["total_count"] == 5


async def test_new_voice_room_closes_the_owners_previous_one(owner, room_id):
    await post_room(owner, name="Second", leaves_voice_room=True)

    assert await list_room_names(owner) == ["Second"]
    assert (await get_room(owner, room_id))["close_reason"] == "owner_left"
