"""Merges the built-in names, the official content and the optional catalog. Each source is cached on its own."""

import asyncio
from functools import partial

from redis.asyncio import Redis

from offangle.core.clock import Clock
from offangle.provider.content import BUILT_IN_CONTENT, Content
from offangle.provider.http.cache import CachedRecord
from offangle.provider.http.client import ProviderClient
from offangle.provider.http.settings import ProviderSettings
from offangle.provider.parsers.catalog import AccentColors, parse_accent_colors, parse_bundles, parse_items, parse_maps
from offangle.provider.parsers.content import OfficialContent, parse_content
from offangle.provider.storefront import ItemCatalog, ItemType


class HttpCatalog:
    def __init__(self, settings: ProviderSettings, client: ProviderClient, redis: Redis, clock: Clock) -> None:
        self._settings = settings
        self._client = client
        no_content = OfficialContent(content=Content(), catalog=ItemCatalog())
        self._official = CachedRecord(redis, clock, "content", no_content, self._fetch_official_content)
        self._maps = CachedRecord(redis, clock, "maps", Content(), self._fetch_maps)
        item_urls: dict[ItemType, str | None] = {
            "skin": settings.catalog_skins_url,
            "charm": settings.catalog_charms_url,
            "spray": settings.catalog_sprays_url,
            "card": settings.catalog_cards_url,
            "title": settings.catalog_titles_url,
        }
        self._item_lists = [
            CachedRecord(redis, clock, item_type, ItemCatalog(), partial(self._fetch_items, item_type, url))
            for item_type, url in item_urls.items()
            if url
        ]
        self._bundles = CachedRecord(redis, clock, "bundles", ItemCatalog(), self._fetch_bundles)
        # Reused until a source changes, because a catalog builds its indexes on first use.
        self._merged_catalog = ItemCatalog()
        self._merged_sources: list[ItemCatalog] = []

    async def get_content(self) -> Content:
        official, illustrated = await asyncio.gather(self._official.get_value(), self._maps.get_value())
        # Only the built-in agents have roles, and only the catalog's maps have images.
        agents = official.content.agents_by_id | BUILT_IN_CONTENT.agents_by_id
        maps = BUILT_IN_CONTENT.maps_by_id | official.content.maps_by_id | illustrated.maps_by_id
        return Content(acts=official.content.acts, agents=list(agents.values()), maps=list(maps.values()))

    async def refresh_content(self) -> Content:
        await asyncio.gather(self._official.refresh_value(), self._maps.refresh_value())
        return await self.get_content()

    async def get_item_catalog(self) -> ItemCatalog:
        official, bundles, item_lists = await asyncio.gather(
            self._official.get_value(),
            self._bundles.get_value(),
            asyncio.gather(*(item_list.get_value() for item_list in self._item_lists)),
        )
        sources = [official.catalog, bundles, *item_lists]
        if sources != self._merged_sources:
            # The catalog can lag a patch, and the official content then names its missing items.
            items = {item.id: item for catalog in (official.catalog, *item_lists) for item in catalog.items}
            self._merged_catalog = ItemCatalog(items=list(items.values()), bundles=bundles.bundles)
        # Also replaces equal copies, so that the next comparison is by identity.
        self._merged_sources = sources
        return self._merged_catalog

    async def _fetch_official_content(self) -> OfficialContent:
        return parse_content(await self._client.get_json(self._settings.content_url, self._settings.api_key_headers))

    async def _fetch_maps(self) -> Content:
        url = self._settings.catalog_maps_url
        return parse_maps(await self._client.get_json(url)) if url else Content()

    async def _fetch_bundles(self) -> ItemCatalog:
        url = self._settings.catalog_bundles_url
        return parse_bundles(await self._client.get_json(url)) if url else ItemCatalog()

    async def _fetch_items(self, item_type: ItemType, url: str) -> ItemCatalog:
        tiers_url = self._settings.catalog_content_tiers_url if item_type == "skin" else None
        accent_colors = parse_accent_colors(await self._client.get_json(tiers_url)) if tiers_url else AccentColors()
        return parse_items(await self._client.get_json(url), item_type, accent_colors)
