"""The parser for a storefront."""

from datetime import datetime, timedelta
from typing import Any

from offangle.provider.parsers.raw_storefront import (
    RawAccessoryStore,
    RawBonusStore,
    RawBundle,
    RawBundleItem,
    RawCost,
    RawDailyPanel,
    RawOffer,
    RawReward,
    RawStorefront,
)
from offangle.provider.parsers.validation import validate_record
from offangle.provider.storefront import (
    BundleOffer,
    CatalogBundle,
    CatalogItem,
    Currency,
    ItemCatalog,
    ItemType,
    Offer,
    OfferSection,
    Price,
    Storefront,
)

CURRENCIES: dict[str, Currency] = {
    "85ad13f7-3d1b-5128-9eb2-7cd8ee0b5741": "points",
    "85ca954a-41f2-ce94-9b45-8ca3dd39a00d": "credits",
    "e59aa87c-4cbf-517a-5983-6e81511be9b7": "radianite",
}
ITEM_TYPES: dict[str, ItemType] = {
    "e7c63390-eda7-46e0-bb7a-a6abdacd2433": "skin",
    "dd3bf334-87f3-40bd-b043-682a57a8dc3a": "charm",
    "d5f120f8-ff8c-4aac-92ea-f2b5acbe9475": "spray",
    "3f296c07-64c3-494c-923b-fe692a4fa1bd": "card",
    "de7caa6b-adf7-4588-bbd1-143831e786c6": "title",
    "03a572de-4234-31ed-d344-ababa488f981": "flex",
}


def parse_storefront(record: Any, received_at: datetime, catalog: ItemCatalog) -> Storefront:
    """Parse a decoded JSON storefront, or raise `MalformedRecordError`.

    The record holds only durations, which count from `received_at`. An item that `catalog` lacks keeps its offer.
    """
    raw = validate_record(RawStorefront, record)
    raw_bundles = raw.featured_bundle.bundles if raw.featured_bundle else []
    return Storefront(
        daily=parse_daily_offers(raw.skins_panel_layout, received_at, catalog),
        bundles=[parse_bundle(bundle, received_at, catalog) for bundle in raw_bundles],
        accessories=parse_accessories(raw.accessory_store, received_at, catalog) if raw.accessory_store else None,
        night_market=parse_night_market(raw.bonus_store, received_at, catalog) if raw.bonus_store else None,
    )


def compute_expiry(received_at: datetime, remaining_seconds: int) -> datetime:
    """Round to the nearest minute, because latency puts the sum on either side of the real reset."""
    return (received_at + timedelta(seconds=remaining_seconds + 30)).replace(second=0, microsecond=0)


def find_item(catalog: ItemCatalog, item_id: str, item_type: ItemType) -> CatalogItem:
    return catalog.items_by_id.get(item_id) or CatalogItem(id=item_id, type=item_type)


def build_offer(reward: RawReward, price: Price | None, catalog: ItemCatalog) -> Offer:
    item = find_item(catalog, reward.item_id, ITEM_TYPES.get(reward.item_type_id, "unknown"))
    return Offer(item=item, quantity=reward.quantity, price=price)


def parse_price(
    base_cost: RawCost | None, discounted_cost: RawCost | None = None, discount_percent: int | None = None
) -> Price | None:
    """Use the discounted amount as sent, because recomputing it from the percentage can differ by 1."""
    cost = discounted_cost or base_cost
    if not cost:
        return None
    currency_id, amount = next(iter(cost.items()))
    currency = CURRENCIES.get(currency_id, "unknown")
    base_amount = (base_cost or {}).get(currency_id, amount)
    if base_amount <= amount:
        return Price(currency=currency, amount=amount)
    return Price(
        currency=currency,
        amount=amount,
        base_amount=base_amount,
        discount_percent=discount_percent or max(1, round(100 * (base_amount - amount) / base_amount)),
    )


def parse_offer(offer: RawOffer, catalog: ItemCatalog) -> Offer:
    return build_offer(offer.rewards[0], parse_price(offer.cost), catalog)


def parse_daily_offers(panel: RawDailyPanel, received_at: datetime, catalog: ItemCatalog) -> OfferSection:
    if panel.single_item_store_offers:
        offers = [parse_offer(offer, catalog) for offer in panel.single_item_store_offers]
    else:
        offers = [Offer(item=find_item(catalog, item_id, "skin"), price=None) for item_id in panel.single_item_offers]
    expires_at = compute_expiry(received_at, panel.single_item_offers_remaining_duration_in_seconds)
    return OfferSection(offers=offers, expires_at=expires_at)


def parse_accessories(store: RawAccessoryStore, received_at: datetime, catalog: ItemCatalog) -> OfferSection:
    return OfferSection(
        offers=[parse_offer(entry.offer, catalog) for entry in store.accessory_store_offers],
        expires_at=compute_expiry(received_at, store.accessory_store_remaining_duration_in_seconds),
    )


def parse_night_market(store: RawBonusStore, received_at: datetime, catalog: ItemCatalog) -> OfferSection | None:
    offers = [
        build_offer(
            entry.offer.rewards[0], parse_price(entry.offer.cost, entry.discount_costs, entry.discount_percent), catalog
        )
        for entry in store.bonus_store_offers
    ]
    expires_at = compute_expiry(received_at, store.bonus_store_remaining_duration_in_seconds)
    return OfferSection(offers=offers, expires_at=expires_at) if offers else None


def parse_bundle_item(entry: RawBundleItem, catalog: ItemCatalog) -> Offer:
    price = parse_price(
        None if entry.base_price is None else {entry.currency_id: entry.base_price},
        None if entry.discounted_price is None else {entry.currency_id: entry.discounted_price},
        None if entry.discount_percent is None else round(100 * entry.discount_percent),
    )
    return build_offer(entry.item, price, catalog)


def parse_bundle(bundle: RawBundle, received_at: datetime, catalog: ItemCatalog) -> BundleOffer:
    return BundleOffer(
        bundle=catalog.bundles_by_id.get(bundle.data_asset_id) or CatalogBundle(id=bundle.data_asset_id),
        offers=[parse_bundle_item(entry, catalog) for entry in bundle.items],
        price=parse_price(bundle.total_base_cost, bundle.total_discounted_cost),
        is_sold_whole_only=bundle.wholesale_only,
        expires_at=compute_expiry(received_at, bundle.duration_remaining_in_seconds),
    )
