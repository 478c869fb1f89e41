import asyncio
from datetime import timedelta
from pathlib import Path

import pytest
from sqlalchemy import delete

from offangle.core.errors import InvalidInputError
from offangle.media.models import Media
from offangle.media.service import attach_media, release_media
from offangle.media.storage import delete_user_files
from offangle.media.tasks import delete_orphaned_media_files, delete_unused_media
from tests.media.support import list_stored_files, upload_media


async def attach_keys(context, player, keys):
    """Return the attached keys, or the refusal's code."""
    try:
        async with context.create_session.begin() as session:
            return [media.key for media in await attach_media(session, owner_id=player.user.id, keys=keys)]
    except InvalidInputError as error:
        return error.code


@pytest.fixture
async def key(player):
    return (await upload_media(player))["key"]


async def test_attached_media_keeps_the_requested_order(context, player, key):
    other_key = (await upload_media(player))["key"]

    assert await attach_keys(context, player, [other_key, key]) == [other_key, key]


async def test_another_players_upload_cannot_be_attached(context, create_player, key):
    assert await attach_keys(context, await create_player(), [key]) == "media_unavailable"


async def test_repeated_key_is_refused(context, player, key):
    assert await attach_keys(context, player, [key, key]) == "media_unavailable"


async def test_concurrent_posts_attach_an_upload_once(context, player, key):
    results = await asyncio.gather(*[attach_keys(context, player, [key]) for _ in range(5)])

    assert results.count([key]) == 1


async def test_video_cannot_be_attached_with_an_image(context, pro_player, encode_video):
    uploads = [await upload_media(pro_player), await upload_media(pro_player, encode_video(), kind="video")]

    assert await attach_keys(context, pro_player, [media["key"] for media in uploads]) == "video_must_be_alone"


@pytest.mark.parametrize(("age_hours", "expected_file_count"), [(23, 2), (24, 0)])
async def test_unattached_upload_is_deleted_after_a_day(context, settings, clock, key, age_hours, expected_file_count):
    clock.advance(timedelta(hours=age_hours))

    await delete_unused_media(context)

    assert len(list_stored_files(settings)) == expected_file_count


async def test_cleanup_keeps_attached_media(context, settings, clock, player, key):
    await attach_keys(context, player, [key])
    clock.advance(timedelta(days=30))

    await delete_unused_media(context)
    await delete_orphaned_media_files(context)

    assert len(list_stored_files(settings)) == 2


async def test_released_media_loses_its_files_and_row(context, settings, session, key):
    await release_media(session, [key])
    await session.commit()

    await delete_unused_media(context)

    assert list_stored_files(settings) == []
    assert await session.get(Media, key) is None


@pytest.mark.parametrize(("age_minutes", "expected_file_count"), [(5, 2), (120, 0)])
async def test_file_without_a_row_is_deleted_unless_recent(
    context, settings, session, clock, key, age_minutes, expected_file_count
):
    await session.execute(delete(Media))
    await session.commit()
    clock.advance(timedelta(minutes=age_minutes))

    await delete_orphaned_media_files(context)

    assert len(list_stored_files(settings)) == expected_file_count


async def test_cleanup_keeps_files_that_are_not_media(context, settings, clock, key):
    backup = Path(settings.media_storage_url, "backup.sql")
    await asyncio.to_thread(backup.touch)
    clock.advance(timedelta(hours=2))

    await delete_orphaned_media_files(context)

    assert backup in list_stored_files(settings)


async def test_deleting_a_users_files_leaves_other_users_files(context, settings, player, create_player, key):
    other_player = await create_player()
    await upload_media(other_player)

    await delete_user_files(context, player.user.id)

    assert [path.parent.name for path in list_stored_files(settings)] == [other_player.id] * 2
