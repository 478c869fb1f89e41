import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import delete

from offangle.users.models import User
from tests.conversations.support import open_direct_chat, send_text
from tests.moderation.support import create_reports, list_cases, resolve_only_case, send_report
from tests.posts.support import create_comment, create_post, get_post, list_texts
from tests.support import get_error


async def test_two_reporters_leave_the_post_visible(author, reporters, player):
    post = await create_post(author)

    await create_reports(reporters[:2] * 2, "post", post["id"])

    assert await list_texts(player) == ["Nice round"]


async def test_three_concurrent_reporters_hide_the_post_in_one_case(author, reporters, player, moderator):
    post = await create_post(author)

    await asyncio.gather(*(create_reports([reporter], "post", post["id"]) for reporter in reporters))

    assert await list_texts(player) == []
    assert [case["reasons"] for case in await list_cases(moderator)] == [[{"reason": "spam", "report_count": 3}]]


async def test_concurrent_reports_of_a_user_share_one_case(author, reporters, moderator):
    await asyncio.gather(*(create_reports([reporter], "user", author.id) for reporter in reporters * 2))

    assert [case["reasons"] for case in await list_cases(moderator)] == [[{"reason": "spam", "report_count": 3}]]


async def test_author_sees_why_the_post_is_hidden(author, reporters):
    post = await create_post(author)

    await create_reports(reporters, "post", post["id"])

    assert (await get_post(author, post))["hidden_reason"] == "under_review"


async def test_three_reporters_hide_a_comment(author, reporters, player):
    post = await create_post(player)
    comment = await create_comment(author, post)

    await create_reports(reporters, "comment", comment["id"])

    assert await list_texts(player, f"/posts/{post['id']}/comments") == []


async def test_dismissed_reporters_cannot_hide_the_post_again(author, reporters, player, moderator):
    post = await create_post(author)
    await create_reports(reporters, "post", post["id"])
    await resolve_only_case(moderator, "dismissed")

    await create_reports(reporters, "post", post["id"])

    assert await list_texts(player) == ["Nice round"]
    assert await list_cases(moderator) == []


async def test_dismissed_reports_do_not_count_toward_a_new_case(author, reporters, player, moderator):
    post = await create_post(author)
    await create_reports(reporters, "post", post["id"])
    await resolve_only_case(moderator, "dismissed")

    await create_reports([player], "post", post["id"])

    assert [case["content"]["is_hidden"] for case in await list_cases(moderator)] == [False]


async def test_user_can_be_reported_again_after_a_dismissal(author, player, moderator):
    await create_reports([player], "user", author.id)
    await resolve_only_case(moderator, "dismissed")

    await create_reports([player], "user", author.id, note="Again")

    assert [case["latest_notes"] for case in await list_cases(moderator)] == [["Again"]]


@pytest.mark.parametrize("target_type", ["post", "comment", "message", "room", "user"])
async def test_unknown_target_is_not_found(player, target_type):
    assert get_error(await send_report(player, target_type, uuid4())) == (404, f"{target_type}_not_found")


async def test_message_of_another_chat_cannot_be_reported(context, author, reporters, player):
    message = await send_text(context, author, await open_direct_chat(author, reporters[0]), "private")

    assert get_error(await send_report(player, "message", message.id)) == (404, "message_not_found")


async def test_comment_under_a_hidden_post_cannot_be_reported(author, reporters, player):
    post = await create_post(author)
    comment = await create_comment(author, post)
    await create_reports(reporters, "post", post["id"])

    assert get_error(await send_report(player, "comment", comment["id"])) == (404, "post_not_found")


async def test_own_post_cannot_be_reported(author):
    post = await create_post(author)

    assert get_error(await send_report(author, "post", post["id"])) == (422, "cannot_report_self")


@pytest.mark.parametrize("note", ["a" * 501, "a\x00"], ids=["too_long", "nul"])
async def test_invalid_note_is_refused(author, player, note):
    assert get_error(await send_report(player, "user", author.id, note=note)) == (422, "invalid_request")


async def test_eleventh_report_in_a_minute_is_refused(author, player):
    await create_reports([player] * 10, "user", author.id)

    assert get_error(await send_report(player, "user", author.id)) == (429, "rate_limited")


async def test_case_is_deleted_with_its_post(author, player, moderator):
    post = await create_post(author)
    await create_reports([player], "post", post["id"])

    await author.client.delete(f"/posts/{post['id']}")

    assert await list_cases(moderator) == []


async def test_hidden_post_stays_in_the_queue_without_its_deleted_reporters(session, author, reporters, moderator):
    await create_reports(reporters, "post", (await create_post(author))["id"], note="Spam")

    await session.execute(delete(User).where(User.id.in_([reporter.user.id for reporter in reporters])))
    await session.commit()

    assert [(case["reasons"], case["latest_notes"]) for case in await list_cases(moderator)] == [([], [])]
