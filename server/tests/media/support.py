from io import BytesIO
from pathlib import Path

from PIL import Image

RED = (255, 0, 0)
BLUE = (0, 0, 255)


def encode_image(image=None, image_format="JPEG", **options):
    buffer = BytesIO()
    (image or Image.new("RGB", (60, 40), RED)).save(buffer, image_format, **options)
    return buffer.getvalue()


async def post_media(player, content, *, kind="image", name="upload"):
    return await player.client.post("/media", params={"kind": kind}, files={"file": (name, content)})


async def upload_media(player, content=None, **options):
    """Upload `content`, or a small JPEG, and return its MediaRead JSON."""
    response = await post_media(player, content or encode_image(), **options)
    assert response.status_code == 201, response.text
    return response.json()


async def download_image(client, url):
    return Image.open(BytesIO((await client.get(url)).content))


def list_stored_files(settings):
    return [path for path in Path(settings.media_storage_url).rglob("*") if path.is_file()]
