"""The block rules as SQL conditions. Every query that applies a block uses one of these."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, exists, func, or_, select

from offangle.relationships.models import Block

UserIdExpression = UUID | SQLColumnExpression[UUID] | SQLColumnExpression[UUID | None]


def has_blocked(blocker_id: UserIdExpression, blocked_id: UserIdExpression) -> ColumnElement[bool]:
    """True when content by `blocked_id` is hidden from `blocker_id`."""
    return exists().where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id).correlate_except(Block)


def look_up_block(blocker_id: UserIdExpression, blocked_id: UserIdExpression) -> ColumnElement[bool]:
    """The condition of `has_blocked` as one index lookup per row, for queries that read few rows.

    For EXISTS, PostgreSQL may instead hash the whole table, or compare each row with all of the user's blocks.
    """
    block_count = select(func.count()).where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)
    return block_count.correlate_except(Block).scalar_subquery() == 1


def has_block_between(first_id: UserIdExpression, second_id: UserIdExpression) -> ColumnElement[bool]:
    """True when the two users can neither find nor contact each other."""
    return or_(has_blocked(first_id, second_id), has_blocked(second_id, first_id))
