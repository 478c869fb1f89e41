from datetime import timedelta

from sqlalchemy import delete

from offangle.auth.models import SignInCode, UserSession
from offangle.core.context import AppContext
from offangle.core.jobs import Job


async def delete_expired_credentials(context: AppContext) -> None:
    async with context.create_session.begin() as session:
        await session.execute(delete(SignInCode).where(SignInCode.expires_at <= context.now))
        await session.execute(delete(UserSession).where(UserSession.expires_at <= context.now))


JOBS = [Job(delete_expired_credentials, interval=timedelta(hours=1))]
