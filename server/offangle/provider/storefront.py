"""A parsed storefront and the item catalog that names its offers."""

from datetime import datetime
from functools import cached_property
from typing import Literal, NamedTuple

from pydantic import Field

from offangle.provider.record import Record
from offangle.provider.search_text import normalize_text

ItemType = Literal["skin", "charm", "spray", "card", "title", "flex", "unknown"]
# "points" are bought with money, "credits" are earned by playing, and "radianite" upgrades skins.
Currency = Literal["points", "credits", "radianite", "unknown"]
# Keeps the cursor of an item with a long or non-Latin name within `MAX_CURSOR_LENGTH`.
MAX_SORT_TEXT_LENGTH = 40


class CatalogItem(Record):
    # The lowercase id that offers use. For a skin it is the id of the first level.
    id: str
    type: ItemType
    # None only in an offer of an item that the catalog does not list.
    name: str | None = None
    # The weapon class of a skin, as display text: "Rifle", "SMG".
    weapon_name: str | None = None
    # Absolute, or relative to the API.
    image_url: str | None = None
    # "#RRGGBB".
    accent_color: str | None = None


class CatalogBundle(Record):
    id: str
    name: str | None = None
    image_url: str | None = None


class SearchEntry(NamedTuple):
    sort_key: tuple[str, str]
    text: str
    item: CatalogItem


def build_search_entry(item: CatalogItem) -> SearchEntry:
    text = normalize_text(f"{item.name} {item.weapon_name or item.type}")
    return SearchEntry((text[:MAX_SORT_TEXT_LENGTH], item.id), text, item)


class ItemCatalog(Record):
    items: list[CatalogItem] = Field(default_factory=list)
    bundles: list[CatalogBundle] = Field(default_factory=list)

    @cached_property
    def items_by_id(self) -> dict[str, CatalogItem]:
        return {item.id: item for item in self.items}

    @cached_property
    def bundles_by_id(self) -> dict[str, CatalogBundle]:
        return {bundle.id: bundle for bundle in self.bundles}

    @cached_property
    def search_entries(self) -> list[SearchEntry]:
        """The named items in the order of `sort_key`."""
        return sorted((build_search_entry(item) for item in self.items if item.name), key=lambda entry: entry.sort_key)


class Price(Record):
    currency: Currency
    # What the player pays, as the provider sent it. 0 is free.
    amount: int
    # Both are None without a discount. `discount_percent` is 1 to 100.
    base_amount: int | None = None
    discount_percent: int | None = None


class Offer(Record):
    item: CatalogItem
    quantity: int = 1
    # None when the provider sent no price.
    price: Price | None


class OfferSection(Record):
    offers: list[Offer]
    # Rounded to the minute, so it is stable across fetches of one rotation.
    expires_at: datetime


class BundleOffer(Record):
    bundle: CatalogBundle
    offers: list[Offer]
    price: Price | None
    is_sold_whole_only: bool
    expires_at: datetime


class Storefront(Record):
    daily: OfferSection
    bundles: list[BundleOffer]
    # None when the provider sent no such section. The night market is None while it is not running.
    accessories: OfferSection | None
    night_market: OfferSection | None
