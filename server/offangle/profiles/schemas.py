from enum import StrEnum

from offangle.core.schemas import Schema
from offangle.users.schemas import UserProfile


class FollowDirection(StrEnum):
    FOLLOWERS = "followers"
    FOLLOWING = "following"


class PlayerProfileRead(Schema):
    """`is_followed` and `is_blocked` describe the caller's relation to `user`."""

    user: UserProfile
    is_followed: bool
    is_blocked: bool
    follower_count: int
    following_count: int
    post_count: int
