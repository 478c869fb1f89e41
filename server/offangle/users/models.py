from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index, SmallInteger, func, text
from sqlalchemy.orm import Mapped, mapped_column

from offangle.core.database import Base


class Region(StrEnum):
    EU = "EU"
    NA = "NA"
    AP = "AP"
    KR = "KR"
    LATAM = "LATAM"
    BR = "BR"


class Playstyle(StrEnum):
    CHILL = "chill"
    COMPETITIVE = "competitive"
    IGL = "igl"
    ENTRY = "entry"
    SUPPORT = "support"


class Role(StrEnum):
    PLAYER = "player"
    MODERATOR = "moderator"


class AvatarPreset(StrEnum):
    VISOR = "visor"
    HOOD = "hood"
    GOGGLES = "goggles"
    FOX = "fox"
    ROBOT = "robot"
    HORNS = "horns"
    KNIGHT = "knight"
    CAT = "cat"


class BannerPreset(StrEnum):
    SKYLINE = "skyline"
    TERRACES = "terraces"
    GLACIER = "glacier"
    DUNES = "dunes"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("email = lower(email)", name="email_is_lowercase"),
        CheckConstraint("num_nulls(handle, country, region, playstyle) IN (0, 4)", name="profile_is_whole"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    role: Mapped[Role] = mapped_column(server_default=Role.PLAYER)
    is_banned: Mapped[bool] = mapped_column(server_default=text("false"))
    pro_until: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    last_active_at: Mapped[datetime] = mapped_column(server_default=func.now())

    # These four are null from the first sign-in until the profile is created.
    handle: Mapped[str | None]
    country: Mapped[str | None]
    region: Mapped[Region | None]
    playstyle: Mapped[Playstyle | None]

    languages: Mapped[list[str]] = mapped_column(server_default="{}")
    main_agents: Mapped[list[str]] = mapped_column(server_default="{}")
    bio: Mapped[str] = mapped_column(server_default="")
    avatar: Mapped[AvatarPreset] = mapped_column(server_default=AvatarPreset.VISOR)
    # Relative URL of an uploaded picture, which replaces the preset.
    avatar_url: Mapped[str | None]
    banner: Mapped[BannerPreset] = mapped_column(server_default=BannerPreset.SKYLINE)
    is_listed_in_duo_search: Mapped[bool] = mapped_column(server_default=text("true"))
    # A copy of the primary game account's current tier, so that lists filter and sort without a join.
    rank_tier: Mapped[int] = mapped_column(SmallInteger, server_default="0")

    # Required by fastapi-users, but not columns: there are no passwords, and sign-in proves the address.
    hashed_password = ""
    is_active = True
    is_verified = True
    is_superuser = False


HANDLE_INDEX = Index("uq_users_handle_lowercase", func.lower(User.handle), unique=True)


def is_pro_active(pro_until: datetime | None, now: datetime) -> bool:
    return pro_until is not None and now < pro_until
