from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from offangle.core.database import Base


class WishlistEntry(Base):
    __tablename__ = "wishlist_entries"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    item_id: Mapped[str] = mapped_column(primary_key=True)
    # A serialized `CatalogItem`, so that the wishlist loads without the provider.
    item: Mapped[dict[str, Any]] = mapped_column(JSONB)
    created_at: Mapped[datetime]


class WishlistSchedule(Base):
    """When to check a user's stores next. The row exists while the user's wishlist has entries."""

    __tablename__ = "wishlist_schedules"

    # Jobs take this id, so that the queue holds no id of a user who has since deleted their account.
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    next_check_at: Mapped[datetime] = mapped_column(index=True)
