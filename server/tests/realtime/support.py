"""A WebSocket client that calls the application in process, on the test's event loop."""

import asyncio
import json
from contextlib import asynccontextmanager
from itertools import count

from offangle.realtime.publishing import publish_event
from offangle.realtime.schemas import Event

TIMEOUT_SECONDS = 15
SOCKET_SCOPE = {"type": "websocket", "path": "/socket", "headers": [], "query_string": b"", "client": ("127.0.0.1", 0)}


class SocketClient:
    def __init__(self, app, player):
        self._app = app
        self._player = player
        self._request_ids = count()
        self._skipped_events = []
        self.to_server = asyncio.Queue()
        self.from_server = asyncio.Queue()
        self.is_reading = asyncio.Event()
        self.is_reading.set()

    async def deliver_message(self, message):
        if message["type"] == "websocket.send":
            await self.is_reading.wait()
            self.from_server.put_nowait(json.loads(message["text"]))
        elif message["type"] == "websocket.close":
            self.from_server.put_nowait({"type": "close", "code": message["code"]})

    def send_text(self, text):
        self.to_server.put_nowait({"type": "websocket.receive", "text": text})

    def send(self, frame_type, **fields):
        self.send_text(json.dumps({"type": frame_type, **fields}, default=str))

    async def receive(self, *event_types):
        """Return the oldest unread event of one of `event_types`. The type "close" stands for the close frame."""
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while not (matches := [event for event in self._skipped_events if event["type"] in event_types]):
                self._skipped_events.append(await self.from_server.get())
        self._skipped_events.remove(matches[0])
        return matches[0]

    async def request(self, frame_type, **fields):
        """Send a frame and return its `reply` or `error` event."""
        self.send(frame_type, request_id=next(self._request_ids), **fields)
        return await self.receive("reply", "error")

    async def drain(self, event_type):
        """Return every unread event of `event_type` that was published before this call, which can be none."""
        await publish_event(self._app.state.context, [self._player.id], Event(type=f"marker_{id(self)}"))
        await self.receive(f"marker_{id(self)}")
        matches = [event for event in self._skipped_events if event["type"] == event_type]
        self._skipped_events = [event for event in self._skipped_events if event["type"] != event_type]
        return matches


@asynccontextmanager
async def open_socket(app, player=None):
    """Yield a `SocketClient`, authenticated if `player` is given. The disconnect handlers have run on exit."""
    socket = SocketClient(app, player)
    socket.to_server.put_nowait({"type": "websocket.connect"})
    task = asyncio.create_task(app(dict(SOCKET_SCOPE), socket.to_server.get, socket.deliver_message))
    try:
        if player:
            socket.send("authenticate", token=player.token)
            await socket.receive("ready")
        yield socket
    finally:
        socket.to_server.put_nowait({"type": "websocket.disconnect", "code": 1000})
        await asyncio.wait_for(task, TIMEOUT_SECONDS)
