from uuid import UUID, uuid4

from sqlalchemy import select

from offangle.notifications.models import Notification
from offangle.posts.administration import hide_comment
from offangle.posts.models import HiddenReason
from tests.posts.support import create_comment


async def list_notification_types(session, recipient):
    return list(await session.scalars(select(Notification.type).where(Notification.recipient_id == recipient.user.id)))


async def test_like_repeated_after_an_unlike_notifies_the_author_once(session, author, player, post):
    for method in ("PUT", "DELETE", "PUT"):
        await player.client.request(method, f"/posts/{post['id']}/like")

    assert await list_notification_types(session, author) == ["like"]


async def test_retried_comment_notifies_the_author_once(session, author, player, post):
    client_id = str(uuid4())
    for _ in range(2):
        await create_comment(player, post, client_id=client_id)

    assert await list_notification_types(session, author) == ["comment"]


async def test_hiding_a_comment_removes_its_notification(session, author, player, post):
    comment = await create_comment(player, post)

    await hide_comment(session, UUID(comment["id"]), HiddenReason.REMOVED_BY_MODERATOR)

    assert await list_notification_types(session, author) == []


async def test_follow_notifies_the_followed_user(session, author, player):
    await player.client.put(f"/users/{author.id}/follow")

    assert await list_notification_types(session, author) == ["follow"]
