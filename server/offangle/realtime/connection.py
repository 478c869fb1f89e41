import asyncio
import time
from typing import Any
from uuid import uuid4

from fastapi import WebSocket

from offangle.core.context import AppContext
from offangle.realtime.schemas import CloseCode, Event
from offangle.users.models import User

MAX_QUEUED_EVENTS = 256


class Connection:
    """One authenticated socket. It holds no database connection: a handler opens a session when it needs one."""

    def __init__(self, websocket: WebSocket, context: AppContext, user: User, token_hash: str) -> None:
        self.id = uuid4()
        self.websocket = websocket
        self.context = context
        # Detached, and up to a minute old. A ban or a deletion closes the socket.
        self.user = user
        self.token_hash = token_hash
        self.session_checked_at = context.now
        self.heartbeat_received_at = time.monotonic()
        self.handler_lock = asyncio.Lock()
        # What features keep for the life of the socket, each under its own key.
        self.state: dict[str, Any] = {}
        self.close_code: asyncio.Future[CloseCode] = asyncio.get_running_loop().create_future()
        self._queue: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_EVENTS)

    def send_event(self, event: Event) -> None:
        """Queue `event` for this socket only."""
        self.send_json(event.model_dump_json())

    def send_json(self, event_json: str) -> None:
        if self.close_code.done():
            return
        try:
            self._queue.put_nowait(event_json)
        except asyncio.QueueFull:
            self.close(CloseCode.TRY_AGAIN_LATER)

    def close(self, code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(code)

    async def write_events(self) -> None:
        while True:
            await self.websocket.send({"type": "websocket.send", "text": await self._queue.get()})
