"""Who may read and write a conversation, as SQL conditions."""

from sqlalchemy import ColumnElement, and_, or_

from offangle.conversations.models import Conversation, ConversationKind, ConversationMember, Message
from offangle.relationships.visibility import look_up_block

IS_CHAT: ColumnElement[bool] = Conversation.kind != ConversationKind.ROOM

# Always false for groups and rooms, whose two user columns are null.
IS_BLOCKED_DIRECT_CHAT = or_(
    look_up_block(Conversation.first_user_id, Conversation.second_user_id),
    look_up_block(Conversation.second_user_id, Conversation.first_user_id),
)

# Relates a `Message` row to the `ConversationMember` row of its reader.
IS_VISIBLE_TO_MEMBER = and_(
    Message.conversation_id == ConversationMember.conversation_id,
    Message.sequence > ConversationMember.joined_after_sequence,
    ~Message.is_hidden,
    ~look_up_block(ConversationMember.user_id, Message.sender_id),
)
