"""Runs against SeaweedFS (`weed` on the PATH), an S3-compatible server, on loopback."""

import asyncio
import os
import subprocess
from datetime import timedelta
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import delete, select

from offangle.media.models import Media, MediaKind
from offangle.media.storage import delete_user_files, open_storage, put_files
from offangle.media.tasks import delete_orphaned_media_files
from tests.media.support import download_image, encode_image, post_media, upload_media
from tests.support import find_free_port, get_error

BUCKET = "offangle"
CREDENTIALS = {"AWS_ACCESS_KEY_ID": "test-access-key", "AWS_SECRET_ACCESS_KEY": "test-secret-key"}
STARTUP_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.2


async def create_bucket(ports):
    """Wait for the server and create the bucket as a directory of the filer, which needs no signature."""
    async with asyncio.timeout(STARTUP_TIMEOUT_SECONDS), httpx.AsyncClient(trust_env=False) as client:
        while True:
            try:
                await client.get(f"http://127.0.0.1:{ports['s3.port']}/healthz")
                (await client.post(f"http://127.0.0.1:{ports['filer.port']}/buckets/{BUCKET}/")).raise_for_status()
                return
            except httpx.HTTPError:
                await asyncio.sleep(POLL_INTERVAL_SECONDS)


@pytest.fixture(scope="module")
async def s3_endpoint(tmp_path_factory):
    directory = tmp_path_factory.mktemp("s3")
    components = ["master", "volume", "filer", "s3"]
    ports = {f"{component}.{name}": find_free_port() for component in components for name in ["port", "port.grpc"]}
    process = await asyncio.create_subprocess_exec(
        *["weed", "server", "-s3", "-ip=127.0.0.1", f"-dir={directory}", "-s3.port.iceberg=0"],
        *["-master.volumeSizeLimitMB=64", "-master.telemetry=false", "-master.peers=none"],
        *[f"-{name}={port}" for name, port in ports.items()],
        cwd=directory,
        env=os.environ | CREDENTIALS,
        stderr=subprocess.DEVNULL,
    )
    try:
        await create_bucket(ports)
        yield f"http://127.0.0.1:{ports['s3.port']}"
    finally:
        process.kill()
        await process.wait()


@pytest.fixture
def settings(base_settings, s3_endpoint, monkeypatch):
    for name, value in {**CREDENTIALS, "AWS_ENDPOINT_URL": s3_endpoint}.items():
        monkeypatch.setenv(name, value)
    return base_settings.model_copy(update={"media_storage_url": f"s3://{BUCKET}/{uuid4()}"})


async def list_objects(settings):
    return await open_storage(settings.media_storage_url).list().collect_async()


async def test_image_is_stored_in_the_bucket_and_served(player, client, settings):
    media = await upload_media(player)

    assert len(await list_objects(settings)) == 2
    assert (await download_image(client, media["url"])).size == (60, 40)


async def test_video_is_served_by_range(pro_player, client, encode_video):
    media = await upload_media(pro_player, encode_video(), kind="video")

    response = await client.get(media["url"], headers={"Range": "bytes=4-7"})

    assert (response.status_code, response.content) == (206, b"ftyp")


async def test_users_files_are_deleted(player, context, settings):
    await upload_media(player)

    await delete_user_files(context, player.user.id)

    assert await list_objects(settings) == []


async def test_files_without_a_row_are_deleted(player, context, session, clock, settings):
    await upload_media(player)
    await session.execute(delete(Media))
    await session.commit()
    clock.advance(timedelta(hours=2))

    await delete_orphaned_media_files(context)

    assert await list_objects(settings) == []


async def test_file_larger_than_one_part_is_stored_whole(context, player, settings, client, tmp_path):
    media = await upload_media(player)
    content = os.urandom(11 * 1024 * 1024)
    (tmp_path / "image.webp").write_bytes(content)

    await put_files(context, Media(owner_id=player.user.id, key=media["key"], kind=MediaKind.IMAGE), tmp_path)

    assert (await client.get(media["url"])).content == content


async def test_wrong_secret_key_gives_503_and_no_row(player, session, monkeypatch):
    monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "wrong-secret-key")

    response = await post_media(player, encode_image())

    assert get_error(response) == (503, "media_storage_unavailable")
    assert await session.scalar(select(Media)) is None
