import logging
import sys
import time
import traceback
from uuid import uuid4

import asyncpg
import structlog
from fastapi.exceptions import ValidationException
from pydantic import ValidationError
from sqlalchemy.exc import StatementError
from starlette.types import ASGIApp, Message, Receive, Scope, Send

# Below WARNING, these log URLs, client addresses, socket frames or job arguments.
QUIET_LOGGER_NAMES = ("uvicorn.access", "uvicorn.error", "httpx", "celery")

logger = structlog.get_logger()


def describe_error(error: BaseException) -> str:
    """Return the error's message, without the values that a database or validation error quotes."""
    if isinstance(error, StatementError):
        return error.statement or ""
    if isinstance(error, asyncpg.PostgresError):
        return f"sqlstate={error.sqlstate} constraint={getattr(error, 'constraint_name', None)}"
    if isinstance(error, ValidationError | ValidationException):
        return "; ".join(f"{item['loc']}: {item['type']}" for item in error.errors())
    # SQLAlchemy's DBAPI adapter repeats the message of the asyncpg error that it wraps.
    if isinstance(error.__cause__, asyncpg.PostgresError):
        return describe_error(error.__cause__)
    return str(error)


def format_traceback(error: BaseException, outer_errors: tuple[BaseException, ...] = ()) -> str:
    """Format `error` after the errors that caused it or that it groups. `outer_errors` ends a cycle of causes."""
    cause = error.__cause__ if error.__suppress_context__ else error.__context__
    inner_errors = error.exceptions if isinstance(error, BaseExceptionGroup) else [cause]
    path = (*outer_errors, error)
    sections = [format_traceback(inner, path) for inner in inner_errors if inner is not None and inner not in path]
    frames = "".join(traceback.format_tb(error.__traceback__))
    return "\n\n".join([*sections, f"{frames}{type(error).__name__}: {describe_error(error)}"])


SHARED_PROCESSORS: list[structlog.typing.Processor] = [
    structlog.contextvars.merge_contextvars,
    structlog.processors.add_log_level,
    structlog.processors.TimeStamper(fmt="iso"),
    structlog.processors.ExceptionRenderer(lambda exc_info: format_traceback(exc_info[1])),
]


def create_formatter() -> logging.Formatter:
    """Also named in logging.json, for Uvicorn's parent process, which does not import the application."""
    return structlog.stdlib.ProcessorFormatter(structlog.processors.JSONRenderer(), foreign_pre_chain=SHARED_PROCESSORS)


def configure_logging(level: str) -> None:
    """Write every log record, including those of libraries, to standard error as one JSON line."""
    # Every request logs a line, and writing it directly costs a quarter of passing it through `logging`.
    structlog.configure(
        processors=[*SHARED_PROCESSORS, structlog.processors.JSONRenderer()],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(sys.stderr),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(create_formatter())
    # At DEBUG, libraries log request headers and frames, which hold tokens and message text.
    logging.basicConfig(level="INFO" if level == "DEBUG" else level, handlers=[handler], force=True)
    logging.captureWarnings(True)
    logging.getLogger("uvicorn").handlers = []
    logging.getLogger("uvicorn").propagate = True
    for logger_name in QUIET_LOGGER_NAMES:
        logging.getLogger(logger_name).setLevel(logging.WARNING)


class RequestLogMiddleware:
    """Gives each request or socket an id. Returns a request's as `X-Request-ID`, and logs its route and outcome."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        request_id = uuid4().hex
        if scope["type"] != "lifespan":
            scope.setdefault("state", {})["request_id"] = request_id
            structlog.contextvars.bind_contextvars(request_id=request_id)
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        started_at = time.perf_counter()
        status_code = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                route=getattr(scope.get("route"), "path", None),
                status=status_code,
                duration_ms=round((time.perf_counter() - started_at) * 1000, 1),
            )
