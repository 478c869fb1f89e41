"""A moderator's decision: `resolve_case` changes the database, and `publish_resolution` follows the commit."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.conversations.messages import hide_message, publish_message_hidden
from offangle.core.context import AppContext
from offangle.core.errors import ConflictError, ForbiddenError, NotFoundError
from offangle.media.service import replace_avatar
from offangle.moderation.models import IS_OPEN, ModerationCase, Resolution, TargetType
from offangle.posts.administration import hide_comment, hide_post, restore_comment, restore_post
from offangle.posts.models import HiddenReason
from offangle.realtime.publishing import close_sockets
from offangle.rooms.administration import close_room, remove_from_all_rooms
from offangle.users.models import Role
from offangle.users.service import get_player


async def ban_user(session: AsyncSession, user_id: UUID) -> None:
    user = await get_player(session, user_id)
    if user.role is Role.MODERATOR:
        raise ForbiddenError("cannot_ban_moderator", f"user_id={user_id} has role={user.role}")
    user.is_banned = True
    await session.flush()


async def hide_target(session: AsyncSession, case: ModerationCase) -> None:
    """Rooms close in a transaction of their own, in `publish_resolution`."""
    match case.target_type:
        case TargetType.POST:
            await hide_post(session, case.target_id, HiddenReason.REMOVED_BY_MODERATOR)
        case TargetType.COMMENT:
            await hide_comment(session, case.target_id, HiddenReason.REMOVED_BY_MODERATOR)
        case TargetType.MESSAGE:
            await hide_message(session, case.target_id)
        case TargetType.USER:
            user = await get_player(session, case.target_id)
            await replace_avatar(session, user=user, key=None)
            user.bio = ""


async def restore_target(session: AsyncSession, case: ModerationCase) -> None:
    match case.target_type:
        case TargetType.POST:
            await restore_post(session, case.target_id)
        case TargetType.COMMENT:
            await restore_comment(session, case.target_id)


async def resolve_case(
    session: AsyncSession, *, case_id: UUID, moderator_id: UUID, resolution: Resolution, now: datetime
) -> ModerationCase:
    """Apply and record `resolution`. Repeating the recorded one changes nothing, so a request can be retried."""
    case = await session.get(ModerationCase, case_id)
    if case is None or case.author_id == moderator_id:
        raise NotFoundError("case_not_found", f"case_id={case_id} is not in the queue of moderator_id={moderator_id}")
    if case.resolution is resolution:
        return case

    if resolution is Resolution.BANNED:
        await ban_user(session, case.author_id)
    if resolution is Resolution.DISMISSED:
        await restore_target(session, case)
    else:
        await hide_target(session, case)

    # The case is locked after its target, as in `create_report`. A conflict rolls back the changes above.
    updated_id = await session.scalar(
        update(ModerationCase)
        .where(ModerationCase.id == case_id, IS_OPEN)
        .values(resolution=resolution, resolved_at=now, moderator_id=moderator_id)
        .returning(ModerationCase.id)
    )
    if updated_id is None:
        raise ConflictError("case_resolved", f"case_id={case_id} already has a resolution")
    return case


async def publish_resolution(session: AsyncSession, context: AppContext, case: ModerationCase) -> None:
    """Apply the committed resolution to rooms, calls and open sockets."""
    if case.resolution is Resolution.DISMISSED:
        return
    if case.room_id:
        await close_room(context, case.room_id)
    if case.resolution is Resolution.BANNED:
        await remove_from_all_rooms(context, case.author_id)
        await close_sockets(context, case.author_id)
    if case.message_id:
        await publish_message_hidden(session, context, case.message_id)
