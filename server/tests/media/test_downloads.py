from datetime import timedelta

import pytest

from offangle.media.schemas import MediaRead
from offangle.media.service import hide_media, release_media, restore_media
from offangle.media.signed_urls import sign_media
from tests.media.support import upload_media
from tests.support import get_error


@pytest.fixture
async def video(pro_player, encode_video):
    return MediaRead(**await upload_media(pro_player, encode_video(), kind="video"))


@pytest.fixture
async def image(player):
    return MediaRead(**await upload_media(player))


@pytest.fixture
async def hidden_image(image, session):
    await hide_media(session, [image.key])
    await session.commit()
    return image


@pytest.mark.parametrize(
    ("byte_range", "expected_slice"),
    [
        ("0-1", slice(0, 2)),
        ("100-", slice(100, None)),
        ("-50", slice(-50, None)),
        ("10-99999999", slice(10, None)),
        ("-99999999", slice(None)),
    ],
)
async def test_range_returns_those_bytes(client, video, byte_range, expected_slice):
    content = (await client.get(video.url)).content

    response = await client.get(video.url, headers={"Range": f"bytes={byte_range}"})

    start, end, _ = expected_slice.indices(len(content))
    assert (response.status_code, response.content) == (206, content[expected_slice])
    assert response.headers["Content-Range"] == f"bytes {start}-{end - 1}/{len(content)}"
    assert response.headers["Content-Type"] == "video/mp4"


@pytest.mark.parametrize("byte_range", ["99999999-", "-0"])
async def test_range_outside_the_file_gives_416(client, image, byte_range):
    response = await client.get(image.url, headers={"Range": f"bytes={byte_range}"})

    assert get_error(response) == (416, "range_not_satisfiable")


async def test_malformed_range_returns_the_whole_file(client, image):
    assert (await client.get(image.url, headers={"Range": "bytes=a-b"})).status_code == 200


async def test_shared_caches_may_not_store_media(client, image):
    assert (await client.get(image.url)).headers["Cache-Control"] == "private, max-age=300"


async def test_cached_copy_is_revalidated_without_a_body(client, image):
    etag = (await client.get(image.url)).headers["ETag"]

    assert (await client.get(image.url, headers={"If-None-Match": etag})).status_code == 304


async def test_file_of_another_kind_gives_404(client, image):
    assert get_error(await client.get(f"/media/{image.key}/video.mp4")) == (404, "media_not_found")


async def test_hidden_media_gives_404_even_to_a_cached_copy(client, hidden_image):
    headers = {"If-None-Match": f'"{hidden_image.key}"'}

    responses = [await client.get(url, headers=headers) for url in (hidden_image.url, hidden_image.thumbnail_url)]

    assert [response.status_code for response in responses] == [404, 404]


async def test_restored_media_is_served_again(client, session, hidden_image):
    await restore_media(session, [hidden_image.key])
    await session.commit()

    assert (await client.get(hidden_image.url)).status_code == 200


async def test_signed_url_serves_hidden_media_uncached(client, context, hidden_image):
    response = await client.get(sign_media(context, hidden_image).thumbnail_url)

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")


async def test_signed_url_expires_after_15_minutes(client, context, clock, hidden_image):
    url = sign_media(context, hidden_image).url

    clock.advance(timedelta(minutes=15))

    assert (await client.get(url)).status_code == 404


async def test_signature_is_bound_to_its_expiry(client, context, hidden_image):
    url = sign_media(context, hidden_image).url.replace("expires=", "expires=9")

    assert (await client.get(url)).status_code == 404


async def test_signature_is_bound_to_its_media(client, context, hidden_image, video):
    url = sign_media(context, video).thumbnail_url.replace(video.key, hidden_image.key)

    assert (await client.get(url)).status_code == 404


async def test_released_media_cannot_be_restored_or_signed(client, context, session, image):
    await release_media(session, [image.key])
    await restore_media(session, [image.key])
    await session.commit()

    assert (await client.get(sign_media(context, image).url)).status_code == 404
