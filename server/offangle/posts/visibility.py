from sqlalchemy import ColumnElement, and_, or_

from offangle.posts.models import Comment, ContentState, Post
from offangle.relationships.visibility import UserIdExpression, has_blocked


def is_visible_to(model: type[Post] | type[Comment], viewer_id: UserIdExpression) -> ColumnElement[bool]:
    """The SQL condition of every read of posts and comments. Hidden content stays visible to its author."""
    return and_(
        or_(model.state == ContentState.VISIBLE, model.author_id == viewer_id),
        ~has_blocked(viewer_id, model.author_id),
    )
