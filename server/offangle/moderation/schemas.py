from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from offangle.core.schemas import Schema, Text
from offangle.media.schemas import MediaRead
from offangle.moderation.models import ReportReason, Resolution, TargetType
from offangle.posts.schemas import LfgCardRead
from offangle.stats.schemas import MatchCard
from offangle.users.schemas import UserSummary

MAX_NOTE_LENGTH = 500


class ReportCreate(Schema):
    target_type: TargetType
    target_id: UUID
    reason: ReportReason
    note: Annotated[Text, Field(max_length=MAX_NOTE_LENGTH)] = ""


class ReportReceipt(Schema):
    """`author` is the player whom the app offers to block."""

    author: UserSummary
    is_author_blocked: bool


class CaseStatus(StrEnum):
    OPEN = "open"
    RESOLVED = "resolved"


class ReportedContent(Schema):
    """`text` is the text of a post, comment or message, a room's name or a user's bio."""

    text: str
    is_hidden: bool = False
    media: list[MediaRead] = []
    lfg: LfgCardRead | None = None
    match: MatchCard | None = None


class ReasonCount(Schema):
    reason: ReportReason
    report_count: int


class CaseRead(Schema):
    """Reporters stay anonymous. `moderator` is null while the case is open and after that account's deletion."""

    id: UUID
    target_type: TargetType
    author: UserSummary
    is_author_banned: bool
    content: ReportedContent
    reasons: list[ReasonCount]
    latest_notes: list[str]
    created_at: datetime
    resolution: Resolution | None
    resolved_at: datetime | None
    moderator: UserSummary | None


class ResolutionWrite(Schema):
    resolution: Resolution


class BlockRead(Schema):
    user: UserSummary
    created_at: datetime
