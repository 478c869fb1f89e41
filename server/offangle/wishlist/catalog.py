"""Searches the provider's item catalog, which holds a few thousand items and is cached in memory."""

import asyncio
import re
import unicodedata
from collections.abc import Sequence
from functools import lru_cache
from heapq import nsmallest

import structlog
from pydantic import TypeAdapter

from offangle.core.context import AppContext
from offangle.core.errors import UnavailableError
from offangle.core.pagination import decode_cursor, split_page
from offangle.provider.errors import ProviderError
from offangle.provider.storefront import CatalogItem, ItemCatalog, ItemType

# Shorter than the app's request timeout.
CATALOG_TIMEOUT_SECONDS = 10
NORMALIZED_TEXT_CACHE_SIZE = 32_768
# Keeps the cursor of an item with a long or non-Latin name within `MAX_CURSOR_LENGTH`.
MAX_SORT_TEXT_LENGTH = 40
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


@lru_cache(maxsize=NORMALIZED_TEXT_CACHE_SIZE)
def normalize_text(text: str) -> str:
    """Remove case, accents and punctuation."""
    return re.sub(r"[^\w\s]", "", unicodedata.normalize("NFKD", text).casefold())


def get_search_text(item: CatalogItem) -> str:
    return normalize_text(f"{item.name} {item.weapon_name or item.type}")


def get_sort_key(item: CatalogItem) -> tuple[str, str]:
    return get_search_text(item)[:MAX_SORT_TEXT_LENGTH], item.id


def search_items(
    catalog: ItemCatalog, *, query: str, item_type: ItemType | None, cursor: str | None, limit: int
) -> tuple[Sequence[CatalogItem], str | None]:
    """Return one page, ordered by name, of the items that match every word of `query`, and the next cursor."""
    words = normalize_text(query).split()
    previous_key = decode_cursor(cursor, SORT_KEY) if cursor else None
    matching_items = (
        item
        for item in catalog.items
        if item.name
        and item_type in (None, item.type)
        and all(word in get_search_text(item) for word in words)
        and (previous_key is None or get_sort_key(item) > previous_key)
    )
    return split_page(nsmallest(limit + 1, matching_items, key=get_sort_key), limit, get_sort_key)
