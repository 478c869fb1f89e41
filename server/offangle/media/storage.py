"""The object store that holds media files: a directory or an S3 bucket."""

import re
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import timedelta
from functools import cache
from pathlib import Path
from uuid import UUID

import structlog
from obstore.exceptions import BaseError as StorageError
from obstore.store import LocalStore, S3Store

from offangle.core.context import AppContext
from offangle.core.errors import UnavailableError
from offangle.media.files import build_storage_path, list_files
from offangle.media.models import Media

Storage = LocalStore | S3Store

CONNECT_TIMEOUT = timedelta(seconds=5)
READ_TIMEOUT = timedelta(seconds=20)
# A download from S3 stays open while a slow client reads the video.
REQUEST_TIMEOUT = timedelta(minutes=15)
RETRY_TIMEOUT = timedelta(seconds=10)
MAX_RETRIES = 2
# A file is written one part at a time, to bound memory. S3 accepts no part under 5 MB.
PART_BYTES = {LocalStore: 512 * 1024, S3Store: 5 * 1024 * 1024}
# A storage error quotes the object's path, whose user id and media key must stay out of the log.
ID_PATTERN = re.compile(r"[0-9a-f-]{32,}")

logger = structlog.get_logger()


@cache
def open_storage(storage_url: str) -> Storage:
    """Open a directory path or `s3://bucket/prefix`. S3 takes its endpoint and keys from the `AWS_*` variables."""
    if "://" not in storage_url:
        return LocalStore(Path(storage_url).resolve(), mkdir=True, automatic_cleanup=True)
    return S3Store.from_url(
        storage_url,
        client_options={
            # Applies only when AWS_ENDPOINT_URL itself starts with http://.
            "allow_http": True,
            "connect_timeout": CONNECT_TIMEOUT,
            "read_timeout": READ_TIMEOUT,
            "timeout": REQUEST_TIMEOUT,
        },
        retry_config={"max_retries": MAX_RETRIES, "retry_timeout": RETRY_TIMEOUT},
    )


@contextmanager
def use_storage(context: AppContext) -> Iterator[Storage]:
    """Yield the store, and report its failures inside the block as `UnavailableError`."""
    try:
        yield open_storage(context.settings.media_storage_url)
    except StorageError as error:
        logger.error("media_storage_failed", error=ID_PATTERN.sub("<id>", str(error).partition("\n")[0]))
        raise UnavailableError("media_storage_unavailable", "media storage failed; retry the request") from error


async def put_files(context: AppContext, media: Media, source_directory: Path) -> None:
    with use_storage(context) as storage:
        for file in list_files(media):
            if (source_directory / file).exists():
                path = build_storage_path(media.owner_id, media.key, file)
                await storage.put_async(
                    path, source_directory / file, chunk_size=PART_BYTES[type(storage)], max_concurrency=1
                )


async def delete_paths(storage: Storage, paths: list[str]) -> None:
    for path in paths:
        with suppress(FileNotFoundError):
            await storage.delete_async(path)


async def delete_files(context: AppContext, media: Media) -> None:
    paths = [build_storage_path(media.owner_id, media.key, file) for file in list_files(media)]
    with use_storage(context) as storage:
        await delete_paths(storage, paths)


async def delete_user_files(context: AppContext, user_id: UUID) -> None:
    """Delete the user's files, after the commit that deletes the user. A failure leaves them to the cleanup job."""
    with suppress(UnavailableError), use_storage(context) as storage:
        async for objects in storage.list(str(user_id)):
            await delete_paths(storage, [item["path"] for item in objects])
