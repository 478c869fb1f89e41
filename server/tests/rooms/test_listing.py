from datetime import timedelta

import pytest

from tests.rooms.support import create_room, get_room, leave_room, list_room_names, list_rooms
from tests.support import record_statements


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({}, ["Diamond", "German", "Korea"]),
        ({"type": "voice"}, ["Diamond"]),
        ({"region": "KR"}, ["Korea"]),
        ({"language": "de"}, ["German"]),
        ({"min_tier": 9, "max_tier": 11}, ["German", "Korea"]),
        ({"min_tier": 20, "max_tier": 23, "region": "EU"}, ["Diamond", "German"]),
    ],
)
async def test_filters(owner, player, query, expected_names):
    await create_room(owner, name="Diamond", min_tier=18, max_tier=20)
    await create_room(owner, name="German", type="text", language="de")
    await create_room(owner, name="Korea", type="text", region="KR")

    assert await list_room_names(player, **query) == expected_names


async def test_pages_run_from_the_newest_room(owner, clock):
    for name in ("First", "Second", "Third"):
        clock.advance(timedelta(seconds=1))
        await create_room(owner, name=name, type="text")

    first_page = await list_rooms(owner, limit=2)
    second_page = await list_rooms(owner, limit=2, cursor=first_page["next_cursor"])

    assert [room["name"] for room in first_page["items"] + second_page["items"]] == ["Third", "Second", "First"]
    assert (first_page["total_count"], second_page["next_cursor"]) == (3, None)


async def test_room_has_its_member_count_and_four_previews(owner, player, create_player):
    await create_room(owner, *[await create_player() for _ in range(4)])

    [room] = (await list_rooms(player))["items"]

    assert (room["member_count"], len(room["member_previews"]), room["join_refusal"]) == (5, 4, "room_full")


async def test_rank_is_the_reason_for_a_room_that_is_also_full(owner, member, player):
    room_id = await create_room(owner, member, min_tier=18, capacity=2)

    assert (await get_room(player, room_id))["join_refusal"] == "room_rank_too_low"


async def test_closed_room_is_not_listed(owner, room_id):
    await leave_room(owner, room_id)

    assert await list_room_names(owner) == []


@pytest.mark.usefixtures("room_id")
async def test_room_is_not_listed_across_a_block(owner, player, create_player, create_block):
    blocker = await create_player()
    await create_block(owner, player)
    await create_block(blocker, owner)

    assert (await list_room_names(player), await list_room_names(blocker)) == ([], [])


async def test_only_a_voice_room_warns_of_a_blocked_member(owner, member, player, room_id, create_block):
    text_room_id = await create_room(owner, member, type="text")
    await create_block(player, member)

    assert (await get_room(player, room_id))["has_blocked_member"] is True
    assert (await get_room(player, text_room_id))["has_blocked_member"] is False


@pytest.mark.usefixtures("room_id")
async def test_own_rooms_are_those_joined_or_owned(owner, member):
    await create_room(owner, name="Other", type="text")
    await create_room(member, name="Owned", type="text")

    rooms = (await member.client.get("/me/rooms")).json()["items"]

    assert sorted(room["name"] for room in rooms) == ["Owned", "Retake lab"]


@pytest.mark.usefixtures("room_id")
async def test_statement_count_does_not_grow_with_the_room_count(context, owner, member):
    await list_rooms(member)
    with record_statements(context) as one_room_statements:
        await list_rooms(member)
    for _ in range(4):
        await create_room(owner, member, type="text")

    with record_statements(context) as five_room_statements:
        await list_rooms(member)

    assert len(five_room_statements) == len(one_room_statements)
