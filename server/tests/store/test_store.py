import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from offangle.provider import errors
from offangle.store import snapshots
from offangle.store.models import StoreRotation, StoreSnapshot
from tests.store.support import get_item_ids, get_store, link_account, load_store, refresh_store
from tests.support import get_error

FIRST_DAILY_IDS = ["rifle_ember", "sniper_glacier", "smg_circuit", "pistol_gilded"]
TIME_TO_RESET = timedelta(hours=12)


async def test_first_request_starts_a_fetch_without_waiting_for_it(player, account):
    store = await get_store(player, account)

    assert (store["storefront"], store["is_fetching"]) == (None, True)


async def test_store_has_four_daily_offers_and_no_night_market(player, account):
    storefront = (await load_store(player, account))["storefront"]

    assert get_item_ids(storefront["daily"]) == FIRST_DAILY_IDS
    assert [offer["price"]["amount"] for offer in storefront["daily"]["offers"]] == [2175, 1775, 1275, 875]
    assert storefront["night_market"] is None


async def test_each_section_has_its_own_expiry(player, account, provider):
    await provider.switches.set_enabled("night_market", True)

    storefront = (await load_store(player, account))["storefront"]

    assert storefront["daily"]["expires_at"] == "2027-01-11T00:00:00Z"
    assert storefront["accessories"]["expires_at"] == "2027-01-14T00:00:00Z"
    assert storefront["bundles"][0]["expires_at"] == "2027-01-17T00:00:00Z"
    assert storefront["night_market"]["expires_at"] == "2027-01-20T00:00:00Z"


async def test_snapshot_is_cached_until_it_expires(player, account, provider, clock):
    await load_store(player, account)
    clock.advance(TIME_TO_RESET - timedelta(seconds=1))

    await load_store(player, account)

    assert provider.store_request_count == 1


async def test_expired_snapshot_is_served_while_its_successor_is_fetched(player, account, clock):
    await load_store(player, account)
    clock.advance(TIME_TO_RESET)

    first_store = await get_store(player, account)
    second_store = await get_store(player, account)

    assert (first_store["is_fetching"], get_item_ids(first_store["storefront"]["daily"])) == (True, FIRST_DAILY_IDS)
    assert second_store["storefront"]["daily"]["expires_at"] == "2027-01-12T00:00:00Z"


async def test_concurrent_requests_fetch_once(player, account, provider):
    await asyncio.gather(*(get_store(player, account) for _ in range(8)))

    assert provider.store_request_count == 1


async def test_fetch_of_a_dead_process_is_replaced_after_its_lease(player, account, session, clock):
    snapshots.claim_due_fetch(await snapshots.lock_snapshot(session, account, clock.now), clock.now)
    await session.commit()
    clock.advance(timedelta(seconds=30))

    assert get_item_ids((await load_store(player, account))["storefront"]["daily"]) == FIRST_DAILY_IDS


async def test_second_refresh_within_60_seconds_is_refused(player, account, clock):
    await refresh_store(player, account)
    clock.advance(timedelta(seconds=18))

    response = await refresh_store(player, account)

    assert get_error(response) == (429, "store_refresh_too_soon")
    assert response.headers["Retry-After"] == "42"


async def test_refresh_after_60_seconds_fetches_again(player, account, provider, clock):
    await refresh_store(player, account)
    clock.advance(timedelta(seconds=60))

    await refresh_store(player, account)

    assert provider.store_request_count == 2


async def test_one_of_several_concurrent_refreshes_is_accepted(player, account, provider):
    responses = await asyncio.gather(*(refresh_store(player, account) for _ in range(6)))

    assert sorted(response.status_code for response in responses) == [202, 429, 429, 429, 429, 429]
    assert provider.store_request_count == 1


