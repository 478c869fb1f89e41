from datetime import datetime
from enum import StrEnum

from sqlalchemy import DateTime, Enum, MetaData, Text, event
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.engine import AdaptedConnection, ExceptionContext
from sqlalchemy.exc import DBAPIError, DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase

from offangle.core.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
STATEMENT_TIMEOUT_SECONDS = 30
POOL_TIMEOUT_SECONDS = 10
# Connection exceptions, and the shutdown notices that PostgreSQL sends just before it closes a connection.
DISCONNECT_SQLSTATE_PREFIXES = ("08", "57P")


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {
        str: Text,
        list[str]: ARRAY(Text),
        datetime: DateTime(timezone=True),
        # Stored as text, so a new member needs no migration.
        StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=list_enum_values),
    }


def translate_disconnect(context: ExceptionContext) -> None:
    """Raise `ConnectionError` for a lost connection, so that routes, sockets and jobs treat it as a refused one."""
    if not isinstance(context.sqlalchemy_exception, DBAPIError):
        return
    sqlstate = getattr(context.original_exception, "sqlstate", None) or ""
    if context.is_disconnect or sqlstate.startswith(DISCONNECT_SQLSTATE_PREFIXES):
        context.is_disconnect = True
        raise ConnectionError("the connection to PostgreSQL was lost")


def replace_closed_connection(connection: AdaptedConnection, *_: object) -> None:
    """Make the pool reconnect after a PostgreSQL restart, without the round trips of `pool_pre_ping`."""
    if connection.driver_connection.is_closed():
        raise DisconnectionError


def create_database_engine(
    settings: DatabaseSettings, statement_timeout_seconds: float | None = STATEMENT_TIMEOUT_SECONDS
) -> AsyncEngine:
    # asyncpg parses the address, because SQLAlchemy's dialect rejects `postgres://` and `?sslmode=`.
    engine = create_async_engine(
        "postgresql+asyncpg://",
        connect_args={
            "dsn": settings.database_url,
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "command_timeout": statement_timeout_seconds,
        },
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "handle_error", translate_disconnect)
    event.listen(engine.sync_engine, "checkout", replace_closed_connection)
    return engine
