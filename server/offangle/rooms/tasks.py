from datetime import timedelta

from sqlalchemy import exists, select

from offangle.core.context import AppContext
from offangle.core.jobs import Job
from offangle.rooms.administration import delete_rooms, open_room_transaction
from offangle.rooms.models import CloseReason, Room, RoomMember
from offangle.rooms.reading import IS_OPEN, IS_ROOM_MEMBER
from offangle.rooms.schemas import LeaveReason

EMPTY_ROOM_TIMEOUT = timedelta(minutes=10)
# Leaves moderators time to review reports of a closed room and of its messages.
CLOSED_ROOM_RETENTION = timedelta(days=30)


async def expire_room_members(context: AppContext) -> None:
    is_expired = RoomMember.expires_at <= context.now
    async with context.create_session() as session:
        room_ids = (await session.scalars(select(RoomMember.room_id).where(is_expired).distinct())).all()
    for room_id in room_ids:
        async with open_room_transaction(context) as transaction:
            for room in await transaction.lock_open_rooms(Room.id == room_id):
                await transaction.end_memberships(room, is_expired, LeaveReason.EXPIRED)


async def close_empty_rooms(context: AppContext) -> None:
    is_abandoned = ~exists().where(IS_ROOM_MEMBER) & (Room.last_departure_at <= context.now - EMPTY_ROOM_TIMEOUT)
    async with context.create_session() as session:
        room_ids = (await session.scalars(select(Room.id).where(IS_OPEN, is_abandoned))).all()
    for room_id in room_ids:
        async with open_room_transaction(context) as transaction:
            await transaction.lock_open_rooms(Room.id == room_id)
            # A second statement, because the first cannot see a member who joined while it waited for the lock.
            for room in await transaction.lock_open_rooms(Room.id == room_id, is_abandoned):
                await transaction.close_room(room, CloseReason.EMPTY)


async def delete_closed_rooms(context: AppContext) -> None:
    await delete_rooms(context, Room.closed_at <= context.now - CLOSED_ROOM_RETENTION)


JOBS = [
    Job(expire_room_members, interval=timedelta(seconds=10)),
    Job(close_empty_rooms, interval=timedelta(seconds=30)),
    Job(delete_closed_rooms, interval=timedelta(hours=1)),
]
