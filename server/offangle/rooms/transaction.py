"""The only code that starts, changes or ends a membership, so that sockets and the relay learn of every change."""

from collections.abc import AsyncIterator, Awaitable, Callable, Sequence
from contextlib import asynccontextmanager
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.conversations.membership import add_members, remove_members, set_member_muted
from offangle.core.context import AppContext
from offangle.realtime.publishing import publish_event
from offangle.realtime.schemas import Event
from offangle.rooms.models import CloseReason, Room, RoomMember, RoomRestriction, RoomType
from offangle.rooms.presence import MEMBERSHIP_TTL
from offangle.rooms.reading import IS_OPEN, build_member
from offangle.rooms.relay import close_relay_room, sync_relay_participant
from offangle.rooms.schemas import JoinEvent, LeaveEvent, LeaveReason, MuteEvent, MuteState, RoomClosedEvent
from offangle.users.models import User


class RoomTransaction:
    """A method that takes a `room` requires it to come from `lock_open_rooms`, or to be new."""

    def __init__(self, session: AsyncSession, context: AppContext) -> None:
        self.session = session
        self.context = context
        self.events: list[tuple[Sequence[UUID], Event]] = []
        self.relay_calls: list[Callable[[], Awaitable[None]]] = []

    async def lock_open_rooms(self, *conditions: ColumnElement[bool]) -> Sequence[Room]:
        # Sorted, so that two transactions never wait for each other.
        query = select(Room).where(IS_OPEN, *conditions).order_by(Room.id).with_for_update(of=Room, key_share=True)
        return (await self.session.scalars(query.execution_options(populate_existing=True))).all()

    async def add_member(self, room: Room, user: User) -> None:
        now = self.context.now
        restriction = await self.session.get(RoomRestriction, (room.id, user.id))
        member = RoomMember(
            room_id=room.id,
            user_id=user.id,
            is_voice=room.type is RoomType.VOICE,
            joined_at=now,
            expires_at=now + MEMBERSHIP_TTL,
            is_muted_by_owner=restriction is not None and restriction.is_muted,
        )
        self.session.add(member)
        await self.session.flush()
        if room.conversation_id:
            await add_members(self.session, conversation_id=room.conversation_id, user_ids=[user.id], now=now)
        if member.is_muted_by_owner:
            await self._sync_conversation_mute(room, member)
        event = JoinEvent(room_id=room.id, member=build_member(member, user, now))
        self.events.append((await self._list_member_ids(room), event))

    async def update_mute_state(self, room: Room, member: RoomMember, **flags: bool) -> None:
        for name, value in flags.items():
            setattr(member, name, value)
        await self._sync_conversation_mute(room, member)
        event = MuteEvent(room_id=room.id, user_id=member.user_id, state=MuteState.model_validate(member))
        self.events.append((await self._list_member_ids(room), event))
        self._sync_relay_participant(room, member.user_id)

    async def end_memberships(self, room: Room, condition: ColumnElement[bool], reason: LeaveReason) -> None:
        member_ids = await self._list_member_ids(room)
        for user_id in await self._delete_members(room, condition):
            self.events.append((member_ids, LeaveEvent(room_id=room.id, user_id=user_id, reason=reason)))
            self._sync_relay_participant(room, user_id)

    async def close_room(self, room: Room, reason: CloseReason) -> None:
        member_ids = await self._delete_members(room)
        await self.session.execute(delete(RoomRestriction).where(RoomRestriction.room_id == room.id))
        room.closed_at = self.context.now
        room.close_reason = reason
        self.events.append(([room.owner_id, *member_ids], RoomClosedEvent(room_id=room.id, reason=reason)))
        if room.type is RoomType.VOICE:
            self.relay_calls.append(partial(close_relay_room, self.context, room.id))

    async def _list_member_ids(self, room: Room) -> Sequence[UUID]:
        return (await self.session.scalars(select(RoomMember.user_id).where(RoomMember.room_id == room.id))).all()

    async def _delete_members(self, room: Room, *conditions: ColumnElement[bool]) -> Sequence[UUID]:
        statement = delete(RoomMember).where(RoomMember.room_id == room.id, *conditions).returning(RoomMember.user_id)
        if user_ids := (await self.session.scalars(statement)).all():
            room.last_departure_at = self.context.now
            if room.conversation_id:
                await remove_members(self.session, conversation_id=room.conversation_id, user_ids=user_ids)
        return user_ids

    async def _sync_conversation_mute(self, room: Room, member: RoomMember) -> None:
        if room.conversation_id:
            await set_member_muted(
                self.session,
                conversation_id=room.conversation_id,
                user_id=member.user_id,
                is_muted=member.is_muted_by_owner,
            )

    def _sync_relay_participant(self, room: Room, user_id: UUID) -> None:
        if room.type is RoomType.VOICE:
            self.relay_calls.append(partial(sync_relay_participant, self.context, room.id, user_id))


@asynccontextmanager
async def change_rooms(session: AsyncSession, context: AppContext) -> AsyncIterator[RoomTransaction]:
    """Unless the block raises, commit `session`, then publish the events and update the relay."""
    transaction = RoomTransaction(session, context)
    yield transaction
    await session.commit()
    for user_ids, event in transaction.events:
        await publish_event(context, user_ids, event)
    for call_relay in transaction.relay_calls:
        await call_relay()
