from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from offangle.core.database import Base


class StoreFailure(StrEnum):
    PROVIDER_FAILED = "provider_failed"
    UNSUPPORTED = "unsupported"


class SectionKind(StrEnum):
    NIGHT_MARKET = "night_market"
    DAILY = "daily"
    BUNDLE = "bundle"
    ACCESSORIES = "accessories"


class StoreSnapshot(Base):
    """An account's latest storefront and the state of its fetches. Write it only under the account's row lock."""

    __tablename__ = "store_snapshots"

    game_account_id: Mapped[UUID] = mapped_column(ForeignKey("game_accounts.id", ondelete="CASCADE"), primary_key=True)
    # A serialized `Storefront`. Both columns are null until a fetch succeeds.
    storefront: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    fetched_at: Mapped[datetime | None]
    # Why the latest fetch failed, or null if it succeeded.
    failure: Mapped[StoreFailure | None]
    # The earliest expiry in `storefront`, or the time to retry a failed fetch.
    next_fetch_at: Mapped[datetime]
    # Set while a fetch runs. A deadline in the past belongs to a process that died.
    fetch_deadline: Mapped[datetime | None]
    next_manual_refresh_at: Mapped[datetime | None]


class StoreRotation(Base):
    """One set of offers in one section, recorded when a fetch first returns it."""

    __tablename__ = "store_rotations"
    __table_args__ = (
        Index("ix_store_rotations_history", "game_account_id", "first_seen_at", "id"),
        Index("ix_store_rotations_expiry", "game_account_id", "expires_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    game_account_id: Mapped[UUID] = mapped_column(ForeignKey("game_accounts.id", ondelete="CASCADE"))
    kind: Mapped[SectionKind]
    # Serialized `Offer` values.
    offers: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    first_seen_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class ItemAppearance(Base):
    """The latest fetch of an account's store that offered an item."""

    __tablename__ = "item_appearances"

    game_account_id: Mapped[UUID] = mapped_column(ForeignKey("game_accounts.id", ondelete="CASCADE"), primary_key=True)
    item_id: Mapped[str] = mapped_column(primary_key=True)
    last_seen_at: Mapped[datetime]
    expires_at: Mapped[datetime]
