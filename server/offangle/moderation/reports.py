from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.conversations.messages import get_visible_message
from offangle.core.errors import InvalidInputError, NotFoundError
from offangle.moderation.models import IS_OPEN, ModerationCase, Report, TargetType
from offangle.moderation.schemas import ReportCreate, ReportReceipt
from offangle.posts.administration import hide_comment, hide_post
from offangle.posts.comments import lock_comment
from offangle.posts.models import Comment, HiddenReason
from offangle.posts.service import lock_visible_post
from offangle.posts.visibility import is_visible_to
from offangle.relationships.visibility import has_blocked
from offangle.rooms.reading import get_room_row
from offangle.users.serializers import build_user_summary
from offangle.users.service import get_player

AUTO_HIDE_REPORTER_COUNT = 3
AUTO_HIDE_FUNCTIONS = {TargetType.POST: hide_post, TargetType.COMMENT: hide_comment}
# A player or a room can break the rules again after a review. The other targets never change.
REPEATABLE_TARGET_TYPES = {TargetType.USER, TargetType.ROOM}
TARGET_COLUMN_NAMES = {
    TargetType.POST: "post_id",
    TargetType.COMMENT: "comment_id",
    TargetType.MESSAGE: "message_id",
    TargetType.ROOM: "room_id",
    TargetType.USER: "author_id",
}


async def get_author_id(session: AsyncSession, *, viewer_id: UUID, target_type: TargetType, target_id: UUID) -> UUID:
    """Raise `NotFoundError` unless the viewer can see the target. A post or comment stays locked."""
    match target_type:
        case TargetType.POST:
            return (await lock_visible_post(session, viewer_id=viewer_id, post_id=target_id)).author_id
        case TargetType.COMMENT:
            locked = await lock_comment(session, Comment.id == target_id, is_visible_to(Comment, viewer_id))
            if locked is None:
                raise NotFoundError("comment_not_found", f"no visible comment has comment_id={target_id}")
            post, comment = locked
            await lock_visible_post(session, viewer_id=viewer_id, post_id=post.id)
            return comment.author_id
        case TargetType.MESSAGE:
            return (await get_visible_message(session, message_id=target_id, member_id=viewer_id)).sender_id
        case TargetType.ROOM:
            owner_id: UUID = (await get_room_row(session, target_id, viewer_id)).owner_id
            return owner_id
        case TargetType.USER:
            return target_id


async def is_repeated_report(session: AsyncSession, *, reporter_id: UUID, body: ReportCreate) -> bool:
    earlier_report = exists().where(
        ModerationCase.target_id == body.target_id,
        ModerationCase.target_type == body.target_type,
        Report.case_id == ModerationCase.id,
        Report.reporter_id == reporter_id,
    )
    if body.target_type in REPEATABLE_TARGET_TYPES:
        earlier_report = earlier_report.where(IS_OPEN)
    return bool(await session.scalar(select(earlier_report)))


async def lock_open_case(session: AsyncSession, *, author_id: UUID, body: ReportCreate, now: datetime) -> UUID:
    """Return the id of the target's open case, after inserting one if there is none."""
    references = {"author_id": author_id, TARGET_COLUMN_NAMES[body.target_type]: body.target_id}
    case_ids = await session.scalars(
        insert(ModerationCase)
        .values(target_type=body.target_type, target_id=body.target_id, created_at=now, **references)
        # The update changes no value. It locks and returns the existing row.
        .on_conflict_do_update(
            index_elements=[ModerationCase.target_id, ModerationCase.target_type],
            index_where=IS_OPEN,
            set_={"created_at": ModerationCase.created_at},
        )
        .returning(ModerationCase.id)
    )
    return case_ids.one()


async def add_report(
    session: AsyncSession, *, reporter_id: UUID, author_id: UUID, body: ReportCreate, now: datetime
) -> None:
    case_id = await lock_open_case(session, author_id=author_id, body=body, now=now)
    await session.execute(
        insert(Report)
        .values(case_id=case_id, reporter_id=reporter_id, reason=body.reason, note=body.note, created_at=now)
        .on_conflict_do_nothing()
    )
    if hide_content := AUTO_HIDE_FUNCTIONS.get(body.target_type):
        reporter_count = (await session.scalars(select(func.count()).where(Report.case_id == case_id))).one()
        if reporter_count >= AUTO_HIDE_REPORTER_COUNT:
            await hide_content(session, body.target_id, HiddenReason.UNDER_REVIEW)


async def create_report(
    session: AsyncSession, *, reporter_id: UUID, body: ReportCreate, now: datetime
) -> ReportReceipt:
    """A repeated report succeeds and changes nothing, so dismissed reporters cannot hide the content again."""
    author_id = await get_author_id(
        session, viewer_id=reporter_id, target_type=body.target_type, target_id=body.target_id
    )
    if author_id == reporter_id:
        raise InvalidInputError("cannot_report_self", f"target_id={body.target_id} belongs to the caller")
    author = await get_player(session, author_id)
    if not await is_repeated_report(session, reporter_id=reporter_id, body=body):
        await add_report(session, reporter_id=reporter_id, author_id=author_id, body=body, now=now)
    is_blocked = await session.scalar(select(has_blocked(reporter_id, author_id)))
    return ReportReceipt(author=build_user_summary(author, now), is_author_blocked=bool(is_blocked))
