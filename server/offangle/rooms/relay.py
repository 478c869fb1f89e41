"""Makes the voice relay follow the database. Called after the commit, so no database connection waits for the relay."""

from uuid import UUID

import structlog

from offangle.core.context import AppContext
from offangle.rooms.models import RoomMember
from offangle.voice.interface import VoiceRelayError

logger = structlog.get_logger()


async def get_is_silenced(context: AppContext, room_id: UUID, user_id: UUID) -> bool | None:
    """Return None for a user who is not a member."""
    async with context.create_session() as session:
        member = await session.get(RoomMember, (room_id, user_id))
    return member.is_silenced if member else None


async def sync_relay_participant(context: AppContext, room_id: UUID, user_id: UUID) -> None:
    """Mute or unmute the user on the relay, or disconnect them if they are not a member."""
    if (relay := context.services.voice_relay) is None:
        return
    try:
        is_silenced = await get_is_silenced(context, room_id, user_id)
        while is_silenced is not None:
            await relay.set_muted(room_id, user_id, is_muted=is_silenced)
            # Two concurrent changes can reach the relay out of order, so the state is read again after each call.
            sent_state, is_silenced = is_silenced, await get_is_silenced(context, room_id, user_id)
            if is_silenced == sent_state:
                return
        await relay.remove_participant(room_id, user_id)
    except VoiceRelayError as error:
        logger.error("relay_participant_not_updated", room_id=str(room_id), error=repr(error))


async def close_relay_room(context: AppContext, room_id: UUID) -> None:
    if (relay := context.services.voice_relay) is None:
        return
    try:
        await relay.close_room(room_id)
    except VoiceRelayError as error:
        logger.error("relay_room_not_closed", room_id=str(room_id), error=repr(error))
