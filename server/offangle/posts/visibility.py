from sqlalchemy import ColumnElement, and_, or_

from offangle.posts.models import Comment, ContentState, Post
from offangle.relationships.visibility import UserIdExpression, look_up_block


def is_published_or_own(model: type[Post] | type[Comment], viewer_id: UserIdExpression) -> ColumnElement[bool]:
    """Hidden content stays visible to its author."""
    return or_(model.state == ContentState.VISIBLE, model.author_id == viewer_id)


def is_visible_to(model: type[Post] | type[Comment], viewer_id: UserIdExpression) -> ColumnElement[bool]:
    """The SQL condition of every read of posts and comments."""
    return and_(is_published_or_own(model, viewer_id), ~look_up_block(viewer_id, model.author_id))