@pytest.mark.parametrize(
    "error",
    [
        errors.ProviderTimeoutError(),
        errors.ProviderUnavailableError(),
        errors.OperatorKeyRejectedError(),
        errors.RateLimitedError(5),
        errors.MalformedRecordError(),
    ],
    ids=lambda error: type(error).__name__,
)
async def test_provider_failure_serves_the_cache_with_its_age(player, account, provider, clock, error):
    await load_store(player, account)
    clock.advance(TIME_TO_RESET)
    provider.store_error = error

    store = await load_store(player, account)

    assert get_item_ids(store["storefront"]["daily"]) == FIRST_DAILY_IDS
    assert store["fetched_at"] == "2027-01-10T12:00:00Z"
    assert (store["failure"], store["is_fetching"], store["is_link_expired"]) == ("provider_failed", False, False)


async def test_fetch_that_never_answers_times_out(player, account, provider, monkeypatch):
    monkeypatch.setattr(snapshots, "FETCH_TIMEOUT", timedelta(milliseconds=200))
    monkeypatch.setattr(provider, "get_store", lambda _credentials: asyncio.Event().wait())

    assert (await load_store(player, account))["failure"] == "provider_failed"


async def test_failed_fetch_is_retried_after_30_seconds(player, account, provider, clock):
    provider.store_error = errors.ProviderUnavailableError()
    await load_store(player, account)
    provider.store_error = None
    clock.advance(timedelta(seconds=30))

    assert (await load_store(player, account))["failure"] is None


async def test_retry_after_of_the_provider_is_honored(player, account, provider, clock):
    provider.store_error = errors.RateLimitedError(300)
    await load_store(player, account)
    clock.advance(timedelta(seconds=299))

    await load_store(player, account)

    assert provider.store_request_count == 1


async def test_provider_without_a_store_is_reported_as_unsupported(player, account, provider):
    await provider.switches.set_enabled("store_unavailable", True)

    store = await load_store(player, account)

    assert (store["storefront"], store["failure"]) == (None, "unsupported")


async def test_rejected_token_keeps_the_cache_and_reports_the_expired_link(player, account, provider, clock):
    await load_store(player, account)
    clock.advance(TIME_TO_RESET)
    await provider.switches.set_enabled("token_rejected", True)

    store = await load_store(player, account)

    assert (store["is_link_expired"], store["is_fetching"]) == (True, False)
    assert get_item_ids(store["storefront"]["daily"]) == FIRST_DAILY_IDS


async def test_ended_night_market_and_bundle_are_hidden_in_an_outdated_cache(player, account, provider, clock):
    await provider.switches.set_enabled("night_market", True)
    await load_store(player, account)
    provider.store_error = errors.ProviderUnavailableError()
    clock.advance(timedelta(days=10))

    storefront = (await load_store(player, account))["storefront"]

    assert (storefront["night_market"], storefront["bundles"]) == (None, [])


async def test_read_only_account_never_calls_the_provider(context, create_player, provider, clock):
    player = await create_player(pro_until=clock.now + timedelta(hours=1))
    await link_account(context, player)
    second_account = await link_account(context, player)
    clock.advance(timedelta(hours=1))

    await load_store(player, second_account)

    assert get_error(await refresh_store(player, second_account)) == (403, "store_read_only")
    assert provider.store_request_count == 0


@pytest.mark.parametrize(("method", "path"), [("GET", ""), ("GET", "/rotations"), ("POST", "/refreshes")])
async def test_store_of_another_user_is_not_found(create_player, account, method, path):
    other_player = await create_player()

    response = await other_player.client.request(method, f"/game-accounts/{account.id}/store{path}")

    assert get_error(response) == (404, "game_account_not_found")


async def test_unlinking_deletes_the_snapshot_and_the_history(player, account, session):
    await load_store(player, account)

    await player.client.delete(f"/game-accounts/{account.id}")

    assert await session.scalar(select(func.count()).select_from(StoreSnapshot)) == 0
    assert await session.scalar(select(func.count()).select_from(StoreRotation)) == 0
