"""Reads the file of a multipart request. A route that declared `UploadFile` would read it before authorizing."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import BinaryIO

from fastapi import Request
from starlette.datastructures import UploadFile
from starlette.requests import ClientDisconnect

from offangle.core.errors import InvalidInputError, PayloadTooLargeError
from offangle.media.models import MediaKind

MEGABYTE = 1024 * 1024
MAX_FILE_BYTES = {MediaKind.IMAGE: 20 * MEGABYTE, MediaKind.VIDEO: 50 * MEGABYTE}
MULTIPART_OVERHEAD_BYTES = 16 * 1024
MAX_UPLOAD_BODY_BYTES = max(MAX_FILE_BYTES.values()) + MULTIPART_OVERHEAD_BYTES

FILE_SCHEMA = {"type": "object", "required": ["file"], "properties": {"file": {"type": "string", "format": "binary"}}}
UPLOAD_OPENAPI = {"requestBody": {"required": True, "content": {"multipart/form-data": {"schema": FILE_SCHEMA}}}}


def require_size_limit(kind: MediaKind, size_bytes: int) -> None:
    if size_bytes > MAX_FILE_BYTES[kind]:
        raise PayloadTooLargeError(f"{kind}_too_large", f"the {kind} exceeds {MAX_FILE_BYTES[kind]} bytes")


@asynccontextmanager
async def receive_file(request: Request, kind: MediaKind) -> AsyncIterator[BinaryIO]:
    """Yield the `file` part, which is spooled to a temporary file and deleted after the block."""
    require_size_limit(kind, int(request.headers.get("Content-Length", 0)) - MULTIPART_OVERHEAD_BYTES)
    try:
        async with request.form(max_files=1, max_fields=0) as form:
            upload = form.get("file")
            if not isinstance(upload, UploadFile):
                raise InvalidInputError("invalid_request", "the body must be multipart/form-data with a `file` part")
            if not upload.size:
                raise InvalidInputError("media_empty", "the file has 0 bytes")
            require_size_limit(kind, upload.size)
            yield upload.file
    except ClientDisconnect as error:
        raise InvalidInputError("invalid_request", "the client disconnected during the upload") from error
