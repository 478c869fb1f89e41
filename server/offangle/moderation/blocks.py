from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.core.errors import InvalidInputError
from offangle.core.pagination import TIME_AND_ID_KEY, Page, decode_cursor, split_page
from offangle.moderation.schemas import BlockRead
from offangle.relationships.models import Block
from offangle.relationships.service import lock_user_pair, unfollow_user
from offangle.users.models import User
from offangle.users.serializers import SUMMARY_COLUMNS, build_user_summary
from offangle.users.service import get_player


async def block_user(session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID, now: datetime) -> None:
    if blocked_id == blocker_id:
        raise InvalidInputError("cannot_block_self", f"user_id={blocked_id} is the caller")
    await lock_user_pair(session, blocker_id, blocked_id)
    await get_player(session, blocked_id)
    await session.execute(
        insert(Block).values(blocker_id=blocker_id, blocked_id=blocked_id, created_at=now).on_conflict_do_nothing()
    )
    await unfollow_user(session, follower_id=blocker_id, followed_id=blocked_id)
    await unfollow_user(session, follower_id=blocked_id, followed_id=blocker_id)


async def unblock_user(session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID) -> None:
    await session.execute(delete(Block).where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id))


async def list_blocks(
    session: AsyncSession, *, blocker_id: UUID, cursor: str | None, limit: int, now: datetime
) -> Page[BlockRead]:
    blocks = (
        select(Block.blocked_id, Block.created_at)
        .where(Block.blocker_id == blocker_id)
        .order_by(Block.created_at.desc(), Block.blocked_id.desc())
        .limit(limit + 1)
    )
    if cursor:
        blocks = blocks.where(tuple_(Block.created_at, Block.blocked_id) < decode_cursor(cursor, TIME_AND_ID_KEY))
    # The limit precedes the join, so that only the page's users are read.
    page = blocks.subquery()
    query = (
        select(*SUMMARY_COLUMNS, page.c.created_at)
        .join_from(page, User, User.id == page.c.blocked_id)
        .order_by(page.c.created_at.desc(), page.c.blocked_id.desc())
    )
    rows, next_cursor = split_page((await session.execute(query)).all(), limit, lambda row: (row.created_at, row.id))
    items = [BlockRead(user=build_user_summary(row, now), created_at=row.created_at) for row in rows]
    return Page[BlockRead](items=items, next_cursor=next_cursor)
