import asyncio
from datetime import timedelta

from fastapi import Response

from offangle.provider.content import Act, Agent, Content
from offangle.provider.http.cache import CachedRecord
from offangle.provider.storefront import CatalogBundle, CatalogItem
from tests.provider.records import ASCENT_ID, JETT_ID

IMAGE_URL = "https://example.com/image.png"


async def test_acts_leave_out_episodes_and_name_their_own(http_provider, mock):
    mock.records["content"]["acts"] = [
        {"id": "EPISODE", "name": "Episode 9", "type": "episode", "isActive": True},
        {"id": "ACT", "parentId": "EPISODE", "name": "Act 1", "type": "act", "isActive": True},
    ]

    assert (await http_provider.get_content()).acts == [
        Act(id="act", name="Act 1", episode_name="Episode 9", is_active=True)
    ]


async def test_content_adds_new_agents_and_keeps_built_in_roles(http_provider, mock):
    mock.records["content"]["characters"] = [
        {"id": JETT_ID.upper(), "name": "Jett"},
        {"id": "NEW", "name": "Newcomer"},
        {"id": "PLACEHOLDER", "name": "Null UI Data!"},
    ]

    agents = (await http_provider.get_content()).agents_by_id

    assert (agents[JETT_ID].role, agents["new"], agents.get("placeholder")) == (
        "duelist",
        Agent(id="new", name="Newcomer"),
        None,
    )


async def test_skin_is_listed_under_its_first_level(create_http_provider, mock):
    mock.records["tiers"] = {"data": [{"uuid": "tier", "highlightColor": "5a9fe233"}]}
    mock.records["skins"]["data"] = [
        {
            "uuid": "skin",
            "displayName": "Cinderwake",
            "displayIcon": None,
            "contentTierUuid": "tier",
            "assetPath": "Content/Equippables/Guns/Rifles/Ember",
            "levels": [{"uuid": "LEVEL-1"}, {"uuid": "level-2"}],
            "chromas": [{"fullRender": IMAGE_URL}],
        },
        {"uuid": None},
    ]
    provider = await create_http_provider(catalog_content_tiers_url=f"{mock.base_url}/tiers")

    assert (await provider.get_item_catalog()).items == [
        CatalogItem(
            id="level-1",
            type="skin",
            name="Cinderwake",
            weapon_name="Rifle",
            image_url=IMAGE_URL,
            accent_color="#5A9FE2",
        )
    ]


async def test_official_content_names_items_that_the_catalog_lacks(http_provider, mock):
    mock.records["content"]["skinLevels"] = [
        {"id": "SKIN-1", "name": "Official name"},
        {"id": "SKIN-2", "name": "Hoarfrost"},
        {"id": "SKIN-3", "name": "Hoarfrost Level 2"},
    ]

    assert [item.name for item in (await http_provider.get_item_catalog()).items] == ["Cinderwake", "Hoarfrost"]


async def test_title_is_named_by_its_text(create_http_provider, mock):
    mock.records["titles"] = {"data": [{"uuid": "title-1", "displayName": "Lurker Title", "titleText": "Lurker"}]}
    provider = await create_http_provider(catalog_titles_url=f"{mock.base_url}/titles")

    assert (await provider.get_item_catalog()).items_by_id["title-1"] == CatalogItem(
        id="title-1", type="title", name="Lurker"
    )


async def test_catalog_supplies_bundles(create_http_provider, mock):
    mock.records["bundles"] = {"data": [{"uuid": "bundle-1", "displayName": "Polar Veil", "displayIcon": IMAGE_URL}]}
    provider = await create_http_provider(catalog_bundles_url=f"{mock.base_url}/bundles")

    assert (await provider.get_item_catalog()).bundles == [
        CatalogBundle(id="bundle-1", name="Polar Veil", image_url=IMAGE_URL)
    ]


async def test_catalog_supplies_map_images(create_http_provider, mock):
    mock.records["maps"] = {"data": [{"displayName": "Ascent", "mapUrl": ASCENT_ID, "splash": IMAGE_URL}]}
    provider = await create_http_provider(catalog_maps_url=f"{mock.base_url}/maps")

    assert (await provider.get_content()).maps_by_id[ASCENT_ID].image_url == IMAGE_URL


async def test_concurrent_calls_and_other_workers_share_one_fetch(http_provider, create_http_provider, mock):
    await asyncio.gather(http_provider.get_content(), http_provider.get_content())

    content = await (await create_http_provider()).get_content()

    assert (content.acts[0].name, mock.request_counts["content"]) == ("Act 3", 1)


async def test_content_is_fetched_again_after_six_hours(http_provider, mock, clock):
    await http_provider.get_content()
    mock.records["content"]["acts"][0]["name"] = "Renamed"
    clock.advance(timedelta(hours=6))

    assert (await http_provider.get_content()).acts[0].name == "Renamed"


async def test_outage_serves_the_last_copy(http_provider, create_http_provider, mock, clock):
    await http_provider.get_item_catalog()
    mock.overrides["skins"] = Response(status_code=503)
    clock.advance(timedelta(days=2))

    catalog = await (await create_http_provider()).get_item_catalog()

    assert [item.name for item in catalog.items] == ["Cinderwake"]


async def test_outage_without_a_copy_serves_built_in_names_and_delays_the_retry(http_provider, mock):
    mock.overrides["content"] = Response(status_code=503)
    await http_provider.get_content()

    content = await http_provider.get_content()

    assert (content.maps_by_id[ASCENT_ID].name, mock.request_counts["content"]) == ("Ascent", 1)


async def test_running_fetch_does_not_delay_callers_that_have_a_copy(context, clock):
    responses = asyncio.Queue()
    fetch_started = asyncio.Event()

    async def fetch_content():
        fetch_started.set()
        return await responses.get()

    cache = CachedRecord(context.redis, clock, "content", Content(), fetch_content)
    responses.put_nowait(Content(acts=[Act(id="act", name="Stored")]))
    await cache.get_value()
    clock.advance(timedelta(hours=6))
    fetch_started.clear()
    fetching_call = asyncio.create_task(cache.get_value())
    await fetch_started.wait()

    content = await asyncio.wait_for(cache.get_value(), timeout=5)

    fetching_call.cancel()
    assert content.acts[0].name == "Stored"


async def test_unchanged_item_catalog_is_reused(http_provider):
    assert await http_provider.get_item_catalog() is await http_provider.get_item_catalog()


async def test_item_catalog_gains_an_item_after_its_source_expires(http_provider, mock, clock):
    await http_provider.get_item_catalog()
    mock.records["content"]["skinLevels"] = [{"id": "SKIN-2", "name": "Hoarfrost"}]
    clock.advance(timedelta(hours=6))

    assert (await http_provider.get_item_catalog()).items_by_id["skin-2"].name == "Hoarfrost"
