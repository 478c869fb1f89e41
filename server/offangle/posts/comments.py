from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.core.errors import ForbiddenError, NotFoundError
from offangle.posts.models import Comment, ContentState, Post
from offangle.posts.queries import COMMENT_ROWS
from offangle.posts.schemas import CommentCreate, CommentRead
from offangle.posts.service import lock_post, require_not_hidden
from offangle.posts.visibility import is_visible_to


async def create_comment(
    session: AsyncSession, *, post: Post, author_id: UUID, body: CommentCreate, now: datetime
) -> tuple[CommentRead, bool]:
    """Comment on the locked `post`. Return the comment, and False if `body.client_id` had already created it."""
    require_not_hidden(post)
    inserted_id = await session.scalar(
        insert(Comment)
        .values(post_id=post.id, author_id=author_id, client_id=body.client_id, text=body.text, created_at=now)
        .on_conflict_do_nothing(index_elements=[Comment.author_id, Comment.client_id])
        .returning(Comment.id)
    )
    if inserted_id:
        post.comment_count += 1
    rows = await session.scalars(
        COMMENT_ROWS.where(Comment.author_id == author_id, Comment.client_id == body.client_id), {"now": now}
    )
    return CommentRead.model_validate_json(rows.one()), inserted_id is not None


async def lock_comment(session: AsyncSession, *conditions: ColumnElement[bool]) -> tuple[Post, Comment] | None:
    """Lock the post of the comment that matches `conditions`, then read the comment under that lock."""
    post = await lock_post(session, Post.id == select(Comment.post_id).where(*conditions).scalar_subquery())
    comment = await session.scalar(select(Comment).where(*conditions).execution_options(populate_existing=True))
    return (post, comment) if post and comment else None


async def delete_comment(session: AsyncSession, *, user_id: UUID, comment_id: UUID) -> None:
    locked = await lock_comment(session, Comment.id == comment_id, is_visible_to(Comment, user_id))
    if locked is None:
        raise NotFoundError("comment_not_found", f"no visible comment has comment_id={comment_id}")
    post, comment = locked
    if comment.author_id != user_id:
        raise ForbiddenError("not_author", f"comment_id={comment_id} belongs to another user")
    if comment.state is ContentState.VISIBLE:
        post.comment_count -= 1
    await session.delete(comment)
