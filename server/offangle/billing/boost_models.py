from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ColumnElement, ForeignKey, and_
from sqlalchemy.orm import Mapped, mapped_column

from offangle.core.database import Base


class Boost(Base):
    """One purchased period at the top of Find Duo. A purchase during a boost adds an overlapping row to its chain."""

    __tablename__ = "boosts"
    __table_args__ = (CheckConstraint("ends_at - starts_at <= interval '24 hours'", name="lasts_at_most_24_hours"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    purchase_id: Mapped[UUID | None] = mapped_column(ForeignKey("purchases.id"), unique=True)
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime] = mapped_column(index=True)
    # `starts_at` of the chain's first row. It gives the list position, so an extension does not move the player up.
    chain_started_at: Mapped[datetime]


def is_boost_active(now: datetime) -> ColumnElement[bool]:
    return and_(Boost.starts_at <= now, Boost.ends_at > now)
