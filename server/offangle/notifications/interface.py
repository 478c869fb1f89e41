from collections.abc import Collection, Sequence
from typing import Protocol

from offangle.core.schemas import Schema


class PushMessage(Schema):
    title: str
    body: str
    # The `offangle://` link that a tap opens.
    url: str


class PushSender(Protocol):
    async def send_message(self, device_tokens: Sequence[str], message: PushMessage) -> Collection[str]:
        """Send `message` to each device. Return the tokens that are no longer registered, which are then deleted."""
