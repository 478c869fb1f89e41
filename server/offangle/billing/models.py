from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from offangle.core.database import Base


class Product(StrEnum):
    PRO_MONTH = "pro_month"
    PRO_YEAR = "pro_year"
    BOOST_24H = "boost_24h"


class PurchaseStatus(StrEnum):
    PENDING = "pending"
    FAILED = "failed"
    PAID = "paid"
    REFUNDED = "refunded"


class Purchase(Base):
    """One app store transaction. It outlives its user, so that its receipt cannot count a second time."""

    __tablename__ = "purchases"
    __table_args__ = (Index(None, "next_check_at", postgresql_where=text("user_id IS NOT NULL")),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    transaction_id: Mapped[str] = mapped_column(unique=True)
    receipt: Mapped[str]
    product: Mapped[Product]
    status: Mapped[PurchaseStatus]
    created_at: Mapped[datetime]
    # The period of Pro or boost that the purchase granted. Null until it is paid.
    granted_from: Mapped[datetime | None]
    granted_until: Mapped[datetime | None]
    # Set only on a receipt's newest transaction, because one verification covers them all.
    next_check_at: Mapped[datetime | None]
