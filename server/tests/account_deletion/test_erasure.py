"""Deletes a player who has used every feature, then searches everything that the server stores."""

from datetime import timedelta

import pytest

from dev.billing.fake import FakePurchaseVerifier
from dev.game_accounts import link_fake_account
from dev.provider.fake import FakeGameProvider
from dev.push.fake import FakePushSender
from offangle.models import metadata
from offangle.wishlist.tasks import enqueue_wishlist_checks
from tests.account_deletion.support import (
    delete_account,
    dump_jobs,
    dump_media_paths,
    dump_redis,
    dump_tables,
    find_references,
)
from tests.billing.support import AppStore
from tests.conversations.support import create_group, open_direct_chat, send_text
from tests.media.support import encode_image, upload_media
from tests.moderation.support import block_player, create_reports, resolve_only_case
from tests.notifications.support import save_preference
from tests.passkeys.support import get_registration_options, register_passkey
from tests.posts.support import create_comment, create_post
from tests.rooms.support import RecordingVoiceRelay, create_room, get_room, mute_member
from tests.store.support import load_store


async def put_resource(player, path, **options):
    (await player.client.put(path, **options)).raise_for_status()


async def use_account_features(context, player):
    await register_passkey(player)
    await get_registration_options(player)
    (await player.client.post("/sign-in-codes", json={"email": player.user.email})).raise_for_status()
    await put_resource(player, "/me/avatar", files={"file": ("avatar.jpg", encode_image())})
    await put_resource(player, "/me/device-token", json={"token": "device-token"})
    await save_preference(player, "wishlist_item", is_enabled=False)
    await AppStore(context).purchase(player, "pro_month")
    await AppStore(context).purchase(player, "boost_24h")


async def use_game_features(context, player, clock):
    await load_store(player, await link_fake_account(context, player.user))
    consent = await player.client.post("/game-accounts/consents", json={"redirect_uri": "offangle://link"})
    consent.raise_for_status()
    await put_resource(player, "/wishlist/knife_glacier")
    clock.advance(timedelta(minutes=1))
    await enqueue_wishlist_checks(context)


async def use_social_features(context, author, reader):
    post = await create_post(author, media_keys=[(await upload_media(author))["key"]])
    await put_resource(reader, f"/posts/{post['id']}/like")
    await create_comment(reader, post)
    await put_resource(reader, f"/users/{author.id}/follow")
    room_id = await create_room(author, reader, type="text")
    for conversation_id in [
        await open_direct_chat(author, reader),
        await create_group(author, reader),
        (await get_room(author, room_id))["conversation_id"],
    ]:
        await send_text(context, author, conversation_id, "Queue up?")
        await send_text(context, reader, conversation_id, "One minute")
    (await mute_member(author, room_id, reader)).raise_for_status()
    await create_reports([reader], "post", post["id"])


async def use_moderation_features(moderator, other_player):
    await create_reports([moderator], "user", other_player.id)
    await resolve_only_case(moderator, "dismissed")
    await block_player(moderator, other_player)
    await block_player(other_player, moderator)


@pytest.fixture
async def active_player(context, clock, create_player, mail_inbox):
    context.services.game_provider = FakeGameProvider(context.redis, clock)
    context.services.purchase_verifier = FakePurchaseVerifier(context.redis)
    context.services.push_sender = FakePushSender(context.redis)
    context.services.voice_relay = RecordingVoiceRelay()
    player = await create_player(handle="Leaving_Player", email="private.address@example.com", role="moderator")
    friend = await create_player()
    await use_account_features(context, player)
    await use_game_features(context, player, clock)
    await use_moderation_features(player, await create_player())
    await use_social_features(context, player, friend)
    await use_social_features(context, friend, player)
    return player


async def test_scenario_writes_to_every_table_that_references_users(context, active_player):
    """A failure means that a new table needs a step in the scenario above."""
    user_tables = {
        table.name
        for table in metadata.sorted_tables
        if any(key.column.table.name == "users" for key in table.foreign_keys)
    }

    assert user_tables - set(find_references(await dump_tables(context), active_player.user)) == set()


async def test_no_table_holds_the_deleted_user(context, active_player):
    await delete_account(active_player)

    assert find_references(await dump_tables(context), active_player.user) == []


async def test_no_redis_key_holds_the_deleted_user(context, active_player):
    await delete_account(active_player)

    # Keys under "dev:" belong to the development mail inbox and the fakes, which represent outside services.
    keys = find_references(await dump_redis(context), active_player.user)
    assert [key for key in keys if not key.startswith("dev:")] == []


async def test_no_queued_job_holds_the_deleted_user(job_queue, active_player):
    await delete_account(active_player)

    assert find_references(dump_jobs(job_queue), active_player.user) == []


async def test_jobs_queued_before_the_deletion_store_nothing_of_the_user(context, job_queue, active_player):
    await delete_account(active_player)

    await job_queue.run_pending_jobs(context)

    assert find_references(await dump_tables(context), active_player.user) == []


async def test_only_the_deleted_users_files_are_removed(settings, active_player):
    all_paths = dump_media_paths(settings)
    own_paths = find_references(all_paths, active_player.user)

    await delete_account(active_player)

    assert 0 < len(own_paths) < len(all_paths)
    assert set(dump_media_paths(settings)) == set(all_paths) - set(own_paths)


async def test_purchases_remain_and_the_boost_ends(context, active_player):
    await delete_account(active_player)

    tables = await dump_tables(context)
    assert len(tables["purchases"].splitlines()) == 2
    assert tables["boosts"] == ""
