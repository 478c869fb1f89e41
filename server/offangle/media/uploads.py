"""Turns an uploaded file into stored files and an unattached `Media` row."""

import asyncio
import secrets
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from dataclasses import asdict
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import BinaryIO
from uuid import UUID

from offangle.core.context import AppContext
from offangle.core.errors import UnavailableError
from offangle.media import storage
from offangle.media.conversion import MediaProperties
from offangle.media.images import convert_image
from offangle.media.models import Media, MediaKind
from offangle.media.schemas import MEDIA_KEY_BYTES, MediaRead
from offangle.media.service import serialize_media
from offangle.media.videos import convert_video

# Decoding the largest image takes 200 MB or more. Further uploads wait on disk.
MAX_CONCURRENT_CONVERSIONS = 2
CONVERSION_EXECUTOR = ThreadPoolExecutor(MAX_CONCURRENT_CONVERSIONS, thread_name_prefix="media_conversion")

Converter = Callable[[BinaryIO, Path], MediaProperties]
CONVERTERS: dict[MediaKind, Converter] = {MediaKind.IMAGE: convert_image, MediaKind.VIDEO: convert_video}


async def create_media(
    context: AppContext, *, owner_id: UUID, kind: MediaKind, source: BinaryIO, converter: Converter | None = None
) -> MediaRead:
    """Convert and store `source`, then commit its row. No database connection is held until the files are stored."""
    with TemporaryDirectory(prefix="offangle-media-") as directory_name:
        output_directory = Path(directory_name)
        properties = await asyncio.get_running_loop().run_in_executor(
            CONVERSION_EXECUTOR, converter or CONVERTERS[kind], source, output_directory
        )
        key = secrets.token_hex(MEDIA_KEY_BYTES)
        media = Media(key=key, owner_id=owner_id, kind=kind, created_at=context.now, **asdict(properties))
        try:
            await storage.put_files(context, media, output_directory)
            async with context.create_session.begin() as session:
                session.add(media)
        except Exception:
            # If this fails too, `delete_orphaned_media_files` removes the files.
            with suppress(UnavailableError):
                await storage.delete_files(context, media)
            raise
    return serialize_media(media)
