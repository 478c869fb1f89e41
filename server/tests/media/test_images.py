import pytest
from PIL import ExifTags, Image, ImageCms, ImageSequence

from tests.media.support import BLUE, RED, download_image, encode_image, list_stored_files, post_media, upload_media
from tests.support import get_error

FORMATS = ["JPEG", "PNG", "WEBP", "GIF", "HEIF"]


def approximate_color(color):
    return pytest.approx(color, abs=6)


async def convert_on_server(player, content):
    media = await upload_media(player, content)
    return await download_image(player.client, media["url"])


def encode_animation(image_format, durations, **options):
    first, *others = [Image.new("RGB", (8, 8), [RED, BLUE][index % 2]) for index in range(len(durations))]
    return encode_image(first, image_format, save_all=True, append_images=others, duration=durations, **options)


@pytest.mark.parametrize("image_format", FORMATS)
async def test_format_is_detected_from_content_not_from_name(player, image_format):
    media = await upload_media(player, encode_image(image_format=image_format), name="IMG_0001.JPG")

    image = await download_image(player.client, media["url"])
    assert (media["kind"], media["width"], media["height"], media["is_animated"]) == ("image", 60, 40, False)
    assert image.getpixel((30, 20)) == approximate_color(RED)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
async def test_rotated_photo_is_turned_upright(player, image_format):
    photo = Image.new("RGB", (120, 80), RED)
    photo.paste(BLUE, (60, 0, 120, 80))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = await convert_on_server(player, encode_image(photo, image_format, exif=exif.tobytes()))

    assert image.size == (80, 120)
    assert image.getpixel((40, 110)) == approximate_color(BLUE)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
async def test_location_is_removed_from_every_stored_file(player, settings, image_format):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSMapDatum: "home-location"}
    content = encode_image(image_format=image_format, exif=exif.tobytes(), xmp=b"<x>home-location</x>")
    assert b"home-location" in content

    await upload_media(player, content)

    assert [b"home-location" in path.read_bytes() for path in list_stored_files(settings)] == [False, False]


async def test_large_photo_is_resized_and_gets_a_thumbnail(player):
    media = await upload_media(player, encode_image(Image.new("RGB", (8160, 6144))))

    assert (await download_image(player.client, media["url"])).size == (2332, 1756)
    assert (await download_image(player.client, media["thumbnail_url"])).size == (996, 750)


async def test_long_screenshot_keeps_its_width(player):
    image = await convert_on_server(player, encode_image(Image.new("RGB", (1000, 4000)), "PNG"))

    assert image.size == (1000, 4000)


@pytest.mark.parametrize("mode", ["RGBA", "LA", "P"])
async def test_transparency_is_kept(player, mode):
    image = await convert_on_server(player, encode_image(Image.new("RGBA", (8, 8)).convert(mode), "PNG"))

    assert image.getchannel("A").getpixel((4, 4)) == 0


async def test_cmyk_jpeg_keeps_its_color(player):
    image = await convert_on_server(player, encode_image(Image.new("CMYK", (8, 8), (0, 255, 255, 0))))

    assert image.getpixel((4, 4)) == approximate_color(RED)


async def test_16_bit_gray_is_scaled(player):
    image = await convert_on_server(player, encode_image(Image.new("I;16", (8, 8), 32_896), "PNG"))

    assert image.getpixel((4, 4)) == approximate_color((128, 128, 128))


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
async def test_embedded_color_profile_is_applied(player, image_format):
    srgb = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    red_and_blue_swapped = srgb.replace(b"rXYZ", b"tmp_").replace(b"bXYZ", b"rXYZ").replace(b"tmp_", b"bXYZ")

    image = await convert_on_server(player, encode_image(image_format=image_format, icc_profile=red_and_blue_swapped))

    assert image.getpixel((4, 4)) == approximate_color(BLUE)


async def test_corrupt_color_profile_is_ignored(player):
    image = await convert_on_server(player, encode_image(icc_profile=b"not a profile"))

    assert image.getpixel((4, 4)) == approximate_color(RED)


@pytest.mark.parametrize("image_format", ["GIF", "WEBP", "PNG"])
async def test_animation_keeps_its_frames_and_timing(player, image_format):
    image = await convert_on_server(player, encode_animation(image_format, [50, 200, 10]))

    frames = [frame.convert("RGB") for frame in ImageSequence.Iterator(image)]
    assert [frame.info["duration"] for frame in frames] == [50, 200, 100]
    assert frames[1].getpixel((4, 4)) == approximate_color(BLUE)


async def test_animation_is_served_as_the_looping_gif_that_ios_plays(player):
    media = await upload_media(player, encode_animation("WEBP", [50, 50]))

    response = await player.client.get(media["url"])

    assert (response.headers["Content-Type"], response.content[:6]) == ("image/gif", b"GIF89a")
    assert (await download_image(player.client, media["url"])).info["loop"] == 0


async def test_animation_with_a_color_profile_keeps_its_timing(player):
    srgb = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    image = await convert_on_server(player, encode_animation("WEBP", [50, 200], icc_profile=srgb))

    assert [frame.info["duration"] for frame in ImageSequence.Iterator(image)] == [50, 200]


async def test_transparent_animation_does_not_show_the_previous_frame(player):
    first, second = Image.new("RGBA", (8, 8)), Image.new("RGBA", (8, 8))
    first.paste(RED, (0, 0, 4, 8))
    second.paste(BLUE, (4, 0, 8, 8))

    image = await convert_on_server(player, encode_image(first, "PNG", save_all=True, append_images=[second]))

    image.seek(1)
    assert [image.convert("RGBA").getpixel((x, 4))[3] for x in (1, 6)] == [0, 255]


async def test_animation_loses_its_comment(player, settings):
    await upload_media(player, encode_animation("GIF", [50, 50], comment="home-location"))

    assert [b"home-location" in path.read_bytes() for path in list_stored_files(settings)] == [False, False]


async def test_jpeg_with_an_embedded_preview_is_not_an_animation(player):
    content = encode_image(image_format="MPO", save_all=True, append_images=[Image.new("RGB", (6, 4), BLUE)])

    assert (await upload_media(player, content))["is_animated"] is False


async def test_animation_with_too_many_frames_is_refused(player):
    response = await post_media(player, encode_animation("GIF", [20] * 1001))

    assert get_error(response) == (422, "animation_too_long")


@pytest.mark.parametrize("image_format", FORMATS)
async def test_truncated_image_is_refused_and_leaves_no_file(player, settings, image_format):
    content = encode_image(Image.effect_noise((200, 200), 80).convert("RGB"), image_format)

    response = await post_media(player, content[: len(content) // 2])

    assert get_error(response) == (422, "image_damaged")
    assert list_stored_files(settings) == []


@pytest.mark.parametrize("content", [b"<svg onload='alert(1)'/>", encode_image(image_format="BMP")], ids=["svg", "bmp"])
async def test_other_format_named_as_jpeg_is_refused(player, content):
    response = await post_media(player, content, name="photo.jpg")

    assert get_error(response) == (422, "image_format_unsupported")


@pytest.mark.parametrize("size", [(7200, 7200), (14_000, 14_000)])
async def test_image_over_50_megapixels_is_refused(player, size):
    response = await post_media(player, encode_image(Image.new("1", size), "PNG"))

    assert get_error(response) == (422, "image_too_many_pixels")
