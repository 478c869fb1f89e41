"""The moderation queue. It ignores blocks and hidden states, because a moderator must see what was reported."""

from collections import defaultdict
from typing import Any
from uuid import UUID

from sqlalchemy import Row, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from offangle.conversations.models import Message
from offangle.core.context import AppContext
from offangle.core.pagination import TIME_AND_ID_KEY, Page, decode_cursor, split_page
from offangle.media.schemas import MediaRead
from offangle.media.signed_urls import sign_media
from offangle.moderation.models import IS_OPEN, ModerationCase, Report
from offangle.moderation.schemas import CaseRead, CaseStatus, ReasonCount, ReportedContent
from offangle.posts.models import Comment, ContentState, Post
from offangle.posts.queries import build_limit
from offangle.rooms.models import Room
from offangle.users.models import User
from offangle.users.serializers import build_user_summary

MAX_NOTE_COUNT = 5

AUTHOR = aliased(User, name="author")
MODERATOR = aliased(User, name="moderator")
CASE_QUERY = (
    select(ModerationCase, AUTHOR, MODERATOR, Post, Comment, Message, Room)
    .join_from(ModerationCase, AUTHOR, AUTHOR.id == ModerationCase.author_id)
    .outerjoin(MODERATOR, MODERATOR.id == ModerationCase.moderator_id)
    .outerjoin(Post, Post.id == ModerationCase.post_id)
    .outerjoin(Comment, Comment.id == ModerationCase.comment_id)
    .outerjoin(Message, Message.id == ModerationCase.message_id)
    .outerjoin(Room, Room.id == ModerationCase.room_id)
)


def build_content(context: AppContext, row: Row[Any]) -> ReportedContent:
    if post := row.Post:
        return ReportedContent(
            text=post.text,
            is_hidden=post.state is ContentState.HIDDEN,
            media=[sign_media(context, MediaRead.model_validate(media)) for media in post.media],
            lfg=post.lfg,
            match=post.match,
        )
    if comment := row.Comment:
        return ReportedContent(text=comment.text, is_hidden=comment.state is ContentState.HIDDEN)
    if message := row.Message:
        return ReportedContent(text=message.body, is_hidden=message.is_hidden)
    if room := row.Room:
        return ReportedContent(text=room.name, is_hidden=room.closed_at is not None)
    return ReportedContent(text=row.author.bio)


async def count_reasons(session: AsyncSession, case_ids: list[UUID]) -> dict[UUID, list[ReasonCount]]:
    reasons: dict[UUID, list[ReasonCount]] = defaultdict(list)
    for row in await session.execute(
        select(Report.case_id, Report.reason, func.count().label("report_count"))
        .where(Report.case_id.in_(case_ids))
        .group_by(Report.case_id, Report.reason)
        .order_by(func.count().desc(), Report.reason)
    ):
        reasons[row.case_id].append(ReasonCount.model_validate(row))
    return reasons


async def list_latest_notes(session: AsyncSession, case_ids: list[UUID]) -> dict[UUID, list[str]]:
    position = func.row_number().over(partition_by=Report.case_id, order_by=Report.created_at.desc())
    numbered = (
        select(Report.case_id, Report.note, position.label("position"))
        .where(Report.case_id.in_(case_ids), Report.note != "")
        .subquery()
    )
    notes: dict[UUID, list[str]] = defaultdict(list)
    for row in await session.execute(
        select(numbered).where(numbered.c.position <= MAX_NOTE_COUNT).order_by(numbered.c.position)
    ):
        notes[row.case_id].append(row.note)
    return notes


async def list_cases(
    session: AsyncSession,
    context: AppContext,
    *,
    moderator_id: UUID,
    status: CaseStatus,
    cursor: str | None,
    limit: int,
) -> Page[CaseRead]:
    """List open cases from the oldest, or resolved cases from the latest decision."""
    cursor_key = decode_cursor(cursor, TIME_AND_ID_KEY) if cursor else None
    # Notes can identify a reporter, so a moderator never reads a case about themselves.
    query = CASE_QUERY.where(ModerationCase.author_id != moderator_id)
    if status is CaseStatus.OPEN:
        query = query.where(IS_OPEN).order_by(ModerationCase.created_at, ModerationCase.id)
        if cursor_key:
            query = query.where(tuple_(ModerationCase.created_at, ModerationCase.id) > cursor_key)
    else:
        query = query.where(~IS_OPEN).order_by(ModerationCase.resolved_at.desc(), ModerationCase.id.desc())
        if cursor_key:
            query = query.where(tuple_(ModerationCase.resolved_at, ModerationCase.id) < cursor_key)
    # With the limit as a parameter, the prepared plan expects a tenth of all cases and hashes the joined tables.
    rows, next_cursor = split_page(
        (await session.execute(query.limit(build_limit(limit + 1)))).all(),
        limit,
        lambda row: (row.ModerationCase.resolved_at or row.ModerationCase.created_at, row.ModerationCase.id),
    )
    case_ids = [row.ModerationCase.id for row in rows]
    reasons = await count_reasons(session, case_ids)
    notes = await list_latest_notes(session, case_ids)

    def build_case(row: Row[Any]) -> CaseRead:
        case = row.ModerationCase
        return CaseRead(
            id=case.id,
            target_type=case.target_type,
            author=build_user_summary(row.author, context.now),
            is_author_banned=row.author.is_banned,
            content=build_content(context, row),
            reasons=reasons[case.id],
            latest_notes=notes[case.id],
            created_at=case.created_at,
            resolution=case.resolution,
            resolved_at=case.resolved_at,
            moderator=build_user_summary(row.moderator, context.now) if row.moderator else None,
        )

    return Page[CaseRead](items=[build_case(row) for row in rows], next_cursor=next_cursor)
