"""Parses a socket's frames and runs their handlers. A failure affects only the frame that caused it."""

import time
from collections.abc import Sequence
from datetime import timedelta

import structlog
from pydantic import ValidationError

from offangle.auth.sessions import SESSION_USER_QUERY
from offangle.core.context import AppContext
from offangle.core.error_handlers import CONNECTION_ERRORS, MAX_REPORTED_FIELD_ERRORS
from offangle.core.errors import ApiError, InvalidInputError
from offangle.realtime.connection import Connection
from offangle.realtime.features import ConnectionHandler, SocketProtocol
from offangle.realtime.schemas import CloseCode, ErrorEvent, Event, Frame, HeartbeatFrame, ReplyEvent
from offangle.users.models import User
from offangle.users.service import record_activity

SESSION_CHECK_INTERVAL = timedelta(minutes=1)

logger = structlog.get_logger()


async def check_session(context: AppContext, token_hash: str, *, is_active: bool) -> User | None:
    """Return the user of a valid session, and record their activity if `is_active`."""
    async with context.create_session.begin() as session:
        user: User | None = await session.scalar(SESSION_USER_QUERY, {"token_hash": token_hash, "now": context.now})
        if user and is_active:
            await record_activity(session, user_id=user.id, now=context.now)
    return user


async def run_handlers(connection: Connection, handlers: Sequence[ConnectionHandler]) -> None:
    for handler in handlers:
        try:
            await handler(connection)
        except Exception:
            logger.exception("socket_handler_failed", handler=handler.__name__)


async def handle_heartbeat(connection: Connection, protocol: SocketProtocol, frame: HeartbeatFrame) -> None:
    context = connection.context
    connection.heartbeat_received_at = time.monotonic()
    # Also ends the sockets of an expired session, and those that `close_sockets` missed during a Redis outage.
    if context.now - connection.session_checked_at >= SESSION_CHECK_INTERVAL:
        user = await check_session(context, connection.token_hash, is_active=frame.is_foreground)
        if user is None:
            connection.close(CloseCode.INVALID_SESSION)
            return
        connection.user = user
        connection.session_checked_at = context.now
    await run_handlers(connection, protocol.heartbeat_handlers)


async def run_frame_handler(connection: Connection, protocol: SocketProtocol, frame: Frame) -> Event | None:
    if isinstance(frame, HeartbeatFrame):
        await handle_heartbeat(connection, protocol, frame)
        return None
    if type(frame) not in protocol.frame_handlers:
        raise InvalidInputError("invalid_frame", f"type={frame.type} is valid only as the first frame")
    return await protocol.frame_handlers[type(frame)](connection, frame)


def read_request_id(text: str) -> int | None:
    try:
        return Frame.model_validate_json(text).request_id
    except ValidationError:
        return None


def build_error_event(error: Exception, request_id: int | None) -> ErrorEvent:
    if isinstance(error, ApiError):
        return ErrorEvent(request_id=request_id, code=error.code, detail=error.detail)
    if isinstance(error, CONNECTION_ERRORS):
        logger.error("backing_service_unreachable", error=repr(error))
        return ErrorEvent(request_id=request_id, code="service_unavailable", detail="a backing service is unreachable")
    logger.error("socket_frame_failed", exc_info=error)
    return ErrorEvent(request_id=request_id, code="internal_error", detail="the frame failed with an unexpected error")


def parse_frame(protocol: SocketProtocol, text: str) -> Frame:
    try:
        return protocol.frame_adapter.validate_json(text)
    except ValidationError as error:
        field_errors = error.errors()[:MAX_REPORTED_FIELD_ERRORS]
        detail = "; ".join(f"{'.'.join(map(str, ('frame', *item['loc'])))}: {item['msg']}" for item in field_errors)
        raise InvalidInputError("invalid_frame", detail) from error


async def dispatch_frame(connection: Connection, protocol: SocketProtocol, text: str) -> None:
    try:
        frame = parse_frame(protocol, text)
        result = await run_frame_handler(connection, protocol, frame)
    except Exception as error:
        connection.send_event(build_error_event(error, read_request_id(text)))
        return
    if frame.request_id is not None:
        connection.send_event(ReplyEvent(request_id=frame.request_id, result=result))
    elif result is not None:
        connection.send_event(result)
