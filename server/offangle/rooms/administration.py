"""What moderation, blocks and account deletion do to rooms. Each function commits in a session of its own."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select

from offangle.conversations.models import Conversation
from offangle.core.context import AppContext
from offangle.rooms.models import CloseReason, Room, RoomMember
from offangle.rooms.reading import is_joined_or_owned
from offangle.rooms.schemas import LeaveReason
from offangle.rooms.transaction import RoomTransaction, change_rooms


@asynccontextmanager
async def open_room_transaction(context: AppContext) -> AsyncIterator[RoomTransaction]:
    async with context.create_session() as session, change_rooms(session, context) as transaction:
        yield transaction


async def close_room(context: AppContext, room_id: UUID) -> None:
    async with open_room_transaction(context) as transaction:
        for room in await transaction.lock_open_rooms(Room.id == room_id):
            await transaction.close_room(room, CloseReason.MODERATION)


async def remove_from_all_rooms(
    context: AppContext, user_id: UUID, close_reason: CloseReason = CloseReason.MODERATION
) -> None:
    """End the user's memberships and close the rooms that they own. For a ban, call it after the ban is committed."""
    async with open_room_transaction(context) as transaction:
        for room in await transaction.lock_open_rooms(is_joined_or_owned(user_id)):
            if room.owner_id == user_id:
                await transaction.close_room(room, close_reason)
            else:
                await transaction.end_memberships(room, RoomMember.user_id == user_id, LeaveReason.REMOVED)


async def remove_blocked_member(context: AppContext, *, blocker_id: UUID, blocked_id: UUID) -> None:
    """Call it after the block is committed."""
    async with open_room_transaction(context) as transaction:
        for room in await transaction.lock_open_rooms(Room.owner_id == blocker_id):
            await transaction.end_memberships(room, RoomMember.user_id == blocked_id, LeaveReason.REMOVED)


async def delete_rooms(context: AppContext, condition: ColumnElement[bool]) -> None:
    async with context.create_session.begin() as session:
        conversation_ids = select(Room.conversation_id).where(condition)
        await session.execute(delete(Conversation).where(Conversation.id.in_(conversation_ids)))
        await session.execute(delete(Room).where(condition))


async def delete_user_rooms(context: AppContext, user_id: UUID) -> None:
    """Call it before the user's row is locked or deleted. The cascade sends no events and leaves the conversations."""
    await remove_from_all_rooms(context, user_id, CloseReason.OWNER_LEFT)
    await delete_rooms(context, Room.owner_id == user_id)
