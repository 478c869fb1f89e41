"""Converts an uploaded image to upright sRGB files without metadata: WebP, or GIF for an animation."""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from io import BytesIO
from pathlib import Path
from typing import BinaryIO

from PIL import Image, ImageCms, ImageOps, ImageSequence, UnidentifiedImageError
from pillow_heif import register_heif_opener

from offangle.core.errors import InvalidInputError
from offangle.media.conversion import THUMBNAIL_PIXELS, MediaProperties, Size, fit_size, save_webp
from offangle.media.files import MediaFile

register_heif_opener()

INPUT_FORMATS = ["JPEG", "PNG", "WEBP", "GIF", "HEIF"]
# The extra frames of a JPEG or HEIC file are previews, depth maps or bursts.
ANIMATION_FORMATS = {"GIF", "PNG", "WEBP"}
# What a phone's "50 megapixel" camera saves.
MAX_INPUT_PIXELS = 8192 * 6144
MAX_FRAME_COUNT = 1000
MAX_ANIMATION_INPUT_PIXELS = 400_000_000

OUTPUT_PIXELS = 2560 * 1600
# All frames together. It bounds the memory of a conversion, and keeps a GIF of camera footage near 10 MB.
ANIMATION_OUTPUT_PIXELS = 16_000_000
AVATAR_SIDE = 384

# Browsers show a frame with a shorter duration for the default duration, and GIFs are authored for that.
MIN_FRAME_DURATION_MS = 20
DEFAULT_FRAME_DURATION_MS = 100
GIF_DISPOSAL_KEEP = 1
GIF_DISPOSAL_CLEAR = 2
SRGB_PROFILE = ImageCms.createProfile("sRGB")


def require_pixel_limit(image: Image.Image) -> None:
    if image.width * image.height > MAX_INPUT_PIXELS:
        raise InvalidInputError("image_too_many_pixels", f"size={image.width}x{image.height} exceeds 50 megapixels")


@contextmanager
def open_image(source: BinaryIO) -> Iterator[Image.Image]:
    """Open `source`, and report Pillow's errors inside the block as invalid input."""
    try:
        image = Image.open(source, formats=INPUT_FORMATS)
        require_pixel_limit(image)
        yield image
    except UnidentifiedImageError as error:
        detail = "the file has no complete JPEG, PNG, WebP, GIF or HEIC header"
        raise InvalidInputError("image_format_unsupported", detail) from error
    except Image.DecompressionBombError as error:
        raise InvalidInputError("image_too_many_pixels", "the image exceeds 50 megapixels") from error
    except (OSError, EOFError, LookupError, RuntimeError, SyntaxError, ValueError) as error:
        raise InvalidInputError("image_damaged", f"the image is truncated or corrupt: {error}") from error


def normalize_mode(image: Image.Image) -> Image.Image:
    """Return `image` in an 8-bit mode that can be resampled: L, RGB, RGBA or CMYK."""
    if image.mode == "I;16":
        # `convert` alone clips 16-bit values instead of scaling them.
        return image.point(lambda value: value / 257).convert("L")
    if image.has_transparency_data:
        return image if image.mode == "RGBA" else image.convert("RGBA")
    return image if image.mode in {"L", "RGB", "CMYK"} else image.convert("RGB")


def convert_to_srgb(image: Image.Image) -> Image.Image:
    output_mode = "RGBA" if image.mode == "RGBA" else "RGB"
    if profile := image.info.get("icc_profile"):
        # Viewers ignore a profile that is corrupt or does not match the pixels.
        with suppress(ImageCms.PyCMSError):
            image = ImageCms.profileToProfile(image, BytesIO(profile), SRGB_PROFILE, outputMode=output_mode) or image
    return image.convert(output_mode)


def render_frame(frame: Image.Image, size: Size) -> Image.Image:
    frame.draft(None, size)
    resized_frame = normalize_mode(frame).resize(size, Image.Resampling.LANCZOS, reducing_gap=2)
    return convert_to_srgb(ImageOps.exif_transpose(resized_frame))


def count_frames(image: Image.Image) -> int:
    """Count an animation's frames, stopping at the limits. `n_frames` would scan any number of them."""
    if image.format not in ANIMATION_FORMATS:
        return 1
    frame_count = 0
    for frame in ImageSequence.Iterator(image):
        # A later frame of a GIF can enlarge the canvas.
        require_pixel_limit(frame)
        frame_count += 1
        if frame_count > MAX_FRAME_COUNT or frame_count * frame.width * frame.height > MAX_ANIMATION_INPUT_PIXELS:
            detail = f"the animation exceeds {MAX_FRAME_COUNT} frames or {MAX_ANIMATION_INPUT_PIXELS} pixels in total"
            raise InvalidInputError("animation_too_long", detail)
    return frame_count


def render_animation(image: Image.Image, frame_count: int) -> tuple[list[Image.Image], list[float]]:
    """Return the RGBA frames and their durations in milliseconds."""
    size = fit_size(image.size, min(OUTPUT_PIXELS, ANIMATION_OUTPUT_PIXELS // frame_count))
    frames, durations = [], []
    for frame in ImageSequence.Iterator(image):
        # Pillow reduces RGBA to a GIF palette with an octree, about 50 times faster than its median cut for RGB.
        frames.append(render_frame(frame, size).convert("RGBA"))
        duration = frame.info.get("duration", 0)
        durations.append(duration if duration >= MIN_FRAME_DURATION_MS else DEFAULT_FRAME_DURATION_MS)
    return frames, durations


def save_gif(frames: list[Image.Image], durations: list[float], path: Path) -> None:
    for frame in frames:
        frame.info.clear()
    # The previous frame would otherwise show through the transparent pixels.
    has_transparency = any(frame.getchannel("A").histogram()[0] for frame in frames)
    disposal = GIF_DISPOSAL_CLEAR if has_transparency else GIF_DISPOSAL_KEEP
    frames[0].save(path, "GIF", save_all=True, append_images=frames[1:], duration=durations, disposal=disposal, loop=0)


def convert_image(source: BinaryIO, output_directory: Path) -> MediaProperties:
    with open_image(source) as image:
        frame_count = count_frames(image)
        if frame_count > 1:
            frames, durations = render_animation(image, frame_count)
        else:
            frames = [render_frame(image, fit_size(image.size, OUTPUT_PIXELS))]
    first_frame = frames[0]
    if frame_count > 1:
        save_gif(frames, durations, output_directory / MediaFile.ANIMATION)
    else:
        save_webp(first_frame, output_directory / MediaFile.IMAGE)
    save_webp(first_frame.resize(fit_size(first_frame.size, THUMBNAIL_PIXELS)), output_directory / MediaFile.THUMBNAIL)
    return MediaProperties(*first_frame.size, is_animated=frame_count > 1)


def convert_avatar(source: BinaryIO, output_directory: Path) -> MediaProperties:
    with open_image(source) as image:
        frame = render_frame(image, fit_size(image.size, OUTPUT_PIXELS))
    avatar = ImageOps.fit(frame, (AVATAR_SIDE, AVATAR_SIDE))
    save_webp(avatar, output_directory / MediaFile.IMAGE)
    return MediaProperties(*avatar.size)
