import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import delete, select

from dev.billing import fake
from offangle.billing.models import Purchase
from offangle.billing.tasks import recheck_purchases
from offangle.users.models import User
from tests.billing.support import get_pro_until, submit_receipt
from tests.realtime.support import open_socket
from tests.support import get_error


async def delete_user(session, player):
    await session.execute(delete(User).where(User.id == player.user.id))
    await session.commit()


async def test_verifier_decides_the_product_and_status(store, player):
    receipt = await store.create_receipt("boost_24h", "pending")

    response = await submit_receipt(player, receipt, product="pro_year", status="paid")

    assert response.json() == {"product": "boost_24h", "status": "pending"}


async def test_unknown_receipt_is_refused(store, player):
    assert get_error(await submit_receipt(player, "forged")) == (422, "receipt_invalid")


@pytest.mark.parametrize("receipt", ["", "a\0b", "a" * 32_001], ids=["empty", "nul", "too_long"])
async def test_malformed_receipt_is_refused(store, player, receipt):
    assert get_error(await submit_receipt(player, receipt)) == (422, "invalid_request")


async def test_concurrent_submissions_grant_once(store, player, clock):
    receipt = await store.create_receipt("pro_month")

    responses = await asyncio.gather(*(submit_receipt(player, receipt) for _ in range(5)))

    assert [response.status_code for response in responses] == [200] * 5
    assert await get_pro_until(player) == clock.now + timedelta(days=31)


async def test_receipt_counts_for_one_of_several_concurrent_users(store, create_player):
    players = [await create_player() for _ in range(3)]
    receipt = await store.create_receipt("pro_month")

    responses = await asyncio.gather(*(submit_receipt(player, receipt) for player in players))

    assert sorted(response.status_code for response in responses) == [200, 409, 409]
    assert [await get_pro_until(player) for player in players].count(None) == 2


async def test_reissued_receipt_for_the_same_transaction_grants_nothing_more(store, player, context, clock):
    receipt = await store.purchase(player, "pro_month")
    await fake.save_transactions(context.redis, "reissued", await fake.load_transactions(context.redis, receipt))

    assert (await submit_receipt(player, "reissued")).status_code == 200
    assert await get_pro_until(player) == clock.now + timedelta(days=31)


async def test_renewal_cannot_be_taken_by_another_user(store, player, create_player, context):
    receipt = await store.purchase(player, "pro_month")
    await fake.add_renewal(context.redis, receipt)

    assert get_error(await submit_receipt(await create_player(), receipt)) == (409, "receipt_already_used")


async def test_outdated_paid_answer_does_not_undo_a_refund(store, player):
    receipt = await store.purchase(player, "pro_month")
    await store.settle(player, receipt, "refunded")

    await store.settle(player, receipt, "paid")

    assert await get_pro_until(player) is None


async def test_purchase_stays_spent_after_its_user_is_deleted(store, player, create_player, session):
    receipt = await store.purchase(player, "boost_24h")

    await delete_user(session, player)

    assert (await session.execute(select(Purchase.user_id, Purchase.status))).all() == [(None, "paid")]
    assert get_error(await submit_receipt(await create_player(), receipt)) == (409, "receipt_already_used")


async def test_renewal_after_deletion_can_be_restored_to_a_new_account(store, create_player, session, context, clock):
    deleted_player, new_player = await create_player(), await create_player()
    receipt = await store.purchase(deleted_player, "pro_month")
    await delete_user(session, deleted_player)
    await fake.add_renewal(context.redis, receipt)

    await submit_receipt(new_player, receipt)

    assert await get_pro_until(new_player) == clock.now + timedelta(days=31)


async def test_store_outage_is_reported_as_temporary(store, player, context):
    receipt = await store.create_receipt("pro_month")
    await fake.set_outcome(context.redis, fake.CheckoutOutcome.UNVERIFIABLE)

    assert get_error(await submit_receipt(player, receipt)) == (503, "verification_unavailable")


async def test_recheck_settles_a_pending_purchase_and_tells_the_app(store, player, app, context, clock):
    await store.set_status(await store.purchase(player, "pro_month", "pending"), "paid")
    clock.advance(timedelta(minutes=1))

    async with open_socket(app, player) as socket:
        await recheck_purchases(context)
        event = await socket.receive("billing_changed")

    assert event["updated_purchases"] == [{"product": "pro_month", "status": "paid"}]
    assert await get_pro_until(player) == clock.now + timedelta(days=31)


async def test_recheck_applies_every_due_refund(store, create_player, context, clock):
    players = [await create_player() for _ in range(10)]
    for player in players:
        await store.set_status(await store.purchase(player, "pro_year"), "refunded")
    clock.advance(timedelta(hours=6))

    await recheck_purchases(context)

    assert [await get_pro_until(player) for player in players] == [None] * 10


async def test_recheck_adds_a_renewal(store, player, context, clock):
    await fake.add_renewal(context.redis, await store.purchase(player, "pro_month"))
    clock.advance(timedelta(days=1))

    await recheck_purchases(context)

    assert await get_pro_until(player) == clock.now + timedelta(days=61)


async def test_recheck_during_a_store_outage_is_repeated_later(store, player, context, clock):
    await store.set_status(await store.purchase(player, "pro_month", "pending"), "paid")
    await fake.set_outcome(context.redis, fake.CheckoutOutcome.UNVERIFIABLE)
    clock.advance(timedelta(minutes=1))
    await recheck_purchases(context)
    await fake.set_outcome(context.redis, fake.CheckoutOutcome.PAID)
    clock.advance(timedelta(minutes=15))

    await recheck_purchases(context)

    assert await get_pro_until(player) == clock.now + timedelta(days=31)


async def test_recheck_fails_a_pending_purchase_that_the_store_no_longer_recognizes(store, player, context, clock):
    await fake.save_transactions(context.redis, await store.purchase(player, "pro_month", "pending"), [])
    clock.advance(timedelta(minutes=1))

    await recheck_purchases(context)

    assert (await player.client.get("/me/billing")).json()["pending_products"] == []


async def test_recheck_keeps_a_paid_purchase_that_the_store_no_longer_recognizes(store, player, context, clock):
    await fake.save_transactions(context.redis, await store.purchase(player, "pro_month"), [])
    clock.advance(timedelta(days=1))

    await recheck_purchases(context)

    assert await get_pro_until(player) == clock.now + timedelta(days=30)


async def test_unrecognized_receipt_is_not_rechecked_after_the_renewal_window(store, player, context, session, clock):
    await fake.save_transactions(context.redis, await store.purchase(player, "pro_month"), [])
    clock.advance(timedelta(days=91))

    await recheck_purchases(context)

    assert (await session.scalars(select(Purchase.next_check_at))).all() == [None]
