"""Changes that moderation and account deletion make. Hiding or restoring deleted content does nothing."""

from uuid import UUID

from sqlalchemy import func, select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.media.service import hide_media, restore_media
from offangle.notifications.models import Notification
from offangle.notifications.service import delete_notifications
from offangle.posts.comments import lock_comment
from offangle.posts.models import Comment, ContentState, HiddenReason, Like, Post
from offangle.posts.service import get_media_keys, lock_post


async def hide_post(session: AsyncSession, post_id: UUID, reason: HiddenReason) -> None:
    if post := await lock_post(session, Post.id == post_id):
        post.state, post.hidden_reason = ContentState.HIDDEN, reason
        await hide_media(session, get_media_keys(post))


async def restore_post(session: AsyncSession, post_id: UUID) -> None:
    if post := await lock_post(session, Post.id == post_id):
        post.state, post.hidden_reason = ContentState.VISIBLE, None
        await restore_media(session, get_media_keys(post))


async def hide_comment(session: AsyncSession, comment_id: UUID, reason: HiddenReason) -> None:
    if locked := await lock_comment(session, Comment.id == comment_id):
        post, comment = locked
        if comment.state is ContentState.VISIBLE:
            post.comment_count -= 1
        comment.state, comment.hidden_reason = ContentState.HIDDEN, reason
        await delete_notifications(session, Notification.comment_id == comment_id)


async def restore_comment(session: AsyncSession, comment_id: UUID) -> None:
    if locked := await lock_comment(session, Comment.id == comment_id, Comment.state == ContentState.HIDDEN):
        post, comment = locked
        post.comment_count += 1
        comment.state, comment.hidden_reason = ContentState.VISIBLE, None


async def subtract_user_from_counters(session: AsyncSession, user_id: UUID) -> None:
    """Remove the user's likes and comments from post counters.

    Call it once, in the transaction that deletes the user, after locking the user's row FOR UPDATE. That lock keeps
    new likes and comments out.
    """
    liked_post_ids = select(Like.post_id).where(Like.user_id == user_id)
    commented_post_ids = select(Comment.post_id).where(Comment.author_id == user_id)
    # Id order prevents a deadlock between two deletions.
    await session.execute(
        select(Post.id)
        .where(Post.id.in_(union(liked_post_ids, commented_post_ids)))
        .order_by(Post.id)
        .with_for_update(key_share=True)
    )
    await session.execute(update(Post).where(Post.id.in_(liked_post_ids)).values(like_count=Post.like_count - 1))
    counts = (
        select(Comment.post_id, func.count().label("comment_count"))
        .where(Comment.author_id == user_id, Comment.state == ContentState.VISIBLE)
        .group_by(Comment.post_id)
        .subquery()
    )
    await session.execute(
        update(Post)
        .where(Post.id == counts.c.post_id)
        .values(comment_count=Post.comment_count - counts.c.comment_count)
    )
