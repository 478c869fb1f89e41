"""Draws the sample posts' pictures and clip from the fake provider's item art."""

from io import BytesIO
from pathlib import Path

import av
from PIL import Image, ImageDraw, ImageOps

from dev.provider.catalog import FINISHES

ART_DIRECTORY = Path(__file__).parents[1] / "provider" / "images"
SHOWCASE_SIZE = (960, 480)
BACKGROUND_COLOR = "#0B0A38"
RING_RADII = (150, 250, 380)
CLIP_FRAME_RATE = 12
CLIP_ANGLES = [*range(-6, 18), *range(18, -6, -1)]


def open_art(name: str) -> Image.Image:
    return Image.open(ART_DIRECTORY / f"{name}.webp").convert("RGBA")


def draw_backdrop(tint: str) -> Image.Image:
    width, height = SHOWCASE_SIZE
    glow = Image.radial_gradient("L").resize((width, height * 2)).crop((0, height, width, height * 2))
    backdrop = ImageOps.colorize(glow.point(lambda level: 150 + level // 2), black=tint, white=BACKGROUND_COLOR)
    canvas = ImageDraw.Draw(backdrop, "RGBA")
    for radius in RING_RADII:
        canvas.circle((width / 2, height / 2), radius, outline="#B4B8FF28", width=2)
    return backdrop


def draw_showcase(skin_name: str, angle: float = 12) -> Image.Image:
    """Draw the skin named like `rifle_ember` on a backdrop in the color of its finish."""
    _, tint = FINISHES[skin_name.rpartition("_")[2]]
    showcase = draw_backdrop(tint)
    skin = ImageOps.contain(open_art(skin_name), (760, 300)).rotate(angle, Image.Resampling.BICUBIC, expand=True)
    showcase.paste(skin, ((showcase.width - skin.width) // 2, (showcase.height - skin.height) // 2), skin)
    return showcase


def create_picture(art_name: str) -> BytesIO:
    is_scene = art_name.startswith(("map_", "bundle_"))
    picture = open_art(art_name).convert("RGB") if is_scene else draw_showcase(art_name)
    output = BytesIO()
    picture.save(output, "JPEG", quality=92)
    output.seek(0)
    return output


def create_clip(skin_name: str) -> BytesIO:
    output = BytesIO()
    with av.open(output, "w", format="mp4") as container:
        stream = container.add_stream("libx264", rate=CLIP_FRAME_RATE, options={"preset": "veryfast"})
        stream.width, stream.height = SHOWCASE_SIZE
        frames = {angle: draw_showcase(skin_name, angle) for angle in set(CLIP_ANGLES)}
        for angle in CLIP_ANGLES:
            container.mux(stream.encode(av.VideoFrame.from_image(frames[angle])))
        container.mux(stream.encode())
    output.seek(0)
    return output
