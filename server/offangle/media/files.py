"""The two files of an upload, and their names in URLs and in storage."""

import re
from enum import StrEnum
from uuid import UUID

from offangle.media.models import MediaKind


class MediaFile(StrEnum):
    IMAGE = "image.webp"
    VIDEO = "video.mp4"
    THUMBNAIL = "thumbnail.webp"


MAIN_FILES = {MediaKind.IMAGE: MediaFile.IMAGE, MediaKind.VIDEO: MediaFile.VIDEO}
CONTENT_TYPES = {MediaFile.IMAGE: "image/webp", MediaFile.VIDEO: "video/mp4", MediaFile.THUMBNAIL: "image/webp"}
STORAGE_PATH_PATTERN = re.compile(r"[0-9a-f-]{36}/(?P<key>[0-9a-f]{32})-\w+\.\w+")


def list_files(kind: MediaKind) -> list[MediaFile]:
    return [MAIN_FILES[kind], MediaFile.THUMBNAIL]


def build_url(key: str, file: MediaFile) -> str:
    return f"/media/{key}/{file}"


def get_key_from_url(url: str) -> str:
    return url.split("/")[2]


def build_storage_path(owner_id: UUID, key: str, file: MediaFile) -> str:
    return f"{owner_id}/{key}-{file}"


def get_key_from_storage_path(path: str) -> str | None:
    """Return None for a file that `build_storage_path` did not name, since a bucket can hold other data."""
    match = STORAGE_PATH_PATTERN.fullmatch(path)
    return match["key"] if match else None
