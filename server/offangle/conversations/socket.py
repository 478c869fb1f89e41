from offangle.conversations.models import MessageKind
from offangle.conversations.schemas import (
    ChatChangedEvent,
    GameNameMessageFrame,
    MessageEvent,
    MessageHiddenEvent,
    TextMessageFrame,
)
from offangle.conversations.sending import send_message
from offangle.core.errors import ConflictError
from offangle.core.rate_limits import RateLimit
from offangle.game_accounts.service import find_primary_account
from offangle.realtime.connection import Connection
from offangle.realtime.features import SocketFeature

MESSAGE_LIMIT = RateLimit("messages", "30/10 seconds", error_code="messages_too_frequent")


async def get_game_name(connection: Connection) -> str:
    async with connection.context.create_session() as session:
        account = await find_primary_account(session, connection.user.id)
    if account is None:
        raise ConflictError("game_name_unavailable", "a game_name_message needs a linked game account")
    return f"{account.game_name}#{account.tag}"


async def handle_message(connection: Connection, frame: TextMessageFrame | GameNameMessageFrame) -> MessageEvent | None:
    await connection.context.rate_limiter.consume_limit(MESSAGE_LIMIT, connection.user.id)
    if isinstance(frame, TextMessageFrame):
        kind, body = MessageKind.TEXT, frame.body
    else:
        kind, body = MessageKind.GAME_NAME, await get_game_name(connection)
    event = await send_message(
        connection.context,
        conversation_id=frame.conversation_id,
        sender_id=connection.user.id,
        client_id=frame.client_id,
        kind=kind,
        body=body,
    )
    # Without a request_id, the sender receives the published event only.
    return None if frame.request_id is None else event


SOCKET_FEATURE = SocketFeature(
    frame_handlers={TextMessageFrame: handle_message, GameNameMessageFrame: handle_message},
    events=[MessageEvent, MessageHiddenEvent, ChatChangedEvent],
)
