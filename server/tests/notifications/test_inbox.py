import asyncio
from datetime import timedelta

from sqlalchemy import delete

from offangle.notifications.models import NotificationType
from offangle.relationships.models import Block
from offangle.users.models import User
from tests.notifications.support import get_unread_count, list_notifications, save_preference
from tests.realtime.support import open_socket
from tests.support import get_error


async def mark_read(player, notification):
    return await player.client.put("/notifications/read-mark", json={"notification_id": notification["id"]})


async def test_new_notification_is_unread_and_names_its_actor(player, notify):
    await notify(player)

    [notification] = await list_notifications(player)

    assert (notification["type"], notification["actor"]["handle"], notification["is_read"]) == ("follow", "nova", False)


async def test_concurrent_duplicates_notify_once(player, notify):
    await asyncio.gather(*(notify(player) for _ in range(5)))

    assert await get_unread_count(player) == 1


async def test_notification_without_actor_is_deduplicated_by_occurrence_key(player, notify):
    for item_id in ["rifle", "rifle", "knife"]:
        await notify(player, NotificationType.WISHLIST_ITEM, actor_id=None, occurrence_key=item_id, text=item_id)

    notifications = await list_notifications(player)

    assert sorted((item["excerpt"], item["actor"]) for item in notifications) == [("knife", None), ("rifle", None)]


async def test_actor_is_not_notified_of_own_action(actor, notify):
    await notify(actor)

    assert await list_notifications(actor) == []


async def test_long_text_becomes_one_line_of_140_characters(player, notify):
    await notify(player, text="gg\n\n" + "ü" * 200)

    assert (await list_notifications(player))[0]["excerpt"] == "gg " + "ü" * 136 + "…"


async def test_block_hides_earlier_notifications(player, actor, notify, session):
    await notify(player)

    session.add(Block(blocker_id=player.user.id, blocked_id=actor.user.id))
    await session.commit()

    assert (await list_notifications(player), await get_unread_count(player)) == ([], 0)


async def test_blocked_actor_causes_no_event(app, player, actor, notify, session):
    session.add(Block(blocker_id=player.user.id, blocked_id=actor.user.id))
    await session.commit()

    async with open_socket(app, player) as socket:
        await notify(player)

        assert await socket.drain("notifications_changed") == []


async def test_notification_reaches_open_socket(app, player, notify):
    async with open_socket(app, player) as socket:
        await notify(player)

        assert await socket.drain("notifications_changed") == [{"type": "notifications_changed"}]


async def test_notification_is_deleted_with_its_actor(player, actor, notify, session):
    await notify(player)

    await session.execute(delete(User).filter_by(id=actor.user.id))
    await session.commit()

    assert await list_notifications(player) == []


async def test_recipient_who_is_being_deleted_is_skipped(player, notify, session):
    await session.get(User, player.user.id, with_for_update=True)

    await notify(player)

    assert await list_notifications(player) == []


async def test_pages_run_newest_first_without_repeats(player, notify, clock):
    for name in "abc":
        clock.advance(timedelta(seconds=1))
        await notify(player, occurrence_key=name, text=name)

    first_page = (await player.client.get("/notifications?limit=2")).json()
    last_page = (await player.client.get("/notifications", params={"cursor": first_page["next_cursor"]})).json()

    assert [item["excerpt"] for item in first_page["items"] + last_page["items"]] == ["c", "b", "a"]
    assert last_page["next_cursor"] is None


async def test_read_mark_leaves_newer_notifications_unread(player, notify, clock):
    for name in "abc":
        clock.advance(timedelta(seconds=1))
        await notify(player, occurrence_key=name)

    await mark_read(player, (await list_notifications(player))[1])

    assert [item["is_read"] for item in await list_notifications(player)] == [False, True, True]
    assert await get_unread_count(player) == 1


async def test_read_mark_refuses_notification_of_another_user(player, actor, notify):
    await notify(player)

    response = await mark_read(actor, (await list_notifications(player))[0])

    assert get_error(response) == (404, "notification_not_found")


async def test_disabled_type_is_not_stored(player, notify):
    await save_preference(player, "follow", is_enabled=False)

    await notify(player, NotificationType.FOLLOW)
    await notify(player, NotificationType.LIKE)

    assert [item["type"] for item in await list_notifications(player)] == ["like"]


async def test_preferences_list_the_last_saved_values(player):
    await save_preference(player, "like", is_enabled=False)
    await save_preference(player, "follow", is_enabled=False)
    await save_preference(player, "follow", is_enabled=True)

    preferences = (await player.client.get("/me/notification-preferences")).json()

    assert [item["type"] for item in preferences if not item["is_enabled"]] == ["like"]
