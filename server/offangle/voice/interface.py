from typing import Protocol
from uuid import UUID


class VoiceRelayError(Exception):
    """The relay is unreachable, timed out or refused the request."""


class VoiceRelay(Protocol):
    """The media relay of voice rooms. A room or participant that the relay does not hold is not an error."""

    async def set_muted(self, room_id: UUID, user_id: UUID, *, is_muted: bool) -> None: ...

    async def remove_participant(self, room_id: UUID, user_id: UUID) -> None: ...

    async def close_room(self, room_id: UUID) -> None: ...
