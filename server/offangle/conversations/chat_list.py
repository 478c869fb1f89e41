"""A member's view of their chats: the other members, the last visible message and the unread count."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row, func, literal, or_, select, true, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.conversations.membership import ConversationNotFoundError
from offangle.conversations.messages import MESSAGE_QUERY, build_message
from offangle.conversations.models import Conversation, ConversationKind, ConversationMember, Message
from offangle.conversations.schemas import ChatKind, ChatRead
from offangle.conversations.visibility import IS_BLOCKED_DIRECT_CHAT, IS_CHAT, IS_VISIBLE_TO_MEMBER
from offangle.core.pagination import TIME_AND_ID_KEY, Page, decode_cursor, split_page
from offangle.relationships.visibility import look_up_block
from offangle.users.models import User
from offangle.users.schemas import UserProfile
from offangle.users.serializers import PROFILE_COLUMNS, build_user_profile

# Badges show "99+", so counting stops here.
MAX_UNREAD_COUNT = 100

UNREAD_MESSAGES = (
    select(literal(1))
    .where(IS_VISIBLE_TO_MEMBER, Message.sequence > ConversationMember.last_read_sequence)
    .where(Message.sender_id != ConversationMember.user_id)
    .correlate(ConversationMember)
    .limit(MAX_UNREAD_COUNT)
)
UNREAD_COUNT = select(func.count()).select_from(UNREAD_MESSAGES.subquery()).scalar_subquery()
LAST_MESSAGE_ID = (
    select(Message.id)
    .where(IS_VISIBLE_TO_MEMBER)
    .correlate(ConversationMember)
    .order_by(Message.sequence.desc())
    .limit(1)
    .scalar_subquery()
)
# A group that has been silent for weeks still comes first for the member who was just added.
UPDATED_AT = func.greatest(Conversation.updated_at, ConversationMember.joined_at, type_=Conversation.updated_at.type)
CHAT_QUERY = (
    select(
        Conversation.id,
        Conversation.kind,
        Conversation.name,
        UPDATED_AT.label("updated_at"),
        IS_BLOCKED_DIRECT_CHAT.label("is_blocked"),
        UNREAD_COUNT.label("unread_count"),
        LAST_MESSAGE_ID.label("last_message_id"),
    )
    .join_from(Conversation, ConversationMember)
    .where(IS_CHAT)
)
# Opening a direct chat shows it to nobody until a message is sent, and blocking its other member hides it.
IS_LISTED = or_(
    Conversation.kind == ConversationKind.GROUP,
    (Conversation.last_sequence > 0)
    & ~look_up_block(ConversationMember.user_id, Conversation.first_user_id)
    & ~look_up_block(ConversationMember.user_id, Conversation.second_user_id),
)


async def build_chats(
    session: AsyncSession, rows: Sequence[Row[Any]], *, member_id: UUID, now: datetime
) -> list[ChatRead]:
    message_rows = await session.execute(MESSAGE_QUERY.where(Message.id.in_([row.last_message_id for row in rows])))
    last_messages = {row.conversation_id: build_message(row, now) for row in message_rows}
    member_rows = await session.execute(
        select(ConversationMember.conversation_id, *PROFILE_COLUMNS)
        .join_from(ConversationMember, User)
        .where(ConversationMember.conversation_id.in_([row.id for row in rows]), User.id != member_id)
        .order_by(ConversationMember.joined_at, User.handle)
    )
    other_members: defaultdict[UUID, list[UserProfile]] = defaultdict(list)
    for member_row in member_rows:
        other_members[member_row.conversation_id].append(build_user_profile(member_row, now))
    return [
        ChatRead(
            id=row.id,
            kind=row.kind.value,
            name=row.name,
            other_members=other_members[row.id],
            last_message=last_messages.get(row.id),
            unread_count=row.unread_count,
            is_blocked=row.is_blocked,
            updated_at=row.updated_at,
        )
        for row in rows
    ]


async def get_chat(session: AsyncSession, *, conversation_id: UUID, member_id: UUID, now: datetime) -> ChatRead:
    query = CHAT_QUERY.where(Conversation.id == conversation_id, ConversationMember.user_id == member_id)
    chats = await build_chats(session, (await session.execute(query)).all(), member_id=member_id, now=now)
    if not chats:
        raise ConversationNotFoundError(conversation_id)
    return chats[0]


async def list_chats(
    session: AsyncSession, *, member_id: UUID, kind: ChatKind | None, cursor: str | None, limit: int, now: datetime
) -> Page[ChatRead]:
    query = CHAT_QUERY.where(ConversationMember.user_id == member_id, IS_LISTED)
    if kind:
        query = query.where(Conversation.kind == ConversationKind(kind))
    if cursor:
        query = query.where(tuple_(UPDATED_AT, Conversation.id) < decode_cursor(cursor, TIME_AND_ID_KEY))
    query = query.order_by(UPDATED_AT.desc(), Conversation.id.desc()).limit(limit + 1)
    rows, next_cursor = split_page((await session.execute(query)).all(), limit, lambda row: (row.updated_at, row.id))
    return Page(items=await build_chats(session, rows, member_id=member_id, now=now), next_cursor=next_cursor)


async def count_unread_messages(session: AsyncSession, member_id: UUID) -> int:
    """Count across all chats, up to `MAX_UNREAD_COUNT`."""
    messages = (
        select(literal(1))
        .join_from(Conversation, ConversationMember)
        .join(UNREAD_MESSAGES.lateral(), true())
        .where(ConversationMember.user_id == member_id, IS_CHAT)
        .where(Conversation.last_sequence > ConversationMember.last_read_sequence)
        .limit(MAX_UNREAD_COUNT)
    )
    return (await session.scalars(select(func.count()).select_from(messages.subquery()))).one()
