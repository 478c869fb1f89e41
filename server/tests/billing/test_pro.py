from datetime import timedelta

import pytest

from tests.billing.support import get_pro_until


@pytest.mark.parametrize(("product", "day_count"), [("pro_month", 31), ("pro_year", 366)])
async def test_paid_purchase_grants_pro(store, player, clock, product, day_count):
    await store.purchase(player, product)

    assert await get_pro_until(player) == clock.now + timedelta(days=day_count)


@pytest.mark.parametrize("status", ["pending", "failed", "refunded"])
async def test_unpaid_purchase_grants_nothing(store, player, status):
    await store.purchase(player, "pro_month", status)

    assert await get_pro_until(player) is None


async def test_purchases_add_up(store, player, clock):
    await store.purchase(player, "pro_month")
    clock.advance(timedelta(days=10))

    await store.purchase(player, "pro_month")

    assert await get_pro_until(player) == clock.now + timedelta(days=52)


async def test_purchase_after_expiry_starts_now(store, create_player, clock):
    player = await create_player(pro_until=clock.now - timedelta(days=9))

    await store.purchase(player, "pro_month")

    assert await get_pro_until(player) == clock.now + timedelta(days=31)


async def test_refund_ends_pro(store, player):
    receipt = await store.purchase(player, "pro_year")

    await store.settle(player, receipt, "refunded")

    assert await get_pro_until(player) is None


async def test_refund_leaves_the_next_purchase_whole(store, player, clock):
    receipt = await store.purchase(player, "pro_month")
    await store.purchase(player, "pro_month")
    clock.advance(timedelta(days=10))

    await store.settle(player, receipt, "refunded")

    assert await get_pro_until(player) == clock.now + timedelta(days=31)


async def test_refund_keeps_pro_that_was_not_purchased(store, create_player, clock):
    player = await create_player(pro_until=clock.now + timedelta(days=5))
    receipt = await store.purchase(player, "pro_year")

    await store.settle(player, receipt, "refunded")

    assert await get_pro_until(player) == clock.now + timedelta(days=5)
