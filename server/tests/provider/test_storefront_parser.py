from datetime import UTC, datetime

import pytest

from offangle.provider.errors import MalformedRecordError
from offangle.provider.parsers.storefront import parse_storefront
from offangle.provider.storefront import CatalogItem, ItemCatalog, Price
from tests.provider.records import (
    CREDITS_ID,
    POINTS_ID,
    SPRAY_TYPE_ID,
    build_bundle,
    build_bundle_item,
    build_offer,
    build_storefront,
)

RECEIVED_AT = datetime(2026, 1, 1, 23, 0, tzinfo=UTC)
CATALOG = ItemCatalog(items=[CatalogItem(id="skin-1", type="skin", name="Cinderwake")])


def parse_record(record):
    return parse_storefront(record, RECEIVED_AT, CATALOG)


def test_daily_offer_has_its_catalog_name_and_price():
    offer = parse_record(build_storefront(offers=[build_offer("SKIN-1", price=2175)])).daily.offers[0]

    assert (offer.item.name, offer.price) == ("Cinderwake", Price(currency="points", amount=2175))


def test_unknown_item_type_and_currency_keep_the_offer():
    record = build_storefront(offers=[build_offer("new", price=500, currency_id="new", type_id="new")])

    offer = parse_record(record).daily.offers[0]

    assert (offer.item, offer.price) == (CatalogItem(id="new", type="unknown"), Price(currency="unknown", amount=500))


def test_old_response_has_offers_without_prices():
    record = build_storefront(bundles=[build_bundle()])
    del record["SkinsPanelLayout"]["SingleItemStoreOffers"]

    storefront = parse_record(record)

    assert [(offer.item.name, offer.price) for offer in storefront.daily.offers] == [("Cinderwake", None)]
    assert (storefront.bundles[0].price, storefront.accessories) == (None, None)


@pytest.mark.parametrize("seconds", [3598, 3600, 3602])
def test_expiry_rounds_to_the_reset(seconds):
    assert parse_record(build_storefront(seconds=seconds)).daily.expires_at == datetime(2026, 1, 2, tzinfo=UTC)


def test_every_bundle_is_read_with_its_own_expiry():
    bundles = [build_bundle("first", seconds=60), build_bundle("second", seconds=120, WholesaleOnly=True)]

    parsed = parse_record(build_storefront(bundles=bundles)).bundles

    assert [(entry.bundle.id, entry.expires_at.minute, entry.is_sold_whole_only) for entry in parsed] == [
        ("first", 1, False),
        ("second", 2, True),
    ]


def test_bundle_price_is_its_discounted_total():
    bundle = build_bundle(TotalBaseCost={POINTS_ID: 10_000}, TotalDiscountedCost={POINTS_ID: 7100})

    price = parse_record(build_storefront(bundles=[bundle])).bundles[0].price

    assert price == Price(currency="points", amount=7100, base_amount=10_000, discount_percent=29)


def test_bundle_item_shows_the_sent_price_and_a_whole_percentage():
    bundle = build_bundle(items=[build_bundle_item(base_price=875, discounted_price=587, discount=0.33)])

    price = parse_record(build_storefront(bundles=[bundle])).bundles[0].offers[0].price

    assert price == Price(currency="points", amount=587, base_amount=875, discount_percent=33)


def test_bundle_discount_of_one_means_free():
    bundle = build_bundle(items=[build_bundle_item(discounted_price=0, discount=1, amount=2)])

    offer = parse_record(build_storefront(bundles=[bundle])).bundles[0].offers[0]

    assert (offer.quantity, offer.price.amount, offer.price.discount_percent) == (2, 0, 100)


def test_night_market_is_absent_while_inactive():
    assert parse_record(build_storefront()).night_market is None


def test_night_market_discount_is_an_integer_percentage():
    entry = {"Offer": build_offer(price=1775), "DiscountPercent": 22, "DiscountCosts": {POINTS_ID: 1385}}
    record = build_storefront(BonusStore={"BonusStoreOffers": [entry], "BonusStoreRemainingDurationInSeconds": 60})

    price = parse_record(record).night_market.offers[0].price

    assert price == Price(currency="points", amount=1385, base_amount=1775, discount_percent=22)


def test_accessories_are_priced_in_credits():
    entry = {"Offer": build_offer("spray-1", price=4000, currency_id=CREDITS_ID, type_id=SPRAY_TYPE_ID)}
    store = {"AccessoryStoreOffers": [entry], "AccessoryStoreRemainingDurationInSeconds": 60}

    offer = parse_record(build_storefront(AccessoryStore=store)).accessories.offers[0]

    assert (offer.item.type, offer.price) == ("spray", Price(currency="credits", amount=4000))


def test_null_accessory_offers_are_an_empty_section():
    store = {"AccessoryStoreOffers": None, "AccessoryStoreRemainingDurationInSeconds": 60}

    assert parse_record(build_storefront(AccessoryStore=store)).accessories.offers == []


def test_record_without_daily_offers_is_refused():
    with pytest.raises(MalformedRecordError, match="SkinsPanelLayout"):
        parse_record({"FeaturedBundle": {}})
