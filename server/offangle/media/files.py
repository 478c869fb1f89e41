"""The two files of an upload, and their names in URLs and in storage."""

from enum import StrEnum
from uuid import UUID

from offangle.media.models import MediaKind


class MediaFile(StrEnum):
    IMAGE = "image.webp"
    VIDEO = "video.mp4"
    THUMBNAIL = "thumbnail.webp"


MAIN_FILES = {MediaKind.IMAGE: MediaFile.IMAGE, MediaKind.VIDEO: MediaFile.VIDEO}
CONTENT_TYPES = {MediaFile.IMAGE: "image/webp", MediaFile.VIDEO: "video/mp4", MediaFile.THUMBNAIL: "image/webp"}


def list_files(kind: MediaKind) -> list[MediaFile]:
    return [MAIN_FILES[kind], MediaFile.THUMBNAIL]


def build_url(key: str, file: MediaFile) -> str:
    return f"/media/{key}/{file}"


def build_storage_path(owner_id: UUID, key: str, file: MediaFile) -> str:
    return f"{owner_id}/{key}-{file}"
