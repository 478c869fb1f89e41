from uuid import UUID

from sqlalchemy import delete, select

from offangle.auth.models import SignInCode
from offangle.conversations.chats import leave_all_chats
from offangle.core.context import AppContext
from offangle.media.storage import delete_user_files
from offangle.posts.administration import subtract_user_from_counters
from offangle.realtime.publishing import close_sockets, publish_event
from offangle.realtime.schemas import ResyncEvent
from offangle.rooms.administration import delete_user_rooms
from offangle.users.models import User


async def delete_user(context: AppContext, user_id: UUID) -> None:
    """Delete the user and do what the foreign key cascades cannot. It commits in sessions of its own."""
    await delete_user_rooms(context, user_id)
    async with context.create_session.begin() as session:
        # FOR UPDATE blocks new rows that reference the user, and makes a concurrent deletion find no row.
        email = await session.scalar(select(User.email).where(User.id == user_id).with_for_update())
        if email is None:
            return
        await subtract_user_from_counters(session, user_id)
        contact_ids = await leave_all_chats(session, user_id)
        await session.execute(delete(SignInCode).where(SignInCode.email == email))
        await session.execute(delete(User).where(User.id == user_id))
    await close_sockets(context, user_id)
    await publish_event(context, contact_ids, ResyncEvent())
    await delete_user_files(context, user_id)
