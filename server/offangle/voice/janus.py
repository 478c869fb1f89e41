"""The `VoiceRelay` on Janus's AudioBridge plugin."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial
from uuid import UUID

from offangle.voice.interface import AudioActivity, InvalidOfferError, VoiceRelayError
from offangle.voice.janus_session import (
    JanusMessage,
    JanusRefusedError,
    JanusSession,
    get_plugin_data,
    open_janus_session,
)
from offangle.voice.settings import JanusSettings

ROOM_OPTIONS = {
    "sampling_rate": 48000,
    "audiolevel_event": True,
    # A participant is speaking while the level of 25 packets (0.5 seconds) averages above -50 dBov.
    "audio_active_packets": 25,
    "audio_level_average": 50,
}
REMOVAL_POLL_INTERVAL_SECONDS = 0.05
# Below the app's timeout of 10 seconds for a reply.
JOIN_TIMEOUT_SECONDS = 6

NO_SUCH_ROOM = 485
ROOM_EXISTS = 486
NO_SUCH_USER = 492
# From Janus's core (464, 465) and from the plugin (493).
INVALID_SDP_CODES = (464, 465, 493)
END_EVENTS = ("hangup", "detached", "timeout")


async def request_ignoring(session: JanusSession, body: JanusMessage, *ignored_codes: int) -> bool:
    """Return False when Janus refuses `body` with one of `ignored_codes`."""
    try:
        await session.request_plugin(body)
    except JanusRefusedError as error:
        if error.code not in ignored_codes:
            raise
        return False
    return True


async def kick_participant(session: JanusSession, room_id: UUID, user_id: UUID) -> bool:
    """Return whether the room held the participant."""
    body = {"request": "kick", "room": str(room_id), "id": str(user_id)}
    return await request_ignoring(session, body, NO_SUCH_ROOM, NO_SUCH_USER)


class JanusParticipant:
    def __init__(self, session: JanusSession, user_id: UUID, join_reply: JanusMessage) -> None:
        self._session = session
        self._user_id = user_id
        self._initial_participants = get_plugin_data(join_reply)["participants"]
        self.sdp_answer: str = join_reply["jsep"]["sdp"]
        self.is_removed = False

    async def watch_activity(self) -> AsyncIterator[AudioActivity]:
        activity = AudioActivity(
            connected_ids={self._user_id, *(UUID(item["id"]) for item in self._initial_participants)},
            speaker_ids={UUID(item["id"]) for item in self._initial_participants if item.get("talking")},
        )
        yield activity
        async for message in self._session.read_events():
            data = get_plugin_data(message)
            self.is_removed = data.get("kicked") == str(self._user_id)
            if self.is_removed or message["janus"] in END_EVENTS or data.get("audiobridge") == "destroyed":
                return
            previous_activity, activity = activity, apply_activity_event(activity, data)
            if activity != previous_activity:
                yield activity


def apply_activity_event(activity: AudioActivity, data: JanusMessage) -> AudioActivity:
    connected_ids, speaker_ids = activity.connected_ids, activity.speaker_ids
    if data.get("audiobridge") == "talking":
        return AudioActivity(connected_ids, speaker_ids | {UUID(data["id"])})
    if data.get("audiobridge") == "stopped-talking":
        return AudioActivity(connected_ids, speaker_ids - {UUID(data["id"])})
    if departed_id := data.get("leaving") or data.get("kicked"):
        return AudioActivity(connected_ids - {UUID(departed_id)}, speaker_ids - {UUID(departed_id)})
    if data.get("audiobridge") == "joined":
        return AudioActivity(connected_ids | {UUID(item["id"]) for item in data["participants"]}, speaker_ids)
    return activity


async def negotiate_audio(session: JanusSession, room_id: UUID, user_id: UUID, sdp_offer: str) -> JanusMessage:
    await request_ignoring(session, {"request": "create", "room": str(room_id), **ROOM_OPTIONS}, ROOM_EXISTS)
    # Janus refuses a second participant with the same id, and frees the id some time after a kick.
    while await kick_participant(session, room_id, user_id):  # noqa: ASYNC110
        await asyncio.sleep(REMOVAL_POLL_INTERVAL_SECONDS)
    try:
        reply = await session.request_plugin(
            {"request": "join", "room": str(room_id), "id": str(user_id), "muted": True},
            jsep={"type": "offer", "sdp": sdp_offer},
        )
    except JanusRefusedError as error:
        if error.code in INVALID_SDP_CODES:
            raise InvalidOfferError(str(error)) from error
        raise
    if "jsep" not in reply:
        raise InvalidOfferError("Janus sent no SDP answer")
    return reply


class JanusRelay:
    def __init__(self, url: str, api_secret: str) -> None:
        self._open_session = partial(open_janus_session, url, api_secret)

    @asynccontextmanager
    async def join_room(self, room_id: UUID, user_id: UUID, sdp_offer: str) -> AsyncIterator[JanusParticipant]:
        async with self._open_session() as session:
            try:
                async with asyncio.timeout(JOIN_TIMEOUT_SECONDS):
                    reply = await negotiate_audio(session, room_id, user_id, sdp_offer)
            except TimeoutError as error:
                raise VoiceRelayError(f"joining took over {JOIN_TIMEOUT_SECONDS} seconds") from error
            yield JanusParticipant(session, user_id, reply)

    async def list_room_ids(self) -> set[UUID]:
        async with self._open_session() as session:
            reply = await session.request_plugin({"request": "list"})
        return {UUID(room["room"]) for room in get_plugin_data(reply)["list"]}

    async def set_muted(self, room_id: UUID, user_id: UUID, *, is_muted: bool) -> None:
        body = {"request": "mute" if is_muted else "unmute", "room": str(room_id), "id": str(user_id)}
        async with self._open_session() as session:
            await request_ignoring(session, body, NO_SUCH_ROOM, NO_SUCH_USER)

    async def remove_participant(self, room_id: UUID, user_id: UUID) -> None:
        async with self._open_session() as session:
            await kick_participant(session, room_id, user_id)

    async def close_room(self, room_id: UUID) -> None:
        async with self._open_session() as session:
            await request_ignoring(session, {"request": "destroy", "room": str(room_id)}, NO_SUCH_ROOM)


def load_voice_relay() -> JanusRelay | None:
    """Return the relay that the `JANUS_*` variables name, or None when they are unset."""
    settings = JanusSettings()
    if settings.janus_url is None or settings.janus_api_secret is None:
        return None
    return JanusRelay(str(settings.janus_url), settings.janus_api_secret.get_secret_value())
