from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID


class VoiceRelayError(Exception):
    """The relay is unreachable, timed out or refused the request."""


class InvalidOfferError(VoiceRelayError):
    """The relay cannot negotiate audio from the SDP offer."""


@dataclass(frozen=True)
class AudioActivity:
    """The users who have an audio connection to a room, and those of them who are speaking."""

    connected_ids: set[UUID]
    speaker_ids: set[UUID]


class Participant(Protocol):
    """One member's audio connection."""

    sdp_answer: str
    # True once `remove_participant` or a newer connection of the same user has ended this one.
    is_removed: bool

    def watch_activity(self) -> AsyncIterator[AudioActivity]:
        """Yield the room's activity at once and whenever it changes, until the audio connection ends."""


class VoiceRelay(Protocol):
    """The media relay of voice rooms. A room or participant that the relay does not hold is not an error."""

    def join_room(self, room_id: UUID, user_id: UUID, sdp_offer: str) -> AbstractAsyncContextManager[Participant]:
        """Connect the user muted, in place of any earlier connection of theirs, until the context exits."""

    async def list_room_ids(self) -> set[UUID]: ...

    async def set_muted(self, room_id: UUID, user_id: UUID, *, is_muted: bool) -> None: ...

    async def remove_participant(self, room_id: UUID, user_id: UUID) -> None: ...

    async def close_room(self, room_id: UUID) -> None: ...
