"""The statements that read posts and comments.

The feed is the busiest route and its cost is Python's (see benchmarks/feed.py), so:
- A row is one JSON text, which Pydantic parses faster than Python decodes 17 columns.
- A statement is built once per page size. The size is a literal, so that PostgreSQL reuses the prepared plan.
"""

from functools import cache
from typing import Any, TypeVar

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    bindparam,
    case,
    cast,
    func,
    literal_column,
    select,
    text,
    true,
    tuple_,
)

from offangle.posts.models import Comment, Like, Post
from offangle.posts.visibility import is_visible_to
from offangle.relationships.models import Follow
from offangle.relationships.visibility import UserIdExpression
from offangle.users.models import User
from offangle.users.serializers import SUMMARY_FIELDS

RowType = TypeVar("RowType", bound=tuple[Any, ...])

VIEWER_ID = bindparam("viewer_id", type_=Uuid)


def build_json_object(**fields: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    return func.json_build_object(*(part for name, value in fields.items() for part in (text(f"'{name}'"), value)))


def select_json(model: type[Post] | type[Comment], **fields: SQLColumnExpression[Any]) -> Select[tuple[str]]:
    """Select the fields that posts and comments share, and `fields`, as one JSON text per row."""
    author = build_json_object(
        **{name: getattr(User, name) for name in SUMMARY_FIELDS},
        is_pro=(User.pro_until > bindparam("now")).is_(true()),
    )
    content = build_json_object(
        id=model.id,
        author=author,
        text=model.text,
        hidden_reason=model.hidden_reason,
        created_at=model.created_at,
        **fields,
    )
    return select(cast(content, Text)).join_from(model, User, User.id == model.author_id)


POST_ROWS = select_json(
    Post,
    media=case((Post.hidden_reason.is_(None), Post.media), else_=func.jsonb_build_array()),
    lfg=Post.lfg,
    match=Post.match,
    like_count=Post.like_count,
    comment_count=Post.comment_count,
    # A scalar subquery probes the primary key per post. With EXISTS or a join, PostgreSQL loads all the viewer's likes.
    is_liked=select(Like.user_id)
    .where(Like.post_id == Post.id, Like.user_id == VIEWER_ID)
    .scalar_subquery()
    .is_not(None),
)
COMMENT_ROWS = select_json(Comment, post_id=Comment.post_id)

POST_QUERY = POST_ROWS.where(Post.id == bindparam("post_id"), is_visible_to(Post, VIEWER_ID))


def build_limit(row_count: int) -> ColumnElement[int]:
    return literal_column(str(row_count))


def take_newest(
    query: Select[RowType], model: type[Post] | type[Comment], row_count: int, author_id: UserIdExpression | None = None
) -> Select[RowType]:
    """Restrict `query` to the newest `row_count` rows that precede the cursor and that the viewer may see."""
    cursor = tuple_(bindparam("cursor_time", type_=model.created_at.type), bindparam("cursor_id", type_=Uuid))
    return (
        query.where(is_visible_to(model, VIEWER_ID, author_id), tuple_(model.created_at, model.id) < cursor)
        .order_by(model.created_at.desc(), model.id.desc())
        .limit(build_limit(row_count))
    )


@cache
def build_latest_query(row_count: int) -> Select[tuple[str]]:
    return take_newest(POST_ROWS, Post, row_count)


@cache
def build_author_query(row_count: int) -> Select[tuple[str]]:
    author_id = bindparam("author_id", type_=Uuid)
    return take_newest(POST_ROWS.where(Post.author_id == author_id), Post, row_count, author_id)


@cache
def build_following_query(row_count: int) -> Select[tuple[str]]:
    """Cost one index probe per followed user, however many posts exist and however rarely those users post.

    A page of `row_count` posts can only come from the `row_count` authors who posted last, so only theirs are merged.
    """
    post_keys = select(Post.created_at, Post.id)
    last_post = take_newest(post_keys.where(Post.author_id == Follow.followed_id), Post, 1).correlate(Follow).lateral()
    authors = (
        select(Follow.followed_id)
        .join(last_post, true())
        .where(Follow.follower_id == VIEWER_ID)
        .order_by(last_post.c.created_at.desc(), last_post.c.id.desc())
        .limit(build_limit(row_count))
        .subquery()
    )
    author_posts = post_keys.where(Post.author_id == authors.c.followed_id)
    candidates = take_newest(author_posts, Post, row_count).correlate(authors).lateral()
    page = (
        select(candidates)
        .join_from(authors, candidates, true())
        .order_by(candidates.c.created_at.desc(), candidates.c.id.desc())
        .limit(build_limit(row_count))
        .subquery()
    )
    return POST_ROWS.join(page, page.c.id == Post.id).order_by(page.c.created_at.desc(), page.c.id.desc())


@cache
def build_comments_query(row_count: int) -> Select[tuple[str]]:
    return take_newest(COMMENT_ROWS.where(Comment.post_id == bindparam("post_id")), Comment, row_count)
