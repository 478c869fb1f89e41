"""The life of a socket: authentication, then frames and heartbeats until either side closes it."""

import asyncio
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from typing import Any

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, WebSocketException
from fastapi.websockets import WebSocketState
from pydantic import ValidationError

from offangle.auth.sessions import hash_token
from offangle.core.context import AppContext
from offangle.core.dependencies import Context
from offangle.core.error_handlers import CONNECTION_ERRORS
from offangle.core.errors import RateLimitedError
from offangle.core.rate_limits import RateLimit
from offangle.realtime.connection import Connection
from offangle.realtime.dispatch import check_session, dispatch_frame, run_handlers
from offangle.realtime.features import SocketProtocol
from offangle.realtime.hub import Hub
from offangle.realtime.schemas import AuthenticateFrame, CloseCode, PingEvent, ReadyEvent

AUTHENTICATION_TIMEOUT_SECONDS = 10
CLOSE_TIMEOUT_SECONDS = 5
PING_INTERVAL_SECONDS = 20
HEARTBEAT_TIMEOUT_SECONDS = 50
# In characters. A voice offer, the largest frame, takes a few thousand.
MAX_FRAME_LENGTH = 32 * 1024
MAX_FRAMES_PER_WINDOW = 100
FRAME_WINDOW_SECONDS = 10
CONNECT_LIMIT = RateLimit("socket_connections", "60/minute")


@asynccontextmanager
async def run_hub(app: FastAPI) -> AsyncIterator[None]:
    app.state.hub = Hub(app.state.context)
    task = asyncio.create_task(app.state.hub.relay_events())
    yield
    task.cancel()
    await asyncio.wait([task])


router = APIRouter(lifespan=run_hub)


async def receive_text(websocket: WebSocket) -> str:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    # A binary frame reads as empty text, which fails validation.
    text: str = message.get("text") or ""
    if len(text) > MAX_FRAME_LENGTH:
        raise WebSocketException(CloseCode.FRAME_TOO_LARGE)
    return text


async def authenticate_socket(websocket: WebSocket, context: AppContext, hub: Hub) -> Connection:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            token_hash = hash_token(AuthenticateFrame.model_validate_json(await receive_text(websocket)).token)
            await hub.subscribed.wait()
        user = await check_session(context, token_hash, is_active=True)
        if user is None:
            raise WebSocketException(CloseCode.INVALID_SESSION)
        if user.handle is None:
            raise WebSocketException(CloseCode.POLICY_VIOLATION, "profile_required")
        await context.rate_limiter.consume_limit(CONNECT_LIMIT, user.id)
    except ValidationError as error:
        raise WebSocketException(CloseCode.POLICY_VIOLATION, "the first frame must have type=authenticate") from error
    except (RateLimitedError, *CONNECTION_ERRORS) as error:
        raise WebSocketException(CloseCode.TRY_AGAIN_LATER) from error
    return Connection(websocket, context, user, token_hash)


async def read_frames(connection: Connection, protocol: SocketProtocol) -> None:
    window_started_at, frame_count = time.monotonic(), 0
    try:
        while True:
            text = await receive_text(connection.websocket)
            if time.monotonic() - window_started_at >= FRAME_WINDOW_SECONDS:
                window_started_at, frame_count = time.monotonic(), 0
            frame_count += 1
            if frame_count > MAX_FRAMES_PER_WINDOW:
                connection.close(CloseCode.POLICY_VIOLATION)
            if connection.close_code.done():
                return
            async with connection.handler_lock:
                await dispatch_frame(connection, protocol, text)
    except WebSocketException as error:
        connection.close(CloseCode(error.code))


async def send_pings(connection: Connection) -> None:
    while time.monotonic() - connection.heartbeat_received_at < HEARTBEAT_TIMEOUT_SECONDS:
        await asyncio.sleep(PING_INTERVAL_SECONDS)
        connection.send_event(PingEvent())
    connection.close(CloseCode.TIMEOUT)


async def serve_connection(connection: Connection, protocol: SocketProtocol) -> None:
    """Return when the app has disconnected or `connection.close` was called."""
    coroutines = (read_frames(connection, protocol), connection.write_events(), send_pings(connection))
    tasks = list(map(asyncio.create_task, coroutines))
    try:
        futures: list[asyncio.Future[Any]] = [*tasks, connection.close_code]
        await asyncio.wait(futures, return_when=asyncio.FIRST_COMPLETED)
    finally:
        # Waiting for the lock lets a running handler finish, so that none is cancelled between commit and publish.
        async with connection.handler_lock:
            for task in tasks:
                task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)


@router.websocket("/socket")
async def serve_socket(websocket: WebSocket, context: Context) -> None:
    hub: Hub = websocket.app.state.hub
    protocol: SocketProtocol = websocket.app.state.socket_protocol
    await websocket.accept()
    # The timeout is reached when the app has stopped reading, so that not even the close frame can be written.
    with suppress(WebSocketDisconnect, TimeoutError):
        try:
            connection = await authenticate_socket(websocket, context, hub)
        except WebSocketException as error:
            await websocket.close(error.code, error.reason)
            return
        connection.send_event(ReadyEvent())
        hub.add_connection(connection)
        try:
            await run_handlers(connection, protocol.connect_handlers)
            await serve_connection(connection, protocol)
        finally:
            hub.remove_connection(connection)
            await run_handlers(connection, protocol.disconnect_handlers)
        if connection.close_code.done() and websocket.application_state is WebSocketState.CONNECTED:
            await asyncio.wait_for(websocket.close(connection.close_code.result()), CLOSE_TIMEOUT_SECONDS)
