from collections.abc import Mapping
from http import HTTPStatus

import asyncpg
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from redis import RedisError
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from offangle.core.body_limit import BodyTooLargeError
from offangle.core.errors import ApiError
from offangle.core.schemas import ErrorRead

MAX_REPORTED_FIELD_ERRORS = 5
# asyncpg raises its own errors and OSError (which includes TimeoutError) unwrapped while it connects.
CONNECTION_ERRORS = (
    OSError,
    RedisError,
    asyncpg.OperatorInterventionError,
    asyncpg.PostgresConnectionError,
    asyncpg.TooManyConnectionsError,
    exc.TimeoutError,
)

logger = structlog.get_logger()


def build_error_response(
    status_code: int, code: str, detail: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(ErrorRead(code=code, detail=detail).model_dump(), status_code, headers)


async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    return build_error_response(error.status_code, error.code, error.detail, error.headers)


async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
    code = "payload_too_large" if isinstance(error, BodyTooLargeError) else HTTPStatus(error.status_code).name.lower()
    return build_error_response(error.status_code, code, error.detail, error.headers)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    field_errors = error.errors()[:MAX_REPORTED_FIELD_ERRORS]
    detail = "; ".join(f"{'.'.join(map(str, item['loc']))}: {item['msg']}" for item in field_errors)
    return build_error_response(422, "invalid_request", detail)


async def handle_connection_error(_request: Request, error: Exception) -> JSONResponse:
    logger.error("backing_service_unreachable", error=repr(error))
    return build_error_response(503, "service_unavailable", "a backing service is unreachable; retry the request")


async def handle_unexpected_error(request: Request, _error: Exception) -> JSONResponse:
    # This handler runs outside `RequestLogMiddleware`, which sets the header on every other response.
    headers = {"X-Request-ID": request.state.request_id}
    return build_error_response(500, "internal_error", "the request failed with an unexpected error", headers)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    for error_class in CONNECTION_ERRORS:
        app.exception_handler(error_class)(handle_connection_error)
    app.exception_handler(Exception)(handle_unexpected_error)
