from datetime import datetime
from uuid import UUID

from pydantic import Field

from offangle.core.schemas import Schema
from offangle.provider.storefront import Offer, Storefront
from offangle.store.models import SectionKind, StoreFailure


class StoreRead(Schema):
    storefront: Storefront | None = Field(
        description="Null until a fetch succeeds. Expired bundles and an expired night market are left out."
    )
    fetched_at: datetime | None
    failure: StoreFailure | None = Field(description="Why the latest fetch failed. `storefront` is then older data.")
    is_fetching: bool = Field(description="A fetch is running. Request the store again for its result.")
    is_link_expired: bool
    next_manual_refresh_at: datetime | None


class StoreRotationRead(Schema):
    id: UUID
    kind: SectionKind
    offers: list[Offer]
    first_seen_at: datetime
    expires_at: datetime


class ItemAppearanceRead(Schema):
    last_seen_at: datetime
    is_offered_now: bool
