from typing import Annotated

from pydantic import Field, StringConstraints

from offangle.core.schemas import Schema
from offangle.media.models import MediaKind

MAX_IMAGES_PER_POST = 4
MEDIA_KEY_BYTES = 16

MediaKey = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{32}$")]
MediaKeys = Annotated[list[MediaKey], Field(max_length=MAX_IMAGES_PER_POST)]


class MediaRead(Schema):
    """An upload. Its fields never change, so a post can store a copy."""

    key: str
    kind: MediaKind
    url: str = Field(description="Relative URL of the full image or the video")
    thumbnail_url: str = Field(description="Relative URL of a smaller still image; for a video, its poster")
    width: int
    height: int
    duration_seconds: float | None
    is_animated: bool
