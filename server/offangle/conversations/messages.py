"""Reading and hiding stored messages."""

from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Row, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.conversations.membership import ConversationNotFoundError, get_conversation, list_member_ids
from offangle.conversations.models import Conversation, ConversationMember, Message
from offangle.conversations.schemas import MessageHiddenEvent, MessagePage, MessageRead, SequenceNumber
from offangle.conversations.visibility import IS_VISIBLE_TO_MEMBER
from offangle.core.context import AppContext
from offangle.core.errors import NotFoundError
from offangle.core.pagination import decode_cursor, split_page
from offangle.realtime.publishing import publish_event
from offangle.users.models import User
from offangle.users.serializers import SUMMARY_COLUMNS, build_user_summary

SEQUENCE_KEY: TypeAdapter[int] = TypeAdapter(SequenceNumber)
MESSAGE_FIELDS = ["client_id", "conversation_id", "sequence", "kind", "body", "created_at"]
# The sender's columns take the name `id`.
MESSAGE_QUERY = select(
    Message.id.label("message_id"), *(getattr(Message, name) for name in MESSAGE_FIELDS), *SUMMARY_COLUMNS
).join_from(Message, User, User.id == Message.sender_id)


def build_message(row: Row[Any], now: datetime) -> MessageRead:
    """Build a message from a row with the columns of `MESSAGE_QUERY`."""
    fields = {name: getattr(row, name) for name in MESSAGE_FIELDS}
    return MessageRead(**fields, id=row.message_id, sender=build_user_summary(row, now))


async def list_messages(
    session: AsyncSession,
    *,
    conversation_id: UUID,
    member_id: UUID,
    after_sequence: int,
    cursor: str | None,
    limit: int,
    now: datetime,
) -> MessagePage:
    conversation = await get_conversation(session, conversation_id=conversation_id, member_id=member_id)
    # The upper bound keeps the page consistent with `last_sequence` when a message commits between the two queries.
    max_sequence = decode_cursor(cursor, SEQUENCE_KEY) - 1 if cursor else conversation.last_sequence
    query = (
        MESSAGE_QUERY.join(ConversationMember, IS_VISIBLE_TO_MEMBER)
        .where(Message.conversation_id == conversation_id, ConversationMember.user_id == member_id)
        .where(Message.sequence > after_sequence, Message.sequence <= max_sequence)
        .order_by(Message.sequence.desc())
        .limit(limit + 1)
    )
    rows, next_cursor = split_page((await session.execute(query)).all(), limit, lambda row: row.sequence)
    items = [build_message(row, now) for row in rows]
    return MessagePage(items=items, next_cursor=next_cursor, last_sequence=conversation.last_sequence)


async def mark_read(session: AsyncSession, *, conversation_id: UUID, member_id: UUID, sequence: int) -> None:
    """Move the member's read mark to `sequence`, never backward and never past the last message."""
    bounded_sequence = func.least(sequence, Conversation.last_sequence)
    updated_id = await session.scalar(
        update(ConversationMember)
        .where(ConversationMember.conversation_id == Conversation.id)
        .where(Conversation.id == conversation_id, ConversationMember.user_id == member_id)
        .values(last_read_sequence=func.greatest(ConversationMember.last_read_sequence, bounded_sequence))
        .returning(ConversationMember.user_id)
    )
    if updated_id is None:
        raise ConversationNotFoundError(conversation_id)


async def get_visible_message(session: AsyncSession, *, message_id: UUID, member_id: UUID) -> Message:
    message = await session.scalar(
        select(Message)
        .join(ConversationMember, IS_VISIBLE_TO_MEMBER)
        .where(Message.id == message_id, ConversationMember.user_id == member_id)
    )
    if message is None:
        raise NotFoundError("message_not_found", f"message_id={message_id} is not visible to the user")
    return message


async def hide_message(session: AsyncSession, message_id: UUID) -> None:
    """Remove a message from history, previews and unread counts. Call `publish_message_hidden` after the commit."""
    await session.execute(update(Message).where(Message.id == message_id).values(is_hidden=True))


async def publish_message_hidden(session: AsyncSession, context: AppContext, message_id: UUID) -> None:
    conversation_id = await session.scalar(select(Message.conversation_id).where(Message.id == message_id))
    if conversation_id is not None:
        event = MessageHiddenEvent(conversation_id=conversation_id, message_id=message_id)
        await publish_event(context, await list_member_ids(session, conversation_id), event)
