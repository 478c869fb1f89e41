"""Janus's WebSocket API, for one AudioBridge handle.

Each session has its own WebSocket, because Janus frees a session and its handle when the WebSocket closes. A crashed
API worker therefore leaves nothing in Janus, and a restarted Janus leaves nothing to reconnect.
"""

import asyncio
import json
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from itertools import count
from typing import Any

from websockets import Subprotocol, WebSocketException
from websockets.asyncio.client import ClientConnection, connect

from offangle.voice.interface import VoiceRelayError

REQUEST_TIMEOUT_SECONDS = 3
CLOSE_TIMEOUT_SECONDS = 1
KEEPALIVE_INTERVAL_SECONDS = 20

JanusMessage = dict[str, Any]


class JanusRefusedError(VoiceRelayError):
    """Janus or the plugin answered a request with an error."""

    def __init__(self, code: int, reason: str) -> None:
        super().__init__(f"Janus refused the request with code={code}: {reason}")
        self.code = code


def get_plugin_data(message: JanusMessage) -> JanusMessage:
    data: JanusMessage = message.get("plugindata", {}).get("data", {})
    return data


class JanusSession:
    def __init__(self, websocket: ClientConnection, api_secret: str) -> None:
        self._websocket = websocket
        self._common_fields: JanusMessage = {"apisecret": api_secret}
        self._handle_id: int | None = None
        self._transaction_numbers = count()
        self._pending_replies: dict[str, asyncio.Future[JanusMessage | None]] = {}
        # None follows the last event.
        self._events: asyncio.Queue[JanusMessage | None] = asyncio.Queue()

    async def attach_plugin(self) -> None:
        self._common_fields["session_id"] = (await self._request(janus="create"))["data"]["id"]
        self._handle_id = (await self._request(janus="attach", plugin="janus.plugin.audiobridge"))["data"]["id"]

    async def request_plugin(self, body: JanusMessage, **fields: Any) -> JanusMessage:
        reply = await self._request(janus="message", handle_id=self._handle_id, body=body, **fields)
        if "error_code" in (data := get_plugin_data(reply)):
            raise JanusRefusedError(data["error_code"], data["error"])
        return reply

    async def read_events(self) -> AsyncIterator[JanusMessage]:
        """Yield the messages that answer no request, until the WebSocket closes."""
        while (event := await self._events.get()) is not None:
            yield event

    async def route_messages(self) -> None:
        with suppress(WebSocketException):
            async for text in self._websocket:
                message = json.loads(text)
                # An asynchronous request is acknowledged first and answered later, under the same transaction.
                if message["janus"] == "ack":
                    continue
                reply = self._pending_replies.get(message.get("transaction"))
                if reply is None or reply.done():
                    self._events.put_nowait(message)
                else:
                    reply.set_result(message)
        self._events.put_nowait(None)
        for reply in self._pending_replies.values():
            if not reply.done():
                reply.set_result(None)

    async def send_keepalives(self) -> None:
        with suppress(WebSocketException):
            while True:
                await asyncio.sleep(KEEPALIVE_INTERVAL_SECONDS)
                await self._send(janus="keepalive", transaction="keepalive")

    async def _send(self, **fields: Any) -> None:
        await self._websocket.send(json.dumps(self._common_fields | fields))

    async def _request(self, **fields: Any) -> JanusMessage:
        transaction = str(next(self._transaction_numbers))
        pending_reply = self._pending_replies[transaction] = asyncio.get_running_loop().create_future()
        try:
            async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
                await self._send(transaction=transaction, **fields)
                reply: JanusMessage | None = await pending_reply
        except (TimeoutError, WebSocketException) as error:
            raise VoiceRelayError(f"the request janus={fields['janus']} failed: {error!r}") from error
        finally:
            del self._pending_replies[transaction]
        if reply is None:
            raise VoiceRelayError(f"the WebSocket closed before the reply to janus={fields['janus']}")
        if reply["janus"] == "error":
            raise JanusRefusedError(reply["error"]["code"], reply["error"]["reason"])
        return reply


@asynccontextmanager
async def open_janus_session(url: str, api_secret: str) -> AsyncIterator[JanusSession]:
    try:
        websocket = await connect(
            url,
            subprotocols=[Subprotocol("janus-protocol")],
            compression=None,
            proxy=None,
            open_timeout=REQUEST_TIMEOUT_SECONDS,
            close_timeout=CLOSE_TIMEOUT_SECONDS,
        )
    except (OSError, WebSocketException) as error:
        raise VoiceRelayError(f"cannot connect to JANUS_URL: {error!r}") from error
    session = JanusSession(websocket, api_secret)
    tasks = [asyncio.create_task(session.route_messages()), asyncio.create_task(session.send_keepalives())]
    try:
        await session.attach_plugin()
        yield session
    finally:
        for task in tasks:
            task.cancel()
        await websocket.close()
