"""Rooms as one viewer sees them, including the reason why that viewer cannot join."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, exists, func, select, true, tuple_, union
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.core.errors import NotFoundError
from offangle.core.pagination import TIME_AND_ID_KEY, decode_cursor, split_page
from offangle.relationships.visibility import has_block_between, has_blocked
from offangle.rooms.models import Room, RoomMember, RoomRestriction
from offangle.rooms.schemas import JoinRefusal, MuteState, RoomDetail, RoomMemberRead, RoomPage, RoomQuery, RoomRead
from offangle.users.models import User
from offangle.users.schemas import UserSummary
from offangle.users.serializers import SUMMARY_COLUMNS, build_user_summary

MEMBER_PREVIEW_COUNT = 4
ROOM_FIELDS = [name for name in RoomRead.model_fields if name in Room.__table__.columns]
IS_OPEN = Room.closed_at.is_(None)
IS_ROOM_MEMBER = RoomMember.room_id == Room.id


class RoomNotFoundError(NotFoundError):
    def __init__(self, room_id: UUID) -> None:
        super().__init__("room_not_found", f"room_id={room_id} does not exist")


def select_rooms(viewer_id: UUID) -> Select[Any]:
    return select(
        *(getattr(Room, name) for name in ROOM_FIELDS),
        select(func.count()).where(IS_ROOM_MEMBER).scalar_subquery().label("member_count"),
        exists().where(IS_ROOM_MEMBER, RoomMember.user_id == viewer_id).label("is_member"),
        exists()
        .where(IS_ROOM_MEMBER, RoomMember.is_voice, has_blocked(viewer_id, RoomMember.user_id))
        .label("has_blocked_member"),
        exists()
        .where(RoomRestriction.room_id == Room.id, RoomRestriction.user_id == viewer_id, RoomRestriction.is_removed)
        .label("is_removed"),
        has_blocked(Room.owner_id, viewer_id).label("is_blocked_by_owner"),
    )


async def get_room_row(session: AsyncSession, room_id: UUID, viewer_id: UUID) -> Row[Any]:
    row = (await session.execute(select_rooms(viewer_id).where(Room.id == room_id))).one_or_none()
    if row is None:
        raise RoomNotFoundError(room_id)
    return row


def get_join_refusal(row: Row[Any], viewer: User) -> JoinRefusal | None:
    """Return the most lasting of the reasons that apply to a row of `select_rooms`."""
    if row.is_member:
        return None
    conditions = {
        JoinRefusal.CLOSED: row.close_reason is not None,
        JoinRefusal.BANNED: viewer.is_banned,
        JoinRefusal.BLOCKED: row.is_blocked_by_owner,
        JoinRefusal.REMOVED: row.is_removed,
        JoinRefusal.RANK_TOO_LOW: viewer.rank_tier < row.min_tier,
        JoinRefusal.RANK_TOO_HIGH: viewer.rank_tier > row.max_tier,
        JoinRefusal.FULL: row.member_count >= row.capacity,
    }
    return next((refusal for refusal, is_met in conditions.items() if is_met), None)


def build_member(member: RoomMember, user: User | Row[Any], now: datetime) -> RoomMemberRead:
    return RoomMemberRead(user=build_user_summary(user, now), **MuteState.model_validate(member).model_dump())


async def build_rooms(session: AsyncSession, rows: Sequence[Row[Any]], viewer: User, now: datetime) -> list[RoomRead]:
    first_members = (
        select(RoomMember.user_id, RoomMember.joined_at)
        .where(IS_ROOM_MEMBER, ~has_block_between(viewer.id, RoomMember.user_id))
        .order_by(RoomMember.joined_at, RoomMember.user_id)
        .limit(MEMBER_PREVIEW_COUNT)
        .lateral()
    )
    previews: dict[UUID, list[UserSummary]] = defaultdict(list)
    for user in await session.execute(
        select(Room.id.label("room_id"), *SUMMARY_COLUMNS)
        .join_from(Room, first_members, true())
        .join(User, User.id == first_members.c.user_id)
        .where(Room.id.in_([row.id for row in rows]))
        .order_by(first_members.c.joined_at, User.id)
    ):
        previews[user.room_id].append(build_user_summary(user, now))
    return [
        RoomRead(**row._mapping, member_previews=previews[row.id], join_refusal=get_join_refusal(row, viewer))
        for row in rows
    ]


async def get_room(session: AsyncSession, *, room_id: UUID, viewer: User, now: datetime) -> RoomDetail:
    row = await get_room_row(session, room_id, viewer.id)
    [room] = await build_rooms(session, [row], viewer, now)
    query = (
        select(RoomMember, *SUMMARY_COLUMNS)
        .join(User)
        .where(RoomMember.room_id == room_id)
        .order_by(RoomMember.joined_at, RoomMember.user_id)
    )
    if not room.is_member:
        query = query.where(~has_blocked(RoomMember.user_id, viewer.id))
    members = [build_member(member_row.RoomMember, member_row, now) for member_row in await session.execute(query)]
    return RoomDetail(**dict(room), members=members)


async def get_page(
    session: AsyncSession,
    conditions: Sequence[ColumnElement[bool]],
    *,
    viewer: User,
    cursor: str | None,
    limit: int,
    now: datetime,
) -> RoomPage:
    query = select_rooms(viewer.id).where(IS_OPEN, *conditions).order_by(Room.created_at.desc(), Room.id.desc())
    if cursor:
        query = query.where(tuple_(Room.created_at, Room.id) < decode_cursor(cursor, TIME_AND_ID_KEY))
    result = await session.execute(query.limit(limit + 1))
    rows, next_cursor = split_page(result.all(), limit, lambda row: (row.created_at, row.id))
    total_count = await session.execute(select(func.count()).select_from(Room).where(IS_OPEN, *conditions))
    items = await build_rooms(session, rows, viewer, now)
    return RoomPage(items=items, next_cursor=next_cursor, total_count=total_count.scalar_one())


async def list_rooms(session: AsyncSession, *, viewer: User, query: RoomQuery, now: datetime) -> RoomPage:
    filters = query.model_dump(include={"type", "region", "language"}, exclude_none=True)
    conditions = [
        ~has_block_between(viewer.id, Room.owner_id),
        Room.min_tier <= query.max_tier,
        Room.max_tier >= query.min_tier,
        *(getattr(Room, name) == value for name, value in filters.items()),
    ]
    return await get_page(session, conditions, viewer=viewer, cursor=query.cursor, limit=query.limit, now=now)


def is_joined_or_owned(user_id: UUID) -> ColumnElement[bool]:
    joined_ids = select(RoomMember.room_id).where(RoomMember.user_id == user_id)
    owned_ids = select(Room.id).where(Room.owner_id == user_id).correlate(None)
    return Room.id.in_(union(joined_ids, owned_ids))
