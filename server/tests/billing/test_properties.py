"""Seeded sequences of purchases, settlements, refunds, replays and clock advances, checked after every step."""

import asyncio
from datetime import timedelta
from itertools import pairwise
from random import Random

import pytest
from sqlalchemy import select

from offangle.billing.models import Purchase
from offangle.billing.settlement import settle_receipt
from offangle.users.models import User
from tests.billing.support import list_boosts

STEP_COUNT = 50
DAY = timedelta(hours=24)
PRO_DURATIONS = {"pro_month": 31 * DAY, "pro_year": 366 * DAY}
NEXT_STATUSES = {"pending": ["paid", "paid", "failed"], "paid": ["refunded", "paid"]}


class ReferenceModel:
    """Pro as a queue of unused durations, which shares no arithmetic with the server's periods."""

    def __init__(self):
        self.products = {}
        self.statuses = {}
        self.unused_pro = {}

    def set_status(self, receipt, status):
        if status == "paid" and self.statuses.get(receipt) != "paid" and self.products[receipt] in PRO_DURATIONS:
            self.unused_pro[receipt] = PRO_DURATIONS[self.products[receipt]]
        if status == "refunded":
            self.unused_pro.pop(receipt, None)
        self.statuses[receipt] = status

    def advance(self, duration):
        for receipt, unused_duration in self.unused_pro.items():
            used_duration = min(duration, unused_duration)
            self.unused_pro[receipt] -= used_duration
            duration -= used_duration


async def run_step(random, model, store, player, context, clock):
    action = random.choice(["purchase", "update", "advance"])
    if action == "advance":
        duration = timedelta(hours=random.choice([1, 5, 19, 23, 24, 25, 48, 500]))
        clock.advance(duration)
        model.advance(duration)
        return
    if action == "update" and model.statuses:
        receipt = random.choice(list(model.statuses))
        status = random.choice(NEXT_STATUSES.get(model.statuses[receipt], [model.statuses[receipt]]))
        await store.set_status(receipt, status)
    else:
        product = random.choice(["boost_24h"] * 4 + ["pro_month"] * 2 + ["pro_year"])
        status = random.choice(["paid", "paid", "pending", "pending", "failed"])
        receipt = await store.create_receipt(product, status)
        model.products[receipt] = product
    model.set_status(receipt, status)
    await asyncio.gather(*(settle_receipt(context, player.user.id, receipt) for _ in range(random.randint(1, 3))))


async def assert_invariants(model, context):
    now = context.now
    async with context.create_session() as session:
        pro_until = await session.scalar(select(User.pro_until))
        purchases = (await session.scalars(select(Purchase))).all()
    boosts = await list_boosts(context)
    ids_by_status = {
        status: {purchase.id for purchase in purchases if (purchase.product, purchase.status) == ("boost_24h", status)}
        for status in ["paid", "refunded"]
    }

    assert {purchase.receipt: purchase.status for purchase in purchases} == model.statuses
    assert max(pro_until or now, now) == now + sum(model.unused_pro.values(), timedelta())
    # Each paid boost has exactly one row of 24 hours, and any other row is a refunded boost that has ended.
    paid_boosts = [boost for boost in boosts if boost.purchase_id in ids_by_status["paid"]]
    assert [boost.ends_at - boost.starts_at for boost in paid_boosts] == [DAY] * len(ids_by_status["paid"])
    for boost in set(boosts) - set(paid_boosts):
        assert boost.purchase_id in ids_by_status["refunded"]
        assert boost.ends_at <= min(now, boost.starts_at + DAY)
    # A row either overlaps the rows before it, or starts a cooldown after their end.
    for index, (_, boost) in enumerate(pairwise(boosts), start=1):
        previous_end = max(previous_boost.ends_at for previous_boost in boosts[:index])
        assert boost.starts_at <= previous_end or boost.starts_at >= previous_end + DAY
        if boost.starts_at == boost.chain_started_at and boost.starts_at != boosts[index - 1].starts_at:
            assert boost.starts_at >= previous_end + DAY


@pytest.mark.parametrize("seed", range(10))
async def test_invariants_hold_over_a_random_sequence(seed, store, player, context, clock):
    random = Random(seed)
    model = ReferenceModel()

    for _ in range(STEP_COUNT):
        await run_step(random, model, store, player, context, clock)
        await assert_invariants(model, context)
