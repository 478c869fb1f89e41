"""Searches the provider's item catalog, which holds a few thousand items and is cached in memory."""

import asyncio
from bisect import bisect_right
from collections.abc import Sequence

import structlog
from pydantic import TypeAdapter

from offangle.core.context import AppContext
from offangle.core.errors import UnavailableError
from offangle.core.pagination import decode_cursor, split_page
from offangle.provider.errors import ProviderError
from offangle.provider.search_text import normalize_text
from offangle.provider.storefront import CatalogItem, ItemCatalog, ItemType, SearchEntry

# Shorter than the app's request timeout.
CATALOG_TIMEOUT_SECONDS = 10
SORT_KEY = TypeAdapter(tuple[str, str])

logger = structlog.get_logger()


async def get_catalog(context: AppContext) -> ItemCatalog:
    if context.services.game_provider is None:
        return ItemCatalog()
    try:
        return await asyncio.wait_for(context.services.game_provider.get_item_catalog(), CATALOG_TIMEOUT_SECONDS)
    except (ProviderError, TimeoutError) as error:
        logger.warning("item_catalog_failed", error=repr(error))
        raise UnavailableError("provider_unavailable", "the item catalog could not be loaded; retry later") from error


def get_sort_key(entry: SearchEntry) -> tuple[str, str]:
    return entry.sort_key


def search_items(
    catalog: ItemCatalog, *, query: str, item_type: ItemType | None, cursor: str | None, limit: int
) -> tuple[Sequence[CatalogItem], str | None]:
    """Return one page, ordered by name, of the items that match every word of `query`, and the next cursor."""
    entries = catalog.search_entries
    if cursor:
        entries = entries[bisect_right(entries, decode_cursor(cursor, SORT_KEY), key=get_sort_key) :]
    if item_type:
        entries = [entry for entry in entries if entry.item.type == item_type]
    for word in set(normalize_text(query).split()):
        entries = [entry for entry in entries if word in entry.text]
    page, next_cursor = split_page(entries[: limit + 1], limit, get_sort_key)
    return [entry.item for entry in page], next_cursor
