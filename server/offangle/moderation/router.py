from uuid import UUID

from fastapi import APIRouter

from offangle.auth.dependencies import CurrentUser, Moderator, UnbannedUser
from offangle.core.dependencies import Context, DatabaseSession
from offangle.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from offangle.core.rate_limits import RateLimit
from offangle.moderation import blocks, queue, reports, resolutions
from offangle.moderation.schemas import BlockRead, CaseRead, CaseStatus, ReportCreate, ReportReceipt, ResolutionWrite
from offangle.rooms.administration import remove_blocked_member

REPORT_LIMIT = RateLimit("reports", "10/minute;100/day")
BLOCK_LIMIT = RateLimit("blocks", "30/minute;300/day")

router = APIRouter(tags=["moderation"])


@router.post("/reports", status_code=201)
async def create_report(
    body: ReportCreate, user: UnbannedUser, session: DatabaseSession, context: Context
) -> ReportReceipt:
    await context.rate_limiter.consume_limit(REPORT_LIMIT, user.id)
    receipt = await reports.create_report(session, reporter_id=user.id, body=body, now=context.now)
    await session.commit()
    return receipt


@router.get("/moderation-cases")
async def list_moderation_cases(
    moderator: Moderator,
    session: DatabaseSession,
    context: Context,
    status: CaseStatus = CaseStatus.OPEN,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[CaseRead]:
    return await queue.list_cases(
        session, context, moderator_id=moderator.id, status=status, cursor=cursor, limit=limit
    )


@router.put("/moderation-cases/{case_id}/resolution", status_code=204)
async def resolve_moderation_case(
    case_id: UUID, body: ResolutionWrite, moderator: Moderator, session: DatabaseSession, context: Context
) -> None:
    case = await resolutions.resolve_case(
        session, case_id=case_id, moderator_id=moderator.id, resolution=body.resolution, now=context.now
    )
    await session.commit()
    await resolutions.publish_resolution(session, context, case)


@router.get("/me/blocks")
async def list_blocks(
    user: CurrentUser,
    session: DatabaseSession,
    context: Context,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[BlockRead]:
    return await blocks.list_blocks(session, blocker_id=user.id, cursor=cursor, limit=limit, now=context.now)


@router.put("/users/{user_id}/block", status_code=204)
async def block_user(user_id: UUID, user: CurrentUser, session: DatabaseSession, context: Context) -> None:
    await context.rate_limiter.consume_limit(BLOCK_LIMIT, user.id)
    await blocks.block_user(session, blocker_id=user.id, blocked_id=user_id, now=context.now)
    await session.commit()
    await remove_blocked_member(context, blocker_id=user.id, blocked_id=user_id)


@router.delete("/users/{user_id}/block", status_code=204)
async def unblock_user(user_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await blocks.unblock_user(session, blocker_id=user.id, blocked_id=user_id)
    await session.commit()
