from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, SmallInteger, text
from sqlalchemy.orm import Mapped, mapped_column

from offangle.core.database import Base


class TokenStatus(StrEnum):
    VALID = "valid"
    EXPIRED = "expired"


class GameAccount(Base):
    __tablename__ = "game_accounts"
    __table_args__ = (Index("uq_game_accounts_primary", "user_id", unique=True, postgresql_where=text("is_primary")),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # The provider's id of the player.
    player_id: Mapped[str] = mapped_column(unique=True)
    game_name: Mapped[str]
    tag: Mapped[str]
    shard: Mapped[str]
    linked_at: Mapped[datetime]

    is_primary: Mapped[bool]
    # When the user chose this primary without Pro, which answers the question that a lapse raises.
    primary_confirmed_at: Mapped[datetime | None]

    token_status: Mapped[TokenStatus]
    encrypted_access_token: Mapped[str]
    encrypted_refresh_token: Mapped[str]

    rank_tier: Mapped[int] = mapped_column(SmallInteger, default=0)
    last_synced_at: Mapped[datetime | None]


class ConsentRequest(Base):
    """A consent that was started and has not been completed."""

    __tablename__ = "consent_requests"

    state_digest: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    encrypted_code_verifier: Mapped[str]
    redirect_uri: Mapped[str]
    # The `GameAccount.player_id` to reconnect, or null for a new link.
    expected_player_id: Mapped[str | None]
    expires_at: Mapped[datetime] = mapped_column(index=True)
