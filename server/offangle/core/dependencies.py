from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.core.context import AppContext


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


async def open_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    """Yield the request's session. The route commits; whatever it leaves uncommitted is rolled back."""
    async with connection.app.state.context.create_session() as session:
        yield session


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unix-socket"


Context = Annotated[AppContext, Depends(get_context)]
# scope="function" returns the connection to the pool before a slow client reads the response.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
ClientAddress = Annotated[str, Depends(get_client_address)]
