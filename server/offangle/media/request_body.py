"""Reads the file of a multipart request. A route that declared `UploadFile` would read it before authorizing."""

import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import BinaryIO

from fastapi import Request
from starlette.datastructures import UploadFile
from starlette.requests import ClientDisconnect
from starlette.types import Message

from offangle.core.errors import InvalidInputError, PayloadTooLargeError
from offangle.media.models import MediaKind

MEGABYTE = 1024 * 1024
MAX_FILE_BYTES = {MediaKind.IMAGE: 20 * MEGABYTE, MediaKind.VIDEO: 50 * MEGABYTE}
MULTIPART_OVERHEAD_BYTES = 16 * 1024
# Lifts the framework's limit, whose plain-text refusal names no cause. `receive_file` limits the body instead.
UPLOAD_ROUTE_BODY_LIMIT = sys.maxsize

FILE_SCHEMA = {"type": "object", "required": ["file"], "properties": {"file": {"type": "string", "format": "binary"}}}
UPLOAD_OPENAPI = {"requestBody": {"required": True, "content": {"multipart/form-data": {"schema": FILE_SCHEMA}}}}


def require_size_limit(kind: MediaKind, size_bytes: int) -> None:
    if size_bytes > MAX_FILE_BYTES[kind]:
        raise PayloadTooLargeError(f"{kind}_too_large", f"the {kind} exceeds {MAX_FILE_BYTES[kind]} bytes")


def limit_request(request: Request, kind: MediaKind) -> Request:
    """Return `request` with a size limit that also holds for a body without Content-Length."""
    require_size_limit(kind, int(request.headers.get("Content-Length", 0)) - MULTIPART_OVERHEAD_BYTES)
    received_bytes = 0

    async def receive_within_limit() -> Message:
        nonlocal received_bytes
        message = await request.receive()
        received_bytes += len(message.get("body", b""))
        require_size_limit(kind, received_bytes - MULTIPART_OVERHEAD_BYTES)
        return message

    return Request(request.scope, receive_within_limit)


@asynccontextmanager
async def receive_file(request: Request, kind: MediaKind) -> AsyncIterator[BinaryIO]:
    """Yield the `file` part, which is spooled to a temporary file and deleted after the block."""
    try:
        async with limit_request(request, kind).form(max_files=1, max_fields=0) as form:
            upload = form.get("file")
            if not isinstance(upload, UploadFile):
                raise InvalidInputError("invalid_request", "the body must be multipart/form-data with a `file` part")
            if not upload.size:
                raise InvalidInputError("media_empty", "the file has 0 bytes")
            require_size_limit(kind, upload.size)
            yield upload.file
    except ClientDisconnect as error:
        raise InvalidInputError("invalid_request", "the client disconnected during the upload") from error
