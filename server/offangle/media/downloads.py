"""Builds the response for a stored file, with support for Range and If-None-Match."""

import re

from fastapi import Response
from fastapi.responses import StreamingResponse
from starlette.datastructures import Headers

from offangle.core.context import AppContext
from offangle.core.errors import ApiError, NotFoundError
from offangle.media.files import CONTENT_TYPES, MediaFile, build_storage_path
from offangle.media.models import Media, MediaState
from offangle.media.storage import use_storage

# No shared cache keeps a copy, and a device asks again after five minutes, so that hiding takes effect.
VISIBLE_CACHE_CONTROL = "private, max-age=300"
HIDDEN_CACHE_CONTROL = "no-store"
CHUNK_BYTES = 256 * 1024
SINGLE_RANGE_PATTERN = re.compile(r"bytes=(?:(?P<first>[0-9]{1,18})-(?P<last>[0-9]{0,18})|-(?P<suffix>[0-9]{1,18}))")


class MediaNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("media_not_found", "the media file does not exist or is hidden")


class RangeNotSatisfiableError(ApiError):
    status_code = 416

    def __init__(self, file_size: int) -> None:
        super().__init__("range_not_satisfiable", f"the range is outside file_size={file_size}")
        self.headers["Content-Range"] = f"bytes */{file_size}"


def resolve_range(match: re.Match[str], file_size: int) -> tuple[int, int]:
    """Return the start and the exclusive end of a Range header's bytes."""
    start = max(0, file_size - int(match["suffix"])) if match["suffix"] else int(match["first"])
    end = min(file_size, int(match["last"]) + 1) if match["last"] else file_size
    if start >= end:
        raise RangeNotSatisfiableError(file_size)
    return start, end


async def build_file_response(context: AppContext, media: Media, file: MediaFile, request_headers: Headers) -> Response:
    headers = {
        "Accept-Ranges": "bytes",
        "Cache-Control": HIDDEN_CACHE_CONTROL if media.state is MediaState.HIDDEN else VISIBLE_CACHE_CONTROL,
        "ETag": f'"{media.key}"',
        "X-Content-Type-Options": "nosniff",
    }
    if headers["ETag"] in request_headers.get("If-None-Match", ""):
        return Response(status_code=304, headers=headers)

    path = build_storage_path(media.owner_id, media.key, file)
    # HTTP lets a server answer any other Range value with the whole file.
    range_match = SINGLE_RANGE_PATTERN.fullmatch(request_headers.get("Range", ""))
    try:
        with use_storage(context) as storage:
            if range_match:
                file_size = (await storage.head_async(path))["size"]
                start, end = resolve_range(range_match, file_size)
                headers["Content-Range"] = f"bytes {start}-{end - 1}/{file_size}"
                result = await storage.get_async(path, options={"range": (start, end)})
            else:
                result = await storage.get_async(path)
    except FileNotFoundError as error:
        raise MediaNotFoundError from error
    headers["Content-Length"] = str(result.range[1] - result.range[0])
    chunks = (bytes(chunk) async for chunk in result.stream(CHUNK_BYTES))
    return StreamingResponse(chunks, 206 if range_match else 200, headers, CONTENT_TYPES[file])
