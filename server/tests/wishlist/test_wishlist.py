import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from offangle.provider.errors import ProviderUnavailableError
from offangle.provider.storefront import CatalogItem, ItemCatalog
from offangle.wishlist import service
from tests.store.support import load_store
from tests.support import get_error

pytestmark = pytest.mark.usefixtures("provider")


async def list_item_ids(player, path, **parameters):
    response = await player.client.get(path, params=parameters)
    return [entry["item"]["id"] for entry in response.json()["items"]]


async def get_appearance(player, account):
    response = await player.client.get("/wishlist", params={"account_id": str(account.id)})
    return response.json()["items"][0]["appearance"]


async def test_wishlist_lists_the_newest_item_first(player, clock):
    await player.client.put("/wishlist/knife_ember")
    clock.advance(timedelta(seconds=1))
    await player.client.put("/wishlist/rifle_ember")

    assert await list_item_ids(player, "/wishlist") == ["rifle_ember", "knife_ember"]


async def test_concurrent_additions_of_one_item_store_it_once(player):
    responses = await asyncio.gather(*(player.client.put("/wishlist/knife_ember") for _ in range(4)))

    assert [response.status_code for response in responses] == [204] * 4
    assert await list_item_ids(player, "/wishlist") == ["knife_ember"]


async def test_removal_leaves_the_wishlists_of_other_users(player, create_player):
    other_player = await create_player()
    for owner in (player, other_player):
        await owner.client.put("/wishlist/knife_ember")

    await player.client.delete("/wishlist/knife_ember")

    assert await list_item_ids(player, "/wishlist") == []
    assert await list_item_ids(other_player, "/wishlist") == ["knife_ember"]


async def test_unknown_item_is_refused(player):
    assert get_error(await player.client.put("/wishlist/spoon_ember")) == (404, "store_item_not_found")


@pytest.mark.parametrize("item_id", ["a%00b", "a" * 101], ids=["nul", "too_long"])
async def test_malformed_item_id_is_refused(player, item_id):
    assert (await player.client.delete(f"/wishlist/{item_id}")).status_code == 422


async def test_concurrent_additions_stop_at_the_limit(player, monkeypatch):
    monkeypatch.setattr(service, "MAX_WISHLIST_SIZE", 2)
    item_ids = ["knife_ember", "rifle_ember", "sniper_ember", "smg_circuit"]

    responses = await asyncio.gather(*(player.client.put(f"/wishlist/{item_id}") for item_id in item_ids))

    assert sorted(response.status_code for response in responses) == [204, 204, 409, 409]


async def test_offered_item_can_be_added_without_the_catalog(player, account, provider):
    await load_store(player, account)
    provider.get_item_catalog = AsyncMock(side_effect=ProviderUnavailableError)

    await player.client.put("/wishlist/rifle_ember")

    assert await list_item_ids(player, "/wishlist") == ["rifle_ember"]


async def test_item_in_the_current_store_is_offered_now(player, account):
    await load_store(player, account)
    await player.client.put("/wishlist/rifle_ember")

    assert await get_appearance(player, account) == {"last_seen_at": "2027-01-10T12:00:00Z", "is_offered_now": True}


async def test_item_that_left_the_store_keeps_its_last_appearance(player, account, clock):
    await load_store(player, account)
    await player.client.put("/wishlist/rifle_ember")
    clock.advance(timedelta(days=2))
    await load_store(player, account)

    assert await get_appearance(player, account) == {"last_seen_at": "2027-01-10T12:00:00Z", "is_offered_now": False}


@pytest.mark.parametrize("path", ["/wishlist", "/store-items"])
async def test_appearances_of_another_users_account_are_not_found(create_player, account, path):
    other_player = await create_player()

    response = await other_player.client.get(path, params={"account_id": str(account.id)})

    assert get_error(response) == (404, "game_account_not_found")


@pytest.mark.parametrize("query", ["hoarfrost knife", "  KNIFE  hoar ", "Hóar-frost kni"])
async def test_search_ignores_case_accents_punctuation_and_word_order(player, query):
    assert await list_item_ids(player, "/store-items", query=query) == ["knife_glacier"]


async def test_catalog_filters_by_type(player):
    assert await list_item_ids(player, "/store-items", item_type="charm") == ["charm_orbit"]


async def test_catalog_pages_through_equal_long_names(player, provider):
    items = [CatalogItem(id=item_id, type="skin", name="氷" * 200) for item_id in "cab"]
    provider.get_item_catalog = AsyncMock(return_value=ItemCatalog(items=items))

    first_page = (await player.client.get("/store-items", params={"limit": 2})).json()

    assert [entry["item"]["id"] for entry in first_page["items"]] == ["a", "b"]
    assert await list_item_ids(player, "/store-items", cursor=first_page["next_cursor"]) == ["c"]


async def test_catalog_failure_is_reported(player, provider):
    provider.get_item_catalog = AsyncMock(side_effect=ProviderUnavailableError)

    assert get_error(await player.client.get("/store-items")) == (503, "provider_unavailable")
