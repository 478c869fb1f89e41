"""What players do with rooms. Each function runs inside `change_rooms`."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.exc import IntegrityError

from offangle.auth.dependencies import require_unbanned
from offangle.conversations.membership import create_room_conversation
from offangle.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from offangle.rooms.models import CloseReason, Room, RoomMember, RoomRestriction, RoomType
from offangle.rooms.reading import IS_OPEN, get_join_refusal, get_room_row
from offangle.rooms.schemas import JoinRefusal, LeaveReason, MuteFrame, RoomCreate
from offangle.rooms.transaction import RoomTransaction
from offangle.users.models import User
from offangle.users.service import get_player

MAX_OPEN_ROOMS_PER_OWNER = 5


async def lock_user(transaction: RoomTransaction, user: User) -> None:
    """Order the user's joins with each other and with a ban. Taken before any room's lock."""
    await transaction.session.refresh(user, with_for_update={"key_share": True})
    require_unbanned(user)


async def lock_open_room(transaction: RoomTransaction, room_id: UUID) -> Room:
    if rooms := await transaction.lock_open_rooms(Room.id == room_id):
        return rooms[0]
    raise NotFoundError(JoinRefusal.CLOSED, f"room_id={room_id} is not an open room")


async def get_member(transaction: RoomTransaction, room_id: UUID, user_id: UUID) -> RoomMember:
    member = await transaction.session.get(RoomMember, (room_id, user_id))
    if member is None:
        raise NotFoundError("room_member_not_found", f"user_id={user_id} is not a member of room_id={room_id}")
    return member


async def find_voice_room_id(transaction: RoomTransaction, user_id: UUID) -> UUID | None:
    query = select(RoomMember.room_id).where(RoomMember.user_id == user_id, RoomMember.is_voice)
    return (await transaction.session.scalars(query)).one_or_none()


async def leave_room(transaction: RoomTransaction, *, room_id: UUID, user_id: UUID) -> None:
    for room in await transaction.lock_open_rooms(Room.id == room_id):
        if room.owner_id == user_id:
            await transaction.close_room(room, CloseReason.OWNER_LEFT)
        else:
            await transaction.end_memberships(room, RoomMember.user_id == user_id, LeaveReason.LEFT)


async def enter_room(transaction: RoomTransaction, room: Room, user: User, *, leaves_voice_room: bool) -> None:
    if room.type is RoomType.VOICE and (voice_room_id := await find_voice_room_id(transaction, user.id)):
        if not leaves_voice_room:
            raise ConflictError("already_in_voice_room", f"the user is a member of voice room_id={voice_room_id}")
        await leave_room(transaction, room_id=voice_room_id, user_id=user.id)
    await transaction.add_member(room, user)


async def create_room(transaction: RoomTransaction, *, owner: User, body: RoomCreate) -> None:
    session, now = transaction.session, transaction.context.now
    await lock_user(transaction, owner)
    if await session.scalar(select(Room.id).where(Room.id == body.id, Room.owner_id == owner.id)):
        return
    if not body.min_tier <= owner.rank_tier <= body.max_tier:
        detail = f"rank_tier={owner.rank_tier} is outside min_tier={body.min_tier} to max_tier={body.max_tier}"
        raise InvalidInputError("room_excludes_owner", detail)
    room = Room(
        **body.model_dump(exclude={"leaves_voice_room"}), owner_id=owner.id, created_at=now, last_departure_at=now
    )
    if room.type is RoomType.TEXT:
        room.conversation_id = (await create_room_conversation(session, now)).id
    session.add(room)
    try:
        await session.flush()
    except IntegrityError as error:
        raise ConflictError("id_taken", f"id={body.id} belongs to another user's room") from error
    await enter_room(transaction, room, owner, leaves_voice_room=body.leaves_voice_room)
    # Counted last, because entering a voice room can close the owner's previous one.
    room_count = await session.execute(select(func.count()).where(Room.owner_id == owner.id, IS_OPEN))
    if room_count.scalar_one() > MAX_OPEN_ROOMS_PER_OWNER:
        raise ConflictError("too_many_rooms", f"a user can own {MAX_OPEN_ROOMS_PER_OWNER} open rooms")


async def join_room(transaction: RoomTransaction, *, room_id: UUID, user: User, leaves_voice_room: bool) -> None:
    await lock_user(transaction, user)
    # Both rooms at once, because two users can switch between the same two rooms in opposite directions.
    rooms = await transaction.lock_open_rooms(Room.id.in_([room_id, await find_voice_room_id(transaction, user.id)]))
    row = await get_room_row(transaction.session, room_id, user.id)
    if refusal := get_join_refusal(row, user):
        error_class = ConflictError if refusal in (JoinRefusal.FULL, JoinRefusal.CLOSED) else ForbiddenError
        raise error_class(refusal, f"the user cannot join room_id={room_id}")
    for room in rooms:
        if room.id == room_id and not row.is_member:
            await enter_room(transaction, room, user, leaves_voice_room=leaves_voice_room)


async def set_own_mute_state(transaction: RoomTransaction, *, user_id: UUID, frame: MuteFrame) -> None:
    room = await lock_open_room(transaction, frame.room_id)
    if room.type is not RoomType.VOICE:
        raise InvalidInputError("not_a_voice_room", f"room_id={room.id} has type={room.type}")
    member = await get_member(transaction, room.id, user_id)
    await transaction.update_mute_state(
        room, member, is_self_muted=frame.is_self_muted, is_listen_only=frame.is_listen_only
    )


async def lock_owned_room(transaction: RoomTransaction, *, room_id: UUID, owner_id: UUID, target_id: UUID) -> Room:
    room = await lock_open_room(transaction, room_id)
    if room.owner_id != owner_id:
        raise ForbiddenError("room_owner_required", f"the user does not own room_id={room_id}")
    if target_id == owner_id:
        raise InvalidInputError("target_is_owner", f"user_id={target_id} is the room's owner")
    return room


async def set_owner_mute(
    transaction: RoomTransaction, *, room_id: UUID, owner_id: UUID, user_id: UUID, is_muted: bool
) -> None:
    room = await lock_owned_room(transaction, room_id=room_id, owner_id=owner_id, target_id=user_id)
    member = await get_member(transaction, room_id, user_id)
    await transaction.session.merge(RoomRestriction(room_id=room_id, user_id=user_id, is_muted=is_muted))
    await transaction.update_mute_state(room, member, is_muted_by_owner=is_muted)


async def remove_member(transaction: RoomTransaction, *, room_id: UUID, owner_id: UUID, user_id: UUID) -> None:
    """Also bars a user who has just left, so that leaving first does not avoid the removal."""
    room = await lock_owned_room(transaction, room_id=room_id, owner_id=owner_id, target_id=user_id)
    await get_player(transaction.session, user_id)
    await transaction.session.merge(RoomRestriction(room_id=room_id, user_id=user_id, is_removed=True))
    await transaction.end_memberships(room, RoomMember.user_id == user_id, LeaveReason.REMOVED)
