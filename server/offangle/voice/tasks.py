from datetime import timedelta

import structlog
from sqlalchemy import select

from offangle.core.context import AppContext
from offangle.core.jobs import Job
from offangle.rooms.models import Room
from offangle.rooms.reading import IS_OPEN
from offangle.rooms.relay import close_relay_room
from offangle.voice.interface import VoiceRelayError

logger = structlog.get_logger()


async def close_orphaned_relay_rooms(context: AppContext) -> None:
    """A relay room outlives its room when the relay missed the closing, or when a concurrent offer recreated it."""
    if (relay := context.services.voice_relay) is None:
        return
    try:
        relay_room_ids = await relay.list_room_ids()
    except VoiceRelayError as error:
        logger.info("relay_rooms_not_listed", error=str(error))
        return
    async with context.create_session() as session:
        open_room_ids = set(await session.scalars(select(Room.id).where(IS_OPEN, Room.id.in_(relay_room_ids))))
    for room_id in relay_room_ids - open_room_ids:
        await close_relay_room(context, room_id)


JOBS = [Job(close_orphaned_relay_rooms, interval=timedelta(minutes=5))]
