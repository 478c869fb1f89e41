from datetime import timedelta

import pytest

from tests.billing.support import get_boost_status, list_boosts, start_checkout
from tests.support import get_error

HOUR = timedelta(hours=1)


async def test_first_boost_lasts_24_hours(store, player, clock):
    await store.purchase(player, "boost_24h")

    assert await get_boost_status(player) == ("active", clock.now + 24 * HOUR, 0)


async def test_pending_boost_is_listed_and_not_active(store, player):
    await store.purchase(player, "boost_24h", "pending")

    assert (await player.client.get("/me/billing")).json() == {
        "boost": {"state": "available", "state_ends_at": None, "gained_hours": 24},
        "pending_products": ["boost_24h"],
    }


async def test_status_gives_the_hours_that_an_extension_would_gain(store, player, clock):
    await store.purchase(player, "boost_24h")
    clock.advance(19 * HOUR)

    assert await get_boost_status(player) == ("active", clock.now + 5 * HOUR, 19)


async def test_second_boost_ends_24_hours_from_now_and_keeps_the_list_position(store, player, clock, context):
    await store.purchase(player, "boost_24h")
    clock.advance(19 * HOUR)

    await store.purchase(player, "boost_24h")

    extension = (await list_boosts(context))[-1]
    assert (extension.ends_at, extension.chain_started_at) == (clock.now + 24 * HOUR, clock.now - 19 * HOUR)


async def test_checkout_during_the_cooldown_is_refused_with_the_time_left(store, player, clock):
    await store.purchase(player, "boost_24h")
    clock.advance(46 * HOUR)

    response = await start_checkout(player)

    assert get_error(response) == (409, "boost_cooldown")
    assert response.headers["Retry-After"] == "7200"


@pytest.mark.parametrize("elapsed_hours", [1, 23, 48])
async def test_checkout_is_allowed_during_a_boost_and_after_the_cooldown(store, player, clock, elapsed_hours):
    await store.purchase(player, "boost_24h")
    clock.advance(elapsed_hours * HOUR)

    assert (await start_checkout(player)).status_code == 204


async def test_checkout_that_gains_less_than_an_hour_is_refused(store, player, clock):
    await store.purchase(player, "boost_24h")
    clock.advance(timedelta(minutes=59))

    assert get_error(await start_checkout(player)) == (409, "boost_at_maximum")


@pytest.mark.parametrize(
    ("columns", "expected_error"),
    [({"is_banned": True}, (403, "banned")), ({"is_listed_in_duo_search": False}, (409, "boost_requires_listing"))],
)
async def test_player_missing_from_find_duo_cannot_check_out_a_boost(store, create_player, columns, expected_error):
    assert get_error(await start_checkout(await create_player(**columns))) == expected_error


async def test_payment_settled_during_the_cooldown_starts_when_it_ends(store, player, clock):
    await store.purchase(player, "boost_24h")
    clock.advance(23 * HOUR)
    receipt = await store.purchase(player, "boost_24h", "pending")
    clock.advance(3 * HOUR)

    await store.settle(player, receipt, "paid")

    assert await get_boost_status(player) == ("scheduled", clock.now + 22 * HOUR, 0)


async def test_refund_of_an_extension_leaves_the_first_boost(store, player, clock):
    await store.purchase(player, "boost_24h")
    clock.advance(19 * HOUR)
    receipt = await store.purchase(player, "boost_24h")
    clock.advance(HOUR)

    await store.settle(player, receipt, "refunded")

    assert await get_boost_status(player) == ("active", clock.now + 4 * HOUR, 20)


async def test_refund_ends_the_boost_and_starts_the_cooldown(store, player, clock):
    receipt = await store.purchase(player, "boost_24h")
    clock.advance(HOUR)

    await store.settle(player, receipt, "refunded")

    assert await get_boost_status(player) == ("cooldown", clock.now + 24 * HOUR, 0)
