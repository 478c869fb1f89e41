from sqlalchemy import ColumnElement, and_, or_

from offangle.posts.models import Comment, ContentState, Post
from offangle.relationships.visibility import UserIdExpression, has_blocked


def is_visible_to(
    model: type[Post] | type[Comment], viewer_id: UserIdExpression, author_id: UserIdExpression | None = None
) -> ColumnElement[bool]:
    """The SQL condition of every read of posts and comments. Hidden content stays visible to its author.

    Pass `author_id` when all rows have that author. PostgreSQL then checks the block once, where it would otherwise
    expect no rows and sort all of the author's posts.
    """
    return and_(
        or_(model.state == ContentState.VISIBLE, model.author_id == viewer_id),
        ~has_blocked(viewer_id, model.author_id if author_id is None else author_id),
    )
