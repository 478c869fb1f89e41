from datetime import timedelta

from sqlalchemy import delete, select, update

from offangle.core.context import AppContext
from offangle.core.jobs import Job
from offangle.media.files import get_key_from_storage_path
from offangle.media.models import Media, MediaState
from offangle.media.storage import delete_files, delete_paths, use_storage

UNATTACHED_LIFETIME = timedelta(days=1)
# An upload stores its files before it commits its row.
MIN_ORPHAN_AGE = timedelta(hours=1)
BATCH_SIZE = 500


async def delete_unused_media(context: AppContext) -> None:
    """Delete released media, and uploads that stayed unattached for `UNATTACHED_LIFETIME`."""
    async with context.create_session.begin() as session:
        await session.execute(
            update(Media)
            .where(Media.state == MediaState.UNATTACHED, Media.created_at <= context.now - UNATTACHED_LIFETIME)
            .values(state=MediaState.RELEASED)
        )
    while True:
        async with context.create_session() as session:
            batch = list(await session.scalars(select(Media).filter_by(state=MediaState.RELEASED).limit(BATCH_SIZE)))
        if not batch:
            return
        for media in batch:
            await delete_files(context, media)
        async with context.create_session.begin() as session:
            await session.execute(delete(Media).where(Media.key.in_([media.key for media in batch])))


async def delete_orphaned_media_files(context: AppContext) -> None:
    """Delete files without a row, which an interrupted upload or account deletion leaves."""
    with use_storage(context) as storage:
        async for objects in storage.list(chunk_size=BATCH_SIZE):
            keys_by_path = {
                item["path"]: key
                for item in objects
                if (key := get_key_from_storage_path(item["path"]))
                and item["last_modified"] <= context.now - MIN_ORPHAN_AGE
            }
            async with context.create_session() as session:
                known_keys = set(await session.scalars(select(Media.key).where(Media.key.in_(keys_by_path.values()))))
            await delete_paths(storage, [path for path, key in keys_by_path.items() if key not in known_keys])


JOBS = [
    Job(delete_unused_media, interval=timedelta(minutes=15)),
    Job(delete_orphaned_media_files, interval=timedelta(days=1)),
]
