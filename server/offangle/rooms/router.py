from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from offangle.auth.dependencies import CurrentUser, UnbannedUser
from offangle.core.dependencies import Context, DatabaseSession
from offangle.core.pagination import MAX_PAGE_SIZE, Cursor, PageSize
from offangle.core.rate_limits import RateLimit
from offangle.rooms import reading, service
from offangle.rooms.schemas import OwnerMuteWrite, RoomCreate, RoomDetail, RoomJoin, RoomPage, RoomQuery
from offangle.rooms.transaction import change_rooms

CREATE_LIMIT = RateLimit("room_creations", "20/hour")
JOIN_LIMIT = RateLimit("room_joins", "30/minute")

router = APIRouter(tags=["rooms"])


@router.get("/rooms")
async def list_rooms(
    query: Annotated[RoomQuery, Query()], user: CurrentUser, session: DatabaseSession, context: Context
) -> RoomPage:
    """Open rooms, newest first."""
    return await reading.list_rooms(session, viewer=user, query=query, now=context.now)


@router.get("/me/rooms")
async def list_own_rooms(
    user: CurrentUser,
    session: DatabaseSession,
    context: Context,
    cursor: Cursor = None,
    limit: PageSize = MAX_PAGE_SIZE,
) -> RoomPage:
    """Open rooms that the user is a member of or owns. An owner's membership can expire while the room stays open."""
    conditions = [reading.is_joined_or_owned(user.id)]
    return await reading.get_page(session, conditions, viewer=user, cursor=cursor, limit=limit, now=context.now)


@router.post("/rooms", status_code=201)
async def create_room(body: RoomCreate, user: UnbannedUser, session: DatabaseSession, context: Context) -> RoomDetail:
    """The owner becomes the first member."""
    await context.rate_limiter.consume_limit(CREATE_LIMIT, user.id)
    async with change_rooms(session, context) as transaction:
        await service.create_room(transaction, owner=user, body=body)
    return await reading.get_room(session, room_id=body.id, viewer=user, now=context.now)


@router.get("/rooms/{room_id}")
async def get_room(room_id: UUID, user: CurrentUser, session: DatabaseSession, context: Context) -> RoomDetail:
    return await reading.get_room(session, room_id=room_id, viewer=user, now=context.now)


@router.put("/rooms/{room_id}/members/me")
async def join_room(
    room_id: UUID, body: RoomJoin, user: UnbannedUser, session: DatabaseSession, context: Context
) -> RoomDetail:
    """The membership lasts while the user has an open socket, and for 60 seconds after that."""
    await context.rate_limiter.consume_limit(JOIN_LIMIT, user.id)
    async with change_rooms(session, context) as transaction:
        await service.join_room(transaction, room_id=room_id, user=user, leaves_voice_room=body.leaves_voice_room)
    return await reading.get_room(session, room_id=room_id, viewer=user, now=context.now)


@router.delete("/rooms/{room_id}/members/me", status_code=204)
async def leave_room(room_id: UUID, user: CurrentUser, session: DatabaseSession, context: Context) -> None:
    """Closes the room when the user is its owner."""
    async with change_rooms(session, context) as transaction:
        await service.leave_room(transaction, room_id=room_id, user_id=user.id)


@router.delete("/rooms/{room_id}/members/{user_id}", status_code=204)
async def remove_room_member(
    room_id: UUID, user_id: UUID, user: UnbannedUser, session: DatabaseSession, context: Context
) -> None:
    async with change_rooms(session, context) as transaction:
        await service.remove_member(transaction, room_id=room_id, owner_id=user.id, user_id=user_id)


@router.put("/rooms/{room_id}/members/{user_id}/mute", status_code=204)
async def save_room_member_mute(
    room_id: UUID, user_id: UUID, body: OwnerMuteWrite, user: UnbannedUser, session: DatabaseSession, context: Context
) -> None:
    async with change_rooms(session, context) as transaction:
        await service.set_owner_mute(
            transaction, room_id=room_id, owner_id=user.id, user_id=user_id, is_muted=body.is_muted
        )
