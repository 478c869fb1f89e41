"""The object store that holds media files: a directory or an S3 bucket."""

from datetime import timedelta
from functools import cache
from pathlib import Path
from uuid import UUID

from obstore.store import LocalStore, S3Store

from offangle.core.context import AppContext

Storage = LocalStore | S3Store

CONNECT_TIMEOUT = timedelta(seconds=5)
RETRY_TIMEOUT = timedelta(seconds=10)
MAX_RETRIES = 2


@cache
def open_storage(storage_url: str) -> Storage:
    """Open a directory path or `s3://bucket/prefix`. S3 takes its endpoint and keys from the `AWS_*` variables."""
    if "://" not in storage_url:
        return LocalStore(Path(storage_url).resolve(), mkdir=True, automatic_cleanup=True)
    return S3Store.from_url(
        storage_url,
        client_options={"connect_timeout": CONNECT_TIMEOUT},
        retry_config={"max_retries": MAX_RETRIES, "retry_timeout": RETRY_TIMEOUT},
    )


def get_storage(context: AppContext) -> Storage:
    return open_storage(context.settings.media_storage_url)


async def delete_user_files(context: AppContext, user_id: UUID) -> None:
    """Delete every file that the user uploaded. Call it after the commit that deletes the user."""
    storage = get_storage(context)
    async for objects in storage.list(str(user_id)):
        await storage.delete_async([item["path"] for item in objects])
