from uuid import UUID

from sqlalchemy import select

from offangle.conversations.models import Conversation, ConversationMember, Message
from offangle.conversations.visibility import IS_VISIBLE_TO_MEMBER
from offangle.core.context import AppContext
from offangle.core.jobs import Job
from offangle.notifications.devices import send_push
from offangle.notifications.excerpts import build_excerpt
from offangle.notifications.interface import PushMessage
from offangle.notifications.models import NotificationType
from offangle.notifications.preferences import accepts_notification
from offangle.users.models import User

GROUP_MESSAGE_TITLE = "{handle} in {group_name}"


async def push_chat_message(context: AppContext, message_id: UUID) -> None:
    """Push a chat message to the members who can see it and did not read it while the job waited."""
    query = (
        select(Message, User.handle, Conversation.name)
        .join_from(Message, User)
        .join(Conversation, Conversation.id == Message.conversation_id)
        .where(Message.id == message_id)
    )
    async with context.create_session() as session:
        row = (await session.execute(query)).one_or_none()
    if row is None:
        return
    message, handle, group_name = row
    push_message = PushMessage(
        title=GROUP_MESSAGE_TITLE.format(handle=handle, group_name=group_name) if group_name else handle,
        body=build_excerpt(message.body),
        url=f"offangle://chats/{message.conversation_id}",
    )
    recipient_ids = (
        select(ConversationMember.user_id)
        .join(Message, IS_VISIBLE_TO_MEMBER)
        .where(Message.id == message_id, ConversationMember.last_read_sequence < Message.sequence)
    )
    is_accepted = accepts_notification(NotificationType.MESSAGE, message.sender_id)
    await send_push(context, push_message, User.id.in_(recipient_ids), is_accepted)


JOBS = [Job(push_chat_message)]
