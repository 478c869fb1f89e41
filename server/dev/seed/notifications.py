from datetime import timedelta
from typing import Any

from sqlalchemy import Select, delete, select

from offangle.conversations.models import Conversation
from offangle.core.context import AppContext
from offangle.notifications.models import Notification, NotificationType
from offangle.notifications.service import create_notifications
from offangle.posts.models import Comment, Like, Post
from offangle.relationships.models import Follow
from offangle.users.models import User

RECIPIENT_HANDLE = "offpeak"
SAMPLES_PER_TYPE = 2
UNREAD_COUNT = 5


async def seed_notifications(context: AppContext, players: dict[str, User]) -> None:
    """Fill one inbox from the seeded comments, likes, follows and groups. Run it after the posts and the chats."""
    recipient_id = players[RECIPIENT_HANDLE].id
    is_own_post = Post.author_id == recipient_id
    queries: dict[NotificationType, Select[Any]] = {
        NotificationType.COMMENT: select(
            Comment.author_id.label("actor_id"), Comment.post_id, Comment.id.label("comment_id"), Comment.text
        )
        .join(Post)
        .where(is_own_post, Comment.author_id != recipient_id),
        NotificationType.LIKE: select(Like.user_id.label("actor_id"), Like.post_id, Post.text)
        .join(Post)
        .where(is_own_post),
        NotificationType.FOLLOW: select(Follow.follower_id.label("actor_id")).filter_by(followed_id=recipient_id),
    }
    async with context.create_session.begin() as session:
        samples: list[tuple[NotificationType, dict[str, Any]]] = []
        for index in range(SAMPLES_PER_TYPE):
            for notification_type, query in queries.items():
                rows = await session.execute(query.offset(index).limit(1))
                samples += [(notification_type, row._asdict()) for row in rows]
        group = (await session.scalars(select(Conversation).filter_by(name="Friday five-stack"))).one()
        invitation = {"actor_id": players["smokebreak"].id, "conversation_id": group.id, "text": group.name}
        samples.insert(UNREAD_COUNT - 2, (NotificationType.CHAT_INVITATION, invitation))

        # The chat seed leaves an unread invitation for every member of every chat.
        await session.execute(delete(Notification).filter_by(type=NotificationType.CHAT_INVITATION))
        for index, (notification_type, arguments) in enumerate(samples):
            created_at = context.now - timedelta(minutes=2 + index**3)
            for notification in await create_notifications(
                session, notification_type, recipient_ids=[recipient_id], now=created_at, **arguments
            ):
                notification.is_read = index >= UNREAD_COUNT
