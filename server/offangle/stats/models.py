from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from offangle.core.database import Base

# Values of `StatTotal.act_id` and `StatTotal.queue` for rows that sum several acts or queues.
ALL_ACTS = "all"
STANDARD_QUEUES = "standard"


class AccountRow(Base):
    __abstract__ = True

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("game_accounts.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )


class StoredMatch(AccountRow):
    """A match as one account played it. Two accounts in one match have a row each."""

    __tablename__ = "matches"
    __table_args__ = (
        Index("ix_matches_by_time", "account_id", "started_at", "match_id"),
        Index("ix_matches_by_act", "account_id", "act_id", "started_at", "match_id"),
        Index("ix_matches_by_queue", "account_id", "queue", "started_at", "match_id"),
        Index("ix_matches_by_act_and_queue", "account_id", "act_id", "queue", "started_at", "match_id"),
    )

    match_id: Mapped[str] = mapped_column(primary_key=True)
    act_id: Mapped[str]
    queue: Mapped[str]
    # Round-based and not a custom game.
    is_standard: Mapped[bool]
    started_at: Mapped[datetime]
    map_name: Mapped[str | None]
    map_image_url: Mapped[str | None]
    agent_name: Mapped[str | None]
    agent_role: Mapped[str | None]
    tier: Mapped[int]

    result: Mapped[str]
    placement: Mapped[int | None]
    team_score: Mapped[int | None]
    opponent_score: Mapped[int | None]
    is_surrendered: Mapped[bool]
    kills: Mapped[int | None]
    deaths: Mapped[int | None]
    assists: Mapped[int | None]
    acs: Mapped[float | None]
    headshot_percent: Mapped[float | None]

    # A `MatchContents`.
    contents: Mapped[dict[str, Any]] = mapped_column(JSONB, deferred=True, deferred_raiseload=True)


class SkippedMatch(AccountRow):
    """A listed match that was malformed, or that the account only observed."""

    __tablename__ = "skipped_matches"

    match_id: Mapped[str] = mapped_column(primary_key=True)
    retry_at: Mapped[datetime]


class AccountAct(AccountRow):
    __tablename__ = "account_acts"

    act_id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str | None]
    episode_name: Mapped[str | None]
    # Null for an act that is known only from the provider's rank.
    last_played_at: Mapped[datetime | None]
    # Null when the provider has no rank endpoint. The newest competitive match then gives the tier.
    reported_tier: Mapped[int | None]
    match_tier: Mapped[int] = mapped_column(server_default="0")
    match_tier_at: Mapped[datetime | None]
    peak_tier: Mapped[int] = mapped_column(server_default="0")

    @property
    def tier(self) -> int:
        return self.match_tier if self.reported_tier is None else self.reported_tier


class Dimension(StrEnum):
    OVERALL = "overall"
    AGENT = "agent"
    MAP = "map"


class StatTotal(AccountRow):
    """Counts summed at sync for every filter, so that a read never scans matches."""

    __tablename__ = "stat_totals"

    act_id: Mapped[str] = mapped_column(primary_key=True)
    dimension: Mapped[Dimension] = mapped_column(primary_key=True)
    queue: Mapped[str] = mapped_column(primary_key=True)
    # The id of the agent or map. Empty for `Dimension.OVERALL`.
    subject_id: Mapped[str] = mapped_column(primary_key=True)
    subject_name: Mapped[str | None]
    agent_role: Mapped[str | None]
    map_image_url: Mapped[str | None]

    # Includes incomplete matches. Every other count covers completed matches only.
    listed_count: Mapped[int]
    match_count: Mapped[int]
    wins: Mapped[int]
    losses: Mapped[int]
    draws: Mapped[int]
    kills: Mapped[int]
    deaths: Mapped[int]
    assists: Mapped[int]
    headshots: Mapped[int]
    hits: Mapped[int]

    # These cover round-based matches only.
    rounds_played: Mapped[int]
    score: Mapped[int] = mapped_column(BigInteger)
    damage: Mapped[int] = mapped_column(BigInteger)
    kast_rounds: Mapped[int]
    first_bloods: Mapped[int]
    attack_rounds_played: Mapped[int]
    attack_rounds_won: Mapped[int]
    attack_kills: Mapped[int]
    attack_deaths: Mapped[int]
    defense_rounds_played: Mapped[int]
    defense_rounds_won: Mapped[int]
    defense_kills: Mapped[int]
    defense_deaths: Mapped[int]


class SyncRun(AccountRow):
    """The account's newest sync."""

    __tablename__ = "sync_runs"

    # A job stops when another run has replaced its `run_id`.
    run_id: Mapped[UUID]
    requested_at: Mapped[datetime]
    # The job extends this as it works and clears it when it ends. A past value means that the job was lost.
    lease_expires_at: Mapped[datetime | None]
    # Set while the run waits out the provider's Retry-After.
    resume_at: Mapped[datetime | None]
    has_failed: Mapped[bool]
    processed_count: Mapped[int]
    remaining_count: Mapped[int]
