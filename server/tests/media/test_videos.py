from io import BytesIO

import av
import pytest

from tests.media.support import download_image, encode_image, list_stored_files, post_media, upload_media
from tests.support import get_error


async def convert_on_server(player, content):
    media = await upload_media(player, content, kind="video")
    return (await player.client.get(media["url"])).content


async def test_video_is_measured_and_gets_a_poster(pro_player, encode_video):
    media = await upload_media(pro_player, encode_video(45), kind="video", name="CLIP.MP4")

    assert (media["kind"], media["width"], media["height"], media["duration_seconds"]) == ("video", 320, 180, 45)
    assert (await download_image(pro_player.client, media["thumbnail_url"])).size == (320, 180)


async def test_every_frame_and_the_sound_are_kept(pro_player, encode_video):
    with av.open(BytesIO(await convert_on_server(pro_player, encode_video(2)))) as container:
        assert [stream.type for stream in container.streams] == ["video", "audio"]
        assert len(list(container.decode(video=0))) == 10


async def test_index_moves_to_the_front(pro_player, encode_video):
    original = encode_video()
    assert original.index(b"moov") > original.index(b"mdat")

    content = await convert_on_server(pro_player, original)

    assert content.index(b"moov") < content.index(b"mdat")


async def test_location_and_other_metadata_are_removed(pro_player, encode_video):
    original = encode_video(metadata={"location": "+48.8577+002.2950/", "title": "private", "handler_name": "private"})
    assert b"loci" in original

    content = await convert_on_server(pro_player, original)

    assert b"loci" not in content
    assert b"private" not in content


async def test_portrait_video_stays_upright(pro_player, encode_video):
    media = await upload_media(pro_player, encode_video(rotation_degrees=-90), kind="video")

    poster = await download_image(pro_player.client, media["thumbnail_url"])
    assert (media["width"], media["height"]) == poster.size == (180, 320)
    # The sample's bar starts at the left edge, which a clockwise turn moves to the top.
    assert poster.getpixel((90, 8)) == pytest.approx((144, 149, 255), abs=12)


async def test_stored_video_keeps_its_rotation(pro_player, encode_video):
    with av.open(BytesIO(await convert_on_server(pro_player, encode_video(rotation_degrees=-90)))) as container:
        assert next(container.decode(video=0)).rotation == -90


async def test_video_sent_without_content_length_is_accepted(pro_player, encode_video):
    async def generate_body():
        yield b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.mp4"\r\n\r\n'
        yield encode_video(45)
        yield b"\r\n--x--\r\n"

    headers = {"Content-Type": "multipart/form-data; boundary=x"}
    response = await pro_player.client.post("/media?kind=video", content=generate_body(), headers=headers)

    assert "Content-Length" not in response.request.headers
    assert response.json()["duration_seconds"] == 45


async def test_hevc_gets_the_sample_entry_that_ios_plays(pro_player, encode_video):
    content = await convert_on_server(pro_player, encode_video(codec="libx265"))

    assert b"hvc1" in content


async def test_fragmented_mp4_is_measured(pro_player, encode_video):
    content = encode_video(30, container_options={"movflags": "frag_keyframe+empty_moov"})

    assert (await upload_media(pro_player, content, kind="video"))["duration_seconds"] == pytest.approx(30, abs=0.5)


async def test_clip_a_few_frames_over_60_seconds_is_accepted(pro_player, encode_video):
    assert (await upload_media(pro_player, encode_video(60.2), kind="video"))["duration_seconds"] == 60.2


async def test_video_of_61_seconds_is_refused(pro_player, settings, encode_video):
    response = await post_media(pro_player, encode_video(61), kind="video")

    assert get_error(response) == (422, "video_too_long")
    assert list_stored_files(settings) == []


@pytest.mark.parametrize("container_options", [{}, {"movflags": "faststart"}], ids=["index_last", "index_first"])
async def test_truncated_video_is_refused(pro_player, encode_video, container_options):
    response = await post_media(pro_player, encode_video(container_options=container_options)[:-1000], kind="video")

    assert get_error(response) == (422, "video_damaged")


async def test_vendor_data_after_the_last_box_is_ignored(pro_player, encode_video):
    assert (await post_media(pro_player, encode_video() + b"vendor trailer", kind="video")).status_code == 201


async def test_codec_that_phones_cannot_play_is_refused(pro_player, encode_video):
    response = await post_media(pro_player, encode_video(codec="libvpx-vp9"), kind="video")

    assert get_error(response) == (422, "video_codec_unsupported")


async def test_video_larger_than_4k_is_refused(pro_player, encode_video):
    response = await post_media(pro_player, encode_video(0.4, size=(4608, 2304)), kind="video")

    assert get_error(response) == (422, "video_too_many_pixels")


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
async def test_image_named_as_mp4_is_refused(pro_player, image_format):
    response = await post_media(pro_player, encode_image(image_format=image_format), kind="video", name="clip.mp4")

    assert get_error(response) == (422, "video_format_unsupported")


async def test_free_player_cannot_pass_a_video_as_an_image(player, encode_video):
    response = await post_media(player, encode_video(), kind="image")

    assert get_error(response) == (422, "image_format_unsupported")
