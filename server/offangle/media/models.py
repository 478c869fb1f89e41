from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from offangle.core.database import Base


class MediaKind(StrEnum):
    IMAGE = "image"
    VIDEO = "video"


class MediaState(StrEnum):
    UNATTACHED = "unattached"
    ATTACHED = "attached"
    # Served only through a signed URL.
    HIDDEN = "hidden"
    # Never served. The cleanup job deletes the files and then the row.
    RELEASED = "released"


class Media(Base):
    __tablename__ = "media"
    __table_args__ = (
        Index("ix_media_removable", "created_at", postgresql_where=text("state IN ('unattached', 'released')")),
    )

    key: Mapped[str] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    kind: Mapped[MediaKind]
    state: Mapped[MediaState] = mapped_column(server_default=MediaState.UNATTACHED)
    width: Mapped[int]
    height: Mapped[int]
    duration_seconds: Mapped[float | None]
    is_animated: Mapped[bool] = mapped_column(server_default=text("false"))
    created_at: Mapped[datetime]
