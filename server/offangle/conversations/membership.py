"""Conversations and their members, for chats and rooms alike. The caller enforces its own rules and commits."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.conversations.models import Conversation, ConversationKind, ConversationMember
from offangle.core.errors import NotFoundError


class ConversationNotFoundError(NotFoundError):
    """Also raised for a non-member, who must not learn that the conversation exists."""

    def __init__(self, conversation_id: UUID) -> None:
        super().__init__("conversation_not_found", f"the user is not a member of conversation_id={conversation_id}")


async def create_room_conversation(session: AsyncSession, now: datetime) -> Conversation:
    conversation = Conversation(kind=ConversationKind.ROOM, last_sequence=0, updated_at=now)
    session.add(conversation)
    await session.flush()
    return conversation


async def delete_conversation(session: AsyncSession, conversation_id: UUID) -> None:
    await session.execute(delete(Conversation).where(Conversation.id == conversation_id))


async def get_conversation(session: AsyncSession, *, conversation_id: UUID, member_id: UUID) -> Conversation:
    conversation = await session.scalar(
        select(Conversation)
        .join(ConversationMember)
        .where(Conversation.id == conversation_id, ConversationMember.user_id == member_id)
    )
    if conversation is None:
        raise ConversationNotFoundError(conversation_id)
    return conversation


async def list_member_ids(session: AsyncSession, conversation_id: UUID) -> Sequence[UUID]:
    query = select(ConversationMember.user_id).where(ConversationMember.conversation_id == conversation_id)
    return (await session.scalars(query)).all()


async def add_members(
    session: AsyncSession,
    *,
    conversation_id: UUID,
    user_ids: Sequence[UUID],
    now: datetime,
    joined_after_sequence: int = 0,
) -> None:
    """Add those of `user_ids` who are not members. They see the messages after `joined_after_sequence`."""
    shared_columns = {
        "conversation_id": conversation_id,
        "joined_at": now,
        "joined_after_sequence": joined_after_sequence,
        "last_read_sequence": joined_after_sequence,
    }
    if rows := [shared_columns | {"user_id": user_id} for user_id in user_ids]:
        await session.execute(insert(ConversationMember).values(rows).on_conflict_do_nothing())


async def remove_members(session: AsyncSession, *, conversation_id: UUID, user_ids: Sequence[UUID]) -> None:
    await session.execute(
        delete(ConversationMember).where(
            ConversationMember.conversation_id == conversation_id, ConversationMember.user_id.in_(user_ids)
        )
    )


async def set_member_muted(session: AsyncSession, *, conversation_id: UUID, user_id: UUID, is_muted: bool) -> None:
    await session.execute(
        update(ConversationMember).filter_by(conversation_id=conversation_id, user_id=user_id).values(is_muted=is_muted)
    )
