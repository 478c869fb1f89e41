"""Builds storefront records in the provider's wire format."""

from datetime import datetime, timedelta
from random import Random
from typing import Any

from dev.provider.accounts import FakeAccount
from dev.provider.catalog import ACCESSORIES, BUNDLE_ID, ITEM_CATALOG, SKIN_IDS, get_item_price
from offangle.provider.parsers.storefront import CURRENCIES, ITEM_TYPES

CURRENCY_IDS = {currency: currency_id for currency_id, currency in CURRENCIES.items()}
ITEM_TYPE_IDS = {item_type: type_id for type_id, item_type in ITEM_TYPES.items()}
POINTS_ID = CURRENCY_IDS["points"]

FIRST_DAILY_IDS = ["rifle_ember", "sniper_glacier", "smg_circuit", "pistol_gilded"]
BUNDLE_ITEM_IDS = [item_id for item_id in SKIN_IDS if item_id.endswith("_aurora")]
BUNDLE_PRICE = 7100
NIGHT_MARKET_DISCOUNTS = {
    "knife_ember": 47,
    "carbine_blossom": 38,
    "rifle_gilded": 33,
    "smg_glacier": 29,
    "sniper_aurora": 24,
    "carbine_circuit": 18,
}
ACCESSORY_PERIOD_DAYS = 4
BUNDLE_PERIOD_DAYS = 7
NIGHT_MARKET_PERIOD_DAYS = 10


def build_reward(item_id: str) -> dict[str, Any]:
    return {"ItemTypeID": ITEM_TYPE_IDS[ITEM_CATALOG.items_by_id[item_id].type], "ItemID": item_id}


def build_offer(item_id: str) -> dict[str, Any]:
    currency_id = CURRENCY_IDS["credits"] if item_id in ACCESSORIES else POINTS_ID
    return {"Cost": {currency_id: get_item_price(item_id)}, "Rewards": [{**build_reward(item_id), "Quantity": 1}]}


def count_remaining_seconds(account: FakeAccount, now: datetime, period_days: int) -> int:
    """Periods end at 00:00 UTC and count from the day the account was created."""
    first_start = account.created_at.replace(hour=0, minute=0, second=0, microsecond=0)
    period = timedelta(days=period_days)
    return round((period - (now - first_start) % period).total_seconds())


def choose_daily_ids(account: FakeAccount, now: datetime, reset_count: int, featured_item_id: str | None) -> list[str]:
    rotation = (now.date() - account.created_at.date()).days + reset_count
    if rotation == 0:
        return FIRST_DAILY_IDS
    # The first rotation's items return only on request, so a test can tell that a reset happened.
    candidates = [item_id for item_id in SKIN_IDS if item_id not in (*FIRST_DAILY_IDS, featured_item_id)]
    item_ids = Random(rotation).sample(candidates, len(FIRST_DAILY_IDS))
    return [featured_item_id, *item_ids[1:]] if featured_item_id else item_ids


def build_bundle(remaining_seconds: int) -> dict[str, Any]:
    base_price = sum(get_item_price(item_id) for item_id in BUNDLE_ITEM_IDS)
    price_ratio = BUNDLE_PRICE / base_price
    items = [
        {
            "Item": {**build_reward(item_id), "Amount": 1},
            "CurrencyID": POINTS_ID,
            "BasePrice": get_item_price(item_id),
            "DiscountPercent": round(1 - price_ratio, 2),
            "DiscountedPrice": round(get_item_price(item_id) * price_ratio),
        }
        for item_id in BUNDLE_ITEM_IDS
    ]
    return {
        "DataAssetID": BUNDLE_ID,
        "Items": items,
        "TotalBaseCost": {POINTS_ID: base_price},
        "TotalDiscountedCost": {POINTS_ID: BUNDLE_PRICE},
        "DurationRemainingInSeconds": remaining_seconds,
        "WholesaleOnly": False,
    }


def build_night_market(account: FakeAccount, now: datetime) -> dict[str, Any]:
    return {
        "BonusStoreOffers": [
            {
                "Offer": build_offer(item_id),
                "DiscountPercent": percent,
                "DiscountCosts": {POINTS_ID: round(get_item_price(item_id) * (100 - percent) / 100)},
            }
            for item_id, percent in NIGHT_MARKET_DISCOUNTS.items()
        ],
        "BonusStoreRemainingDurationInSeconds": count_remaining_seconds(account, now, NIGHT_MARKET_PERIOD_DAYS),
    }


def build_storefront(
    account: FakeAccount, now: datetime, reset_count: int, featured_item_id: str | None
) -> dict[str, Any]:
    daily_ids = choose_daily_ids(account, now, reset_count, featured_item_id)
    # A forced reset expires one minute later than the rotation before it, so each rotation has its own expiry.
    daily_seconds = count_remaining_seconds(account, now, 1) + 60 * reset_count
    record: dict[str, Any] = {
        "SkinsPanelLayout": {
            "SingleItemOffers": daily_ids,
            "SingleItemStoreOffers": [build_offer(item_id) for item_id in daily_ids],
            "SingleItemOffersRemainingDurationInSeconds": daily_seconds,
        }
    }
    if account.kind == "season":
        record["FeaturedBundle"] = {
            "Bundles": [build_bundle(count_remaining_seconds(account, now, BUNDLE_PERIOD_DAYS))]
        }
        record["AccessoryStore"] = {
            "AccessoryStoreOffers": [{"Offer": build_offer(item_id)} for item_id in ACCESSORIES],
            "AccessoryStoreRemainingDurationInSeconds": count_remaining_seconds(account, now, ACCESSORY_PERIOD_DAYS),
        }
    return record
