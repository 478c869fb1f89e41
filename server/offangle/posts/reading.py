from collections.abc import Callable
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.core.errors import NotFoundError
from offangle.core.pagination import TIME_AND_ID_KEY, Page, decode_cursor, split_page
from offangle.posts import queries
from offangle.posts.schemas import CommentRead, FeedFilter, PostRead
from offangle.users.serializers import build_user_summary

# Sorts after every row, so the first page runs the same statement as the others.
FIRST_PAGE_KEY = (datetime(9000, 1, 1, tzinfo=UTC), UUID(int=0))
FEED_QUERY_BUILDERS = {
    FeedFilter.LATEST: queries.build_latest_query,
    FeedFilter.FOLLOWING: queries.build_following_query,
}


class PostNotFoundError(NotFoundError):
    def __init__(self, post_id: UUID) -> None:
        super().__init__("post_not_found", f"no visible post has post_id={post_id}")


def build_post(row: Row[Any], now: datetime) -> PostRead:
    return PostRead(
        id=row.post_id,
        author=build_user_summary(row, now),
        text=row.text,
        media=[] if row.hidden_reason else row.media,
        lfg=row.lfg,
        match=row.match,
        like_count=row.like_count,
        comment_count=row.comment_count,
        is_liked=row.is_liked,
        hidden_reason=row.hidden_reason,
        created_at=row.created_at,
    )


def build_comment(row: Row[Any], now: datetime) -> CommentRead:
    return CommentRead(
        id=row.comment_id,
        post_id=row.post_id,
        author=build_user_summary(row, now),
        text=row.text,
        hidden_reason=row.hidden_reason,
        created_at=row.created_at,
    )


async def fetch_page_rows(
    session: AsyncSession, build_query: Callable[[int], Select[Any]], cursor: str | None, limit: int, **parameters: UUID
) -> list[Row[Any]]:
    cursor_time, cursor_id = decode_cursor(cursor, TIME_AND_ID_KEY) if cursor else FIRST_PAGE_KEY
    result = await session.execute(
        build_query(limit + 1), {"cursor_time": cursor_time, "cursor_id": cursor_id, **parameters}
    )
    return list(result.all())


def build_post_page(rows: list[Row[Any]], limit: int, now: datetime) -> Page[PostRead]:
    page_rows, next_cursor = split_page(rows, limit, lambda row: (row.created_at, row.post_id))
    return Page[PostRead](items=[build_post(row, now) for row in page_rows], next_cursor=next_cursor)


async def list_feed_posts(
    session: AsyncSession, *, viewer_id: UUID, feed: FeedFilter, cursor: str | None, limit: int, now: datetime
) -> Page[PostRead]:
    rows = await fetch_page_rows(session, FEED_QUERY_BUILDERS[feed], cursor, limit, viewer_id=viewer_id)
    return build_post_page(rows, limit, now)


async def list_author_posts(
    session: AsyncSession, *, viewer_id: UUID, author_id: UUID, cursor: str | None, limit: int, now: datetime
) -> Page[PostRead]:
    rows = await fetch_page_rows(
        session, queries.build_author_query, cursor, limit, viewer_id=viewer_id, author_id=author_id
    )
    return build_post_page(rows, limit, now)


async def get_post(session: AsyncSession, *, viewer_id: UUID, post_id: UUID, now: datetime) -> PostRead:
    row = (await session.execute(queries.POST_QUERY, {"viewer_id": viewer_id, "post_id": post_id})).one_or_none()
    if row is None:
        raise PostNotFoundError(post_id)
    return build_post(row, now)


async def list_comments(
    session: AsyncSession, *, viewer_id: UUID, post_id: UUID, cursor: str | None, limit: int, now: datetime
) -> Page[CommentRead]:
    await get_post(session, viewer_id=viewer_id, post_id=post_id, now=now)
    rows = await fetch_page_rows(
        session, queries.build_comments_query, cursor, limit, viewer_id=viewer_id, post_id=post_id
    )
    page_rows, next_cursor = split_page(rows, limit, lambda row: (row.created_at, row.comment_id))
    return Page[CommentRead](items=[build_comment(row, now) for row in page_rows], next_cursor=next_cursor)
