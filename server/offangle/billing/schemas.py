from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field

from offangle.billing.models import Product, PurchaseStatus
from offangle.core.schemas import Schema, Text
from offangle.realtime.schemas import Event

MAX_RECEIPT_LENGTH = 32_000


class BoostState(StrEnum):
    AVAILABLE = "available"
    ACTIVE = "active"
    COOLDOWN = "cooldown"
    SCHEDULED = "scheduled"


class BoostStatusRead(Schema):
    state: BoostState
    state_ends_at: datetime | None = Field(description="When the boost ends, the cooldown ends, or the boost starts")
    gained_hours: int = Field(description="Whole hours that a purchase would add now. At 0, checkout is refused.")


class BillingStatusRead(Schema):
    boost: BoostStatusRead
    pending_products: list[Product]


class CheckoutCreate(Schema):
    product: Product


class ReceiptCreate(Schema):
    receipt: Annotated[Text, Field(min_length=1, max_length=MAX_RECEIPT_LENGTH)]


class PurchaseRead(Schema):
    product: Product
    status: PurchaseStatus


class BillingChangedEvent(Event):
    """A purchase was recorded, settled or refunded, so Pro and the boost may have changed."""

    type: Literal["billing_changed"] = "billing_changed"
    updated_purchases: list[PurchaseRead] = Field(description="Purchases that were recorded with another status before")
