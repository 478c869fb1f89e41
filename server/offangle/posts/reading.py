from collections.abc import Callable
from datetime import UTC, datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.core.errors import NotFoundError
from offangle.core.pagination import TIME_AND_ID_KEY, Page, decode_cursor, split_page
from offangle.posts import queries
from offangle.posts.schemas import CommentRead, FeedFilter, PostRead

Content = TypeVar("Content", PostRead, CommentRead)

# Sorts after every row, so the first page runs the same statement as the others.
FIRST_PAGE_KEY = (datetime(9000, 1, 1, tzinfo=UTC), UUID(int=0))
FEED_QUERY_BUILDERS = {
    FeedFilter.LATEST: queries.build_latest_query,
    FeedFilter.FOLLOWING: queries.build_following_query,
}


class PostNotFoundError(NotFoundError):
    def __init__(self, post_id: UUID) -> None:
        super().__init__("post_not_found", f"no visible post has post_id={post_id}")


async def fetch_page(
    session: AsyncSession,
    schema: type[Content],
    build_query: Callable[[int], Select[tuple[str]]],
    cursor: str | None,
    limit: int,
    **parameters: object,
) -> Page[Content]:
    cursor_time, cursor_id = decode_cursor(cursor, TIME_AND_ID_KEY) if cursor else FIRST_PAGE_KEY
    # The rows hold no entities, so the connection runs the statement without the ORM's overhead.
    connection = await session.connection()
    rows = await connection.scalars(
        build_query(limit + 1), {"cursor_time": cursor_time, "cursor_id": cursor_id, **parameters}
    )
    items = [schema.model_validate_json(row) for row in rows.all()]
    page_items, next_cursor = split_page(items, limit, lambda item: (item.created_at, item.id))
    return Page[schema](items=page_items, next_cursor=next_cursor)  # type: ignore[valid-type]


async def list_feed_posts(
    session: AsyncSession, *, viewer_id: UUID, feed: FeedFilter, cursor: str | None, limit: int, now: datetime
) -> Page[PostRead]:
    return await fetch_page(session, PostRead, FEED_QUERY_BUILDERS[feed], cursor, limit, viewer_id=viewer_id, now=now)


async def list_author_posts(
    session: AsyncSession, *, viewer_id: UUID, author_id: UUID, cursor: str | None, limit: int, now: datetime
) -> Page[PostRead]:
    return await fetch_page(
        session, PostRead, queries.build_author_query, cursor, limit, viewer_id=viewer_id, author_id=author_id, now=now
    )


async def get_post(session: AsyncSession, *, viewer_id: UUID, post_id: UUID, now: datetime) -> PostRead:
    row = await session.scalar(queries.POST_QUERY, {"viewer_id": viewer_id, "post_id": post_id, "now": now})
    if row is None:
        raise PostNotFoundError(post_id)
    return PostRead.model_validate_json(row)


async def list_comments(
    session: AsyncSession, *, viewer_id: UUID, post_id: UUID, cursor: str | None, limit: int, now: datetime
) -> Page[CommentRead]:
    await get_post(session, viewer_id=viewer_id, post_id=post_id, now=now)
    return await fetch_page(
        session, CommentRead, queries.build_comments_query, cursor, limit, viewer_id=viewer_id, post_id=post_id, now=now
    )
