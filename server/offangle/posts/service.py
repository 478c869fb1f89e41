"""Writes to posts and likes. Every change to a post's counters or state holds that post's row lock."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.core.errors import ForbiddenError
from offangle.media.service import attach_media, release_media
from offangle.posts.models import ContentState, Like, Post
from offangle.posts.reading import PostNotFoundError
from offangle.posts.schemas import LfgCardCreate, LfgCardRead, PostCreate
from offangle.posts.visibility import is_visible_to
from offangle.stats.match_cards import build_match_card
from offangle.users.models import User
from offangle.users.service import lock_user


def get_media_keys(post: Post) -> list[str]:
    return [media["key"] for media in post.media]


async def lock_post(session: AsyncSession, *conditions: ColumnElement[bool]) -> Post | None:
    query = select(Post).where(*conditions).with_for_update(key_share=True).execution_options(populate_existing=True)
    return (await session.scalars(query)).one_or_none()


async def lock_visible_post(session: AsyncSession, *, viewer_id: UUID, post_id: UUID) -> Post:
    post = await lock_post(session, Post.id == post_id, is_visible_to(Post, viewer_id))
    if post is None:
        raise PostNotFoundError(post_id)
    return post


def require_not_hidden(post: Post) -> None:
    if post.state is ContentState.HIDDEN:
        raise ForbiddenError("post_hidden", f"post_id={post.id} is hidden and accepts no likes or comments")


def build_lfg_card(author: User, card: LfgCardCreate) -> LfgCardRead:
    return LfgCardRead.model_validate({**dict(card), "rank_tier": author.rank_tier, "country": author.country})


async def create_post(session: AsyncSession, *, author: User, body: PostCreate, now: datetime) -> UUID:
    """Return the new post's id, or the id of the post that an earlier request with `body.client_id` created."""
    await lock_user(session, author)
    existing_id = await session.scalar(
        select(Post.id).where(Post.author_id == author.id, Post.client_id == body.client_id)
    )
    if existing_id:
        return existing_id

    attached_media = await attach_media(session, owner_id=author.id, keys=body.media_keys)
    match_card = await build_match_card(session, user_id=author.id, share=body.match) if body.match else None
    post = Post(
        author_id=author.id,
        client_id=body.client_id,
        text=body.text,
        media=[media.model_dump(mode="json") for media in attached_media],
        lfg=build_lfg_card(author, body.lfg).model_dump(mode="json") if body.lfg else None,
        match=match_card.model_dump(mode="json") if match_card else None,
        created_at=now,
    )
    session.add(post)
    await session.flush()
    return post.id


async def delete_post(session: AsyncSession, *, user_id: UUID, post_id: UUID) -> None:
    post = await lock_visible_post(session, viewer_id=user_id, post_id=post_id)
    if post.author_id != user_id:
        raise ForbiddenError("not_author", f"post_id={post_id} belongs to another user")
    await release_media(session, get_media_keys(post))
    await session.delete(post)


async def add_like(session: AsyncSession, *, post: Post, user_id: UUID, now: datetime) -> None:
    """Like the locked `post`, unless the user already does."""
    require_not_hidden(post)
    inserted_id = await session.scalar(
        insert(Like)
        .values(post_id=post.id, user_id=user_id, created_at=now)
        .on_conflict_do_nothing()
        .returning(Like.post_id)
    )
    if inserted_id:
        post.like_count += 1


async def remove_like(session: AsyncSession, *, post: Post, user_id: UUID) -> None:
    """Remove the user's like of the locked `post`, if there is one."""
    if await session.scalar(
        delete(Like).where(Like.post_id == post.id, Like.user_id == user_id).returning(Like.post_id)
    ):
        post.like_count -= 1
