import asyncio
from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest
from sqlalchemy import select

from offangle.notifications.models import Notification
from offangle.provider.errors import ProviderUnavailableError
from offangle.wishlist.models import WishlistSchedule
from offangle.wishlist.tasks import check_wishlist, compute_next_check_time, enqueue_wishlist_checks
from tests.store.support import link_account, load_store, patch_empty_catalog

# From the clock's start to the end of the window in which checks follow the reset.
TIME_TO_CHECK = timedelta(hours=12, minutes=30)


@pytest.fixture
def run_checks(context, job_queue, clock):
    async def run_checks(delay):
        clock.advance(delay)
        await enqueue_wishlist_checks(context)
        await job_queue.run_pending_jobs(context)

    return run_checks


async def list_alert_texts(session):
    return sorted(await session.scalars(select(Notification.excerpt)))


async def get_schedule_id(context):
    async with context.create_session() as session:
        return (await session.scalars(select(WishlistSchedule.id))).one()


async def add_item_before_its_reset(player, provider, item_id):
    await player.client.put(f"/wishlist/{item_id}")
    await provider.switches.reset_store(item_id=item_id)


async def test_item_that_appears_after_a_reset_notifies_once(player, account, provider, session, run_checks):
    await load_store(player, account)
    await add_item_before_its_reset(player, provider, "knife_glacier")

    await run_checks(TIME_TO_CHECK)
    await run_checks(timedelta(hours=7))

    assert await list_alert_texts(session) == ["Hoarfrost Knife"]


async def test_concurrent_checks_notify_once(context, player, account, provider, session, clock):
    await add_item_before_its_reset(player, provider, "knife_glacier")
    clock.advance(TIME_TO_CHECK)
    schedule_id = await get_schedule_id(context)

    await asyncio.gather(*(check_wishlist(context, schedule_id) for _ in range(4)))

    assert await list_alert_texts(session) == ["Hoarfrost Knife"]


async def test_item_notifies_again_in_a_later_rotation(player, account, provider, session, run_checks):
    await add_item_before_its_reset(player, provider, "knife_glacier")

    await run_checks(TIME_TO_CHECK)
    await run_checks(timedelta(days=1))

    assert await list_alert_texts(session) == ["Hoarfrost Knife", "Hoarfrost Knife"]


async def test_each_item_found_has_its_own_notification(player, account, session, run_checks):
    for item_id in ("rifle_ember", "charm_orbit", "knife_aurora", "knife_glacier"):
        await player.client.put(f"/wishlist/{item_id}")

    await run_checks(timedelta(minutes=1))

    assert await list_alert_texts(session) == ["Cinderwake Rifle", "Polar Veil Knife · in a bundle", "Small Orbit"]


async def test_item_in_the_night_market_and_the_daily_offers_notifies_once(
    player, account, provider, session, run_checks
):
    await add_item_before_its_reset(player, provider, "knife_ember")
    await provider.switches.set_enabled("night_market", True)

    await run_checks(timedelta(minutes=1))
    await provider.switches.reset_store(item_id="knife_glacier")
    provider.store_error = ProviderUnavailableError()
    await run_checks(timedelta(days=1))

    assert await list_alert_texts(session) == ["Cinderwake Knife · Night Market · 47% off"]


async def test_item_added_from_the_current_store_does_not_notify(player, account, session, clock, run_checks):
    await load_store(player, account)
    clock.advance(timedelta(minutes=1))
    await player.client.put("/wishlist/rifle_ember")

    await run_checks(timedelta(minutes=1))

    assert await list_alert_texts(session) == []


async def test_store_that_the_app_fetched_first_still_notifies(player, account, provider, session, clock, run_checks):
    await add_item_before_its_reset(player, provider, "knife_glacier")
    clock.advance(timedelta(minutes=1))
    await load_store(player, account)

    await run_checks(timedelta(minutes=1))

    assert await list_alert_texts(session) == ["Hoarfrost Knife"]
    assert provider.store_request_count == 1


async def test_check_is_repeated_after_a_provider_failure(player, account, provider, session, run_checks):
    await add_item_before_its_reset(player, provider, "knife_glacier")
    provider.store_error = ProviderUnavailableError()
    await run_checks(timedelta(minutes=1))
    provider.store_error = None

    await run_checks(timedelta(minutes=31))

    assert await list_alert_texts(session) == ["Hoarfrost Knife"]


async def test_notification_names_the_account_when_there_are_several(
    context, create_player, provider, session, clock, run_checks
):
    player = await create_player(pro_until=clock.now + timedelta(days=30))
    await link_account(context, player, tag="0001")
    second_account = await link_account(context, player, tag="0002")
    await player.client.put("/wishlist/knife_glacier")
    await provider.switches.reset_store(second_account.player_id, item_id="knife_glacier")

    await run_checks(timedelta(minutes=1))

    assert await list_alert_texts(session) == ["Hoarfrost Knife · Halcyon#0002"]


async def test_notification_links_to_the_account_and_section(player, account, provider, run_checks):
    await add_item_before_its_reset(player, provider, "knife_glacier")

    await run_checks(TIME_TO_CHECK)

    notification = (await player.client.get("/notifications")).json()["items"][0]
    assert notification["url"] == f"offangle://store?accountId={account.id}&section=daily"


async def test_user_with_an_emptied_wishlist_is_not_checked(player, account, provider, run_checks):
    await player.client.put("/wishlist/knife_glacier")
    await player.client.delete("/wishlist/knife_glacier")

    await run_checks(TIME_TO_CHECK)

    assert provider.store_request_count == 0


async def test_queued_check_is_not_queued_again(context, player, account, job_queue):
    await player.client.put("/wishlist/knife_glacier")

    await enqueue_wishlist_checks(context)
    await enqueue_wishlist_checks(context)

    assert job_queue.pending_jobs == [(check_wishlist, (await get_schedule_id(context),))]


def test_checks_are_spread_over_30_minutes_after_the_reset():
    reset_at = datetime(2027, 1, 11, tzinfo=UTC)

    times = [
        compute_next_check_time(UUID(int=value), reset_at, reset_at - timedelta(hours=1))
        for value in (0, 900, 1799, 1800)
    ]

    assert [time.strftime("%H:%M:%S") for time in times] == ["00:00:00", "00:15:00", "00:29:59", "00:00:00"]


async def test_alert_names_its_item_during_a_catalog_outage(player, account, provider, session, run_checks):
    await add_item_before_its_reset(player, provider, "knife_glacier")

    with patch_empty_catalog():
        await run_checks(TIME_TO_CHECK)

    assert await list_alert_texts(session) == ["Hoarfrost Knife"]


async def test_check_names_an_item_that_was_added_before_the_catalog_listed_it(player, account, run_checks):
    with patch_empty_catalog():
        await load_store(player, account)
        await player.client.put("/wishlist/rifle_ember")

    await run_checks(timedelta(minutes=1))

    assert (await player.client.get("/wishlist")).json()["items"][0]["item"]["name"] == "Cinderwake"


async def test_queued_check_of_an_emptied_wishlist_fetches_nothing(context, player, account, provider, job_queue):
    await player.client.put("/wishlist/rifle_ember")
    await enqueue_wishlist_checks(context)
    await player.client.delete("/wishlist/rifle_ember")

    await job_queue.run_pending_jobs(context)

    assert provider.store_request_count == 0
