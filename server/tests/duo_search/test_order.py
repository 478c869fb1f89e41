from datetime import timedelta

import pytest

from offangle.billing.boost_models import Boost
from tests.duo_search.support import get_handles, get_page, list_handles, list_remaining_pages
from tests.support import get_error

HOUR = timedelta(hours=1)


@pytest.fixture(autouse=True)
async def users(create_player, clock):
    """Four players by handle, from the most recently active."""
    return {
        handle: (await create_player(handle=handle, last_active_at=clock.now - index * HOUR)).user
        for index, handle in enumerate(["ash", "bay", "cob", "dew"])
    }


@pytest.fixture
def create_boost(users, session, clock):
    async def create_boost(handle, *, age_hours, chain_age_hours=None):
        starts_at = clock.now - age_hours * HOUR
        session.add(
            Boost(
                user_id=users[handle].id,
                starts_at=starts_at,
                ends_at=starts_at + 24 * HOUR,
                chain_started_at=clock.now - (chain_age_hours or age_hours) * HOUR,
            )
        )
        await session.commit()

    return create_boost


async def test_boosted_players_precede_recently_active_ones(player, create_boost):
    await create_boost("cob", age_hours=5)
    await create_boost("dew", age_hours=1)

    page = await get_page(player)

    assert get_handles(page) == ["dew", "cob", "ash", "bay"]
    assert [item["is_boosted"] for item in page["items"]] == [True, True, False, False]


async def test_extended_boost_keeps_its_first_position(player, create_boost):
    await create_boost("dew", age_hours=10)
    await create_boost("dew", age_hours=1, chain_age_hours=10)
    await create_boost("cob", age_hours=5)

    assert await list_handles(player) == ["cob", "dew", "ash", "bay"]


@pytest.mark.parametrize("age_hours", [24, -1])
async def test_ended_or_future_boost_changes_nothing(player, create_boost, age_hours):
    await create_boost("dew", age_hours=age_hours)

    assert await list_handles(player) == ["ash", "bay", "cob", "dew"]


async def test_filters_apply_to_boosted_players(player, create_boost):
    await create_boost("dew", age_hours=1)

    assert await list_handles(player, region="KR") == []


@pytest.mark.parametrize("limit", [1, 2, 3])
async def test_pages_cross_the_boost_boundary(player, create_boost, limit):
    await create_boost("ash", age_hours=5)
    await create_boost("dew", age_hours=1)

    first_page = await get_page(player, limit=limit)
    other_pages = await list_remaining_pages(player, first_page, limit=limit)

    assert get_handles(first_page, *other_pages) == ["dew", "ash", "bay", "cob"]


async def test_boost_that_ends_between_pages_repeats_nobody(player, create_boost, clock):
    await create_boost("dew", age_hours=23)
    first_page = await get_page(player, limit=2)

    clock.advance(2 * HOUR)

    assert get_handles(*await list_remaining_pages(player, first_page)) == ["bay", "cob"]


async def test_boost_that_starts_between_pages_skips_nobody(player, create_boost, clock):
    first_page = await get_page(player, limit=2)

    clock.advance(HOUR)
    await create_boost("dew", age_hours=0)

    assert get_handles(*await list_remaining_pages(player, first_page)) == ["cob", "dew"]


async def test_cursor_of_the_list_is_refused_by_the_search(player):
    cursor = (await get_page(player, limit=1))["next_cursor"]

    response = await player.client.get("/players", params={"handle": "a", "cursor": cursor})

    assert get_error(response) == (422, "invalid_cursor")
