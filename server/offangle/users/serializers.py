"""Builds the public views of a user from a `User` or from a row that selected the matching columns."""

from datetime import datetime
from typing import Any

from sqlalchemy import Row

from offangle.users.models import User, is_pro_active
from offangle.users.schemas import CurrentUserRead, UserProfile, UserSummary

SUMMARY_FIELDS = [name for name in UserSummary.model_fields if name != "is_pro"]
PROFILE_FIELDS = [name for name in UserProfile.model_fields if name != "is_pro"]
SUMMARY_COLUMNS = [User.pro_until, *(getattr(User, name) for name in SUMMARY_FIELDS)]
PROFILE_COLUMNS = [User.pro_until, *(getattr(User, name) for name in PROFILE_FIELDS)]


def build_user_summary(user: User | Row[Any], now: datetime) -> UserSummary:
    fields = {name: getattr(user, name) for name in SUMMARY_FIELDS}
    return UserSummary(**fields, is_pro=is_pro_active(user.pro_until, now))


def build_user_profile(user: User | Row[Any], now: datetime) -> UserProfile:
    fields = {name: getattr(user, name) for name in PROFILE_FIELDS}
    return UserProfile(**fields, is_pro=is_pro_active(user.pro_until, now))


def build_current_user(user: User, now: datetime) -> CurrentUserRead:
    return CurrentUserRead(
        id=user.id,
        email=user.email,
        role=user.role,
        is_banned=user.is_banned,
        is_pro=is_pro_active(user.pro_until, now),
        pro_until=user.pro_until,
        is_listed_in_duo_search=user.is_listed_in_duo_search,
        profile=build_user_profile(user, now) if user.handle else None,
    )
