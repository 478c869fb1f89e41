import asyncio
from datetime import timedelta

import pytest

from tests.support import get_error


def build_profile(**fields):
    return {
        "handle": "aim_lab7",
        "country": "DE",
        "region": "EU",
        "languages": ["en", "de"],
        "main_agents": ["Jett", "KAY/O"],
        "playstyle": "entry",
    } | fields


async def save_profile(player, **fields):
    return await player.client.put("/me/profile", json=build_profile(**fields))


async def test_saved_profile_is_returned(player):
    await save_profile(player)

    profile = (await player.client.get("/me")).json()["profile"]

    assert profile.items() >= build_profile().items()


async def test_handle_is_unique_ignoring_case(player, create_player):
    await create_player(handle="Aim_Lab7")

    assert get_error(await save_profile(player, handle="aim_lab7")) == (409, "handle_taken")


async def test_concurrent_claims_of_a_handle_admit_one(create_player):
    players = [await create_player() for _ in range(3)]

    responses = await asyncio.gather(*(save_profile(player) for player in players))

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


@pytest.mark.parametrize(
    "fields",
    [
        {"handle": "ab"},
        {"handle": "a" * 21},
        {"handle": "aim lab"},
        {"handle": "аim_lab"},
        {"country": "ZZ"},
        {"languages": []},
        {"languages": ["xx"]},
        {"main_agents": ["Unknown"]},
        {"bio": "a" * 301},
        {"bio": "a\x00b"},
    ],
)
async def test_invalid_field_is_refused(player, fields):
    assert get_error(await save_profile(player, **fields)) == (422, "invalid_request")


async def test_bio_limit_counts_code_points(player):
    assert (await save_profile(player, bio="🎯" * 300)).status_code == 200


async def test_handle_of_another_user_is_unavailable(player, create_player):
    await create_player(handle="Aim_Lab7")

    assert (await player.client.get("/handles/aim_lab7")).json() == {"is_available": False}


async def test_own_handle_is_available(create_player):
    player = await create_player(handle="aim_lab7")

    assert (await player.client.get("/handles/AIM_LAB7")).json() == {"is_available": True}


async def test_banned_user_cannot_edit_the_profile(create_player):
    player = await create_player(is_banned=True)

    assert get_error(await save_profile(player)) == (403, "banned")


async def test_pro_ends_at_pro_until(create_player, clock):
    player = await create_player(pro_until=clock.now + timedelta(days=1))
    clock.advance(timedelta(days=1))

    assert (await player.client.get("/me")).json()["is_pro"] is False
