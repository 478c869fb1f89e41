"""`/chats` serves direct chats and groups, and `/conversations` rooms as well. Sending uses the socket."""

from collections.abc import Sequence
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.auth.dependencies import CurrentUser, UnbannedUser
from offangle.conversations import chat_list, chats, messages
from offangle.conversations.schemas import (
    ChatChangedEvent,
    ChatKind,
    ChatRead,
    DirectChatCreate,
    GroupCreate,
    GroupMembersCreate,
    GroupUpdate,
    MessagePage,
    ReadMarkWrite,
    SequenceNumber,
    UnreadMessageCountRead,
)
from offangle.core.context import AppContext
from offangle.core.dependencies import Context, DatabaseSession
from offangle.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, Cursor, Page, PageSize
from offangle.core.rate_limits import RateLimit
from offangle.notifications.models import Notification
from offangle.notifications.service import deliver_notifications
from offangle.realtime.publishing import publish_event

DIRECT_CHAT_LIMIT = RateLimit("direct_chats", "120/hour")
INVITATION_LIMIT = RateLimit("group_invitations", "30/hour")

router = APIRouter(tags=["conversations"])


async def commit_group_change(
    session: AsyncSession,
    context: AppContext,
    *,
    conversation_id: UUID,
    member_id: UUID,
    invitations: Sequence[Notification] = (),
) -> ChatRead:
    chat = await chat_list.get_chat(session, conversation_id=conversation_id, member_id=member_id, now=context.now)
    await session.commit()
    member_ids = [member_id, *(member.id for member in chat.other_members)]
    await publish_event(context, member_ids, ChatChangedEvent(conversation_id=conversation_id))
    await deliver_notifications(context, invitations)
    return chat


@router.get("/conversations/{conversation_id}/messages")
async def list_messages(
    conversation_id: UUID,
    user: CurrentUser,
    session: DatabaseSession,
    context: Context,
    after_sequence: Annotated[SequenceNumber, Query()] = 0,
    cursor: Cursor = None,
    limit: PageSize = MAX_PAGE_SIZE,
) -> MessagePage:
    """Newest first. `after_sequence` limits the list to what the app missed."""
    return await messages.list_messages(
        session,
        conversation_id=conversation_id,
        member_id=user.id,
        after_sequence=after_sequence,
        cursor=cursor,
        limit=limit,
        now=context.now,
    )


@router.put("/conversations/{conversation_id}/read-mark", status_code=204)
async def save_read_mark(
    conversation_id: UUID, body: ReadMarkWrite, user: CurrentUser, session: DatabaseSession, context: Context
) -> None:
    await messages.mark_read(session, conversation_id=conversation_id, member_id=user.id, sequence=body.sequence)
    await session.commit()
    await publish_event(context, [user.id], ChatChangedEvent(conversation_id=conversation_id))


@router.get("/chats")
async def list_chats(
    user: CurrentUser,
    session: DatabaseSession,
    context: Context,
    kind: ChatKind | None = None,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[ChatRead]:
    return await chat_list.list_chats(
        session, member_id=user.id, kind=kind, cursor=cursor, limit=limit, now=context.now
    )


@router.get("/chats/unread-count")
async def get_unread_message_count(user: CurrentUser, session: DatabaseSession) -> UnreadMessageCountRead:
    return UnreadMessageCountRead(unread_count=await chat_list.count_unread_messages(session, user.id))


@router.get("/chats/{conversation_id}")
async def get_chat(conversation_id: UUID, user: CurrentUser, session: DatabaseSession, context: Context) -> ChatRead:
    return await chat_list.get_chat(session, conversation_id=conversation_id, member_id=user.id, now=context.now)


@router.post("/direct-chats")
async def open_direct_chat(
    body: DirectChatCreate, user: UnbannedUser, session: DatabaseSession, context: Context
) -> ChatRead:
    """Return the one direct chat of the two users, which the first call creates."""
    await context.rate_limiter.consume_limit(DIRECT_CHAT_LIMIT, user.id)
    conversation_id, invitations = await chats.get_or_create_direct_chat(
        session, user_id=user.id, other_id=body.user_id, now=context.now
    )
    await session.commit()
    await deliver_notifications(context, invitations)
    return await chat_list.get_chat(session, conversation_id=conversation_id, member_id=user.id, now=context.now)


@router.post("/groups", status_code=201)
async def create_group(body: GroupCreate, user: UnbannedUser, session: DatabaseSession, context: Context) -> ChatRead:
    await context.rate_limiter.consume_limit(INVITATION_LIMIT, user.id)
    invitations = await chats.create_group(session, creator_id=user.id, group=body, now=context.now)
    return await commit_group_change(
        session, context, conversation_id=body.id, member_id=user.id, invitations=invitations
    )


@router.patch("/groups/{conversation_id}")
async def rename_group(
    conversation_id: UUID, body: GroupUpdate, user: UnbannedUser, session: DatabaseSession, context: Context
) -> ChatRead:
    group = await chats.lock_group(session, conversation_id=conversation_id, member_id=user.id)
    group.name = body.name
    await session.flush()
    return await commit_group_change(session, context, conversation_id=conversation_id, member_id=user.id)


@router.post("/groups/{conversation_id}/members")
async def add_group_members(
    conversation_id: UUID, body: GroupMembersCreate, user: UnbannedUser, session: DatabaseSession, context: Context
) -> ChatRead:
    await context.rate_limiter.consume_limit(INVITATION_LIMIT, user.id)
    invitations = await chats.add_group_members(
        session, conversation_id=conversation_id, inviter_id=user.id, user_ids=body.user_ids, now=context.now
    )
    return await commit_group_change(
        session, context, conversation_id=conversation_id, member_id=user.id, invitations=invitations
    )


@router.delete("/groups/{conversation_id}/members/me", status_code=204)
async def leave_group(conversation_id: UUID, user: CurrentUser, session: DatabaseSession, context: Context) -> None:
    remaining_ids = await chats.leave_group(session, conversation_id=conversation_id, member_id=user.id)
    await session.commit()
    await publish_event(context, [user.id, *remaining_ids], ChatChangedEvent(conversation_id=conversation_id))
