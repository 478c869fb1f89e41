"""The fastapi-users backend: bearer tokens that are stored hashed."""

# fastapi-users' UserProtocol declares plain attributes, which mypy does not match with `Mapped` columns.
# mypy: disable-error-code="type-var"

import hashlib
import secrets
from datetime import datetime, timedelta
from uuid import UUID

from fastapi_users import BaseUserManager, FastAPIUsers, UUIDIDMixin
from fastapi_users.authentication import AuthenticationBackend, BearerTransport, Strategy
from fastapi_users.password import PasswordHelper
from fastapi_users_db_sqlalchemy import SQLAlchemyUserDatabase
from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.auth.models import UserSession
from offangle.core.dependencies import Context, DatabaseSession
from offangle.users.models import User

SESSION_LIFETIME = timedelta(days=365)
# No route uses passwords. One shared instance saves BaseUserManager from building hashers on every request.
PASSWORD_HELPER = PasswordHelper()

SESSION_USER_QUERY = (
    select(User)
    .join(UserSession, UserSession.user_id == User.id)
    .where(UserSession.token_hash == bindparam("token_hash"), UserSession.expires_at > bindparam("now"))
)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


class HashedTokenStrategy(Strategy[User, UUID]):
    """Replaces `DatabaseStrategy`, which stores tokens in plaintext, reads with two queries and commits."""

    def __init__(self, session: AsyncSession, now: datetime) -> None:
        self._session = session
        self._now = now

    async def read_token(
        self, token: str | None, user_manager: BaseUserManager[User, UUID] | None = None
    ) -> User | None:
        if token is None:
            return None
        users = await self._session.scalars(SESSION_USER_QUERY, {"token_hash": hash_token(token), "now": self._now})
        return users.one_or_none()

    async def write_token(self, user: User) -> str:
        token = secrets.token_urlsafe(32)
        expires_at = self._now + SESSION_LIFETIME
        self._session.add(UserSession(token_hash=hash_token(token), user_id=user.id, expires_at=expires_at))
        return token

    async def destroy_token(self, token: str, user: User) -> None:
        await self._session.execute(delete(UserSession).where(UserSession.token_hash == hash_token(token)))


class UserManager(UUIDIDMixin, BaseUserManager[User, UUID]):
    pass


async def get_strategy(session: DatabaseSession, context: Context) -> HashedTokenStrategy:
    return HashedTokenStrategy(session, context.now)


async def get_user_manager(session: DatabaseSession) -> UserManager:
    return UserManager(SQLAlchemyUserDatabase(session, User), PASSWORD_HELPER)


bearer_transport = BearerTransport(tokenUrl="sessions")
session_backend = AuthenticationBackend("session", bearer_transport, get_strategy)
fastapi_users = FastAPIUsers[User, UUID](get_user_manager, [session_backend])
