import asyncio
from datetime import datetime, timedelta

from tests.conversations.support import list_bodies, open_direct_chat, send_text
from tests.media.support import encode_image, upload_media
from tests.moderation.support import block_player, create_reports, list_cases, resolve_only_case, send_resolution
from tests.posts.support import create_comment, create_post, get_post, list_all_pages, list_texts
from tests.realtime.support import open_socket
from tests.rooms.support import create_room, get_room
from tests.support import get_error


async def test_queue_pages_through_every_target_type_from_the_oldest(context, clock, author, player, moderator):
    post = await create_post(author)
    target_ids = {
        "post": post["id"],
        "comment": (await create_comment(author, post))["id"],
        "message": (await send_text(context, author, await open_direct_chat(author, player), "hello")).id,
        "room": await create_room(author),
        "user": author.id,
    }
    for target_type, target_id in target_ids.items():
        clock.advance(timedelta(seconds=1))
        await create_reports([player], target_type, target_id)
    await block_player(moderator, author)

    pages = await list_all_pages(moderator, "/moderation-cases", "content", limit=3)

    assert [[content["text"] for content in page] for page in pages] == [
        ["Nice round", "Well played", "hello"],
        ["Retake lab", "Accounts for sale"],
    ]


async def test_resolved_cases_are_paged_from_the_latest_decision(clock, author, player, moderator):
    for resolution in ["dismissed", "hidden", "banned"]:
        clock.advance(timedelta(seconds=1))
        await create_reports([player], "user", author.id)
        await resolve_only_case(moderator, resolution)

    pages = await list_all_pages(moderator, "/moderation-cases", "resolution", status="resolved", limit=2)

    assert pages == [["banned", "hidden"], ["dismissed"]]


async def test_hidden_media_opens_only_through_the_queue(client, author, reporters, moderator):
    media = await upload_media(author)
    await create_reports(reporters, "post", (await create_post(author, media_keys=[media["key"]]))["id"])

    [case] = await list_cases(moderator)

    assert (await client.get(media["url"])).status_code == 404
    assert (await client.get(case["content"]["media"][0]["url"])).status_code == 200


async def test_resolution_records_the_moderator_and_time(clock, author, player, moderator):
    await create_reports([player], "user", author.id)

    await resolve_only_case(moderator, "dismissed")

    [case] = await list_cases(moderator, status="resolved")
    assert (case["moderator"]["handle"], datetime.fromisoformat(case["resolved_at"])) == ("moderator", clock.now)


async def test_hide_tells_the_author_that_a_moderator_removed_the_post(author, player, moderator):
    post = await create_post(author)
    await create_reports([player], "post", post["id"])

    await resolve_only_case(moderator, "hidden")

    assert (await get_post(author, post))["hidden_reason"] == "removed_by_moderator"


async def test_dismiss_restores_a_comment_and_its_count(author, reporters, player, moderator):
    post = await create_post(player)
    await create_reports(reporters, "comment", (await create_comment(author, post))["id"])

    await resolve_only_case(moderator, "dismissed")

    assert (await get_post(player, post))["comment_count"] == 1


async def test_hide_removes_a_message_from_history_and_open_sockets(app, context, author, player, moderator):
    chat_id = await open_direct_chat(author, player)
    message = await send_text(context, author, chat_id, "hello")
    await create_reports([player], "message", message.id)

    async with open_socket(app, player) as socket:
        await resolve_only_case(moderator, "hidden")

        assert (await socket.receive("message_hidden"))["message_id"] == str(message.id)
    assert await list_bodies(player, chat_id) == []


async def test_hide_closes_a_room(author, player, moderator):
    room_id = await create_room(author)
    await create_reports([player], "room", room_id)

    await resolve_only_case(moderator, "hidden")

    assert (await get_room(player, room_id))["close_reason"] == "moderation"


async def test_hide_clears_the_bio_and_photo_of_a_profile(author, player, moderator):
    (await author.client.put("/me/avatar", files={"file": encode_image()})).raise_for_status()
    await create_reports([player], "user", author.id)

    await resolve_only_case(moderator, "hidden")

    profile = (await author.client.get("/me")).json()["profile"]
    assert (profile["bio"], profile["avatar_url"]) == ("", None)


async def test_repeated_resolution_succeeds(author, player, moderator):
    await create_reports([player], "user", author.id)
    case = await resolve_only_case(moderator, "hidden")

    assert (await send_resolution(moderator, case, "hidden")).status_code == 204


async def test_late_dismissal_does_not_restore_a_hidden_post(author, player, moderator):
    await create_reports([player], "post", (await create_post(author))["id"])
    case = await resolve_only_case(moderator, "hidden")

    assert get_error(await send_resolution(moderator, case, "dismissed")) == (409, "case_resolved")
    assert await list_texts(player) == []


async def test_only_one_of_two_concurrent_resolutions_applies(author, player, moderator):
    await create_reports([player], "post", (await create_post(author))["id"])
    [case] = await list_cases(moderator)

    responses = await asyncio.gather(*(send_resolution(moderator, case, name) for name in ["banned", "dismissed"]))

    assert sorted(response.status_code for response in responses) == [204, 409]
    [case] = await list_cases(moderator, status="resolved")
    outcome = (case["resolution"], case["is_author_banned"], case["content"]["is_hidden"])
    assert outcome in [("banned", True, True), ("dismissed", False, False)]


async def test_moderator_does_not_see_cases_about_themselves(create_player, player, moderator):
    await create_reports([player], "user", moderator.id)
    await resolve_only_case(await create_player(role="moderator"), "dismissed")
    await create_reports([player], "post", (await create_post(moderator))["id"])

    assert [await list_cases(moderator, status=status) for status in ["open", "resolved"]] == [[], []]


async def test_moderator_cannot_restore_their_own_hidden_post(create_player, reporters, player, moderator):
    await create_reports(reporters, "post", (await create_post(moderator))["id"])
    [case] = await list_cases(await create_player(role="moderator"))

    assert get_error(await send_resolution(moderator, case, "dismissed")) == (404, "case_not_found")
    assert await list_texts(player) == []


async def test_decision_outlives_its_deleted_moderator(create_player, author, player, moderator):
    await create_reports([player], "user", author.id)
    await resolve_only_case(moderator, "dismissed")

    (await moderator.client.delete("/me")).raise_for_status()

    [case] = await list_cases(await create_player(role="moderator"), status="resolved")
    assert (case["resolution"], case["moderator"]) == ("dismissed", None)


async def test_case_is_deleted_with_the_reported_user(author, player, moderator):
    await create_reports([player], "user", author.id)

    (await author.client.delete("/me")).raise_for_status()

    assert await list_cases(moderator) == []
