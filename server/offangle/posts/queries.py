"""The statements that read posts and comments.

Each is built once per page size, because building one takes longer than running it. The page size is a literal, so that
PostgreSQL reuses the prepared plan.
"""

from functools import cache
from typing import Any, TypeVar

from sqlalchemy import ColumnElement, Select, Uuid, bindparam, literal_column, select, true, tuple_

from offangle.posts.models import Comment, Like, Post
from offangle.posts.visibility import is_visible_to
from offangle.relationships.models import Follow
from offangle.users.models import User
from offangle.users.serializers import SUMMARY_COLUMNS

RowType = TypeVar("RowType", bound=tuple[Any, ...])

VIEWER_ID = bindparam("viewer_id", type_=Uuid)

POST_ROWS = (
    select(
        *SUMMARY_COLUMNS,
        Post.id.label("post_id"),
        Post.text,
        Post.media,
        Post.lfg,
        Post.match,
        Post.like_count,
        Post.comment_count,
        Post.hidden_reason,
        Post.created_at,
        Like.user_id.is_not(None).label("is_liked"),
    )
    .join_from(Post, User, User.id == Post.author_id)
    # With EXISTS in the select list, PostgreSQL loads all of the viewer's likes.
    .outerjoin(Like, (Like.post_id == Post.id) & (Like.user_id == VIEWER_ID))
)
COMMENT_ROWS = select(
    *SUMMARY_COLUMNS,
    Comment.id.label("comment_id"),
    Comment.post_id,
    Comment.text,
    Comment.hidden_reason,
    Comment.created_at,
).join_from(Comment, User, User.id == Comment.author_id)

POST_QUERY = POST_ROWS.where(Post.id == bindparam("post_id"), is_visible_to(Post, VIEWER_ID))


def build_limit(row_count: int) -> ColumnElement[int]:
    return literal_column(str(row_count))


def take_newest(query: Select[RowType], model: type[Post] | type[Comment], row_count: int) -> Select[RowType]:
    """Restrict `query` to the newest `row_count` rows that precede the cursor and that the viewer may see."""
    cursor = tuple_(bindparam("cursor_time", type_=model.created_at.type), bindparam("cursor_id", type_=Uuid))
    return (
        query.where(is_visible_to(model, VIEWER_ID), tuple_(model.created_at, model.id) < cursor)
        .order_by(model.created_at.desc(), model.id.desc())
        .limit(build_limit(row_count))
    )


@cache
def build_latest_query(row_count: int) -> Select[Any]:
    return take_newest(POST_ROWS, Post, row_count)


@cache
def build_author_query(row_count: int) -> Select[Any]:
    return take_newest(POST_ROWS.where(Post.author_id == bindparam("author_id")), Post, row_count)


@cache
def build_following_query(row_count: int) -> Select[Any]:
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
def build_comments_query(row_count: int) -> Select[Any]:
    return take_newest(COMMENT_ROWS.where(Comment.post_id == bindparam("post_id")), Comment, row_count)
