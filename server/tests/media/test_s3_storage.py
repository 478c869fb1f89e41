"""Runs against `rclone serve s3` (rclone 1.65 or newer) on loopback."""

import asyncio
from contextlib import suppress
from datetime import timedelta

import pytest
from sqlalchemy import delete, select

from benchmarks.harness import wait_until_listening
from offangle.media.models import Media
from offangle.media.storage import delete_user_files, open_storage
from offangle.media.tasks import delete_orphaned_media_files
from tests.media.support import download_image, encode_image, post_media, upload_media
from tests.support import find_free_port, get_error


@pytest.fixture
def bucket_directory(tmp_path):
    directory = tmp_path / "s3" / "offangle"
    directory.mkdir(parents=True)
    return directory


@pytest.fixture
async def s3_server(bucket_directory, monkeypatch):
    port = find_free_port()
    monkeypatch.setenv("AWS_ENDPOINT_URL", f"http://127.0.0.1:{port}")
    monkeypatch.setenv("AWS_ACCESS_KEY_ID", "test-access-key")
    monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "test-secret-key")
    open_storage.cache_clear()
    process = await asyncio.create_subprocess_exec(
        *["rclone", "serve", "s3", bucket_directory.parent, f"--addr=127.0.0.1:{port}"],
        *["--auth-key=test-access-key,test-secret-key", "--config=", "--quiet"],
    )
    try:
        await wait_until_listening(port)
        yield process
    finally:
        with suppress(ProcessLookupError):
            process.kill()
        await process.wait()


@pytest.fixture
def settings(base_settings, s3_server):
    return base_settings.model_copy(update={"media_storage_url": "s3://offangle/media"})


def list_objects(bucket_directory):
    return list(bucket_directory.glob("media/*/*"))


async def test_image_is_stored_in_the_bucket_and_served(player, client, bucket_directory):
    media = await upload_media(player)

    assert len(list_objects(bucket_directory)) == 2
    assert (await download_image(client, media["url"])).size == (60, 40)


async def test_video_is_served_by_range(pro_player, client, encode_video):
    media = await upload_media(pro_player, encode_video(), kind="video")

    response = await client.get(media["url"], headers={"Range": "bytes=4-7"})

    assert (response.status_code, response.content) == (206, b"ftyp")


async def test_users_files_are_deleted(player, context, bucket_directory):
    await upload_media(player)

    await delete_user_files(context, player.user.id)

    assert list_objects(bucket_directory) == []


async def test_files_without_a_row_are_deleted(player, context, session, clock, bucket_directory):
    await upload_media(player)
    await session.execute(delete(Media))
    await session.commit()
    clock.advance(timedelta(hours=2))

    await delete_orphaned_media_files(context)

    assert list_objects(bucket_directory) == []


async def test_upload_during_an_outage_gives_503_and_no_row(player, session, s3_server):
    s3_server.kill()
    await s3_server.wait()

    response = await post_media(player, encode_image())

    assert get_error(response) == (503, "media_storage_unavailable")
    assert await session.scalar(select(Media)) is None
