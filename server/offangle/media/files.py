"""The two files of an upload, and their names in URLs and in storage."""

import re
from enum import StrEnum
from uuid import UUID

from offangle.media.models import Media, MediaKind


class MediaFile(StrEnum):
    IMAGE = "image.webp"
    # React Native animates no other format on iOS.
    ANIMATION = "animation.gif"
    VIDEO = "video.mp4"
    THUMBNAIL = "thumbnail.webp"


CONTENT_TYPES = {
    MediaFile.IMAGE: "image/webp",
    MediaFile.ANIMATION: "image/gif",
    MediaFile.VIDEO: "video/mp4",
    MediaFile.THUMBNAIL: "image/webp",
}
STORAGE_PATH_PATTERN = re.compile(r"[0-9a-f-]{36}/(?P<key>[0-9a-f]{32})-\w+\.\w+")


def get_main_file(media: Media) -> MediaFile:
    if media.kind is MediaKind.VIDEO:
        return MediaFile.VIDEO
    return MediaFile.ANIMATION if media.is_animated else MediaFile.IMAGE


def list_files(media: Media) -> list[MediaFile]:
    return [get_main_file(media), MediaFile.THUMBNAIL]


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
