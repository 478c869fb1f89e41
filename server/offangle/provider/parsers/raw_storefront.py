"""The storefront wire format. Older responses lack daily prices, bundle totals and accessories."""

from typing import Annotated

from pydantic import AliasChoices, Field

from offangle.provider.parsers.validation import ContentId, Count, NullableList, PascalCaseModel

MAX_DURATION_SECONDS = 10 * 366 * 24 * 60 * 60

# Keyed by currency id.
RawCost = dict[ContentId, Count]
RemainingSeconds = Annotated[int, Field(ge=-MAX_DURATION_SECONDS, le=MAX_DURATION_SECONDS)]


class RawReward(PascalCaseModel):
    item_type_id: ContentId = Field(alias="ItemTypeID")
    item_id: ContentId = Field(alias="ItemID")
    # An offer calls it `Quantity` and a bundle item `Amount`.
    quantity: Count = Field(default=1, validation_alias=AliasChoices("Quantity", "Amount"))


class RawOffer(PascalCaseModel):
    cost: RawCost | None = None
    rewards: list[RawReward] = Field(min_length=1)


class RawDailyPanel(PascalCaseModel):
    single_item_offers: NullableList[ContentId]
    single_item_store_offers: NullableList[RawOffer]
    single_item_offers_remaining_duration_in_seconds: RemainingSeconds


class RawBundleItem(PascalCaseModel):
    item: RawReward
    currency_id: ContentId = Field(alias="CurrencyID")
    base_price: Count | None = None
    discounted_price: Count | None = None
    # A fraction: 0.33 is 33%, and 1 is free.
    discount_percent: float | None = Field(default=None, ge=0, le=1)


class RawBundle(PascalCaseModel):
    data_asset_id: ContentId = Field(alias="DataAssetID")
    items: NullableList[RawBundleItem]
    total_base_cost: RawCost | None = None
    total_discounted_cost: RawCost | None = None
    duration_remaining_in_seconds: RemainingSeconds
    wholesale_only: bool = False


class RawFeaturedBundles(PascalCaseModel):
    # The singular `Bundle` is left unread: it has no totals and hides a second bundle.
    bundles: NullableList[RawBundle]


class RawAccessoryOffer(PascalCaseModel):
    offer: RawOffer


class RawAccessoryStore(PascalCaseModel):
    # Null for a player who owns every accessory.
    accessory_store_offers: NullableList[RawAccessoryOffer]
    accessory_store_remaining_duration_in_seconds: RemainingSeconds


class RawBonusOffer(PascalCaseModel):
    offer: RawOffer
    # An integer: 22 is 22%.
    discount_percent: int | None = Field(default=None, ge=0, le=100)
    discount_costs: RawCost | None = None


class RawBonusStore(PascalCaseModel):
    bonus_store_offers: NullableList[RawBonusOffer]
    bonus_store_remaining_duration_in_seconds: RemainingSeconds


class RawStorefront(PascalCaseModel):
    skins_panel_layout: RawDailyPanel
    featured_bundle: RawFeaturedBundles | None = None
    accessory_store: RawAccessoryStore | None = None
    bonus_store: RawBonusStore | None = None
