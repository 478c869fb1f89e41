"""Creating and changing direct chats and groups."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.conversations import membership
from offangle.conversations.models import Conversation, ConversationKind, ConversationMember
from offangle.conversations.schemas import MAX_GROUP_SIZE, GroupCreate
from offangle.conversations.sending import ContactBlockedError
from offangle.conversations.visibility import IS_CHAT
from offangle.core.errors import ConflictError, InvalidInputError, NotFoundError
from offangle.notifications.models import Notification, NotificationType
from offangle.notifications.service import create_notifications, delete_notifications
from offangle.relationships.visibility import has_block_between
from offangle.users.models import User


async def require_contactable(session: AsyncSession, *, inviter_id: UUID, user_ids: Sequence[UUID]) -> None:
    if inviter_id in user_ids:
        raise InvalidInputError("cannot_invite_self", f"user_id={inviter_id} is the signed-in user")
    query = select(has_block_between(inviter_id, User.id)).where(User.id.in_(user_ids), User.handle.is_not(None))
    block_flags = (await session.scalars(query)).all()
    if len(block_flags) < len(user_ids):
        raise NotFoundError("user_not_found", "an invited user has no profile")
    if any(block_flags):
        raise ContactBlockedError


async def invite_members(
    session: AsyncSession, conversation: Conversation, *, inviter_id: UUID, user_ids: Sequence[UUID], now: datetime
) -> Sequence[Notification]:
    """Add `user_ids` to a chat. Return their invitations, which the route delivers after the commit."""
    await membership.add_members(
        session,
        conversation_id=conversation.id,
        user_ids=user_ids,
        now=now,
        joined_after_sequence=conversation.last_sequence,
    )
    return await create_notifications(
        session,
        NotificationType.CHAT_INVITATION,
        recipient_ids=user_ids,
        now=now,
        actor_id=inviter_id,
        conversation_id=conversation.id,
        text=conversation.name or "",
    )


async def create_chat(
    session: AsyncSession, *, creator_id: UUID, user_ids: Sequence[UUID], now: datetime, **columns: object
) -> Sequence[Notification]:
    """Create a chat with `columns` and return its invitations. Does nothing if the chat exists."""
    await require_contactable(session, inviter_id=creator_id, user_ids=user_ids)
    statement = insert(Conversation).values(updated_at=now, **columns).on_conflict_do_nothing()
    conversation = await session.scalar(statement.returning(Conversation))
    if conversation is None:
        return []
    return await invite_members(session, conversation, inviter_id=creator_id, user_ids=[creator_id, *user_ids], now=now)


async def get_or_create_direct_chat(
    session: AsyncSession, *, user_id: UUID, other_id: UUID, now: datetime
) -> tuple[UUID, Sequence[Notification]]:
    user_columns = {"first_user_id": min(user_id, other_id), "second_user_id": max(user_id, other_id)}
    invitations = await create_chat(
        session, creator_id=user_id, user_ids=[other_id], now=now, kind=ConversationKind.DIRECT, **user_columns
    )
    return (await session.scalars(select(Conversation.id).filter_by(**user_columns))).one(), invitations


async def create_group(
    session: AsyncSession, *, creator_id: UUID, group: GroupCreate, now: datetime
) -> Sequence[Notification]:
    columns = {"id": group.id, "kind": ConversationKind.GROUP, "name": group.name}
    return await create_chat(session, creator_id=creator_id, user_ids=group.user_ids, now=now, **columns)


async def lock_group(session: AsyncSession, *, conversation_id: UUID, member_id: UUID) -> Conversation:
    """Return the group under its row lock, which serializes membership changes with each other and with messages."""
    await session.get(Conversation, conversation_id, with_for_update={"key_share": True})
    conversation = await membership.get_conversation(session, conversation_id=conversation_id, member_id=member_id)
    if conversation.kind is not ConversationKind.GROUP:
        raise ConflictError("not_a_group", f"conversation_id={conversation_id} has kind={conversation.kind}")
    return conversation


async def add_group_members(
    session: AsyncSession, *, conversation_id: UUID, inviter_id: UUID, user_ids: Sequence[UUID], now: datetime
) -> Sequence[Notification]:
    group = await lock_group(session, conversation_id=conversation_id, member_id=inviter_id)
    member_ids = await membership.list_member_ids(session, conversation_id)
    new_ids = [user_id for user_id in user_ids if user_id not in member_ids]
    await require_contactable(session, inviter_id=inviter_id, user_ids=new_ids)
    if len(member_ids) + len(new_ids) > MAX_GROUP_SIZE:
        raise ConflictError("group_full", f"a group has at most {MAX_GROUP_SIZE} members")
    return await invite_members(session, group, inviter_id=inviter_id, user_ids=new_ids, now=now)


async def leave_group(session: AsyncSession, *, conversation_id: UUID, member_id: UUID) -> Sequence[UUID]:
    """Return the ids of the remaining members. The last one to leave deletes the group."""
    await lock_group(session, conversation_id=conversation_id, member_id=member_id)
    await membership.remove_members(session, conversation_id=conversation_id, user_ids=[member_id])
    await delete_notifications(
        session, Notification.conversation_id == conversation_id, Notification.recipient_id == member_id
    )
    remaining_ids = await membership.list_member_ids(session, conversation_id)
    if not remaining_ids:
        await membership.delete_conversation(session, conversation_id)
    return remaining_ids


async def leave_all_chats(session: AsyncSession, user_id: UUID) -> set[UUID]:
    """Prepare the deletion of `user_id`. Return the users who need a `ResyncEvent` after the commit."""
    own_chat_ids = (
        select(Conversation.id).join(ConversationMember).where(ConversationMember.user_id == user_id, IS_CHAT)
    )
    contact_ids = await session.scalars(
        select(ConversationMember.user_id).where(ConversationMember.conversation_id.in_(own_chat_ids.correlate(None)))
    )
    group_ids = own_chat_ids.where(Conversation.kind == ConversationKind.GROUP).order_by(Conversation.id)
    for conversation_id in await session.scalars(group_ids):
        await leave_group(session, conversation_id=conversation_id, member_id=user_id)
    return set(contact_ids) - {user_id}
