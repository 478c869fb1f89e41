from datetime import timedelta

from offangle.provider.storefront import Storefront
from offangle.store.snapshots import lock_snapshot, save_storefront
from tests.store.support import load_store, patch_empty_catalog, refresh_store


async def get_history(player, account, **parameters):
    return (await player.client.get(f"/game-accounts/{account.id}/store/rotations", params=parameters)).json()


async def test_history_pages_through_past_days_newest_first(player, account, clock):
    for _ in range(3):
        await load_store(player, account)
        clock.advance(timedelta(days=1))

    first_page = await get_history(player, account, limit=2)
    second_page = await get_history(player, account, limit=2, cursor=first_page["next_cursor"])

    days = [rotation["first_seen_at"][:10] for rotation in first_page["items"] + second_page["items"]]
    assert days == ["2027-01-12", "2027-01-11", "2027-01-10"]
    assert second_page["next_cursor"] is None


async def test_refresh_does_not_repeat_a_day(player, account):
    await load_store(player, account)

    await refresh_store(player, account)

    assert len((await get_history(player, account))["items"]) == 1


async def test_expiry_that_drifts_does_not_repeat_a_day(player, account, session, clock):
    storefront = (await load_store(player, account))["storefront"]
    storefront["daily"]["expires_at"] = "2027-01-11T00:01:00Z"

    snapshot = await lock_snapshot(session, account, clock.now)
    await save_storefront(session, snapshot, Storefront.model_validate(storefront), clock.now)
    await session.commit()

    assert len((await get_history(player, account))["items"]) == 1


async def test_night_market_is_listed_once_for_its_whole_run(player, account, provider, clock):
    await provider.switches.set_enabled("night_market", True)
    await load_store(player, account)
    clock.advance(timedelta(days=1))
    await load_store(player, account)

    kinds = [rotation["kind"] for rotation in (await get_history(player, account))["items"]]

    assert sorted(kinds) == ["daily", "daily", "night_market"]


async def get_first_item_name(player, account):
    return (await get_history(player, account))["items"][0]["offers"][0]["item"]["name"]


async def test_refresh_names_the_items_that_the_catalog_lacked(player, account):
    with patch_empty_catalog():
        await load_store(player, account)

    await refresh_store(player, account)

    assert await get_first_item_name(player, account) == "Cinderwake"


async def test_refresh_during_a_catalog_outage_keeps_the_names(player, account):
    await load_store(player, account)

    with patch_empty_catalog():
        await refresh_store(player, account)

    assert await get_first_item_name(player, account) == "Cinderwake"
