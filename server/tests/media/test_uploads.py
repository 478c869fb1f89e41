from datetime import timedelta

import pytest

from tests.media.support import download_image, encode_image, list_stored_files, post_media
from tests.support import get_error

MEGABYTE = 1024 * 1024
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=x"}


async def post_unread_body(client, kind, headers=None):
    """Send a request whose body fails the test when the server reads it."""

    async def generate_body():
        pytest.fail("the request body was read")
        yield b""

    headers = MULTIPART_HEADERS | (headers or {})
    return await client.post("/media", params={"kind": kind}, content=generate_body(), headers=headers)


async def put_avatar(player, content=None):
    return await player.client.put("/me/avatar", files={"file": ("me.jpg", content or encode_image())})


async def test_anonymous_upload_is_refused_before_the_body_is_read(client):
    assert (await post_unread_body(client, "image")).status_code == 401


async def test_banned_player_is_refused_before_the_body_is_read(create_player):
    player = await create_player(is_banned=True)

    assert get_error(await post_unread_body(player.client, "image")) == (403, "banned")


async def test_free_players_video_is_refused_before_the_body_is_read(player):
    assert get_error(await post_unread_body(player.client, "video")) == (403, "video_requires_pro")


async def test_video_is_refused_once_pro_has_expired(create_player, clock):
    player = await create_player(pro_until=clock.now - timedelta(seconds=1))

    assert get_error(await post_unread_body(player.client, "video")) == (403, "video_requires_pro")


@pytest.mark.parametrize(("kind", "megabytes"), [("image", 21), ("image", 500), ("video", 51)])
async def test_oversized_file_is_refused_before_the_body_is_read(pro_player, kind, megabytes):
    response = await post_unread_body(pro_player.client, kind, {"Content-Length": str(megabytes * MEGABYTE)})

    assert get_error(response) == (413, f"{kind}_too_large")


async def test_endless_body_without_a_length_is_cut_off(player):
    async def generate_body():
        yield b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
        while True:
            yield bytes(MEGABYTE)

    response = await player.client.post("/media", content=generate_body(), headers=MULTIPART_HEADERS)

    assert get_error(response) == (413, "image_too_large")


async def test_image_of_exactly_20_megabytes_is_accepted(player):
    assert (await post_media(player, encode_image().ljust(20 * MEGABYTE, b"\0"))).status_code == 201


async def test_image_one_byte_over_20_megabytes_is_refused(player):
    response = await post_media(player, encode_image().ljust(20 * MEGABYTE + 1, b"\0"))

    assert get_error(response) == (413, "image_too_large")


async def test_empty_file_is_refused(player):
    assert get_error(await post_media(player, b"")) == (422, "media_empty")


async def test_body_without_a_file_part_is_refused(player):
    assert get_error(await player.client.post("/media", json={})) == (422, "invalid_request")


async def test_no_database_connection_is_held_while_the_body_arrives(player, context):
    connection_counts = []

    async def generate_body():
        connection_counts.append(context.engine.pool.checkedout())
        yield b"--x--"

    await player.client.post("/media", content=generate_body(), headers=MULTIPART_HEADERS)

    assert connection_counts == [0]


async def test_seventh_video_in_a_minute_is_rate_limited(pro_player):
    responses = [await post_media(pro_player, b"x", kind="video") for _ in range(7)]

    assert [response.status_code for response in responses[-2:]] == [422, 429]


async def test_avatar_is_a_square_on_the_profile(player, client):
    await put_avatar(player)

    profile = (await player.client.get("/me")).json()["profile"]
    assert (await download_image(client, profile["avatar_url"])).size == (384, 384)


async def test_new_avatar_withdraws_the_previous_one(player, client):
    previous_url = (await put_avatar(player)).json()["profile"]["avatar_url"]

    await put_avatar(player)

    assert (await client.get(previous_url)).status_code == 404


async def test_refused_avatar_keeps_the_previous_one(player, settings):
    previous_url = (await put_avatar(player)).json()["profile"]["avatar_url"]

    await put_avatar(player, b"not an image")

    assert (await player.client.get("/me")).json()["profile"]["avatar_url"] == previous_url
    assert len(list_stored_files(settings)) == 1


async def test_removed_avatar_is_no_longer_served(player, client):
    avatar_url = (await put_avatar(player)).json()["profile"]["avatar_url"]

    response = await player.client.delete("/me/avatar")

    assert response.json()["profile"]["avatar_url"] is None
    assert (await client.get(avatar_url)).status_code == 404
