"""Creates players directly in the database, for the seed, the tests and the benchmarks."""

import secrets
from typing import Any

from offangle.auth.sessions import HashedTokenStrategy
from offangle.core.context import AppContext
from offangle.users.models import Playstyle, Region, User


async def create_user(context: AppContext, **columns: Any) -> User:
    """Insert a user with a complete profile. `columns` override the defaults."""
    handle = columns.get("handle") or f"player_{secrets.token_hex(4)}"
    defaults = {
        "handle": handle,
        "email": f"{handle.lower()}@example.com",
        "country": "DE",
        "region": Region.EU,
        "languages": ["en"],
        "main_agents": ["Jett"],
        "playstyle": Playstyle.ENTRY,
        "last_active_at": context.now,
    }
    user = User(**defaults | columns)
    async with context.create_session.begin() as session:
        session.add(user)
        await session.flush()
        await session.refresh(user)
    return user


async def create_session_token(context: AppContext, user: User) -> str:
    async with context.create_session.begin() as session:
        return await HashedTokenStrategy(session, context.now).write_token(user)
