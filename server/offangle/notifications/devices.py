import asyncio

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.auth.models import UserSession
from offangle.core.context import AppContext
from offangle.notifications.interface import PushMessage
from offangle.notifications.models import DeviceToken
from offangle.users.models import User

PUSH_TIMEOUT_SECONDS = 15


async def register_device(session: AsyncSession, *, session_token_hash: str, token: str) -> None:
    """Make `token` the session's only device token, and take it from any other session."""
    await session.get(UserSession, session_token_hash, with_for_update={"key_share": True})
    await session.execute(delete(DeviceToken).filter_by(session_token_hash=session_token_hash))
    await session.execute(
        insert(DeviceToken)
        .values(token=token, session_token_hash=session_token_hash)
        .on_conflict_do_update(index_elements=[DeviceToken.token], set_={"session_token_hash": session_token_hash})
    )


async def send_push(context: AppContext, message: PushMessage, *user_conditions: ColumnElement[bool]) -> None:
    """Send `message` to the signed-in devices of each `User` who meets `user_conditions`."""
    query = (
        select(DeviceToken.token)
        .join(UserSession)
        .join(User)
        .where(UserSession.expires_at > context.now, *user_conditions)
    )
    async with context.create_session() as session:
        tokens = (await session.scalars(query)).all()
    if not tokens or context.services.push_sender is None:
        return
    async with asyncio.timeout(PUSH_TIMEOUT_SECONDS):
        unregistered_tokens = await context.services.push_sender.send_message(tokens, message)
    if unregistered_tokens:
        async with context.create_session.begin() as session:
            await session.execute(delete(DeviceToken).where(DeviceToken.token.in_(unregistered_tokens)))
