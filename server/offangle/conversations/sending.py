"""Stores a message and publishes it. One SQL statement authorizes it, numbers it, stores it and lists recipients."""

from typing import Any, NoReturn
from uuid import UUID, uuid4

from sqlalchemy import Select, Text, bindparam, cast, exists, func, insert, select, update
from sqlalchemy.exc import IntegrityError

from offangle.auth.dependencies import require_unbanned
from offangle.conversations.membership import ConversationNotFoundError, get_conversation
from offangle.conversations.messages import MESSAGE_FIELDS, MESSAGE_QUERY, build_message
from offangle.conversations.models import Conversation, ConversationMember, Message, MessageKind
from offangle.conversations.schemas import MessageEvent
from offangle.conversations.tasks import push_chat_message
from offangle.conversations.visibility import IS_BLOCKED_DIRECT_CHAT, IS_CHAT
from offangle.core.context import AppContext
from offangle.core.errors import ConflictError, ForbiddenError
from offangle.realtime.publishing import publish_event
from offangle.relationships.visibility import has_blocked
from offangle.users.models import User
from offangle.users.serializers import SUMMARY_COLUMNS
from offangle.users.service import get_player

SENDER_ID = bindparam("new_sender_id", type_=Message.sender_id.type)
CONVERSATION_ID = bindparam("new_conversation_id", type_=Message.conversation_id.type)
CREATED_AT = bindparam("new_created_at", type_=Message.created_at.type)
# Text, because building a UUID object for each of a room's 200 members costs more than the query.
RECIPIENT_IDS = (
    select(func.array_agg(cast(ConversationMember.user_id, Text)))
    .where(ConversationMember.conversation_id == CONVERSATION_ID, ~has_blocked(ConversationMember.user_id, SENDER_ID))
    .scalar_subquery()
    .label("recipient_ids")
)
IS_SENDER_ALLOWED = exists().where(
    ConversationMember.conversation_id == CONVERSATION_ID,
    ConversationMember.user_id == SENDER_ID,
    ~ConversationMember.is_muted,
    User.id == ConversationMember.user_id,
    ~User.is_banned,
)


def build_store_statement() -> Select[Any]:
    conversation = (
        update(Conversation)
        .where(Conversation.id == CONVERSATION_ID, IS_SENDER_ALLOWED, ~IS_BLOCKED_DIRECT_CHAT)
        .values(last_sequence=Conversation.last_sequence + 1, updated_at=CREATED_AT)
        .returning(Conversation.last_sequence, IS_CHAT.label("is_chat"))
        .cte("numbered_conversation")
    )
    values = {
        "conversation_id": CONVERSATION_ID,
        "sequence": conversation.c.last_sequence,
        "sender_id": SENDER_ID,
        "created_at": CREATED_AT,
        **{
            name: bindparam(f"new_{name}", type_=getattr(Message, name).type)
            for name in ("id", "client_id", "kind", "body")
        },
    }
    message = insert(Message).from_select(list(values), select(*values.values())).returning(Message).cte("new_message")
    return select(
        message.c.id.label("message_id"),
        *(message.c[name] for name in MESSAGE_FIELDS),
        *SUMMARY_COLUMNS,
        select(conversation.c.is_chat).scalar_subquery().label("is_chat"),
        RECIPIENT_IDS,
    ).join_from(message, User, User.id == message.c.sender_id)


STORE_STATEMENT = build_store_statement()
STORED_MESSAGE_QUERY = (
    MESSAGE_QUERY.add_columns(IS_CHAT.label("is_chat"), RECIPIENT_IDS)
    .join(Conversation, Conversation.id == Message.conversation_id)
    .where(Message.sender_id == SENDER_ID, Message.client_id == bindparam("new_client_id"))
    .where(Message.conversation_id == CONVERSATION_ID, ~Message.is_hidden)
)


class ContactBlockedError(ForbiddenError):
    def __init__(self) -> None:
        super().__init__("contact_blocked", "one of the two users has blocked the other")


async def raise_refusal(context: AppContext, *, conversation_id: UUID, sender_id: UUID) -> NoReturn:
    """Raise the error for the condition of `STORE_STATEMENT` that failed."""
    async with context.create_session() as session:
        require_unbanned(await get_player(session, sender_id))
        conversation = await get_conversation(session, conversation_id=conversation_id, member_id=sender_id)
        member = await session.get(ConversationMember, (conversation_id, sender_id))
    if member and member.is_muted:
        raise ForbiddenError("muted_by_owner", f"the user is muted in conversation_id={conversation_id}")
    raise ContactBlockedError if conversation.first_user_id else ConversationNotFoundError(conversation_id)


async def send_message(
    context: AppContext,
    *,
    conversation_id: UUID,
    sender_id: UUID,
    client_id: UUID,
    body: str,
    kind: MessageKind = MessageKind.TEXT,
) -> MessageEvent:
    parameters = {
        "new_id": uuid4(),
        "new_conversation_id": conversation_id,
        "new_sender_id": sender_id,
        "new_client_id": client_id,
        "new_kind": kind,
        "new_body": body,
        "new_created_at": context.now,
    }
    async with context.engine.connect() as connection:
        # Saves the BEGIN and COMMIT round trips, during which the conversation's row would stay locked.
        await connection.execution_options(isolation_level="AUTOCOMMIT")
        try:
            row = (await connection.execute(STORE_STATEMENT, parameters)).one_or_none()
        except IntegrityError as error:
            # A retry. It is published again, because the first attempt may have ended between storing and publishing.
            row = (await connection.execute(STORED_MESSAGE_QUERY, parameters)).one_or_none()
            if row is None:
                raise ConflictError("client_id_taken", f"client_id={client_id} belongs to another message") from error
    if row is None:
        await raise_refusal(context, conversation_id=conversation_id, sender_id=sender_id)
    event = MessageEvent(message=build_message(row, context.now), is_chat=row.is_chat)
    await publish_event(context, row.recipient_ids or [], event)
    if row.is_chat and row.message_id == parameters["new_id"] and context.services.push_sender:
        await context.services.job_queue.enqueue_job(push_chat_message, row.message_id)
    return event
