"""Audio signalling. A socket has at most one call, which ends with the socket."""

import asyncio
from contextlib import AsyncExitStack
from dataclasses import dataclass
from uuid import UUID

import structlog

from offangle.core.errors import ForbiddenError, InvalidInputError, UnavailableError
from offangle.core.rate_limits import RateLimit
from offangle.realtime.connection import Connection
from offangle.realtime.features import SocketFeature
from offangle.rooms.models import RoomMember
from offangle.rooms.relay import sync_relay_participant
from offangle.voice.interface import InvalidOfferError, Participant, VoiceRelayError
from offangle.voice.schemas import AudioActivityEvent, AudioAnswerEvent, AudioHangupEvent, AudioOfferFrame

OFFER_LIMIT = RateLimit("audio_offers", "30/minute")
CALL_STATE_KEY = "call"

logger = structlog.get_logger()


@dataclass(frozen=True)
class Call:
    room_id: UUID
    # Closing it disconnects the participant.
    exit_stack: AsyncExitStack
    forwarding_task: asyncio.Task[None]


async def is_voice_member(connection: Connection, room_id: UUID) -> bool:
    async with connection.context.create_session() as session:
        member = await session.get(RoomMember, (room_id, connection.user.id))
    return member is not None and member.is_voice


async def forward_events(
    connection: Connection, room_id: UUID, participant: Participant, exit_stack: AsyncExitStack
) -> None:
    is_replaced = False
    try:
        async for activity in participant.watch_activity():
            connected_ids, speaker_ids = sorted(activity.connected_ids), sorted(activity.speaker_ids)
            connection.send_event(
                AudioActivityEvent(room_id=room_id, connected_ids=connected_ids, speaker_ids=speaker_ids)
            )
        is_replaced = participant.is_removed and await is_voice_member(connection, room_id)
    except Exception:
        logger.exception("relay_events_failed")
    connection.send_event(AudioHangupEvent(room_id=room_id, is_replaced=is_replaced))
    # Shielded, because the app answers a hangup with an offer, whose handler cancels this task.
    await asyncio.shield(exit_stack.aclose())


async def end_call(connection: Connection) -> None:
    if call := connection.state.pop(CALL_STATE_KEY, None):
        call.forwarding_task.cancel()
        await call.exit_stack.aclose()


async def handle_offer(connection: Connection, frame: AudioOfferFrame) -> AudioAnswerEvent:
    context, user_id, room_id = connection.context, connection.user.id, frame.room_id
    await context.rate_limiter.consume_limit(OFFER_LIMIT, user_id)
    if not await is_voice_member(connection, room_id):
        raise ForbiddenError("voice_membership_required", f"the user is not a member of a voice room_id={room_id}")
    if (relay := context.services.voice_relay) is None:
        raise UnavailableError("audio_unavailable", "JANUS_URL is not set")
    await end_call(connection)
    async with AsyncExitStack() as pending_stack:
        try:
            participant = await pending_stack.enter_async_context(relay.join_room(room_id, user_id, frame.sdp))
        except InvalidOfferError as error:
            raise InvalidInputError("invalid_audio_offer", "the relay refused sdp") from error
        except VoiceRelayError as error:
            logger.warning("relay_not_joined", room_id=str(room_id), error=str(error))
            raise UnavailableError("audio_unavailable", "the voice relay is unreachable") from error
        # Unmutes the participant, unless a mute or a removal was committed at any time up to now.
        await sync_relay_participant(context, room_id, user_id)
        exit_stack = pending_stack.pop_all()
    task = asyncio.create_task(forward_events(connection, room_id, participant, exit_stack))
    connection.state[CALL_STATE_KEY] = Call(room_id, exit_stack, task)
    return AudioAnswerEvent(sdp=participant.sdp_answer)


async def sync_call(connection: Connection) -> None:
    """Repeat a mute or a removal that did not reach the relay when it was committed."""
    call: Call | None = connection.state.get(CALL_STATE_KEY)
    if call and not call.forwarding_task.done():
        await sync_relay_participant(connection.context, call.room_id, connection.user.id)


SOCKET_FEATURE = SocketFeature(
    frame_handlers={AudioOfferFrame: handle_offer},
    events=[AudioAnswerEvent, AudioActivityEvent, AudioHangupEvent],
    on_heartbeat=sync_call,
    on_disconnect=end_call,
)
