"""What the image and video converters share."""

from dataclasses import dataclass
from math import sqrt
from pathlib import Path

from PIL import Image

# The largest texture that every supported phone can draw.
MAX_OUTPUT_SIDE = 4096
THUMBNAIL_PIXELS = 1152 * 648
WEBP_QUALITY = 82
# From 0 to 6. Higher values take twice as long for about 3% smaller files.
WEBP_METHOD = 2

Size = tuple[int, int]


@dataclass(frozen=True)
class MediaProperties:
    width: int
    height: int
    duration_seconds: float | None = None
    is_animated: bool = False


def fit_size(size: Size, max_pixels: int) -> Size:
    """Scale `size` down to `max_pixels` in area, which keeps a long screenshot legible where a fixed box would not."""
    width, height = size
    scale = min(1, sqrt(max_pixels / (width * height)), MAX_OUTPUT_SIDE / max(size))
    return max(1, round(width * scale)), max(1, round(height * scale))


def save_webp(image: Image.Image, path: Path) -> None:
    image.info.clear()
    image.save(path, "WEBP", quality=WEBP_QUALITY, method=WEBP_METHOD)
